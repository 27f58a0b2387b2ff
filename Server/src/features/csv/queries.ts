import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOneRow, queryRows } from '../../database/query.ts';
import type { ItemValues } from './itemValues.ts';
import type { StoredItem } from './planning/matchRows.ts';
import type { NewSite } from './planning/planSites.ts';

/** The values to write to one item. A missing value leaves its column as it is. */
export interface ItemWrite extends ItemValues {
  id: string;
  orgId: string;
  importHash?: string;
}

const ITEM_WRITES_SQL = `
  json_to_recordset($1) AS writes (
    id uuid, "orgId" uuid, name text, category text, site text, "serialNumber" text,
    "assetNumber" text, "publicNote" text, "importHash" text)
  LEFT JOIN sites ON sites.org_id = writes."orgId" AND lower(sites.name) = lower(writes.site)`;

export async function getOrgTimeZone(database: Database, orgId: string): Promise<string> {
  const sql = 'SELECT time_zone AS "timeZone" FROM orgs WHERE id = $1';
  const { timeZone } = await queryOneRow<{ timeZone: string }>(database, sql, [orgId]);
  return timeZone;
}

/** Returns false while another transaction imports into the organization. */
export async function tryLockImport(transaction: PoolClient, orgId: string): Promise<boolean> {
  const { isLocked } = await queryOneRow<{ isLocked: boolean }>(
    transaction,
    'SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS "isLocked"',
    [`import ${orgId}`],
  );
  return isLocked;
}

/** An import refers to sites by name, so none may be renamed or deleted until it commits. */
export async function lockSites(transaction: PoolClient, orgId: string): Promise<void> {
  await executeStatement(transaction, 'SELECT FROM sites WHERE org_id = $1 FOR SHARE', [orgId]);
}

export async function listSiteNames(database: Database, orgId: string): Promise<string[]> {
  const sql = 'SELECT name FROM sites WHERE org_id = $1';
  const sites = await queryRows<{ name: string }>(database, sql, [orgId]);
  return sites.map((site) => site.name);
}

export function listStoredItems(database: Database, orgId: string): Promise<StoredItem[]> {
  return queryRows<StoredItem>(
    database,
    `SELECT items.id, import_hash AS "importHash",
            json_strip_nulls(json_build_object(
              'name', items.name, 'category', category, 'site', sites.name,
              'serialNumber', serial_number, 'assetNumber', asset_number,
              'publicNote', nullif(public_note, ''), 'installDate', install_date,
              'warrantyEnd', warranty_end, 'nextInspection', next_inspection)) AS values
     FROM items
     LEFT JOIN sites ON sites.id = items.site_id
     LEFT JOIN equipment_records ON equipment_records.item_id = items.id
     WHERE items.org_id = $1
     ORDER BY items.created_at, items.id`,
    [orgId],
  );
}

export async function insertSites(
  database: Database,
  orgId: string,
  sites: NewSite[],
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO sites (id, org_id, name, kind)
     SELECT gen_random_uuid(), $1, name, kind FROM json_to_recordset($2) AS (name text, kind text)
     ON CONFLICT DO NOTHING`,
    [orgId, JSON.stringify(sites)],
  );
}

export async function insertItems(database: Database, writes: ItemWrite[]): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO items (id, org_id, site_id, name, category, public_note, serial_number,
                        asset_number, import_hash)
     SELECT writes.id, "orgId", sites.id, writes.name, category, coalesce("publicNote", ''),
            "serialNumber", "assetNumber", "importHash"
     FROM ${ITEM_WRITES_SQL}`,
    [JSON.stringify(writes)],
  );
}

/** Skips an item that has left the organization since it was read. */
export async function updateItems(database: Database, writes: ItemWrite[]): Promise<void> {
  await executeStatement(
    database,
    `UPDATE items SET name = coalesce(writes.name, items.name),
                      category = coalesce(writes.category, items.category),
                      site_id = coalesce(sites.id, site_id),
                      public_note = coalesce("publicNote", public_note),
                      serial_number = coalesce("serialNumber", serial_number),
                      asset_number = coalesce("assetNumber", asset_number)
     FROM ${ITEM_WRITES_SQL}
     WHERE items.id = writes.id AND items.org_id = writes."orgId"`,
    [JSON.stringify(writes)],
  );
}

export async function upsertEquipmentDates(database: Database, writes: ItemWrite[]): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO equipment_records AS stored (item_id, install_date, warranty_end, next_inspection)
     SELECT id, "installDate", "warrantyEnd", "nextInspection"
     FROM json_to_recordset($1) AS writes (
       id uuid, "orgId" uuid, "installDate" date, "warrantyEnd" date, "nextInspection" date)
     WHERE num_nonnulls("installDate", "warrantyEnd", "nextInspection") > 0
       AND "orgId" = (SELECT org_id FROM items WHERE items.id = writes.id)
     ON CONFLICT (item_id) DO UPDATE
     SET install_date = coalesce(excluded.install_date, stored.install_date),
         warranty_end = coalesce(excluded.warranty_end, stored.warranty_end),
         next_inspection = coalesce(excluded.next_inspection, stored.next_inspection)`,
    [JSON.stringify(writes)],
  );
}
