import type {
  CheckoutRequest,
  ReassignmentRequest,
  ReturnRequest,
} from '@tapsake/data/checkouts/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { RequestError } from '../../http/RequestError.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import { requireMember } from '../orgs/access.ts';
import type { HolderChangeContext } from './changeHolder.ts';
import {
  type CheckoutState,
  clearEarlierLoss,
  endCheckout,
  findCheckout,
  getUserName,
  insertCheckout,
} from './queries.ts';

async function createHeldError({ transaction, userId }: HolderChangeContext, holderUserId: string) {
  const holderName = holderUserId === userId ? 'you' : await getUserName(transaction, holderUserId);
  return new RequestError('ITEM_ALREADY_HELD', `Held by ${holderName}`);
}

function requireOpenCheckout(checkout: CheckoutState | null): asserts checkout is CheckoutState {
  if (!checkout) throw new RequestError('CHECKOUT_NOT_RECORDED');
  if (!checkout.isOpen) throw new RequestError('CHECKOUT_ENDED');
}

export async function checkOutItem(
  change: HolderChangeContext,
  { id, method }: CheckoutRequest,
): Promise<void> {
  const { transaction, userId, item, occurredAt } = change;
  const isRetry = (await findCheckout(transaction, item.id, id))?.holderUserId === userId;
  if (isRetry) return;
  if (item.status === 'lost') throw new RequestError('ITEM_LOST');
  if (item.status === 'lent') throw new RequestError('ITEM_LENT');
  if (item.holderUserId) throw await createHeldError(change, item.holderUserId);
  await requireMember(transaction, item.orgId, userId);

  const at = await insertCheckout(transaction, item, userId, { id, method, occurredAt });
  await recordActivity(transaction, {
    action: 'checkout.created',
    orgId: item.orgId,
    userId,
    item,
    details: { isManual: method === 'manual' },
    at,
  });
}

export async function returnItem(
  { transaction, userId, item, occurredAt }: HolderChangeContext,
  { id, checkoutId, method }: ReturnRequest,
): Promise<void> {
  const checkout = await findCheckout(transaction, item.id, checkoutId);
  const isRetry = checkout?.returnId === id;
  if (isRetry) return;
  requireOpenCheckout(checkout);
  const isHolder = checkout.holderUserId === userId;
  if (!isHolder && !hasPermission(item.role, 'manageCheckouts'))
    throw new RequestError('FORBIDDEN');

  const at = await endCheckout(transaction, checkoutId, { id, method, occurredAt });
  if (item.status === 'lost') await clearEarlierLoss(transaction, item.id, at);
  await recordActivity(transaction, {
    action: 'checkout.returned',
    orgId: item.orgId,
    userId,
    item,
    targetUserId: isHolder ? null : checkout.holderUserId,
    details: { isManual: method === 'manual' },
    at,
  });
}

export async function reassignItem(
  change: HolderChangeContext,
  { id, checkoutId, holderUserId }: ReassignmentRequest,
): Promise<void> {
  const { transaction, userId, item, occurredAt } = change;
  if (!hasPermission(item.role, 'manageCheckouts')) throw new RequestError('FORBIDDEN');
  const checkout = await findCheckout(transaction, item.id, checkoutId);
  const isRetry = checkout?.returnId === id;
  if (isRetry) return;
  requireOpenCheckout(checkout);
  if (item.status === 'lost') throw new RequestError('ITEM_LOST');
  if (checkout.holderUserId === holderUserId) throw await createHeldError(change, holderUserId);
  await requireMember(transaction, item.orgId, holderUserId);

  const event = { id, method: 'manual', occurredAt } as const;
  await endCheckout(transaction, checkoutId, event);
  const at = await insertCheckout(transaction, item, holderUserId, event);
  await recordActivity(transaction, {
    action: 'checkout.reassigned',
    orgId: item.orgId,
    userId,
    item,
    targetUserId: holderUserId,
    at,
  });
}
