import { useQuery } from '@tanstack/react-query';

import type { UnreadSummary } from '@tapsake/data/chat/schemas';

import { useApi } from '@app/api/useApi';

import { useRefetchOnThreadChange } from './useRefetchOnThreadChange';

const PATH = '/api/unread-messages';

/** The number of unread messages in all of the user's threads, or in those about one item. */
export function useUnreadCount(itemId?: string): number {
  const api = useApi();
  const { data, refetch } = useQuery({
    queryKey: [PATH, itemId],
    queryFn: () => api.get<UnreadSummary>(PATH, { itemId }),
  });
  useRefetchOnThreadChange(refetch);
  return data?.unreadCount ?? 0;
}
