import type { ItemSummary } from '@tapsake/data/items/schemas';

import { buildIndexScanLimitSql, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { type Database, queryRowExists, queryRows } from '../../database/query.ts';
import { ITEM_SUMMARY_COLUMNS } from './itemColumns.ts';
import { FIRST_PAGE_SQL, type ListFilter } from './listFilter.ts';

/** How many items a search tests in name order before it uses the search index. */
export const MAX_CANDIDATE_COUNT = 1_500;

/** The subquery builds the pattern once instead of for each row. */
function buildMatchSql(searchParameter: string): string {
  return `search_text LIKE (SELECT build_search_pattern(${searchParameter}))`;
}

function searchFirstItems(database: Database, filter: ListFilter, search: string) {
  const values = [...filter.values, search];
  return queryRows<ItemSummary>(
    database,
    `SELECT ${ITEM_SUMMARY_COLUMNS} FROM (
       SELECT * FROM items WHERE ${filter.conditionSql}
       ORDER BY sort_name, id ${buildIndexScanLimitSql(MAX_CANDIDATE_COUNT)}) AS items
     WHERE ${buildMatchSql(`$${values.length}`)} ${FIRST_PAGE_SQL}`,
    values,
  );
}

function hasUntestedItems(database: Database, { conditionSql, values }: ListFilter) {
  // $2 is selected only because a statement has to use all of its parameters.
  const sql = `SELECT $2::text FROM items WHERE ${conditionSql}
               ORDER BY sort_name, id OFFSET (SELECT ${MAX_CANDIDATE_COUNT}) LIMIT 1`;
  return queryRowExists(database, sql, values);
}

function searchAllItems(database: Database, filter: ListFilter, search: string) {
  const values = [...filter.values, search];
  const searchParameter = `$${values.length}`;
  const matchSql = buildMatchSql(searchParameter);
  // Names that start with the search text are adjacent in name order, so one page of them suffices.
  const prefixIdsSql = `
    SELECT id FROM items
    WHERE ${filter.conditionSql} AND sort_name >= (SELECT normalize_text(${searchParameter}))
    ${FIRST_PAGE_SQL}`;
  // The search index finds the other matches, unordered. OFFSET 0 rules out the filter's indexes.
  const infixIdsSql = `
    SELECT id FROM (
      SELECT * FROM items
      WHERE coalesce(org_id, owner_user_id) = $1 AND ${matchSql}
        AND build_search_keys(sort_name, search_text) @@ (SELECT build_infix_query(${searchParameter}))
      OFFSET 0) AS items
    WHERE ${filter.conditionSql} ${FIRST_PAGE_SQL}`;
  return queryRows<ItemSummary>(
    database,
    `SELECT ${ITEM_SUMMARY_COLUMNS} FROM items
     WHERE id = ANY (ARRAY(${prefixIdsSql}) || ARRAY(${infixIdsSql})) AND ${matchSql}
     ${FIRST_PAGE_SQL}`,
    values,
  );
}

/** The first items in name order answer a search for a frequent word, and any search of a short list. */
export async function searchItems(
  database: Database,
  filter: ListFilter,
  search: string,
): Promise<ItemSummary[]> {
  const items = await searchFirstItems(database, filter, search);
  const isComplete =
    items.length === PAGE_QUERY_LIMIT || !(await hasUntestedItems(database, filter));
  return isComplete ? items : searchAllItems(database, filter, search);
}
