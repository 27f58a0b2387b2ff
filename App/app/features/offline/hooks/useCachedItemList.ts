import { useMemo, useSyncExternalStore } from 'react';

import type { ItemFilter } from '@tapsake/data/items/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { applyHolderChanges, holderChangeKind } from '@app/features/checkouts/holderChanges';

import { matchesFields, searchItems } from '../cache/filterItems';
import { recountLoanDays } from '../cache/recountLoanDays';
import { useOfflineStore } from './useOfflineStore';
import { usePendingPayloads } from './usePendingPayloads';

/**
 * The cached items that match, by name and with pending changes. Undefined if disabled, or if they
 * were never downloaded.
 */
export function useCachedItemList(
  { orgId, search, status, siteId, siteKind, holderUserId, hasTag }: ItemFilter,
  isEnabled: boolean,
): ItemSnapshot[] | undefined {
  const { itemCache } = useOfflineStore();
  const holderChanges = usePendingPayloads(holderChangeKind);
  const searchEntries = useSyncExternalStore(itemCache.subscribe, () =>
    isEnabled && itemCache.hasScope(orgId) ? itemCache.listSearchEntries() : undefined,
  );

  return useMemo(() => {
    if (!searchEntries) return undefined;
    const changedItemIds = new Set(holderChanges.map(({ itemId }) => itemId));
    const fields = { orgId, status, siteId, siteKind, holderUserId, hasTag };
    return searchItems(searchEntries, search)
      .map((item) => (changedItemIds.has(item.id) ? applyHolderChanges(item, holderChanges) : item))
      .filter((item) => matchesFields(item, fields))
      .map(recountLoanDays);
  }, [searchEntries, holderChanges, orgId, search, status, siteId, siteKind, holderUserId, hasTag]);
}
