import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';

import type { KeyValueStorage } from '../KeyValueStorage';
import type {
  NotificationPermission,
  SystemNotification,
  SystemNotifications,
} from '../SystemNotifications';
import { observeNotificationPresses } from './observeNotificationPresses';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested:v1';
const ANDROID_CHANNEL = {
  id: 'alerts',
  name: 'Alerts and messages',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** On Android, the library parses the title and body as HTML. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function showNotification(notification: SystemNotification): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    ...notification,
    title: escapeNotificationText(notification.title),
    body: escapeNotificationText(notification.body),
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

export function createNativeNotifications(storage: KeyValueStorage): SystemNotifications {
  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    if (Platform.OS === 'ios') return 'denied';
    // Android also reports DENIED before the first request.
    return (await storage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  }

  async function requestPermission(): Promise<NotificationPermission> {
    await notifee.requestPermission();
    await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermission();
  }

  return {
    getPermission,
    requestPermission,
    showNotification,
    subscribeToPresses: observeNotificationPresses(),
  };
}
