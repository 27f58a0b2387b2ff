import { v4 as generateUuid } from 'uuid';

import type { User } from '@tapsake/data/account/schemas';
import type { CheckoutRequest, ReturnRequest } from '@tapsake/data/checkouts/schemas';
import type { ItemSummary } from '@tapsake/data/items/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import type { OperationKind } from '@app/features/offline/queue/OperationKind';

export type HolderAction = 'checkout' | 'return';

/** A checkout or a return in the queue. */
export type HolderChange = { itemId: string; itemName: string } & (
  | { action: 'checkout'; request: CheckoutRequest; checkout: ItemSummary['checkout'] }
  | { action: 'return'; request: ReturnRequest }
);

export const holderChangeKind: OperationKind<HolderChange> = {
  name: 'holderChange',
  async upload([{ itemId, action, request }], { api, saveItem }) {
    const path = `/api/items/${itemId}/${action === 'checkout' ? 'checkouts' : 'returns'}`;
    const sentAt = new Date().toISOString();
    await saveItem(await api.post<ItemSnapshot>(path, { ...request, sentAt }));
  },
  describe: ([{ action, itemName }]) =>
    action === 'checkout'
      ? { icon: 'account-arrow-right', title: `Checkout of ${itemName}` }
      : { icon: 'keyboard-return', title: `Return of ${itemName}` },
};

/** The return of the item's open checkout or, if it has none, a checkout by `user`. */
export function buildHolderChange(
  item: ItemSummary,
  user: Pick<User, 'id' | 'displayName'>,
  { method, scan }: Pick<CheckoutRequest, 'method' | 'scan'>,
): HolderChange {
  const target = { itemId: item.id, itemName: item.name };
  const request = { id: generateUuid(), occurredAt: new Date().toISOString(), method, scan };
  if (item.checkout) {
    return { ...target, action: 'return', request: { ...request, checkoutId: item.checkout.id } };
  }
  const checkout = {
    id: request.id,
    holderUserId: user.id,
    holderName: user.displayName,
    checkedOutAt: request.occurredAt,
  };
  return { ...target, action: 'checkout', request, checkout };
}

/** Skips a change that the server will reject or has already applied. */
function applyHolderChange<Row extends ItemSummary>(item: Row, change: HolderChange): Row {
  if (change.itemId !== item.id) return item;
  if (change.action === 'checkout') {
    const isAvailable = item.status === 'active';
    return isAvailable ? { ...item, status: 'checked_out', checkout: change.checkout } : item;
  }
  const isOpen = item.checkout?.id === change.request.checkoutId;
  return isOpen ? { ...item, status: 'active', checkout: null, lostSince: null } : item;
}

/** The item as it will be once the pending `changes` are uploaded. */
export function applyHolderChanges<Row extends ItemSummary>(
  item: Row,
  changes: HolderChange[],
): Row {
  return changes.reduce<Row>(applyHolderChange, item);
}
