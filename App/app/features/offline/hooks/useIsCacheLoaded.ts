import { useSyncExternalStore } from 'react';

import { useOfflineStore } from './useOfflineStore';

/** While false, a screen without data shows its skeleton, not its offline state. */
export function useIsCacheLoaded(): boolean {
  const { itemCache } = useOfflineStore();
  return useSyncExternalStore(itemCache.subscribe, () => itemCache.isLoaded);
}
