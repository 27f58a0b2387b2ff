import { DELETED_USER_NAME } from '@tapsake/data/fields';
import type { Report, ReportListQuery, ReportPage } from '@tapsake/data/support/schemas';

import { buildPage, decodeNewestFirstCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { type Database, queryOptionalRow, queryRows } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';

/** In an organization's thread, this is the manager who wrote last before the report. */
const REPORTED_USER_ID_SQL = `
  CASE WHEN reporter_side = 'owner' THEN threads.other_user_id
       ELSE coalesce(threads.owner_id, (
         SELECT sender_user_id FROM messages
         WHERE thread_id = threads.id AND side = 'owner' AND created_at <= reports.created_at
         ORDER BY sequence DESC LIMIT 1)) END`;

/** Selects a `Report`. $1 is the staff user, who must not learn of a report about themselves. */
const SELECT_REPORTS_SQL = `
  SELECT reports.id, threads.id AS "threadId", threads.kind AS "threadKind",
         threads.closed_at IS NOT NULL AS "isThreadClosed",
         coalesce(items.name, threads.subject) AS "itemName",
         reporter_side AS "reporterSide", reporter_id AS "reporterId",
         reporter.display_name AS "reporterName", reason, reports.created_at AS "createdAt",
         CASE WHEN reported.id IS NOT NULL THEN json_build_object(
           'id', reported.id, 'displayName', reported.display_name,
           'isSuspended', reported.suspended_at IS NOT NULL) END AS "reportedUser",
         CASE WHEN resolution IS NOT NULL THEN json_build_object(
           'resolution', resolution, 'resolvedAt', resolved_at,
           'resolverName', coalesce(resolver.display_name, '${DELETED_USER_NAME}')) END AS outcome
  FROM reports
  JOIN threads ON threads.id = reports.thread_id
  LEFT JOIN items ON items.id = threads.item_id
  LEFT JOIN users AS reporter ON reporter.id = reporter_id
  LEFT JOIN users AS resolver ON resolver.id = resolver_id
  LEFT JOIN users AS reported ON reported.id = ${REPORTED_USER_ID_SQL}
  WHERE reported.id IS DISTINCT FROM $1`;

export async function getReport(
  database: Database,
  staffUserId: string,
  reportId: string,
): Promise<Report> {
  const report = await queryOptionalRow<Report>(
    database,
    `${SELECT_REPORTS_SQL} AND reports.id = $2`,
    [staffUserId, reportId],
  );
  if (!report) throw new RequestError('NOT_FOUND');
  return report;
}

export async function listReports(
  database: Database,
  staffUserId: string,
  { status, cursor }: ReportListQuery,
): Promise<ReportPage> {
  const reports = await queryRows<Report>(
    database,
    `${SELECT_REPORTS_SQL}
       AND (resolution IS NULL) = $2 AND (reports.created_at, reports.id) < ($3, $4)
     ORDER BY reports.created_at DESC, reports.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [staffUserId, status === 'open', ...decodeNewestFirstCursor(cursor)],
  );
  const { rows, nextCursor } = buildPage(reports, (report) => [report.createdAt, report.id]);
  return { reports: rows, nextCursor };
}
