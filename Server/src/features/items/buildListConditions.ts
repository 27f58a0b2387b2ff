import pg from 'pg';

import type { ItemListQuery } from '@tapsake/data/items/schemas';

import { decodeCursor, textCursorSchema } from '../../database/pagination.ts';

export interface ListConditions {
  /** The conditions whose matches an index returns in name order. */
  orderedSql: string;
  /** The other conditions. Empty when there are none. */
  unorderedSql: string;
  /** $1 is the id of the items' owner, and $2 is the current time. */
  values: unknown[];
}

/** Only the filters in use appear in the SQL, so that each combination gets its own query plan. */
export function buildListConditions(
  userId: string,
  query: ItemListQuery & { searchPattern?: string },
  now: Date,
): ListConditions {
  const { orgId, siteId, status, holderUserId, hasTag, siteKind, searchPattern } = query;
  const values: unknown[] = [orgId ?? userId, now];
  const bindValue = (value: unknown) => `$${values.push(value)}`;

  const ordered = orgId ? [] : ['owner_user_id = $1'];
  if (siteId) {
    // A site implies its organization. Naming that too would offer the planner a worse index.
    ordered.push(
      `site_id = (SELECT id FROM sites WHERE org_id = $1 AND id = ${bindValue(siteId)})`,
    );
  } else if (orgId) {
    ordered.push('org_id = $1');
  }
  if (holderUserId) ordered.push(`holder_user_id = ${bindValue(holderUserId)}`);
  // These two are literals, so that a rare value does not share the generic plan of a frequent one.
  if (status) ordered.push(`status = ${pg.escapeLiteral(status)}`);
  if (hasTag !== undefined) ordered.push(hasTag ? 'has_tag' : 'NOT has_tag');
  const cursor = decodeCursor(query.cursor, textCursorSchema);
  if (cursor) {
    const [name, id] = cursor;
    ordered.push(`(sort_name, id) > (normalize_text(${bindValue(name)}), ${bindValue(id)})`);
  }

  const unordered = [];
  if (siteKind) {
    const siteIdsSql = `SELECT id FROM sites WHERE org_id = $1 AND kind = ${bindValue(siteKind)}`;
    unordered.push(`site_id = ANY (ARRAY(${siteIdsSql}))`);
  }
  if (searchPattern) unordered.push(`search_text LIKE ${bindValue(searchPattern)}`);

  return { orderedSql: ordered.join(' AND '), unorderedSql: unordered.join(' AND '), values };
}
