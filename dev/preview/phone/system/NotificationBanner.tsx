import { useEffect, useState } from 'react';

import type { SystemNotification } from '@app/services/SystemNotifications';

import type { BrowserNotifications } from '../services/BrowserNotifications.ts';

const BANNER_DURATION_MS = 5000;

/** CSS draws the text from data attributes, so that a test's text locators match only the app. */
export function NotificationBanner({ notifications }: { notifications: BrowserNotifications }) {
  const [notification, setNotification] = useState<SystemNotification | null>(null);

  useEffect(() => notifications.bannerListeners.subscribe(setNotification), [notifications]);
  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <button
      className="notification-banner"
      aria-label="System banner"
      onClick={() => notifications.pressLatestNotification()}
    >
      <img src="/logo.svg" alt="" />
      <strong data-text={notification.title} />
      <span data-text={notification.body} />
    </button>
  );
}
