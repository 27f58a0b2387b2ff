import type { EquipmentDates, EquipmentRecord } from '@tapsake/data/equipment/schemas';

import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { EQUIPMENT_RECORD_SQL } from './equipmentRecordSql.ts';

interface ManualRow {
  id: string;
  itemId: string;
  fileId: string;
}

export async function getEquipmentRecord(
  database: Database,
  itemId: string,
): Promise<EquipmentRecord> {
  const item = await queryOptionalRow<{ record: EquipmentRecord }>(
    database,
    `SELECT ${EQUIPMENT_RECORD_SQL} AS record FROM items WHERE id = $1`,
    [itemId],
  );
  if (!item) throw new RequestError('NOT_FOUND');
  return item.record;
}

export async function upsertEquipmentDates(
  database: Database,
  itemId: string,
  dates: EquipmentDates,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO equipment_records (item_id, install_date, warranty_end, next_inspection)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (item_id) DO UPDATE SET install_date = $2, warranty_end = $3, next_inspection = $4`,
    [itemId, dates.installDate, dates.warrantyEnd, dates.nextInspection],
  );
}

export function findManual(database: Database, manualId: string): Promise<ManualRow | null> {
  return queryOptionalRow(
    database,
    'SELECT id, item_id AS "itemId", file_id AS "fileId" FROM manuals WHERE id = $1',
    [manualId],
  );
}

/** Returns false when `id` is already used. */
export async function insertManual(
  database: Database,
  { id, itemId, fileId }: ManualRow,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'INSERT INTO manuals (id, item_id, file_id) VALUES ($1, $2, $3) ON CONFLICT (id) DO NOTHING',
    [id, itemId, fileId],
  );
  return rowCount > 0;
}

/** Returns false when the item has no such manual. */
export async function deleteManualRow(
  database: Database,
  itemId: string,
  manualId: string,
): Promise<boolean> {
  const sql = 'DELETE FROM manuals WHERE item_id = $1 AND id = $2';
  return (await executeStatement(database, sql, [itemId, manualId])) > 0;
}
