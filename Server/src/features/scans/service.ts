import type { PoolClient } from 'pg';

import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { ScanRequest, ScanResult } from '@tapsake/data/scans/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { correctClientTime } from '../offline/correctClientTime.ts';
import { findTagByCode } from '../tags/queries.ts';
import { alertIfLost } from './lostAlerts.ts';
import { insertScan, type NewScan, scanVisibleItem } from './queries.ts';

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
  scannedAt?: string;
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
  const scan = { id, itemId, byUserId: null, scannedAt: scannedAt ?? now.toISOString() };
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
  const scannedAt = correctClientTime(request.scannedAt, undefined, now);

  const item = await scanVisibleItem(pool, userId, { ...request, scannedAt }, now);
  if (item?.status === 'lost') {
    const scan = { id: request.id, itemId: item.id, byUserId: userId, scannedAt };
    if (hasPermission(item.role, 'manageItems')) await insertScan(pool, scan);
    else await runTransaction(pool, (transaction) => recordScanWithAlert(transaction, scan, now));
  }
  if (item) return { outcome: 'item', item };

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
