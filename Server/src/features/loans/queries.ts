import type { PoolClient } from 'pg';

import type { CreateLoanRequest, Loan } from '@tapsake/data/loans/schemas';

import {
  type Database,
  executeStatement,
  queryOneRow,
  queryOptionalRow,
  queryRowExists,
} from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import type { ItemAccess } from '../items/access.ts';
import {
  BORROWER_NAME_SQL,
  NOTIFIABLE_BORROWER_ID_SQL,
  SELECT_VISIBLE_LOANS_SQL,
} from './loanColumns.ts';

export type LoanItem = Pick<ItemAccess, 'id' | 'name' | 'orgId' | 'openLoanId' | 'holderUserId'>;

interface NewLoan extends CreateLoanRequest {
  itemId: string;
  lenderUserId: string;
  threadId: string;
}

/** Throws NOT_FOUND when the user cannot see the loan. */
export async function getLoan(
  database: Database,
  userId: string,
  loanId: string,
  now: Date,
): Promise<Loan> {
  const sql = `${SELECT_VISIBLE_LOANS_SQL} AND loans.id = $3`;
  const loan = await queryOptionalRow<Loan>(database, sql, [userId, now, loanId]);
  if (!loan) throw new RequestError('NOT_FOUND');
  return loan;
}

export function getBorrower(database: Database, loanId: string) {
  return queryOneRow<{ name: string; notifiableUserId: string | null; isBlocked: boolean }>(
    database,
    `SELECT ${BORROWER_NAME_SQL} AS name, ${NOTIFIABLE_BORROWER_ID_SQL} AS "notifiableUserId",
            EXISTS (SELECT FROM threads WHERE id = loans.thread_id AND 'owner' = ANY (blocked_by))
              AS "isBlocked"
     FROM loans WHERE id = $1`,
    [loanId],
  );
}

/** Locks the row of the loan's item. It checks no permission, since a borrower has no role. */
export async function lockLoanItem(transaction: PoolClient, loanId: string): Promise<LoanItem> {
  const item = await queryOptionalRow<LoanItem>(
    transaction,
    `SELECT id, name, org_id AS "orgId", open_loan_id AS "openLoanId", holder_user_id AS "holderUserId"
     FROM items WHERE id = (SELECT item_id FROM loans WHERE id = $1) FOR NO KEY UPDATE`,
    [loanId],
  );
  if (!item) throw new RequestError('NOT_FOUND');
  return item;
}

/** Returns false when `loan.id` is already stored. */
export async function insertLoan(database: Database, loan: NewLoan, now: Date): Promise<boolean> {
  const { id, itemId, lenderUserId, borrowerUserId, borrowerName, threadId, dueAt } = loan;
  const rowCount = await executeStatement(
    database,
    `INSERT INTO loans (id, item_id, lender_user_id, borrower_user_id, borrower_name, thread_id,
                        due_at, start_at, time_zone)
     SELECT $1, id, $3, $4, $5, $6, $7, $8,
            coalesce((SELECT time_zone FROM users WHERE id = items.owner_user_id),
                     (SELECT time_zone FROM orgs WHERE id = items.org_id))
     FROM items WHERE id = $2 ON CONFLICT (id) DO NOTHING`,
    [id, itemId, lenderUserId, borrowerUserId, borrowerName, threadId, dueAt, now],
  );
  return rowCount === 1;
}

export function isLoanOfItem(database: Database, loanId: string, itemId: string): Promise<boolean> {
  const sql = 'SELECT FROM loans WHERE id = $1 AND item_id = $2';
  return queryRowExists(database, sql, [loanId, itemId]);
}

export async function updateDueAt(
  database: Database,
  loanId: string,
  dueAt: string,
): Promise<void> {
  await executeStatement(database, 'UPDATE loans SET due_at = $2 WHERE id = $1', [loanId, dueAt]);
}

export async function updateReturnedAt(
  database: Database,
  loanId: string,
  returnedAt: Date | null,
): Promise<void> {
  const sql = 'UPDATE loans SET returned_at = $2 WHERE id = $1';
  await executeStatement(database, sql, [loanId, returnedAt]);
}

export function findLoanThreadByToken(database: Database, tokenHash: Buffer) {
  return queryOptionalRow<{ id: string }>(
    database,
    `SELECT threads.id FROM finder_tokens JOIN threads ON threads.id = finder_tokens.thread_id
     WHERE token_hash = $1 AND kind = 'loan'`,
    [tokenHash],
  );
}
