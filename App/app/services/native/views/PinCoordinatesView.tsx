import { StyleSheet, Text, View } from 'react-native';

import type { Pin } from '@tapsake/data/scans/pin';

import { useTheme } from '@app/theme/useTheme';

import type { PinMapViewProps } from '../../NativeViews';
import { PinMarker } from './PinMarker';

function formatCoordinates({ lat, lng }: Pin): string {
  const latitude = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/** Shows the newest pin as text in a build without a Mapbox token. */
export function PinCoordinatesView({ pins, isInteractive, style }: PinMapViewProps) {
  const { colors } = useTheme();
  const [newestPin] = pins;
  if (!newestPin) return null;

  return (
    <View style={[styles.container, { backgroundColor: colors.primaryContainer }, style]}>
      <PinMarker />
      <Text selectable={isInteractive} style={[styles.coordinates, { color: colors.text }]}>
        {formatCoordinates(newestPin)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: 8, padding: 12 },
  coordinates: {
    fontSize: 14,
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
