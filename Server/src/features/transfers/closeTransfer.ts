import type { PoolClient } from 'pg';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { requireVerifiedEmail } from '../account/requireVerifiedEmail.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import type { SessionUser } from '../auth/queries.ts';
import { requirePersonalTagCapacity } from '../billing/entitlements.ts';
import { requireItemPermission, requireItemReturned } from '../items/access.ts';
import { notifyManagers, notifyRecipientOfCancellation } from './notifications.ts';
import {
  type LockedTransfer,
  lockTransfer,
  updateItemOwner,
  updateTransferStatus,
} from './queries.ts';

// Repeating the request that closed a transfer succeeds and changes nothing.

async function lockIncomingTransfer(
  transaction: PoolClient,
  recipient: SessionUser,
  transferId: string,
  now: Date,
): Promise<LockedTransfer> {
  const transfer = await lockTransfer(transaction, transferId, now);
  if (transfer?.toEmail !== recipient.email) throw new RequestError('NOT_FOUND');
  requireVerifiedEmail(recipient);
  return transfer;
}

function requirePending({ status }: LockedTransfer): void {
  if (status === 'expired') throw new RequestError('TRANSFER_EXPIRED');
  if (status !== 'pending') throw new RequestError('TRANSFER_NOT_PENDING');
}

async function recordOutcome(
  transaction: PoolClient,
  { id, item }: LockedTransfer,
  status: 'accepted' | 'declined' | 'cancelled',
  userId: string,
): Promise<void> {
  await updateTransferStatus(transaction, id, status, status === 'cancelled' ? null : userId);
  await recordActivity(transaction, {
    orgId: item.orgId,
    userId,
    action: `transfer.${status}`,
    item,
  });
}

/** Makes the recipient the item's owner. After a rejection, the transfer is still pending. */
export function acceptTransfer(
  { pool, clock }: ServerContext,
  recipient: SessionUser,
  transferId: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    const transfer = await lockIncomingTransfer(transaction, recipient, transferId, now);
    if (transfer.status === 'accepted') return;

    const { item } = transfer;
    requirePending(transfer);
    if (!transfer.isSenderManager) throw new RequestError('TRANSFER_NOT_PENDING');
    requireItemReturned(item);
    if (item.hasTag) await requirePersonalTagCapacity(transaction, recipient.id, now);

    await recordOutcome(transaction, transfer, 'accepted', recipient.id);
    // This must precede updateItemOwner, which replaces the item's managers.
    await notifyManagers(transaction, transfer, {
      title: `${recipient.displayName} accepted ${item.name}`,
      body: 'The item and its history now belong to them.',
    });
    await updateItemOwner(transaction, item.id, recipient.id);
  });
}

export function declineTransfer(
  { pool, clock }: ServerContext,
  recipient: SessionUser,
  transferId: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    const transfer = await lockIncomingTransfer(transaction, recipient, transferId, now);
    if (transfer.status === 'declined') return;

    requirePending(transfer);
    await recordOutcome(transaction, transfer, 'declined', recipient.id);
    // The text has the address that the sender typed, so that declining reveals no name.
    await notifyManagers(transaction, transfer, {
      title: `Transfer of ${transfer.itemName} declined`,
      body: `${transfer.toEmail} declined the request, so it stays with you.`,
    });
  });
}

/** Any manager of the item can cancel. */
export function cancelTransfer(
  { pool, clock }: ServerContext,
  userId: string,
  transferId: string,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const transfer = await lockTransfer(transaction, transferId, clock.getCurrentTime());
    if (!transfer) throw new RequestError('NOT_FOUND');
    await requireItemPermission(transaction, userId, transfer.itemId, 'manageItems');
    if (transfer.status === 'cancelled') return;

    requirePending(transfer);
    await recordOutcome(transaction, transfer, 'cancelled', userId);
    await notifyRecipientOfCancellation(transaction, transfer);
  });
}
