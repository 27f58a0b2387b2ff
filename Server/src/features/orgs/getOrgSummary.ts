import { INSPECTION_DUE_SOON_DAYS } from '@tapsake/data/equipment/schemas';
import type { Org, OrgSummary } from '@tapsake/data/orgs/schemas';

import { type Database, queryOneRow } from '../../database/query.ts';

// One pass in page order. A count from an index would fetch each recently scanned item on its own.
const ITEM_COUNTS_SQL = `
  SELECT count(*) AS "itemCount", count(lost_since) AS "lostCount",
         count(*) FILTER (WHERE status = 'checked_out') AS "checkedOutCount"
  FROM items WHERE org_id = $1`;

const INSPECTION_COUNTS_SQL = `
  SELECT count(*) FILTER (WHERE next_inspection < today) AS "overdueInspectionCount",
         count(*) FILTER (WHERE next_inspection >= today) AS "dueSoonInspectionCount"
  FROM equipment_records
  CROSS JOIN (SELECT ($2::timestamptz AT TIME ZONE $3)::date AS today) AS calendar
  WHERE scope_id = $1 AND next_inspection <= today + ${INSPECTION_DUE_SOON_DAYS}`;

const SUMMARY_SQL = `
  SELECT
    item_counts.*,
    inspection_counts.*,
    (SELECT count(*) FROM memberships
     WHERE org_id = $1
       AND (SELECT true FROM items WHERE org_id = $1 AND holder_user_id = user_id LIMIT 1)) AS "holderCount",
    (SELECT count(*) FROM memberships WHERE org_id = $1) AS "memberCount",
    (SELECT count(*) FROM sites WHERE org_id = $1) AS "siteCount",
    (SELECT count(*) FROM audits WHERE org_id = $1 AND finished_at IS NULL) AS "openAuditCount"
  FROM (${ITEM_COUNTS_SQL}) AS item_counts, (${INSPECTION_COUNTS_SQL}) AS inspection_counts`;

export function getOrgSummary(database: Database, org: Org, now: Date): Promise<OrgSummary> {
  return queryOneRow<OrgSummary>(database, SUMMARY_SQL, [org.id, now, org.timeZone]);
}
