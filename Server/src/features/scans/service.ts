import type { PoolClient } from 'pg';

import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { Pin } from '@tapsake/data/scans/pin';
import type { ScanRequest, ScanResult } from '@tapsake/data/scans/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { findTagByCode } from '../tags/queries.ts';
import { alertIfLost } from './lostAlerts.ts';
import { findVisibleItemByTag, insertScan, type NewScan, updatePinIfLost } from './queries.ts';

interface AnonymousScan {
  id: string;
  itemId: string;
  /** Defaults to `now`. */
  scannedAt?: Date;
  pin?: Pin | null;
}

async function recordScanWithAlert(transaction: PoolClient, scan: NewScan, now: Date) {
  if (await insertScan(transaction, scan)) await alertIfLost(transaction, scan.itemId, now);
}

/**
 * Logs a finder's scan and alerts the managers of a lost item. Repeating `id` logs and alerts
 * nothing, but can add a `pin`. A `pin` is stored only while the item is lost.
 */
export async function recordAnonymousScan(
  transaction: PoolClient,
  { id, itemId, scannedAt, pin }: AnonymousScan,
  now: Date,
): Promise<void> {
  const scan = { id, itemId, byUserId: null, scannedAt: scannedAt ?? now };
  await recordScanWithAlert(transaction, scan, now);
  if (pin) await updatePinIfLost(transaction, scan, pin);
}

/** Finds what a tag is to the user and logs the scan. */
export async function resolveScan(
  { pool, clock }: ServerContext,
  userId: string,
  request: ScanRequest,
): Promise<ScanResult> {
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

  const tag = request.tagCode && (await findTagByCode(pool, request.tagCode));
  if (!tag) return { outcome: 'unlinked' };
  const scan = { id: request.id, itemId: tag.itemId, scannedAt };
  await runTransaction(pool, (transaction) => recordAnonymousScan(transaction, scan, now));
  return { outcome: 'finder' };
}
