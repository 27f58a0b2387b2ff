import { useQuery } from '@tanstack/react-query';

import { useServices } from '@app/services/ServicesContext';
import type { NotificationPermission } from '@app/services/SystemNotifications';

export const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** The system permission, which is read again when the user returns from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}
