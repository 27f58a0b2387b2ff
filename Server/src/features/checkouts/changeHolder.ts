import type { PoolClient } from 'pg';

import type { ItemSnapshot } from '@tapsake/data/offline/schemas';
import type { ScanRequest } from '@tapsake/data/scans/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { type ItemAccess, lockItem } from '../items/access.ts';
import { getItemSnapshot } from '../offline/itemSnapshots.ts';
import { insertScan } from '../scans/queries.ts';
import { resolveScan } from '../scans/service.ts';

/** What a checkout, return or reassignment works with. The item row is locked. */
export interface HolderChangeContext {
  transaction: PoolClient;
  userId: string;
  item: ItemAccess & { orgId: string };
  occurredAt: Date;
}

interface HolderChangeRequest {
  userId: string;
  itemId: string;
  occurredAt?: string;
  scan?: ScanRequest;
}

/** A phone whose clock is ahead must not put an event in the future. */
function limitToPresent(timestamp: string | undefined, now: Date): Date {
  return timestamp && new Date(timestamp) < now ? new Date(timestamp) : now;
}

/** Runs `applyChange` in a transaction, logs the request's scan, and returns the item. */
export async function changeHolder(
  context: ServerContext,
  request: HolderChangeRequest,
  applyChange: (change: HolderChangeContext) => Promise<void>,
): Promise<ItemSnapshot> {
  const { userId, itemId, scan } = request;
  const now = context.clock.getCurrentTime();
  const occurredAt = limitToPresent(request.occurredAt, now);

  try {
    await runTransaction(context.pool, async (transaction) => {
      const { orgId, ...item } = await lockItem(transaction, userId, itemId, 'checkOut');
      if (!orgId) throw new RequestError('ITEM_NOT_IN_ORG');
      await applyChange({ transaction, userId, item: { ...item, orgId }, occurredAt });
      if (!scan) return;
      const scannedAt = limitToPresent(scan.scannedAt, now);
      await insertScan(transaction, { id: scan.id, itemId, byUserId: userId, scannedAt });
    });
  } catch (error) {
    // The tag was read even though the change is rejected.
    if (scan && error instanceof RequestError) await resolveScan(context, userId, scan);
    throw error;
  }
  return getItemSnapshot(context, userId, itemId);
}
