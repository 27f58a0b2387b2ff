import pg from 'pg';

import type { ItemListQuery } from '@tapsake/data/items/schemas';

import {
  buildIndexScanLimitSql,
  decodeCursor,
  PAGE_QUERY_LIMIT,
  textCursorSchema,
} from '../../database/pagination.ts';

export const FIRST_PAGE_SQL = `ORDER BY sort_name, id ${buildIndexScanLimitSql(PAGE_QUERY_LIMIT)}`;

export interface ListFilter {
  conditionSql: string;
  /** $1 is the id of the organization or user that owns the items, and $2 is the current time. */
  values: unknown[];
}

/** Only the filters in use appear in the SQL, so that each combination gets its own query plan. */
export function buildListFilter(
  userId: string,
  query: Omit<ItemListQuery, 'search'>,
  now: Date,
): ListFilter {
  const { orgId, siteId, siteKind, status, holderUserId, hasTag } = query;
  const values: unknown[] = [orgId ?? userId, now];
  const bindValue = (value: unknown) => `$${values.push(value)}`;

  const conditions = orgId ? [] : ['owner_user_id = $1'];
  if (siteId) {
    // A site implies its organization. Naming that too would offer the planner a worse index.
    conditions.push(
      `site_id = (SELECT id FROM sites WHERE org_id = $1 AND id = ${bindValue(siteId)})`,
    );
  } else if (orgId) {
    conditions.push('org_id = $1');
  }
  if (holderUserId) conditions.push(`holder_user_id = ${bindValue(holderUserId)}`);

  // These are literals, so that a rare value does not share the generic plan of a frequent one.
  if (siteKind) conditions.push(`site_kind = ${pg.escapeLiteral(siteKind)}`);
  if (status) conditions.push(`status = ${pg.escapeLiteral(status)}`);
  if (hasTag !== undefined) conditions.push(hasTag ? 'has_tag' : 'NOT has_tag');

  const cursor = decodeCursor(query.cursor, textCursorSchema);
  if (cursor) {
    const [name, id] = cursor;
    conditions.push(`(sort_name, id) > (normalize_text(${bindValue(name)}), ${bindValue(id)})`);
  }
  return { conditionSql: conditions.join(' AND '), values };
}
