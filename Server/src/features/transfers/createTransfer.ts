import dayjs from 'dayjs';

import { isTransferToSelf } from '@tapsake/data/transfers/isTransferToSelf';
import {
  type CreateTransferRequest,
  type Transfer,
  TRANSFER_LIFETIME_DAYS,
} from '@tapsake/data/transfers/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import type { SessionUser } from '../auth/queries.ts';
import { lockItem, requireItemReturned } from '../items/access.ts';
import { expireTransfers } from './expireTransfers.ts';
import { notifyRecipientOfRequest } from './notifications.ts';
import { findPendingTransfer, findTransfer, insertTransfer } from './queries.ts';

/** Each request emails an address of the sender's choice. */
const TRANSFER_RATE_LIMIT: RateLimit = { name: 'transfer', maxCount: 60, windowSeconds: 60 * 60 };

/** A repeated request returns the stored transfer and notifies nobody again. */
export async function createTransfer(
  context: ServerContext,
  sender: SessionUser,
  itemId: string,
  { id, toEmail }: CreateTransferRequest,
): Promise<Transfer> {
  await consumeRateLimit(context, TRANSFER_RATE_LIMIT, sender.id);
  const now = context.clock.getCurrentTime();
  // Counted in hours, so that a daylight-saving change in the server's time zone has no effect.
  const expiresAt = dayjs(now)
    .add(TRANSFER_LIFETIME_DAYS * 24, 'hours')
    .toISOString();

  return runTransaction(context.pool, async (transaction) => {
    const item = await lockItem(transaction, sender.id, itemId, 'manageItems');
    const storedTransfer = await findTransfer(transaction, itemId, id, now);
    if (storedTransfer) return storedTransfer;

    if (isTransferToSelf(item, sender, toEmail)) throw new RequestError('TRANSFER_TO_SELF');
    requireItemReturned(item);
    if (await findPendingTransfer(transaction, itemId, now)) {
      throw new RequestError('ITEM_HAS_PENDING_TRANSFER');
    }

    await expireTransfers(transaction, now, itemId);
    await insertTransfer(
      transaction,
      { id, itemId, fromUserId: sender.id, toEmail, expiresAt },
      now,
    );
    const transfer = await findTransfer(transaction, itemId, id, now);
    if (!transfer) throw new RequestError('ID_ALREADY_USED');

    await recordActivity(transaction, {
      orgId: item.orgId,
      userId: sender.id,
      action: 'transfer.requested',
      item,
      details: { email: toEmail },
    });
    await notifyRecipientOfRequest(transaction, transfer, context.config.publicUrl);
    return transfer;
  });
}
