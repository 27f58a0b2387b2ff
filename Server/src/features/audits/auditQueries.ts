import { z } from 'zod';

import type { Audit, AuditListQuery, AuditPage, AuditTally } from '@tapsake/data/audits/schemas';
import { buildInitialTally } from '@tapsake/data/audits/tally';
import { DELETED_USER_NAME, idSchema, timestampSchema } from '@tapsake/data/fields';
import type { Site } from '@tapsake/data/orgs/schemas';

import { buildPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOneRow,
  queryOptionalRow,
  queryRows,
} from '../../database/query.ts';

const AUDITORS_SQL = `
  SELECT json_build_object(
    'id', auditor_id,
    'name', coalesce((SELECT display_name FROM users WHERE id = auditor_id), '${DELETED_USER_NAME}'))
  FROM unnest(auditor_ids) AS auditor_id`;

const AUDIT_COLUMNS = `
  id, org_id AS "orgId", site_id AS "siteId", org_name AS "orgName", site_name AS "siteName",
  started_at AS "startedAt", finished_at AS "finishedAt", revision, tally,
  '/api/audits/' || id || '/pdf/' || pdf_file_id AS "pdfUrl",
  ARRAY(${AUDITORS_SQL}) AS auditors`;

const auditCursorSchema = z.tuple([z.boolean(), timestampSchema, idSchema]);

export function findAudit(database: Database, auditId: string): Promise<Audit | null> {
  return queryOptionalRow(database, `SELECT ${AUDIT_COLUMNS} FROM audits WHERE id = $1`, [auditId]);
}

/** Audits in progress come first, then the newest. */
export async function listAudits(
  database: Database,
  orgId: string,
  { siteId, cursor }: AuditListQuery,
): Promise<AuditPage> {
  const [isInProgress, startedAt, id] = decodeCursor(cursor, auditCursorSchema) ?? [];
  const audits = await queryRows<Audit>(
    database,
    `SELECT ${AUDIT_COLUMNS} FROM audits
     WHERE org_id = $1 AND ($2::uuid IS NULL OR site_id = $2)
       AND ($3::boolean IS NULL OR (finished_at IS NULL, started_at, id) < ($3, $4, $5))
     ORDER BY finished_at IS NULL DESC, started_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [orgId, siteId, isInProgress, startedAt, id],
  );
  const page = buildPage(audits, (audit) => [!audit.finishedAt, audit.startedAt, audit.id]);
  return { audits: page.rows, nextCursor: page.nextCursor };
}

/** The latest finished audit of the item's current organization that lists the item. */
export function findLastAudit(
  database: Database,
  item: { id: string; orgId: string | null },
): Promise<Audit | null> {
  return queryOptionalRow(
    database,
    `SELECT ${AUDIT_COLUMNS} FROM audits
     WHERE org_id = $2 AND finished_at IS NOT NULL AND id IN (
       SELECT audit_id FROM audit_lines WHERE id = $1 AND (is_expected OR marks <> '[]'))
     ORDER BY finished_at DESC LIMIT 1`,
    [item.id, item.orgId],
  );
}

/** Returns the audit at revision 0, or null if `id` is taken. */
export function insertAudit(
  database: Database,
  id: string,
  site: Site,
  startedAt: string,
): Promise<Audit | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO audits (id, org_id, org_name, site_id, site_name, started_at, tally)
     VALUES ($1, $2, (SELECT name FROM orgs WHERE id = $2), $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING RETURNING ${AUDIT_COLUMNS}`,
    [id, site.orgId, site.id, site.name, startedAt, buildInitialTally(0)],
  );
}

/** Ends every change: advances the revision, lists the user as an auditor and deletes the PDF. */
export function saveAuditRevision(
  database: Database,
  auditId: string,
  userId: string,
  tally: AuditTally,
): Promise<Audit> {
  return queryOneRow(
    database,
    `UPDATE audits
     SET revision = revision + 1, tally = $3, pdf_file_id = NULL,
         auditor_ids = CASE WHEN $2::uuid = ANY (auditor_ids) THEN auditor_ids
                            ELSE auditor_ids || $2::uuid END
     WHERE id = $1 RETURNING ${AUDIT_COLUMNS}`,
    [auditId, userId, tally],
  );
}

/** A finish made offline can precede events that already count; it moves to the last of them. */
export async function updateFinishedAt(
  database: Database,
  auditId: string,
  finishedAt: string,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE audits
     SET finished_at = greatest(
       $2, started_at, (SELECT max(occurred_at) FROM audit_events WHERE audit_id = $1))
     WHERE id = $1`,
    [auditId, finishedAt],
  );
}

export function updatePdfFileId(
  database: Database,
  auditId: string,
  fileId: string,
): Promise<Audit> {
  return queryOneRow(
    database,
    `UPDATE audits SET pdf_file_id = $2 WHERE id = $1 RETURNING ${AUDIT_COLUMNS}`,
    [auditId, fileId],
  );
}

export async function deleteAudit(database: Database, auditId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM audits WHERE id = $1', [auditId]);
}
