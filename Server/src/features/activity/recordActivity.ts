import type { ActivityAction, ActivityDetails } from '@tapsake/data/activity/actions';

import { type Database, executeStatement, queryOneRow } from '../../database/query.ts';

interface NewActivity {
  /** Null for a personal item, which has no activity log. */
  orgId: string | null;
  userId: string | null;
  action: ActivityAction;
  item?: { id: string; name: string };
  /** The items of a change to several at once. The log of each shows this entry. */
  batchItemIds?: string[];
  targetUserId?: string | null;
  details?: ActivityDetails;
  /** Defaults to now. An action made offline passes the time at which it happened. */
  at?: string;
}

/** Writes the one Activity entry of a change. Call it in the transaction of that change. */
export async function recordActivity(database: Database, activity: NewActivity): Promise<void> {
  const { orgId, userId, action, item, batchItemIds, targetUserId, details, at } = activity;
  if (orgId === null) return;
  // Unlike now(), clock_timestamp() orders an entry after the changes that it waited for.
  const { id } = await queryOneRow<{ id: number }>(
    database,
    `INSERT INTO activities (org_id, user_id, action, item_id, target_user_id, details, at)
     VALUES ($1, $2, $3, $4, $5, $6, coalesce($7, clock_timestamp())) RETURNING id`,
    [orgId, userId, action, item?.id, targetUserId, { itemName: item?.name, ...details }, at],
  );
  if (batchItemIds) {
    await executeStatement(
      database,
      'INSERT INTO activity_batch_items (activity_id, item_id) SELECT $1, unnest($2::uuid[])',
      [id, batchItemIds],
    );
  }
}
