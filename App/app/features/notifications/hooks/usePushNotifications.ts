import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import {
  type NotificationPayload,
  notificationTargetSchema,
} from '@tapsake/data/notifications/schemas';

import { useSocketEvent } from '@app/api/useSocketEvent';
import { useToast } from '@app/hooks/useToast';
import { useServices } from '@app/services/ServicesContext';
import type { SystemNotification } from '@app/services/SystemNotifications';

import { useTargetNavigation } from './useTargetNavigation';

/** Notifications with one target share an id, so that the latest replaces the earlier ones. */
function buildSystemNotification(
  userId: string,
  { title, body, target }: NotificationPayload,
): SystemNotification {
  return { id: Object.values(target).join(':'), title, body, data: { ...target, userId } };
}

/** Shows each push as a banner or a system notification, and opens its target on a press. */
export function usePushNotifications(userId: string): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { isThreadOnScreen, openTarget } = useTargetNavigation();

  useSocketEvent('notification.new', ({ payload }) => {
    const { title, body, target } = payload;
    void queryClient.invalidateQueries();
    if (AppState.currentState === 'background') {
      void notifications.showNotification(buildSystemNotification(userId, payload));
    } else if (isThreadOnScreen(target)) {
      AccessibilityInfo.announceForAccessibility(`New message: ${body}`);
    } else {
      showToast({ tone: 'primary', title, message: body, onPress: () => openTarget(target) });
    }
  });

  const handlePress = useEffectEvent((data: SystemNotification['data']) => {
    // A notification can outlive the session that received it.
    if (data.userId === userId) openTarget(notificationTargetSchema.parse(data));
  });
  useEffect(() => notifications.subscribeToPresses((data) => handlePress(data)), [notifications]);
}
