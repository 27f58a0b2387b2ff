import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { nativeLocationService } from './nativeLocationService';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const PERMISSION_DENIED_ERROR = { code: 1 };
const TIMEOUT_ERROR = { code: 3 };
const coords = { latitude: 51.5, longitude: -0.12, accuracy: 80 };

function stubAndroidPermissions({ coarse, fine }) {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
    'android.permission.ACCESS_FINE_LOCATION': fine,
  });
}

function stubPositionError(error) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) => onError(error));
}

beforeEach(() => {
  stubAndroidPermissions({ coarse: 'granted', fine: 'granted' });
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) => onSuccess({ coords }));
});

test('returns the position as a pin', async () => {
  const result = await nativeLocationService.requestPin();

  expect(result).toEqual({ status: 'granted', pin: { lat: 51.5, lng: -0.12, accuracyM: 80 } });
});

test('reports a denied permission', async () => {
  if (Platform.OS === 'ios') stubPositionError(PERMISSION_DENIED_ERROR);
  else stubAndroidPermissions({ coarse: 'never_ask_again', fine: 'never_ask_again' });

  await expect(nativeLocationService.requestPin()).resolves.toEqual({ status: 'denied' });
});

test('retries with low accuracy when GPS times out', async () => {
  stubPositionError(TIMEOUT_ERROR);

  await nativeLocationService.requestPin();

  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options.enableHighAccuracy).toBe(false);
});

test('reports unavailable when both attempts time out', async () => {
  stubPositionError(TIMEOUT_ERROR);
  stubPositionError(TIMEOUT_ERROR);

  await expect(nativeLocationService.requestPin()).resolves.toEqual({ status: 'unavailable' });
});

if (Platform.OS === 'android') {
  test('accepts the approximate permission', async () => {
    stubAndroidPermissions({ coarse: 'granted', fine: 'denied' });

    await expect(nativeLocationService.requestPin()).resolves.toMatchObject({ status: 'granted' });
  });
}
