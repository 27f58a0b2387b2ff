import type { Item } from '@tapsake/data/items/schemas';
import type { Pin } from '@tapsake/data/scans/pin';
import type { Scan, ScanListQuery, ScanPage, ScanRequest } from '@tapsake/data/scans/schemas';

import { buildPage, decodeNewestFirstCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRowExists,
  queryRows,
} from '../../database/query.ts';
import { ITEM_ROLE_SQL } from '../items/access.ts';
import { ITEM_COLUMNS } from '../items/itemColumns.ts';

export interface NewScan {
  id: string;
  itemId: string;
  /** Null makes the scan anonymous. */
  byUserId: string | null;
  scannedAt: string;
}

/** WITH queries that lock the item `itemIdSql` and log the scan $3 of the user $1 at the time $4. */
function buildInsertScanSql(itemIdSql: string): string {
  return `
    scanned_item AS (
      UPDATE items SET last_scanned_at = greatest(last_scanned_at, $4)
      WHERE id = ${itemIdSql} AND NOT EXISTS (SELECT FROM scans WHERE id = $3) RETURNING id
    ), new_scan AS (
      INSERT INTO scans (id, item_id, by_user_id, anonymous, scanned_at)
      SELECT $3, id, $1, $1::uuid IS NULL, $4 FROM scanned_item
      ON CONFLICT (id) DO NOTHING RETURNING id)`;
}

/** Returns false if `scan.id` is already stored or the item no longer exists. Locks the item row. */
export function insertScan(database: Database, scan: NewScan): Promise<boolean> {
  const sql = `WITH ${buildInsertScanSql('$2')} SELECT FROM new_scan`;
  return queryRowExists(database, sql, [scan.byUserId, scan.itemId, scan.id, scan.scannedAt]);
}

/**
 * Finds the tag's item among those that the user can see, and logs the scan unless the item is lost.
 * The UID takes precedence over the code, because a tag's URL can be rewritten.
 */
export function scanVisibleItem(
  database: Database,
  userId: string,
  { id, scannedAt, tagUid, tagCode }: ScanRequest & { scannedAt: string },
  now: Date,
): Promise<Item | null> {
  return queryOptionalRow(
    database,
    `WITH item AS (
       SELECT ${ITEM_COLUMNS} FROM tags AS scanned JOIN items ON items.id = scanned.item_id
       WHERE (scanned.uid = $5 OR scanned.code = $6) AND ${ITEM_ROLE_SQL} IS NOT NULL
       ORDER BY scanned.uid = $5 DESC LIMIT 1
     ), ${buildInsertScanSql(`(SELECT id FROM item WHERE status <> 'lost')`)}
     SELECT * FROM item`,
    [userId, now, id, scannedAt, tagUid, tagCode],
  );
}

/**
 * Stores a finder's `pin` while the item is lost: in their scan, or in a new one if that has a pin.
 * The caller holds a thread lock, so SKIP LOCKED avoids a deadlock with the deletion of the item.
 */
export async function storePinIfLost(
  database: Database,
  { scanId, itemId, pin }: { scanId: string; itemId: string; pin: Pin },
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `WITH lost_item AS (
       SELECT id FROM items WHERE id = $2 AND status = 'lost' FOR KEY SHARE SKIP LOCKED
     ), pinned_scan AS (
       UPDATE scans SET lat = $3, lng = $4, accuracy_m = $5 FROM lost_item
       WHERE scans.id = $1 AND item_id = lost_item.id AND anonymous AND lat IS NULL
       RETURNING scans.id)
     INSERT INTO scans (item_id, anonymous, lat, lng, accuracy_m, scanned_at)
     SELECT id, true, $3, $4, $5, $6 FROM lost_item WHERE NOT EXISTS (SELECT FROM pinned_scan)`,
    [scanId, itemId, pin.lat, pin.lng, pin.accuracyM, now],
  );
}

export async function listScans(
  database: Database,
  itemId: string,
  { cursor, hasPin }: ScanListQuery,
): Promise<ScanPage> {
  const scans = await queryRows<Scan>(
    database,
    `SELECT id, item_id AS "itemId", scanned_at AS "scannedAt", anonymous,
            by_user_id AS "byUserId", lat, lng, accuracy_m AS "accuracyM",
            (SELECT display_name FROM users WHERE id = by_user_id) AS "byUserName"
     FROM scans
     WHERE item_id = $1 AND (scanned_at, id) < ($3, $4)
       AND ($2::boolean IS NULL OR (lat IS NOT NULL) = $2)
     ORDER BY scanned_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [itemId, hasPin, ...decodeNewestFirstCursor(cursor)],
  );
  const { rows, nextCursor } = buildPage(scans, (scan) => [scan.scannedAt, scan.id]);
  return { scans: rows, nextCursor };
}
