export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface SystemNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Passed to the press listener. */
  data: Record<string, string>;
}

export interface SystemNotifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  showNotification: (notification: SystemNotification) => Promise<void>;
  /** Reports presses, including one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses: (listener: (data: SystemNotification['data']) => void) => () => void;
}
