import { useMemo, useSyncExternalStore } from 'react';

import type { ItemFilter } from '@tapsake/data/items/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { applyHolderChanges, holderChangeKind } from '@app/features/checkouts/holderChanges';

import { filterItems } from '../cache/filterItems';
import { recountLoanDays } from '../cache/recountLoanDays';
import { useOfflineStore } from './useOfflineStore';
import { usePendingPayloads } from './usePendingPayloads';

/** The matching items on the phone. Undefined if disabled, or if they were never downloaded. */
export function useCachedItemList(
  { orgId, search, status, siteId, siteKind, holderUserId, hasTag }: ItemFilter,
  isEnabled: boolean,
): ItemSnapshot[] | undefined {
  const { itemCache } = useOfflineStore();
  const holderChanges = usePendingPayloads(holderChangeKind);
  const cachedItems = useSyncExternalStore(itemCache.subscribe, () =>
    isEnabled && itemCache.hasScope(orgId) ? itemCache.listItems() : undefined,
  );

  return useMemo(() => {
    if (!cachedItems) return undefined;
    const items = cachedItems.map((item) =>
      applyHolderChanges(recountLoanDays(item), holderChanges),
    );
    return filterItems(items, { orgId, search, status, siteId, siteKind, holderUserId, hasTag });
  }, [cachedItems, holderChanges, orgId, search, status, siteId, siteKind, holderUserId, hasTag]);
}
