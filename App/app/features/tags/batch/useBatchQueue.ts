import { useState } from 'react';

import type { ItemSummary } from '@tapsake/data/items/schemas';

import type { RowQuery } from '@app/components/PagedList';

/** Skipping loads the next page when fewer unskipped items than this remain. */
const MIN_UPCOMING_COUNT = 10;

/** Orders untagged items for tagging: the selected one first, and the skipped ones last. */
export function useBatchQueue(query: RowQuery<ItemSummary>) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  // A tagged item leaves the queue at once, before the list is refetched.
  const [taggedIds, setTaggedIds] = useState<string[]>([]);

  function getSortKey({ id }: ItemSummary): number {
    if (id === selectedId) return -1;
    if (!skippedIds.includes(id)) return 0;
    return 1 + skippedIds.lastIndexOf(id);
  }

  const items = (query.data ?? [])
    .filter(({ id }) => !taggedIds.includes(id))
    .sort((first, second) => getSortKey(first) - getSortKey(second));

  function skipItem(itemId: string) {
    setSelectedId(null);
    setSkippedIds([...skippedIds, itemId]);
    const upcomingCount = items.filter(({ id }) => !skippedIds.includes(id)).length;
    if (query.hasNextPage && upcomingCount < MIN_UPCOMING_COUNT) {
      void query.fetchNextPage?.({ cancelRefetch: false });
    }
  }

  return {
    items,
    selectItem: setSelectedId,
    skipItem,
    removeItem: (itemId: string) => setTaggedIds((ids) => [...ids, itemId]),
  };
}
