import { useMemo } from 'react';

import type { ItemFilter, ItemPage, ItemSummary } from '@tapsake/data/items/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import type { RowQuery } from '@app/components/PagedList';
import { applyHolderChanges, holderChangeKind } from '@app/features/checkouts/holderChanges';
import { useFallbackItems } from '@app/features/offline/hooks/useFallbackItems';
import { useIsCacheLoaded } from '@app/features/offline/hooks/useIsCacheLoaded';
import { usePendingPayloads } from '@app/features/offline/hooks/usePendingPayloads';

import { ITEM_LIST_PATH } from '../itemQueryData';

const getItemRows = (page: ItemPage) => page.items;

/** The server's list, or the cached one while the server has not answered, with pending changes. */
export function useItemListQuery(filter: ItemFilter): RowQuery<ItemSummary> {
  const query = usePagedQuery({ path: ITEM_LIST_PATH, params: filter, getRows: getItemRows });
  const fallbackItems = useFallbackItems(filter, query);
  const isCacheLoaded = useIsCacheLoaded();
  const holderChanges = usePendingPayloads(holderChangeKind);
  const items = useMemo(
    () => query.data?.map((item) => applyHolderChanges(item, holderChanges)),
    [query.data, holderChanges],
  );

  return fallbackItems
    ? { ...query, data: fallbackItems, hasNextPage: false, isFetchNextPageError: false }
    : { ...query, data: items, isPaused: query.isPaused && isCacheLoaded };
}
