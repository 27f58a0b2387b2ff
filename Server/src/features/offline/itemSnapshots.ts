import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import type { ServerContext } from '../../context.ts';
import { queryOptionalRow, queryRows } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { EQUIPMENT_RECORD_SQL } from '../equipment/equipmentRecordSql.ts';
import { ITEM_ROLE_SQL } from '../items/access.ts';
import { ITEM_COLUMNS } from '../items/itemColumns.ts';

const VISIBLE_SNAPSHOTS_SQL = `
  SELECT ${ITEM_COLUMNS},
         (SELECT kind FROM sites WHERE id = items.site_id) AS "siteKind",
         ${EQUIPMENT_RECORD_SQL} AS "equipmentRecord",
         statement_timestamp() AS "readAt"
  FROM items WHERE ${ITEM_ROLE_SQL} IS NOT NULL`;

/** Omits the items that no longer exist or that the user cannot see. */
export function listItemSnapshots(
  { pool, clock }: ServerContext,
  userId: string,
  itemIds: string[],
): Promise<ItemSnapshot[]> {
  const sql = `${VISIBLE_SNAPSHOTS_SQL} AND items.id = ANY($3)`;
  return queryRows(pool, sql, [userId, clock.getCurrentTime(), itemIds]);
}

/** Throws NOT_FOUND when the user cannot see the item. */
export async function getItemSnapshot(
  { pool, clock }: ServerContext,
  userId: string,
  itemId: string,
): Promise<ItemSnapshot> {
  const sql = `${VISIBLE_SNAPSHOTS_SQL} AND items.id = $3`;
  const item = await queryOptionalRow<ItemSnapshot>(pool, sql, [
    userId,
    clock.getCurrentTime(),
    itemId,
  ]);
  if (!item) throw new RequestError('NOT_FOUND');
  return item;
}
