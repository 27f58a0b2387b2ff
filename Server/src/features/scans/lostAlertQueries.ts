import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow } from '../../database/query.ts';

export interface LostItem {
  id: string;
  name: string;
  lostSince: string;
}

interface LostAlert {
  sentAt: string;
  pendingScanCount: number;
}

/** Returns null unless the item is lost. The row lock serializes the alerts of one item. */
export function lockLostItem(transaction: PoolClient, itemId: string): Promise<LostItem | null> {
  return queryOptionalRow(
    transaction,
    `SELECT id, name, lost_since AS "lostSince" FROM items
     WHERE id = $1 AND status = 'lost' FOR NO KEY UPDATE`,
    [itemId],
  );
}

/** Ignores an alert from an earlier time that the item was lost. */
export function findLatestAlert(
  transaction: PoolClient,
  item: LostItem,
): Promise<LostAlert | null> {
  return queryOptionalRow(
    transaction,
    `SELECT sent_at AS "sentAt", pending_scan_count AS "pendingScanCount" FROM lost_alerts
     WHERE item_id = $1 AND sent_at >= $2`,
    [item.id, item.lostSince],
  );
}

export async function upsertAlert(
  transaction: PoolClient,
  itemId: string,
  sentAt: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO lost_alerts (item_id, sent_at) VALUES ($1, $2)
     ON CONFLICT (item_id) DO UPDATE SET sent_at = $2, pending_scan_count = 0`,
    [itemId, sentAt],
  );
}

export async function incrementPendingScanCount(
  transaction: PoolClient,
  itemId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    'UPDATE lost_alerts SET pending_scan_count = pending_scan_count + 1 WHERE item_id = $1',
    [itemId],
  );
}
