import { useQuery } from '@tanstack/react-query';

import type { UnreadSummary } from '@tapsake/data/chat/schemas';

import { useApi } from '@app/api/useApi';

import { useRefetchOnThreadChange } from './useRefetchOnThreadChange';

/** The number of unread messages in all of the user's threads, or in those about one item. */
export function useUnreadCount(itemId?: string): number {
  const api = useApi();
  const { data, refetch } = useQuery({
    queryKey: ['/api/threads', 'unreadCount', { itemId }],
    queryFn: () => api.get<UnreadSummary>('/api/unread-messages', { itemId }),
  });
  useRefetchOnThreadChange(refetch);
  return data?.unreadCount ?? 0;
}
