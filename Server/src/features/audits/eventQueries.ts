import type { PoolClient } from 'pg';

import { type Audit, type AuditEvent, isTagUid } from '@tapsake/data/audits/schemas';

import { type Database, executeStatement, queryRows } from '../../database/query.ts';

export interface AuditedItem {
  id: string;
  name: string;
  /** Null unless an event names the item by the UID of its tag. */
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
     SELECT $1, event.* FROM unnest($2::uuid[], $3::timestamptz[]) AS event
     ON CONFLICT DO NOTHING RETURNING id`,
    [auditId, events.map(({ id }) => id), events.map(({ occurredAt }) => occurredAt)],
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

/**
 * Locks the organization's items that `lineIds` name, by id or by tag UID. Not a prepared statement:
 * a plan that was cached for the average organization would read an index of all its items.
 */
export async function lockAuditedItems(
  transaction: PoolClient,
  orgId: string,
  lineIds: string[],
): Promise<AuditedItem[]> {
  const { tagUids = [], itemIds = [] } = Object.groupBy(lineIds, (lineId) =>
    isTagUid(lineId) ? 'tagUids' : 'itemIds',
  );
  const { rows: items } = await transaction.query<AuditedItem>(
    `WITH named_tags AS (SELECT item_id, uid FROM tags WHERE uid = ANY ($3))
     SELECT id, name, lost_since IS NOT NULL AS "isLost", uid AS "tagUid"
     FROM items LEFT JOIN named_tags ON item_id = id
     WHERE org_id = $1 AND id = ANY ($2::uuid[] || ARRAY(SELECT item_id FROM named_tags))
     ORDER BY id FOR NO KEY UPDATE OF items`,
    [orgId, itemIds, tagUids],
  );
  return items;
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
       SELECT $1, false, event.* FROM unnest($2::uuid[], $3::uuid[], $4::timestamptz[]) AS event
       ON CONFLICT (id) DO NOTHING RETURNING item_id, scanned_at)
     UPDATE items SET last_scanned_at = greatest(last_scanned_at, latest.scanned_at)
     FROM (SELECT item_id, max(scanned_at) AS scanned_at FROM new_scans GROUP BY item_id) AS latest
     WHERE items.id = latest.item_id`,
    [
      userId,
      events.map(({ id }) => id),
      events.map(({ lineId }) => lineId),
      events.map(({ occurredAt }) => occurredAt),
    ],
  );
}
