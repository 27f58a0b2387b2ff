import type { Item } from '@tapsake/data/items/schemas';

import { type Database, queryOptionalRow } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { ITEM_ROLE_SQL } from './access.ts';
import { ITEM_COLUMNS } from './itemColumns.ts';

const ITEM_SQL = `SELECT ${ITEM_COLUMNS} FROM items WHERE id = $3 AND ${ITEM_ROLE_SQL} IS NOT NULL`;

/** Throws NOT_FOUND when the user cannot see the item. */
export async function getItem(
  database: Database,
  userId: string,
  itemId: string,
  now: Date,
): Promise<Item> {
  const item = await queryOptionalRow<Item>(database, ITEM_SQL, [userId, now, itemId]);
  if (!item) throw new RequestError('NOT_FOUND');
  return item;
}
