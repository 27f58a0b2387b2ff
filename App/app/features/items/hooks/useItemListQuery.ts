import { useMemo } from 'react';

import type { ItemFilter, ItemPage, ItemSummary } from '@tapsake/data/items/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import type { RowQuery } from '@app/components/PagedList';
import { applyHolderChanges, holderChangeKind } from '@app/features/checkouts/holderChanges';
import { useCacheFallback } from '@app/features/offline/hooks/useCacheFallback';
import { usePendingPayloads } from '@app/features/offline/hooks/usePendingPayloads';

import { ITEM_LIST_PATH } from '../itemQueryData';

const getItemRows = (page: ItemPage) => page.items;
const getCachedRows = (items: ItemSummary[]) => items;

/** The server's list, or the cached one until the server responds, with pending changes. */
export function useItemListQuery(filter: ItemFilter): RowQuery<ItemSummary> {
  const query = usePagedQuery({ path: ITEM_LIST_PATH, params: filter, getRows: getItemRows });
  const holderChanges = usePendingPayloads(holderChangeKind);
  const items = useMemo(
    () => query.data?.map((item) => applyHolderChanges(item, holderChanges)),
    [query.data, holderChanges],
  );

  return useCacheFallback({ ...query, data: items }, filter, getCachedRows);
}
