import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOneRow, queryRows } from '../../database/query.ts';
import type { StoredItem } from './planning/matchRows.ts';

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
