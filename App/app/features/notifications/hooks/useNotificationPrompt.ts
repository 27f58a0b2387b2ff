import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@app/services/ServicesContext';

import { PERMISSION_QUERY_KEY } from './useNotificationPermission';

/** Returns `promptForNotifications`, which requests the permission if it is undetermined. */
export function useNotificationPrompt(): () => void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const permission = await notifications.getPermission();
      return permission === 'undetermined' ? notifications.requestPermission() : permission;
    },
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  }).mutate;
}
