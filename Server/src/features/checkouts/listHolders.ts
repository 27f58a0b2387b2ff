import {
  type Holder,
  HOLDER_PREVIEW_ITEM_COUNT,
  type HolderPage,
} from '@tapsake/data/checkouts/schemas';

import type { ServerContext } from '../../context.ts';
import { buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { queryRows } from '../../database/query.ts';
import { ITEM_SUMMARY_COLUMNS } from '../items/itemColumns.ts';
import { decodeNameCursor } from '../orgs/decodeNameCursor.ts';

const HELD_ITEMS_SQL = 'FROM items WHERE items.org_id = $1 AND items.holder_user_id = holders.id';

const HOLDERS_SQL = `
  SELECT holders.id, holders.display_name AS "displayName",
         (SELECT count(*) ${HELD_ITEMS_SQL}) AS "itemCount",
         (SELECT json_agg(preview) FROM (
            SELECT ${ITEM_SUMMARY_COLUMNS} ${HELD_ITEMS_SQL}
            ORDER BY sort_name, id LIMIT ${HOLDER_PREVIEW_ITEM_COUNT}) AS preview) AS items
  FROM memberships JOIN users AS holders ON holders.id = memberships.user_id
  WHERE memberships.org_id = $1 AND (SELECT true ${HELD_ITEMS_SQL} LIMIT 1)
    AND (normalize_text(holders.display_name), holders.id) > (normalize_text($3), $4)
  ORDER BY normalize_text(holders.display_name), holders.id LIMIT ${PAGE_QUERY_LIMIT}`;

/** The members who hold at least one item, by name. */
export async function listHolders(
  { pool, clock }: ServerContext,
  orgId: string,
  cursor: string | undefined,
): Promise<HolderPage> {
  const values = [orgId, clock.getCurrentTime(), ...decodeNameCursor(cursor)];
  const holders = await queryRows<Holder>(pool, HOLDERS_SQL, values);
  const { rows, nextCursor } = buildPage(holders, ({ displayName, id }) => [displayName, id]);
  return { holders: rows, nextCursor };
}
