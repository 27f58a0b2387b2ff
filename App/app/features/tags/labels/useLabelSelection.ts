import { useState } from 'react';

import type { ItemFilter, ItemPage, ItemSummary } from '@tapsake/data/items/schemas';

import type { ApiClient } from '@app/api/createApiClient';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useToast } from '@app/hooks/useToast';

/** The phone draws every QR code and holds the whole document in memory. */
export const MAX_SELECT_ALL_COUNT = 500;

/** Stops after the page that exceeds MAX_SELECT_ALL_COUNT. */
async function fetchMatchingItems(api: ApiClient, filter: ItemFilter): Promise<ItemSummary[]> {
  const items: ItemSummary[] = [];
  let cursor: string | null = null;
  do {
    const page: ItemPage = await api.get('/api/items', { ...filter, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length <= MAX_SELECT_ALL_COUNT);
  return items;
}

/** The items to print. The selection is kept when `filter` changes. */
export function useLabelSelection(filter: ItemFilter, initialItems: ItemSummary[]) {
  const api = useApi();
  const showToast = useToast();
  const [items, setItems] = useState(initialItems);
  const selectedIds = new Set(items.map(({ id }) => id));
  const isSelected = (item: ItemSummary) => selectedIds.has(item.id);

  const selectAllMutation = useApiMutation({
    mutationFn: () => fetchMatchingItems(api, filter),
    onSuccess(matchingItems) {
      const firstItems = matchingItems.slice(0, MAX_SELECT_ALL_COUNT);
      setItems([...items, ...firstItems.filter((item) => !isSelected(item))]);
      if (matchingItems.length > MAX_SELECT_ALL_COUNT) {
        showToast({
          tone: 'warning',
          title: `Selected the first ${MAX_SELECT_ALL_COUNT} items`,
          message: 'Search, or choose a site, to print the others.',
        });
      }
    },
  });

  function toggleItem(item: ItemSummary) {
    setItems(isSelected(item) ? items.filter(({ id }) => id !== item.id) : [...items, item]);
  }

  return { items, isSelected, toggleItem, selectAllMutation, clearSelection: () => setItems([]) };
}
