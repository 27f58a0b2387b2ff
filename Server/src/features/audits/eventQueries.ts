import type { PoolClient } from 'pg';

import { type Audit, type AuditEvent, isTagUid } from '@tapsake/data/audits/schemas';

import { type Database, executeStatement, queryRows } from '../../database/query.ts';

export interface AuditedItem {
  id: string;
  name: string;
  tagUid: string | null;
  isLost: boolean;
}

/** Stores the id and time of each event, and returns the events that were not received before. */
export async function insertNewEvents(
  database: Database,
  auditId: string,
  events: AuditEvent[],
): Promise<AuditEvent[]> {
  const insertedRows = await queryRows<{ id: string }>(
    database,
    `INSERT INTO audit_events (audit_id, id, occurred_at)
     SELECT $1, event.* FROM jsonb_to_recordset($2) AS event (id uuid, "occurredAt" timestamptz)
     ON CONFLICT DO NOTHING RETURNING id`,
    [auditId, JSON.stringify(events)],
  );
  const insertedIds = new Set(insertedRows.map(({ id }) => id));
  // `delete` succeeds once for each id, which also skips a repeat within `events`.
  return events.filter(({ id }) => insertedIds.delete(id));
}

/** Reads the stored times, so that a retry gets the result of the first request. */
export async function listEventIdsAfterFinish(
  database: Database,
  audit: Audit,
  events: AuditEvent[],
): Promise<string[]> {
  if (!audit.finishedAt) return [];
  const lateEvents = await queryRows<{ id: string }>(
    database,
    'SELECT id FROM audit_events WHERE audit_id = $1 AND id = ANY ($2) AND occurred_at > $3',
    [audit.id, events.map(({ id }) => id), audit.finishedAt],
  );
  return lateEvents.map(({ id }) => id);
}

/** Locks the organization's items that `lineIds` name, by id or by tag UID. */
export function lockAuditedItems(
  transaction: PoolClient,
  orgId: string,
  lineIds: string[],
): Promise<AuditedItem[]> {
  const { tagUids = [], itemIds = [] } = Object.groupBy(lineIds, (lineId) =>
    isTagUid(lineId) ? 'tagUids' : 'itemIds',
  );
  return queryRows(
    transaction,
    `SELECT id, name, lost_since IS NOT NULL AS "isLost",
            (SELECT uid FROM tags WHERE item_id = items.id) AS "tagUid"
     FROM items
     WHERE org_id = $1 AND id = ANY ($2::uuid[] || ARRAY(SELECT item_id FROM tags WHERE uid = ANY ($3)))
     ORDER BY id FOR NO KEY UPDATE`,
    [orgId, itemIds, tagUids],
  );
}

/** Adds each event to the scan history of the item that its `lineId` names. */
export async function insertItemScans(
  database: Database,
  userId: string,
  events: AuditEvent[],
): Promise<void> {
  await executeStatement(
    database,
    `WITH new_scans AS (
       INSERT INTO scans (by_user_id, anonymous, id, item_id, scanned_at)
       SELECT $1, false, event.* FROM jsonb_to_recordset($2)
         AS event (id uuid, "lineId" uuid, "occurredAt" timestamptz)
       ON CONFLICT (id) DO NOTHING RETURNING item_id, scanned_at)
     UPDATE items SET last_scanned_at = greatest(last_scanned_at, latest.scanned_at)
     FROM (SELECT item_id, max(scanned_at) AS scanned_at FROM new_scans GROUP BY item_id) AS latest
     WHERE items.id = latest.item_id`,
    [userId, JSON.stringify(events)],
  );
}
