import { useSyncExternalStore } from 'react';

import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { useOfflineStore } from './useOfflineStore';

/** The item as the server last reported it, without the changes that are pending in the queue. */
export function useCachedItem(itemId: string): ItemSnapshot | undefined {
  const { itemCache } = useOfflineStore();
  return useSyncExternalStore(itemCache.subscribe, () => itemCache.findItem(itemId));
}
