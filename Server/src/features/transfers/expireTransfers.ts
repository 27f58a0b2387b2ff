import type { PoolClient } from 'pg';

import { TRANSFER_LIFETIME_DAYS } from '@tapsake/data/transfers/schemas';

import { notifyManagers } from './notifications.ts';
import { markTransfersExpired } from './queries.ts';

/** Closes the expired transfers of one item, or of all items, and notifies their managers. */
export async function expireTransfers(
  transaction: PoolClient,
  now: Date,
  itemId?: string,
): Promise<void> {
  for (const transfer of await markTransfersExpired(transaction, now, itemId)) {
    await notifyManagers(transaction, transfer, {
      title: `Transfer of ${transfer.itemName} expired`,
      body: `There was no answer within ${TRANSFER_LIFETIME_DAYS} days, so it stays with you.`,
    });
  }
}
