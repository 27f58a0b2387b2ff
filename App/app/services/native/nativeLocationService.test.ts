import Geolocation from '@react-native-community/geolocation';

import { nativeLocationService } from './nativeLocationService';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

const PERMISSION_DENIED_ERROR = { code: 1 };
const TIMEOUT_ERROR = { code: 3 };

function stubPositionError(error) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) => onError(error));
}

test('reports a denied permission without a second prompt', async () => {
  stubPositionError(PERMISSION_DENIED_ERROR);

  const result = await nativeLocationService.requestPin();

  expect(result).toEqual({ status: 'denied' });
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('uses a low-accuracy position when GPS times out', async () => {
  const coords = { latitude: 51.5, longitude: -0.12, accuracy: 80 };
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError, options) =>
    options.enableHighAccuracy ? onError(TIMEOUT_ERROR) : onSuccess({ coords }),
  );

  const result = await nativeLocationService.requestPin();

  expect(result).toEqual({ status: 'granted', pin: { lat: 51.5, lng: -0.12, accuracyM: 80 } });
});

test('reports unavailable when both attempts time out', async () => {
  stubPositionError(TIMEOUT_ERROR);
  stubPositionError(TIMEOUT_ERROR);

  await expect(nativeLocationService.requestPin()).resolves.toEqual({ status: 'unavailable' });
});
