import type { ItemFilter, ItemPage, ItemSummary } from '@tapsake/data/items/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import type { RowQuery } from '@app/components/PagedList';

const getItemRows = (page: ItemPage) => page.items;

export function useItemListQuery(filter: ItemFilter): RowQuery<ItemSummary> {
  return usePagedQuery({ path: '/api/items', params: filter, getRows: getItemRows });
}
