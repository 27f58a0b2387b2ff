import { useState } from 'react';

import type { ItemFilter, ItemPage, ItemSummary } from '@tapsake/data/items/schemas';

import type { ApiClient } from '@app/api/createApiClient';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';

async function fetchAllItems(api: ApiClient, filter: ItemFilter): Promise<ItemSummary[]> {
  const items: ItemSummary[] = [];
  let cursor: string | null = null;
  do {
    const page: ItemPage = await api.get('/api/items', { ...filter, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** The items to print. The selection is kept when `filter` changes. */
export function useLabelSelection(filter: ItemFilter, initialItems: ItemSummary[]) {
  const api = useApi();
  const [items, setItems] = useState(initialItems);
  const selectedIds = new Set(items.map(({ id }) => id));
  const isSelected = (item: ItemSummary) => selectedIds.has(item.id);

  const selectAllMutation = useApiMutation({
    mutationFn: () => fetchAllItems(api, filter),
    onSuccess: (matchingItems) =>
      setItems([...items, ...matchingItems.filter((item) => !isSelected(item))]),
  });

  function toggleItem(item: ItemSummary) {
    setItems(isSelected(item) ? items.filter(({ id }) => id !== item.id) : [...items, item]);
  }

  return { items, isSelected, toggleItem, selectAllMutation, clearSelection: () => setItems([]) };
}
