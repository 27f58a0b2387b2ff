import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocationResult, LocationService } from '../LocationService';

const PERMISSION_DENIED_CODE = 1;
const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 30_000;

Geolocation.setRNConfiguration({
  // On Android, the library would prompt before each reading while the permission is approximate.
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

/** Resolves to true if the user grants precise or approximate location. */
async function requestAndroidPermission(): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

function readPosition(options: { enableHighAccuracy: boolean }): Promise<LocationResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          pin: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
        }),
      ({ code }) => resolve({ status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      { ...options, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

export const nativeLocationService: LocationService = {
  async requestPin() {
    if (Platform.OS === 'android' && !(await requestAndroidPermission())) {
      return { status: 'denied' };
    }
    const result = await readPosition({ enableHighAccuracy: true });
    // On Android, high accuracy uses GPS alone, which fails indoors and with approximate permission.
    return result.status === 'unavailable' ? readPosition({ enableHighAccuracy: false }) : result;
  },
};
