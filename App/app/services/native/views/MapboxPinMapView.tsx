import { Camera, CircleLayer, MapView, MarkerView, ShapeSource, StyleURL } from '@rnmapbox/maps';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pin } from '@tapsake/data/scans/pin';

import { useTheme } from '@app/theme/useTheme';

import type { PinMapViewProps } from '../../NativeViews';
import { PinMarker } from './PinMarker';

// About 100 m, so that a single pin shows its street instead of the maximum zoom level.
const BOUNDS_MARGIN_DEGREES = 0.001;
const CAMERA_PADDING = { paddingTop: 44, paddingRight: 24, paddingBottom: 24, paddingLeft: 24 };
const MARKER_TIP_ANCHOR = { x: 0.5, y: 1 };

function calculateBounds(pins: Pin[]) {
  const longitudes = pins.map((pin) => pin.lng);
  const latitudes = pins.map((pin) => pin.lat);
  const north = Math.min(90, Math.max(...latitudes) + BOUNDS_MARGIN_DEGREES);
  const south = Math.max(-90, Math.min(...latitudes) - BOUNDS_MARGIN_DEGREES);
  const east = Math.max(...longitudes) + BOUNDS_MARGIN_DEGREES;
  const west = Math.min(...longitudes) - BOUNDS_MARGIN_DEGREES;
  return { ne: [east, north], sw: [west, south] };
}

export function MapboxPinMapView({ pins, isInteractive, style }: PinMapViewProps) {
  const { colors, isDark } = useTheme();
  const cameraRef = useRef<Camera>(null);
  const [newestPin, ...olderPins] = pins;
  if (!newestPin) return null;
  const viewport = { bounds: calculateBounds(pins), padding: CAMERA_PADDING, animationDuration: 0 };

  return (
    <View
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[styles.container, { backgroundColor: colors.surfaceVariant }, style]}
    >
      <MapView
        styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
        scaleBarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        // Android's SurfaceView ignores rounded corners and screen transitions.
        surfaceView={false}
        // On Android, a viewport that is set before an uncached style has loaded loses its latitude.
        onDidFinishLoadingStyle={() => cameraRef.current?.setCamera(viewport)}
        style={StyleSheet.absoluteFill}
      >
        <Camera ref={cameraRef} {...viewport} defaultSettings={viewport} />
        <ShapeSource
          id="olderPins"
          shape={{ type: 'MultiPoint', coordinates: olderPins.map((pin) => [pin.lng, pin.lat]) }}
        >
          <CircleLayer
            id="olderPinCircles"
            style={{
              circleRadius: 6,
              circleColor: colors.primary,
              circleStrokeWidth: 2,
              circleStrokeColor: colors.surface,
            }}
          />
        </ShapeSource>
        <MarkerView
          allowOverlap
          anchor={MARKER_TIP_ANCHOR}
          coordinate={[newestPin.lng, newestPin.lat]}
        >
          <PinMarker />
        </MarkerView>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
