import { z } from 'zod';

import { type AuditLineFields, deriveLineResult } from '@tapsake/data/audits/lineRules';
import type {
  Audit,
  AuditLine,
  AuditLineListQuery,
  AuditLinePage,
} from '@tapsake/data/audits/schemas';
import { DELETED_USER_NAME } from '@tapsake/data/fields';

import { buildPage, decodeCursor } from '../../database/pagination.ts';
import { type Database, executeStatement, queryRows } from '../../database/query.ts';

// Each write takes the locked audit and stamps its lines with the audit's next revision.

const LINE_PAGE_SIZE = 1_000;

const LINE_COLUMNS = `
  id, audit_id AS "auditId", item_id AS "itemId", is_expected AS "isExpected", name, category,
  serial_number AS "serialNumber", asset_number AS "assetNumber", tag_uid AS "tagUid",
  site_name AS "siteName", is_lost AS "isLost", last_scanned_at AS "lastScannedAt", marks, note,
  CASE WHEN holder_user_id IS NULL THEN borrower_name
       ELSE coalesce((SELECT display_name FROM users WHERE id = holder_user_id),
                     '${DELETED_USER_NAME}') END AS "holderName"`;

/** Copies `items` into audit $1 at revision $2, with `is_expected` $3. Append the WHERE clause. */
const COPY_ITEMS_SQL = `
  INSERT INTO audit_lines (audit_id, revision, is_expected, id, item_id, name, category,
                           serial_number, asset_number, is_lost, last_scanned_at,
                           holder_user_id, borrower_name, tag_uid, site_name)
  SELECT $1, $2, $3, items.id, items.id, items.name, category,
         serial_number, asset_number, lost_since IS NOT NULL, last_scanned_at,
         coalesce(items.holder_user_id, loans.borrower_user_id), loans.borrower_name,
         (SELECT uid FROM tags WHERE item_id = items.id), sites.name
  FROM items
  LEFT JOIN sites ON sites.id = items.site_id
  LEFT JOIN loans ON loans.id = items.open_loan_id`;

const lineCursorSchema = z.tuple([z.int32(), z.string().regex(/^[\w-]+$/)]);

/** The lines that changed after `afterRevision`, in the order of their changes. */
export async function listChangedLines(
  database: Database,
  auditId: string,
  { afterRevision, cursor }: AuditLineListQuery,
): Promise<AuditLinePage> {
  const lowerBound = decodeCursor(cursor, lineCursorSchema) ?? [afterRevision + 1, ''];
  const lines = await queryRows<AuditLineFields & { revision: number }>(
    database,
    `SELECT ${LINE_COLUMNS}, revision FROM audit_lines
     WHERE audit_id = $1 AND (revision, id) > ($2::bigint, $3)
     ORDER BY revision, id LIMIT ${LINE_PAGE_SIZE + 1}`,
    [auditId, ...lowerBound],
  );
  const page = buildPage(lines, (line) => [line.revision, line.id], LINE_PAGE_SIZE);
  return { lines: page.rows.map(deriveLineResult), nextCursor: page.nextCursor };
}

/**
 * Not a prepared statement: a plan that was cached for a small audit would compare each line of a
 * large one with each of `lineIds`.
 */
export async function listLinesById(
  database: Database,
  auditId: string,
  lineIds: string[],
): Promise<AuditLine[]> {
  const { rows: lines } = await database.query<AuditLineFields>(
    `SELECT ${LINE_COLUMNS} FROM audit_lines WHERE audit_id = $1 AND id = ANY ($2)`,
    [auditId, lineIds],
  );
  return lines.map(deriveLineResult);
}

/** Snapshots the items of the audit's site, and returns their number. */
export function insertExpectedLines(database: Database, audit: Audit): Promise<number> {
  const values = [audit.id, audit.revision + 1, true, audit.siteId];
  // In id order, consecutive lines share table and index pages.
  const sql = `${COPY_ITEMS_SQL} WHERE items.site_id = $4 ORDER BY items.id`;
  return executeStatement(database, sql, values);
}

/** Snapshots items that have no line yet, and returns their lines. */
export async function insertUnexpectedLines(
  database: Database,
  audit: Audit,
  itemIds: string[],
): Promise<AuditLine[]> {
  const lines = await queryRows<AuditLineFields>(
    database,
    `${COPY_ITEMS_SQL} WHERE items.id = ANY ($4) RETURNING ${LINE_COLUMNS}`,
    [audit.id, audit.revision + 1, false, itemIds],
  );
  return lines.map(deriveLineResult);
}

/** Stores the marks and note of each line. Only the line of an unknown tag can be new. */
export async function upsertLines(
  database: Database,
  audit: Audit,
  lines: AuditLine[],
): Promise<void> {
  const records = lines.map(({ id, name, category, tagUid, marks, note }) => ({
    id,
    name,
    category,
    tagUid,
    marks,
    note,
  }));
  await executeStatement(
    database,
    `INSERT INTO audit_lines (audit_id, revision, is_expected, id, name, category, tag_uid, marks, note)
     SELECT $1, $2, false, line.* FROM jsonb_to_recordset($3)
       AS line (id text, name text, category text, "tagUid" text, marks jsonb, note text)
     ON CONFLICT (id, audit_id)
     DO UPDATE SET marks = excluded.marks, note = excluded.note, revision = excluded.revision`,
    [audit.id, audit.revision + 1, JSON.stringify(records)],
  );
}

/** Gives each line whose item is still in the organization its holder at `finished_at`. */
export async function updateLineHolders(database: Database, audit: Audit): Promise<void> {
  await executeStatement(
    database,
    `WITH holders AS MATERIALIZED (
       SELECT audit_lines.id, audit_lines.item_id, holder.user_id, holder.borrower_name
       FROM audit_lines
       JOIN audits ON audits.id = audit_lines.audit_id
       LEFT JOIN LATERAL (
         SELECT holder_user_id AS user_id, NULL AS borrower_name FROM checkouts
         WHERE item_id = audit_lines.item_id
           AND checked_out_at <= finished_at AND coalesce(returned_at > finished_at, true)
         UNION ALL
         SELECT borrower_user_id, borrower_name FROM loans
         WHERE item_id = audit_lines.item_id
           AND start_at <= finished_at AND coalesce(returned_at > finished_at, true)
         LIMIT 1) AS holder ON true
       WHERE audits.id = $1
         AND (holder.user_id, holder.borrower_name)
             IS DISTINCT FROM (audit_lines.holder_user_id, audit_lines.borrower_name))
     UPDATE audit_lines
     SET holder_user_id = holders.user_id, borrower_name = holders.borrower_name, revision = $2
     FROM holders
     WHERE audit_id = $1 AND audit_lines.id = holders.id
       AND (SELECT org_id FROM items WHERE id = holders.item_id) = $3`,
    [audit.id, audit.revision + 1, audit.orgId],
  );
}
