import type { ItemListQuery, ItemPage, ItemSummary } from '@tapsake/data/items/schemas';

import type { ServerContext } from '../../context.ts';
import {
  buildPage,
  decodeCursor,
  PAGE_QUERY_LIMIT,
  textCursorSchema,
} from '../../database/pagination.ts';
import { queryRows } from '../../database/query.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import { ITEM_SUMMARY_COLUMNS } from './itemColumns.ts';

/** Only the filters in use appear in the SQL, so that each combination gets its own query plan. */
function buildListStatement(userId: string, query: ItemListQuery, now: Date) {
  const values: unknown[] = [query.orgId ?? userId, now];
  const bindValue = (value: unknown) => `$${values.push(value)}`;
  const conditions = [query.orgId ? 'org_id = $1' : 'owner_user_id = $1'];

  if (query.status) conditions.push(`status = ${bindValue(query.status)}`);
  if (query.siteId) conditions.push(`site_id = ${bindValue(query.siteId)}`);
  if (query.holderUserId) conditions.push(`holder_user_id = ${bindValue(query.holderUserId)}`);
  if (query.siteKind) {
    conditions.push(
      `site_id IN (SELECT id FROM sites WHERE org_id = $1 AND kind = ${bindValue(query.siteKind)})`,
    );
  }
  if (query.hasTag !== undefined) {
    conditions.push(
      `${query.hasTag ? '' : 'NOT'} EXISTS (SELECT FROM tags WHERE item_id = items.id)`,
    );
  }
  if (query.search)
    conditions.push(`search_text LIKE build_search_pattern(${bindValue(query.search)})`);
  const cursor = decodeCursor(query.cursor, textCursorSchema);
  if (cursor) {
    const [name, id] = cursor;
    conditions.push(`(sort_name, id) > (normalize_text(${bindValue(name)}), ${bindValue(id)})`);
  }

  const sql = `
    SELECT ${ITEM_SUMMARY_COLUMNS} FROM items WHERE ${conditions.join(' AND ')}
    ORDER BY sort_name, id LIMIT ${PAGE_QUERY_LIMIT}`;
  return { sql, values };
}

export async function listItems(
  { pool, clock }: ServerContext,
  userId: string,
  query: ItemListQuery,
): Promise<ItemPage> {
  if (query.orgId) await requireOrgPermission(pool, userId, query.orgId, 'view');
  const { sql, values } = buildListStatement(userId, query, clock.getCurrentTime());
  const { rows, nextCursor } = buildPage(
    await queryRows<ItemSummary>(pool, sql, values),
    (item) => [item.name, item.id],
  );
  return { items: rows, nextCursor };
}
