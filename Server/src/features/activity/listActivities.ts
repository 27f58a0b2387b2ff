import { z } from 'zod';

import {
  type ActivityRecord,
  describeActivity,
  getActorName,
} from '@tapsake/data/activity/describeActivity';
import type { Activity, ActivityListQuery, ActivityPage } from '@tapsake/data/activity/schemas';
import { timestampSchema } from '@tapsake/data/fields';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import type { ServerContext } from '../../context.ts';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { queryRows } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { requireOrgPermission } from '../orgs/access.ts';

type ActivityRow = ActivityRecord & Pick<Activity, 'id' | 'orgId' | 'userId' | 'itemId' | 'at'>;

const activityCursorSchema = z.tuple([timestampSchema, z.int()]);

/** OFFSET 0 keeps PostgreSQL from starting at the far longer log of the organization or a member. */
function selectItemActivities(itemIdParameter: string): string {
  return `(
    SELECT * FROM activities WHERE item_id = ${itemIdParameter} OR id = ANY (ARRAY(
      SELECT activity_id FROM activity_batch_items WHERE item_id = ${itemIdParameter}))
    OFFSET 0) AS activities`;
}

/** Only the filters in use appear in the SQL, so that each combination gets its own query plan. */
function buildListStatement(orgId: string, { userId, itemId, cursor }: ActivityListQuery) {
  const values: unknown[] = [orgId];
  const bindValue = (value: unknown) => `$${values.push(value)}`;
  const source = itemId ? selectItemActivities(bindValue(itemId)) : 'activities';
  const conditions = ['org_id = $1'];

  if (userId) conditions.push(`user_id = ${bindValue(userId)}`);
  const sortKey = decodeCursor(cursor, activityCursorSchema);
  if (sortKey) conditions.push(`(at, id) < (${sortKey.map(bindValue).join()})`);

  const sql = `
    SELECT id, org_id AS "orgId", user_id AS "userId", action, details, at,
           (SELECT id FROM items WHERE id = activities.item_id AND org_id = $1) AS "itemId",
           (SELECT display_name FROM users WHERE id = activities.user_id) AS "userName",
           (SELECT display_name FROM users WHERE id = activities.target_user_id) AS "targetUserName"
    FROM ${source} WHERE ${conditions.join(' AND ')}
    ORDER BY at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`;
  return { sql, values };
}

/** The server words each entry, so that an installed app can show actions that are added later. */
function buildActivity(row: ActivityRow): Activity {
  const { id, orgId, userId, action, itemId, at } = row;
  const userName = getActorName(row);
  return { id, orgId, userId, userName, action, description: describeActivity(row), itemId, at };
}

/** A Member's list holds only their own entries. */
export async function listActivities(
  { pool }: ServerContext,
  userId: string,
  orgId: string,
  query: ActivityListQuery,
): Promise<ActivityPage> {
  const role = await requireOrgPermission(pool, userId, orgId, 'view');
  const canViewAll = hasPermission(role, 'viewAllActivity');
  if (!canViewAll && query.userId && query.userId !== userId) throw new RequestError('FORBIDDEN');

  const { sql, values } = buildListStatement(orgId, canViewAll ? query : { ...query, userId });
  const rows = await queryRows<ActivityRow>(pool, sql, values);
  const page = buildPage(rows, ({ at, id }) => [at, id]);
  return { activities: page.rows.map(buildActivity), nextCursor: page.nextCursor };
}
