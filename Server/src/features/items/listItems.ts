import type { ItemListQuery, ItemPage, ItemSummary } from '@tapsake/data/items/schemas';

import type { ServerContext } from '../../context.ts';
import { buildIndexScanLimitSql, buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { type Database, queryOneRow, queryRows } from '../../database/query.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import { buildListConditions, type ListConditions } from './buildListConditions.ts';
import { ITEM_SUMMARY_COLUMNS } from './itemColumns.ts';

/** How many items a search or a filter by site kind tests in name order before it uses an index. */
export const MAX_CANDIDATE_COUNT = 1_500;

function selectFirstRows(sourceSql: string, rowCount: number): string {
  const limitSql = buildIndexScanLimitSql(rowCount);
  return `(SELECT * FROM ${sourceSql} ORDER BY sort_name, id ${limitSql}) AS items`;
}

/** Without the outer LIMIT, the planner would expect to compute the columns for a tenth of the items. */
function buildPageSql(sourceSql: string): string {
  return `SELECT ${ITEM_SUMMARY_COLUMNS} FROM ${selectFirstRows(sourceSql, PAGE_QUERY_LIMIT)}
          ORDER BY sort_name, id LIMIT ${PAGE_QUERY_LIMIT}`;
}

async function queryPageRows(
  database: Database,
  { orderedSql, unorderedSql, values }: ListConditions,
): Promise<ItemSummary[]> {
  const sourceSql = `items WHERE ${orderedSql}`;
  if (!unorderedSql) return queryRows(database, buildPageSql(sourceSql), values);

  // When matches are frequent, the first candidates fill the page.
  const candidatesSql = `${selectFirstRows(sourceSql, MAX_CANDIDATE_COUNT)} WHERE ${unorderedSql}`;
  const rows = await queryRows<ItemSummary>(database, buildPageSql(candidatesSql), values);
  if (rows.length === PAGE_QUERY_LIMIT) return rows;

  // OFFSET 0 makes PostgreSQL find all matches before it sorts. The best index for that depends on
  // the values, so the statement is not prepared.
  const matchesSql = `(SELECT * FROM ${sourceSql} AND ${unorderedSql} OFFSET 0) AS items`;
  return (await database.query<ItemSummary>(buildPageSql(matchesSql), values)).rows;
}

/** Inside the list statement, a generic plan would build the pattern again for each row. */
async function getSearchPattern(database: Database, search: string): Promise<string> {
  const sql = 'SELECT build_search_pattern($1) AS pattern';
  const { pattern } = await queryOneRow<{ pattern: string }>(database, sql, [search]);
  return pattern;
}

export async function listItems(
  { pool, clock }: ServerContext,
  userId: string,
  query: ItemListQuery,
): Promise<ItemPage> {
  if (query.orgId) await requireOrgPermission(pool, userId, query.orgId, 'view');
  const searchPattern = query.search && (await getSearchPattern(pool, query.search));
  const conditions = buildListConditions(
    userId,
    { ...query, searchPattern },
    clock.getCurrentTime(),
  );
  const page = buildPage(await queryPageRows(pool, conditions), (item) => [item.name, item.id]);
  return { items: page.rows, nextCursor: page.nextCursor };
}
