import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';

import { createNativeNotifications } from './createNativeNotifications';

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

afterEach(() => jest.clearAllMocks());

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
