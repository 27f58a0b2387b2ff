import type { PoolClient } from 'pg';

import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { ScanRequest, ScanResult } from '@tapsake/data/scans/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { findTagByCode } from '../tags/queries.ts';
import { alertIfLost } from './lostAlerts.ts';
import { findVisibleItemByTag, insertScan, type NewScan } from './queries.ts';

/** High enough for a user who links a box of reused tags, which hold revoked codes. */
export const UNKNOWN_CODES_BY_USER: RateLimit = {
  name: 'unknownCodesByUser',
  maxCount: 200,
  windowSeconds: 600,
};

interface AnonymousScan {
  id: string;
  itemId: string;
  /** Defaults to `now`. */
  scannedAt?: Date;
}

async function recordScanWithAlert(transaction: PoolClient, scan: NewScan, now: Date) {
  if (await insertScan(transaction, scan)) await alertIfLost(transaction, scan.itemId, now);
}

/** Logs a finder's scan and alerts the managers of a lost item. Repeating `id` does nothing. */
export function recordAnonymousScan(
  transaction: PoolClient,
  { id, itemId, scannedAt }: AnonymousScan,
  now: Date,
): Promise<void> {
  const scan = { id, itemId, byUserId: null, scannedAt: scannedAt ?? now };
  return recordScanWithAlert(transaction, scan, now);
}

/** Finds what a tag is to the user and logs the scan. */
export async function resolveScan(
  context: ServerContext,
  userId: string,
  request: ScanRequest,
): Promise<ScanResult> {
  const { pool, clock } = context;
  const now = clock.getCurrentTime();
  // A phone whose clock is ahead must not put a scan in the future.
  const reportedAt = new Date(request.scannedAt ?? now);
  const scannedAt = reportedAt < now ? reportedAt : now;

  const item = await findVisibleItemByTag(pool, userId, request, now);
  if (item) {
    const scan = { id: request.id, itemId: item.id, byUserId: userId, scannedAt };
    if (item.status === 'lost' && !hasPermission(item.role, 'manageItems')) {
      await runTransaction(pool, (transaction) => recordScanWithAlert(transaction, scan, now));
    } else {
      await insertScan(pool, scan);
    }
    return { outcome: 'item', item };
  }

  if (!request.tagCode) return { outcome: 'unlinked' };
  const tag = await findTagByCode(pool, request.tagCode);
  if (!tag) {
    await consumeRateLimit(context, UNKNOWN_CODES_BY_USER, userId);
    return { outcome: 'unlinked' };
  }

  const scan = { id: request.id, itemId: tag.itemId, scannedAt };
  await runTransaction(pool, (transaction) => recordAnonymousScan(transaction, scan, now));
  return { outcome: 'finder' };
}
