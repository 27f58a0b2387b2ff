import { useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import type { Item } from '@tapsake/data/items/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useNotificationPrompt } from '@app/features/notifications/hooks/useNotificationPrompt';
import { useServices } from '@app/services/ServicesContext';

import { getItemQueryKey } from '../itemQueryData';

/** `mutate(true)` marks the item lost, and `mutate(false)` marks it found. */
export function useItemLostMutation(itemId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const promptForNotifications = useNotificationPrompt();
  const path = `/api/items/${itemId}/lost`;

  return useApiMutation({
    mutationFn: (isLost: boolean) => (isLost ? api.put<Item>(path) : api.delete<Item>(path)),
    onSuccess(item, isLost) {
      queryClient.setQueryData(getItemQueryKey(itemId), item);
      haptics.triggerFeedback('success');
      AccessibilityInfo.announceForAccessibility(isLost ? 'Marked lost' : 'Marked found');
      if (isLost) promptForNotifications();
    },
  });
}
