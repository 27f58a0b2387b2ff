import { type Query, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ItemChanges, ItemChangesRequest } from '@tapsake/data/offline/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { isItemQueryKey } from '@app/features/items/itemQueryData';
import { useServices } from '@app/services/ServicesContext';

import { resetPersistedQueries } from '../cache/persistQueries';
import { useOfflineStore } from './useOfflineStore';

const PATH = '/api/item-changes';
const SYNC_INTERVAL_MS = 60_000;

/**
 * Keeps the item cache current. Being a query, it also runs after each change that the user makes,
 * on reconnection and when the app returns to the foreground.
 */
export function useItemSync(userId: string): void {
  const { api, itemCache } = useOfflineStore();
  const { files, storage } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    itemCache.setWritable(true);
    void itemCache.loadItems();
    return () => itemCache.setWritable(false);
  }, [itemCache]);

  const { refetch: syncItems } = useQuery({
    queryKey: [PATH, userId],
    async queryFn({ client, signal }) {
      await itemCache.loadItems();
      let hasMore = true;
      while (hasMore) {
        const request: ItemChangesRequest = { cursorsByScopeId: itemCache.getCursors() };
        const changes = await api.post<ItemChanges>(PATH, request);
        if (signal.aborted) break;
        if (itemCache.listRevokedScopeIds(changes).length > 0) {
          await resetPersistedQueries(client, storage, userId);
          await files.deleteCachedFiles();
        }
        await itemCache.applyChanges(changes);
        hasMore = changes.scopes.some((scope) => scope.hasMore);
      }
      return null;
    },
    staleTime: 0,
    refetchInterval: SYNC_INTERVAL_MS,
    notifyOnChangeProps: [],
  });

  // A 404 for an item or a list can mean that a membership has ended.
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        const { queryKey, state } = event.query as Query;
        if (isItemQueryKey(queryKey) && hasErrorCode(state.error, 'NOT_FOUND'))
          void syncItems({ cancelRefetch: false });
      }),
    [queryClient, syncItems],
  );
}
