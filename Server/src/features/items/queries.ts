import type { ItemFields } from '@tapsake/data/items/schemas';

import { type Database, executeStatement } from '../../database/query.ts';

export async function updateItemFields(
  database: Database,
  itemId: string,
  fields: ItemFields,
): Promise<void> {
  const { name, category, publicNote, siteId, serialNumber, assetNumber } = fields;
  await executeStatement(
    database,
    `UPDATE items SET name = $2, category = $3, public_note = $4, site_id = $5,
                      serial_number = $6, asset_number = $7
     WHERE id = $1`,
    [itemId, name, category, publicNote, siteId, serialNumber, assetNumber],
  );
}

export async function updateLostSince(
  database: Database,
  itemId: string,
  lostSince: Date | null,
): Promise<void> {
  await executeStatement(database, 'UPDATE items SET lost_since = $2 WHERE id = $1', [
    itemId,
    lostSince,
  ]);
}

export async function updatePhotoFileId(
  database: Database,
  itemId: string,
  fileId: string | null,
): Promise<void> {
  await executeStatement(database, 'UPDATE items SET photo_file_id = $2 WHERE id = $1', [
    itemId,
    fileId,
  ]);
}

/** An open checkout ends with the item; its row stays in the organization's history. */
export async function deleteItemRow(database: Database, itemId: string): Promise<void> {
  await executeStatement(
    database,
    `UPDATE checkouts SET returned_at = now(), return_method = 'manual'
     WHERE item_id = $1 AND returned_at IS NULL`,
    [itemId],
  );
  await executeStatement(database, 'DELETE FROM items WHERE id = $1', [itemId]);
}
