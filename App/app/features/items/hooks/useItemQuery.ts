import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Item } from '@tapsake/data/items/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import type { QueryStatus } from '@app/components/QueryPlaceholder';
import { applyHolderChanges, holderChangeKind } from '@app/features/checkouts/holderChanges';
import { recountLoanDays } from '@app/features/offline/cache/recountLoanDays';
import { useCachedItem } from '@app/features/offline/hooks/useCachedItem';
import { useIsCacheLoaded } from '@app/features/offline/hooks/useIsCacheLoaded';
import { usePendingPayloads } from '@app/features/offline/hooks/usePendingPayloads';
import { useIsOnline } from '@app/hooks/useIsOnline';

import { getItemQueryKey } from '../itemQueryData';

/** The server's item, or the cached one until the server responds, with pending changes. */
export function useItemQuery(itemId: string): QueryStatus & { data: Item | undefined } {
  const api = useApi();
  const isOnline = useIsOnline();
  const isCacheLoaded = useIsCacheLoaded();
  const cachedItem = useCachedItem(itemId);
  const holderChanges = usePendingPayloads(holderChangeKind);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: getItemQueryKey(itemId),
    queryFn: () => api.get<Item>(`/api/items/${itemId}`),
  });
  const hasResponse = isOnline && data !== undefined && !error;

  const item = useMemo(() => {
    const storedItem = hasResponse || !cachedItem ? data : recountLoanDays(cachedItem);
    return storedItem && applyHolderChanges(storedItem, holderChanges);
  }, [hasResponse, data, cachedItem, holderChanges]);

  // A cached copy must not outlive the user's access to the item.
  return {
    data: hasErrorCode(error, 'NOT_FOUND') ? undefined : item,
    error,
    isPaused: isPaused && isCacheLoaded,
    refetch,
  };
}
