import Mapbox from '@rnmapbox/maps';

import type { NativeViews } from '../../NativeViews';
import { MapboxPinMapView } from './MapboxPinMapView';
import { PinCoordinatesView } from './PinCoordinatesView';

/** Returns the map component. Mapbox is never called without a token, which would crash Android. */
export function configurePinMapView(accessToken: string): NativeViews['PinMapView'] {
  if (accessToken === '') return PinCoordinatesView;

  // On Android, setTelemetryEnabled constructs a map view, so the token has to be set first.
  void Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false));
  return MapboxPinMapView;
}
