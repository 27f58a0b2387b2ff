import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import Share from 'react-native-share';

import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';
import { createNativeNotifications } from './createNativeNotifications';
import { nativeLocationService } from './nativeLocationService';
import { nativeShareService } from './nativeShareService';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-notify-kit', () => ({
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

afterEach(() => jest.clearAllMocks());

describe('location', () => {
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
});

describe('network', () => {
  test('probes serverUrl instead of the default host', () => {
    createNativeNetworkMonitor('https://tapsake.example');

    const [{ reachabilityUrl }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityUrl).toBe('https://tapsake.example/health');
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isInternetReachable %s to isOnline %s', (isInternetReachable, expectedIsOnline) => {
    const listener = jest.fn();
    createNativeNetworkMonitor('https://tapsake.example').subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });
});

describe('notifications', () => {
  const notification = { id: '1', title: 'Keys', body: 'Found <3', data: { threadId: '7' } };

  function createNotifications() {
    const entries = new Map();
    return createNativeNotifications({
      getItem: async (key) => entries.get(key) ?? null,
      setItem: async (key, value) => entries.set(key, value),
    });
  }

  function stubAuthorizationStatus(authorizationStatus) {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  }

  function emitNotificationEvent(methodName, type) {
    return notifee[methodName].mock.lastCall[0]({ type, detail: { notification } });
  }

  test('reports undetermined before the first request', async () => {
    const { DENIED, NOT_DETERMINED } = AuthorizationStatus;
    stubAuthorizationStatus(Platform.select({ ios: NOT_DETERMINED, android: DENIED }));

    await expect(createNotifications().getPermission()).resolves.toBe('undetermined');
  });

  test.each([
    ['denied', AuthorizationStatus.DENIED],
    ['granted', AuthorizationStatus.AUTHORIZED],
  ])('reports %s after the request', async (expectedPermission, authorizationStatus) => {
    stubAuthorizationStatus(authorizationStatus);

    await expect(createNotifications().requestPermission()).resolves.toBe(expectedPermission);
  });

  test('escapes the text only where the library parses HTML', async () => {
    await createNotifications().showNotification(notification);

    const [{ body }] = notifee.displayNotification.mock.lastCall;
    expect(body).toBe(Platform.select({ ios: 'Found <3', android: 'Found &lt;3' }));
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', (methodName) => {
    const listener = jest.fn();
    createNotifications().subscribeToPresses(listener);

    emitNotificationEvent(methodName, EventType.PRESS);

    expect(listener).toHaveBeenCalledWith(notification.data);
  });

  test('ignores a dismissal', () => {
    const listener = jest.fn();
    createNotifications().subscribeToPresses(listener);

    emitNotificationEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the press that launched the app to the first subscriber only', async () => {
    const listener = jest.fn();
    if (Platform.OS === 'android') {
      notifee.getInitialNotification.mockResolvedValueOnce({ notification });
    } else {
      const pressEvent = { type: EventType.PRESS, detail: { notification } };
      notifee.onBackgroundEvent.mockImplementationOnce((observer) => observer(pressEvent));
    }
    const notifications = createNotifications();
    await new Promise(setImmediate);

    notifications.subscribeToPresses(listener);
    notifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[notification.data]]);
  });
});

test('shares a file without failing on dismissal', async () => {
  await nativeShareService.shareFile({ uri: 'file:///cache/a.csv', mimeType: 'text/csv' });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
