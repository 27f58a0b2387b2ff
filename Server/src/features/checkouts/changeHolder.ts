import type { PoolClient } from 'pg';

import type { CheckoutRequest } from '@tapsake/data/checkouts/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { type ItemAccess, lockItem } from '../items/access.ts';
import { correctClientTime } from '../offline/correctClientTime.ts';
import { getItemSnapshot } from '../offline/itemSnapshots.ts';
import { insertScan } from '../scans/queries.ts';
import { resolveScan } from '../scans/service.ts';

/** What a checkout, return or reassignment works with. The item row is locked. */
export interface HolderChangeContext {
  transaction: PoolClient;
  userId: string;
  item: ItemAccess & { orgId: string };
  occurredAt: string;
}

interface HolderChangeRequest extends Pick<CheckoutRequest, 'occurredAt' | 'sentAt' | 'scan'> {
  userId: string;
  itemId: string;
}

/** Runs `applyChange` in a transaction, logs the request's scan, and returns the item. */
export async function changeHolder(
  context: ServerContext,
  request: HolderChangeRequest,
  applyChange: (change: HolderChangeContext) => Promise<void>,
): Promise<ItemSnapshot> {
  const { userId, itemId, sentAt } = request;
  const now = context.clock.getCurrentTime();
  const occurredAt = correctClientTime(request.occurredAt, sentAt, now);
  const scan = request.scan && {
    ...request.scan,
    scannedAt: correctClientTime(request.scan.scannedAt, sentAt, now),
  };

  try {
    await runTransaction(context.pool, async (transaction) => {
      const { orgId, ...item } = await lockItem(transaction, userId, itemId, 'checkOut');
      if (!orgId) throw new RequestError('ITEM_NOT_IN_ORG');
      await applyChange({ transaction, userId, item: { ...item, orgId }, occurredAt });
      if (scan) await insertScan(transaction, { ...scan, itemId, byUserId: userId });
    });
  } catch (error) {
    // The tag was read even though the change is rejected.
    if (scan && error instanceof RequestError) await resolveScan(context, userId, scan);
    throw error;
  }
  return getItemSnapshot(context, userId, itemId);
}
