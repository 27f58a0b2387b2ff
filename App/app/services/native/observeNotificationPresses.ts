import { Platform } from 'react-native';
import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit';

import type { SystemNotification, SystemNotifications } from '../SystemNotifications';

type PressData = SystemNotification['data'];

/**
 * Starts observing presses and returns the subscribe function. A press that launches the app
 * precedes the first render, so it is retained for the first subscriber.
 */
export function observeNotificationPresses(): SystemNotifications['subscribeToPresses'] {
  const listeners = new Set<(data: PressData) => void>();
  let pendingData: PressData | null = null;

  function reportPress(notification: Notification | undefined) {
    if (!notification?.data) return;
    const data = notification.data as PressData;
    if (listeners.size === 0) pendingData = data;
    listeners.forEach((listener) => listener(data));
  }

  function handleNotificationEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleNotificationEvent);
  // A press that brings the app to the foreground arrives as a background event.
  notifee.onBackgroundEvent((event) => {
    handleNotificationEvent(event);
    return Promise.resolve();
  });
  // iOS emits an event for the press that launched the app; Android has to be queried.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((launch) => reportPress(launch?.notification));
  }

  return (listener) => {
    listeners.add(listener);
    if (pendingData) listener(pendingData);
    pendingData = null;
    return () => listeners.delete(listener);
  };
}
