import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import type { AuditAccess } from './access.ts';
import type { AuditedItem } from './eventQueries.ts';

interface EventActivity {
  items: AuditedItem[];
  /** Includes the lines of unknown tags. */
  lineCount: number;
  at: string;
}

function findRecentActivity(database: Database, { audit, userId }: AuditAccess, at: string) {
  return queryOptionalRow<{ id: number }>(
    database,
    `SELECT id FROM activities
     WHERE user_id = $1 AND org_id = $2 AND action = 'audit.updated' AND details ->> 'siteName' = $3
       AND at >= greatest($4, $5::timestamptz - interval '1 hour')
     ORDER BY at DESC LIMIT 1`,
    [userId, audit.orgId, audit.siteName, audit.startedAt, at],
  );
}

async function addActivityItems(database: Database, activityId: number, itemIds: string[]) {
  await executeStatement(
    database,
    `WITH added_items AS (
       INSERT INTO activity_batch_items (activity_id, item_id) SELECT $1, unnest($2::uuid[])
       ON CONFLICT DO NOTHING RETURNING item_id)
     UPDATE activities
     SET details = (details - 'itemName') || jsonb_build_object(
       'itemCount', (details ->> 'itemCount')::int + (SELECT count(*) FROM added_items))
     WHERE id = $1 AND EXISTS (SELECT FROM added_items)`,
    [activityId, itemIds],
  );
}

/** A phone with a signal uploads each scan alone, so an auditor's uploads of one hour share an entry. */
export async function recordEventActivity(
  database: Database,
  access: AuditAccess,
  { items, lineCount, at }: EventActivity,
): Promise<void> {
  const itemIds = items.map(({ id }) => id);
  const recentActivity = await findRecentActivity(database, access, at);
  if (recentActivity) return addActivityItems(database, recentActivity.id, itemIds);

  const { orgId, siteName } = access.audit;
  const itemName = lineCount === 1 ? items[0]?.name : undefined;
  await recordActivity(database, {
    orgId,
    userId: access.userId,
    action: 'audit.updated',
    batchItemIds: itemIds,
    details: { siteName, itemName, itemCount: lineCount },
    at,
  });
}
