import type { PoolClient } from 'pg';

import { type Database, queryRows } from '../../database/query.ts';
import { BORROWER_NAME_SQL, LENDER_NAME_SQL, NOTIFIABLE_BORROWER_ID_SQL } from './loanColumns.ts';

const BATCH_SIZE = 100;

export interface Reminder {
  loanId: string;
  dueAt: string;
  isOverdue: boolean;
  itemName: string;
  lenderId: string;
  lenderName: string;
  notifiableBorrowerId: string | null;
  borrowerName: string;
}

/** An organization's Owner replaces a lender who is no longer one of its managers. */
const LENDER_ID_SQL = `
  coalesce(
    items.owner_user_id,
    (SELECT user_id FROM memberships
     WHERE org_id = items.org_id AND user_id = loans.lender_user_id AND role IN ('owner', 'admin')),
    (SELECT owner_id FROM orgs WHERE id = items.org_id))`;

export async function listOpenLoanTimeZones(database: Database): Promise<string[]> {
  const rows = await queryRows<{ timeZone: string }>(
    database,
    'SELECT DISTINCT time_zone AS "timeZone" FROM loans WHERE returned_at IS NULL',
  );
  return rows.map(({ timeZone }) => timeZone);
}

/** Sets `last_reminder_at` on one batch of loans. A concurrent run skips the locked rows. */
export function claimReminders(
  transaction: PoolClient,
  { timeZone, today, tomorrow }: { timeZone: string; today: string; tomorrow: string },
  now: Date,
): Promise<Reminder[]> {
  return queryRows(
    transaction,
    `WITH batch AS (
       SELECT id FROM loans
       WHERE returned_at IS NULL AND time_zone = $1 AND (due_at < $2 OR due_at = $3)
         AND (last_reminder_at IS NULL OR (last_reminder_at AT TIME ZONE time_zone)::date < $2)
       LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED)
     UPDATE loans SET last_reminder_at = $4 FROM batch, items
     WHERE loans.id = batch.id AND items.id = loans.item_id
     RETURNING loans.id AS "loanId", due_at AS "dueAt", due_at < $2 AS "isOverdue",
               items.name AS "itemName",
               ${LENDER_ID_SQL} AS "lenderId", ${LENDER_NAME_SQL} AS "lenderName",
               ${NOTIFIABLE_BORROWER_ID_SQL} AS "notifiableBorrowerId",
               ${BORROWER_NAME_SQL} AS "borrowerName"`,
    [timeZone, today, tomorrow, now],
  );
}
