import {
  type Holder,
  HOLDER_PREVIEW_ITEM_COUNT,
  type HolderPage,
} from '@tapsake/data/checkouts/schemas';
import type { ItemSummary } from '@tapsake/data/items/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import { useCacheFallback } from '@app/features/offline/hooks/useCacheFallback';

const getHolderRows = (page: HolderPage) => page.holders;

function groupByHolder(items: ItemSummary[]): Holder[] {
  const holdersById = new Map<string, Holder>();
  for (const item of items) {
    if (!item.checkout) continue;
    const { holderUserId: id, holderName: displayName } = item.checkout;
    const holder = holdersById.get(id) ?? { id, displayName, itemCount: 0, items: [] };
    holder.itemCount += 1;
    if (holder.itemCount <= HOLDER_PREVIEW_ITEM_COUNT) holder.items.push(item);
    holdersById.set(id, holder);
  }
  return [...holdersById.values()].sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
}

export function useHoldersQuery(orgId: string) {
  const query = usePagedQuery({ path: `/api/orgs/${orgId}/holders`, getRows: getHolderRows });
  return useCacheFallback(query, { orgId }, groupByHolder);
}
