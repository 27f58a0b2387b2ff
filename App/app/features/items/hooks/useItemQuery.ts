import { useQuery } from '@tanstack/react-query';

import type { Item } from '@tapsake/data/items/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import type { QueryStatus } from '@app/components/QueryPlaceholder';

export const getItemQueryKey = (itemId: string) => ['item', itemId];

export function useItemQuery(itemId: string): QueryStatus & { data: Item | undefined } {
  const api = useApi();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: getItemQueryKey(itemId),
    queryFn: () => api.get<Item>(`/api/items/${itemId}`),
  });
  // A cached copy must not outlive the user's access to the item.
  return { data: hasErrorCode(error, 'NOT_FOUND') ? undefined : data, error, isPaused, refetch };
}
