import {
  INSPECTION_DUE_SOON_DAYS,
  type InspectionItem,
  type InspectionListQuery,
  type InspectionPage,
} from '@tapsake/data/equipment/schemas';

import type { ServerContext } from '../../context.ts';
import {
  buildPage,
  decodeEarliestDateFirstCursor,
  PAGE_QUERY_LIMIT,
} from '../../database/pagination.ts';
import { queryRows } from '../../database/query.ts';
import { ITEM_SUMMARY_COLUMNS } from '../items/itemColumns.ts';
import { requireOrgPermission } from '../orgs/access.ts';

/** $1 is the id of the items' owner, $2 the current time, and $3 and $4 the cursor's sort key. */
function buildListSql(ownerTable: 'orgs' | 'users') {
  const todaySql = `(
    SELECT ($2::timestamptz AT TIME ZONE time_zone)::date FROM ${ownerTable} WHERE id = $1)`;
  return `
    SELECT ${ITEM_SUMMARY_COLUMNS}, next_inspection AS "nextInspection",
           next_inspection - ${todaySql} AS "daysUntilInspection"
    FROM equipment_records JOIN items ON items.id = item_id
    WHERE scope_id = $1
      AND next_inspection <= ${todaySql} + ${INSPECTION_DUE_SOON_DAYS}
      AND (next_inspection, item_id) > ($3, $4)
    ORDER BY next_inspection, item_id LIMIT ${PAGE_QUERY_LIMIT}`;
}

const ORG_LIST_SQL = buildListSql('orgs');
const PERSONAL_LIST_SQL = buildListSql('users');

/** The items whose inspection is overdue or due soon, earliest date first. */
export async function listInspections(
  { pool, clock }: ServerContext,
  userId: string,
  { orgId, cursor }: InspectionListQuery,
): Promise<InspectionPage> {
  if (orgId) await requireOrgPermission(pool, userId, orgId, 'view');
  const items = await queryRows<InspectionItem>(pool, orgId ? ORG_LIST_SQL : PERSONAL_LIST_SQL, [
    orgId ?? userId,
    clock.getCurrentTime(),
    ...decodeEarliestDateFirstCursor(cursor),
  ]);
  const page = buildPage(items, (item) => [item.nextInspection, item.id]);
  return { items: page.rows, nextCursor: page.nextCursor };
}
