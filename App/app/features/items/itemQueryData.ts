import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Item, ItemPage } from '@tapsake/data/items/schemas';

export const ITEM_LIST_PATH = '/api/items';

const ITEM_KEY_PREFIX = 'item';

export const getItemQueryKey = (itemId: string) => [ITEM_KEY_PREFIX, itemId];

/** Whether the key is that of one item or of a list of items. */
export function isItemQueryKey([prefix]: QueryKey): boolean {
  return prefix === ITEM_KEY_PREFIX || prefix === ITEM_LIST_PATH;
}

function replaceItem(page: ItemPage, newItem: Item): ItemPage {
  return { ...page, items: page.items.map((item) => (item.id === newItem.id ? newItem : item)) };
}

/** Replaces the item in every loaded query that has it, without a request. */
export function updateItemQueries(queryClient: QueryClient, item: Item): void {
  queryClient.setQueryData<Item>(getItemQueryKey(item.id), (loadedItem) => loadedItem && item);
  queryClient.setQueriesData<InfiniteData<ItemPage>>(
    { queryKey: [ITEM_LIST_PATH], type: 'active' },
    (list) => list && { ...list, pages: list.pages.map((page) => replaceItem(page, item)) },
  );
}
