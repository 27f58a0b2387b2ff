import { type Database, executeStatement, queryRows } from '../../database/query.ts';
import { DATE_FIELDS, type ItemValues } from './itemValues.ts';
import type { NewSite } from './planning/planSites.ts';

/** The values to write to one item. A missing value leaves its column as it is. */
export interface ItemWrite extends ItemValues {
  id: string;
  importHash?: string;
}

/** The writes $2, each joined with its site in the organization $1. */
const ITEM_WRITES_SQL = `
  jsonb_to_recordset($2) AS writes (
    id uuid, name text, category text, site text, "serialNumber" text, "assetNumber" text,
    "publicNote" text, "importHash" text)
  LEFT JOIN sites ON sites.org_id = $1 AND lower(sites.name) = lower(writes.site)`;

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

export async function insertItems(
  database: Database,
  orgId: string,
  writes: ItemWrite[],
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO items (id, org_id, site_id, site_kind, name, category, public_note,
                        serial_number, asset_number, import_hash)
     SELECT writes.id, $1, sites.id, sites.kind, writes.name, category, coalesce("publicNote", ''),
            "serialNumber", "assetNumber", "importHash"
     FROM ${ITEM_WRITES_SQL}`,
    [orgId, JSON.stringify(writes)],
  );
}

/** Returns the writes that were applied: an item may have left the organization since it was read. */
export async function updateItems(
  database: Database,
  orgId: string,
  writes: ItemWrite[],
): Promise<ItemWrite[]> {
  // IS TRUE keeps a generic plan from reading all items of the organization for each batch.
  const updatedItems = await queryRows<{ id: string }>(
    database,
    `UPDATE items SET name = coalesce(writes.name, items.name),
                      category = coalesce(writes.category, items.category),
                      site_id = coalesce(sites.id, site_id),
                      public_note = coalesce("publicNote", public_note),
                      serial_number = coalesce("serialNumber", serial_number),
                      asset_number = coalesce("assetNumber", asset_number)
     FROM ${ITEM_WRITES_SQL}
     WHERE items.id = writes.id AND (items.org_id = $1) IS TRUE RETURNING items.id`,
    [orgId, JSON.stringify(writes)],
  );
  const updatedIds = new Set(updatedItems.map(({ id }) => id));
  return writes.filter(({ id }) => updatedIds.has(id));
}

export async function upsertEquipmentDates(
  database: Database,
  orgId: string,
  writes: ItemWrite[],
): Promise<void> {
  const datedWrites = writes.filter((write) => DATE_FIELDS.some((field) => write[field]));
  await executeStatement(
    database,
    `INSERT INTO equipment_records AS stored (scope_id, item_id, install_date, warranty_end,
                                              next_inspection)
     SELECT $1, writes.* FROM jsonb_to_recordset($2)
       AS writes (id uuid, "installDate" date, "warrantyEnd" date, "nextInspection" date)
     ON CONFLICT (item_id) DO UPDATE
     SET install_date = coalesce(excluded.install_date, stored.install_date),
         warranty_end = coalesce(excluded.warranty_end, stored.warranty_end),
         next_inspection = coalesce(excluded.next_inspection, stored.next_inspection)`,
    [orgId, JSON.stringify(datedWrites, ['id', ...DATE_FIELDS])],
  );
}
