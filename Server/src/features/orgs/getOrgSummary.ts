import { INSPECTION_DUE_SOON_DAYS } from '@tapsake/data/equipment/schemas';
import type { Org, OrgSummary } from '@tapsake/data/orgs/schemas';

import { type Database, queryOneRow } from '../../database/query.ts';

// Separate subqueries let each count use its own index.
const SUMMARY_SQL = `
  SELECT
    (SELECT count(*) FROM items WHERE org_id = $1) AS "itemCount",
    (SELECT count(*) FROM items WHERE org_id = $1 AND status = 'checked_out') AS "checkedOutCount",
    (SELECT count(*) FROM items WHERE org_id = $1 AND status = 'lost') AS "lostCount",
    (SELECT count(*) FROM memberships
     WHERE org_id = $1
       AND (SELECT true FROM items WHERE org_id = $1 AND holder_user_id = user_id LIMIT 1)) AS "holderCount",
    (SELECT count(*) FROM memberships WHERE org_id = $1) AS "memberCount",
    (SELECT count(*) FROM sites WHERE org_id = $1) AS "siteCount",
    (SELECT count(*) FROM audits WHERE org_id = $1 AND finished_at IS NULL) AS "openAuditCount",
    count(*) FILTER (WHERE next_inspection < today) AS "overdueInspectionCount",
    count(*) FILTER (WHERE next_inspection >= today) AS "dueSoonInspectionCount"
  FROM equipment_records
  CROSS JOIN (SELECT ($2::timestamptz AT TIME ZONE $3)::date AS today) AS calendar
  WHERE scope_id = $1 AND next_inspection <= today + ${INSPECTION_DUE_SOON_DAYS}`;

export function getOrgSummary(database: Database, org: Org, now: Date): Promise<OrgSummary> {
  return queryOneRow<OrgSummary>(database, SUMMARY_SQL, [org.id, now, org.timeZone]);
}
