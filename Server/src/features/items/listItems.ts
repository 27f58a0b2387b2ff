import type { ItemListQuery, ItemPage, ItemSummary } from '@tapsake/data/items/schemas';

import type { ServerContext } from '../../context.ts';
import { buildPage } from '../../database/pagination.ts';
import { type Database, queryRows } from '../../database/query.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import { ITEM_SUMMARY_COLUMNS } from './itemColumns.ts';
import { buildListFilter, FIRST_PAGE_SQL, type ListFilter } from './listFilter.ts';
import { searchItems } from './searchItems.ts';

function filterItems(database: Database, { conditionSql, values }: ListFilter) {
  const sql = `SELECT ${ITEM_SUMMARY_COLUMNS} FROM items WHERE ${conditionSql} ${FIRST_PAGE_SQL}`;
  return queryRows<ItemSummary>(database, sql, values);
}

export async function listItems(
  { pool, clock }: ServerContext,
  userId: string,
  { search, ...query }: ItemListQuery,
): Promise<ItemPage> {
  if (query.orgId) await requireOrgPermission(pool, userId, query.orgId, 'view');
  const filter = buildListFilter(userId, query, clock.getCurrentTime());
  const items = search ? await searchItems(pool, filter, search) : await filterItems(pool, filter);
  const { rows, nextCursor } = buildPage(items, ({ name, id }) => [name, id]);
  return { items: rows, nextCursor };
}
