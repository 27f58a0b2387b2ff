import type { ItemFilter } from '@tapsake/data/items/schemas';

/** Either a filter of the user's own or an organization's items, or the items that they borrow. */
export type ItemSelection = ItemFilter | 'borrowed';

/** Whether the status, site or holder chip narrows the list. */
export function hasChipFilter({ status, siteId, siteKind, holderUserId }: ItemFilter): boolean {
  return [status, siteId, siteKind, holderUserId].some(Boolean);
}
