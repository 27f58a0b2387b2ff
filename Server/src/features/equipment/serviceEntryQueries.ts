import { z } from 'zod';

import type { ServiceEntry, ServiceEntryPage } from '@tapsake/data/equipment/schemas';
import {
  calendarDateSchema,
  DELETED_USER_NAME,
  idSchema,
  timestampSchema,
} from '@tapsake/data/fields';

import { buildPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../../database/query.ts';

const cursorSchema = z.tuple([calendarDateSchema, timestampSchema, idSchema]);

const ENTRY_COLUMNS = `
  id, item_id AS "itemId", date, note, by_user_id AS "byUserId", created_at AS "createdAt",
  coalesce((SELECT display_name FROM users WHERE id = by_user_id), '${DELETED_USER_NAME}')
    AS "byUserName"`;

export async function listServiceEntries(
  database: Database,
  itemId: string,
  cursor: string | undefined,
): Promise<ServiceEntryPage> {
  const [date, createdAt, id] = decodeCursor(cursor, cursorSchema) ?? [];
  const entries = await queryRows<ServiceEntry>(
    database,
    `SELECT ${ENTRY_COLUMNS} FROM service_entries
     WHERE item_id = $1 AND ($2::date IS NULL OR (date, created_at, id) < ($2, $3, $4))
     ORDER BY date DESC, created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [itemId, date, createdAt, id],
  );
  const page = buildPage(entries, (entry) => [entry.date, entry.createdAt, entry.id]);
  return { serviceEntries: page.rows, nextCursor: page.nextCursor };
}

export function findServiceEntry(
  database: Database,
  itemId: string,
  entryId: string,
): Promise<ServiceEntry | null> {
  const sql = `SELECT ${ENTRY_COLUMNS} FROM service_entries WHERE item_id = $1 AND id = $2`;
  return queryOptionalRow(database, sql, [itemId, entryId]);
}

/** Returns null when `entry.id` belongs to another item. */
export function upsertServiceEntry(
  database: Database,
  entry: Omit<ServiceEntry, 'byUserName' | 'createdAt'>,
): Promise<ServiceEntry | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO service_entries (id, item_id, date, note, by_user_id) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET date = $3, note = $4, by_user_id = $5
       WHERE service_entries.item_id = $2
     RETURNING ${ENTRY_COLUMNS}`,
    [entry.id, entry.itemId, entry.date, entry.note, entry.byUserId],
  );
}

/** Returns false when the item has no such entry. */
export async function deleteServiceEntryRow(
  database: Database,
  itemId: string,
  entryId: string,
): Promise<boolean> {
  const sql = 'DELETE FROM service_entries WHERE item_id = $1 AND id = $2';
  return (await executeStatement(database, sql, [itemId, entryId])) > 0;
}
