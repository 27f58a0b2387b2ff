import Mapbox from '@rnmapbox/maps';
import { lazy, Suspense } from 'react';
import { View } from 'react-native';

import type { NativeViews, PinMapViewProps } from '../../NativeViews';
import { MapboxPinMapView } from './MapboxPinMapView';
import { PinCoordinatesView } from './PinCoordinatesView';

/** Returns the map component. Mapbox starts when the first map renders, not at every launch. */
export function createPinMapView(accessToken: string): NativeViews['PinMapView'] {
  // Mapbox crashes on Android without a token.
  if (accessToken === '') return PinCoordinatesView;

  const LazyMapView = lazy(async () => {
    // On Android, setTelemetryEnabled constructs a map view, so the token has to be set first.
    await Mapbox.setAccessToken(accessToken);
    Mapbox.setTelemetryEnabled(false);
    return { default: MapboxPinMapView };
  });

  return function PinMapView(props: PinMapViewProps) {
    return (
      <Suspense fallback={<View style={props.style} />}>
        <LazyMapView {...props} />
      </Suspense>
    );
  };
}
