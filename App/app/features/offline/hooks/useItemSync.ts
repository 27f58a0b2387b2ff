import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ItemChanges, ItemChangesRequest } from '@tapsake/data/offline/schemas';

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

  useEffect(() => {
    itemCache.setWritable(true);
    void itemCache.loadItems();
    return () => itemCache.setWritable(false);
  }, [itemCache]);

  useQuery({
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
}
