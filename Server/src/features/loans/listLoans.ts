import type { BorrowedLoanQuery, Loan, LoanPage } from '@tapsake/data/loans/schemas';

import type { ServerContext } from '../../context.ts';
import {
  buildPage,
  decodeEarliestDateFirstCursor,
  decodeNewestFirstCursor,
  PAGE_QUERY_LIMIT,
} from '../../database/pagination.ts';
import { queryRows } from '../../database/query.ts';
import { MANAGED_ORG_IDS_SQL } from '../chat/access.ts';
import { requireItemPermission } from '../items/access.ts';
import { SELECT_VISIBLE_LOANS_SQL } from './loanColumns.ts';

const DUE_DATE_PAGE_SQL = `
  (loans.due_at, loans.id) > ($3, $4) ORDER BY loans.due_at, loans.id LIMIT ${PAGE_QUERY_LIMIT}`;

const BORROWED_LOAN_IDS_SQL =
  'SELECT id FROM loans WHERE borrower_user_id = $1 AND returned_at IS NULL';

const MANAGED_LOAN_IDS_SQL = `
  SELECT open_loan_id FROM items
  WHERE status IN ('lent', 'lost')
    AND (owner_user_id = $1 OR org_id = ANY (ARRAY(${MANAGED_ORG_IDS_SQL})))`;

function buildLoanPage(loans: Loan[], sortField: 'startAt' | 'dueAt'): LoanPage {
  const { rows, nextCursor } = buildPage(loans, (loan) => [loan[sortField], loan.id]);
  return { loans: rows, nextCursor };
}

/** The item's lending records, newest first. */
export async function listItemLoans(
  { pool, clock }: ServerContext,
  userId: string,
  itemId: string,
  cursor: string | undefined,
): Promise<LoanPage> {
  await requireItemPermission(pool, userId, itemId, 'view');
  const loans = await queryRows<Loan>(
    pool,
    `${SELECT_VISIBLE_LOANS_SQL} AND loans.item_id = $3 AND (loans.start_at, loans.id) < ($4, $5)
     ORDER BY loans.start_at DESC, loans.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [userId, clock.getCurrentTime(), itemId, ...decodeNewestFirstCursor(cursor)],
  );
  return buildLoanPage(loans, 'startAt');
}

/** The user's open loans as a borrower. `search` reads only the name, as a borrower sees no numbers. */
export async function listBorrowedLoans(
  { pool, clock }: ServerContext,
  userId: string,
  { cursor, search }: BorrowedLoanQuery,
): Promise<LoanPage> {
  const loans = await queryRows<Loan>(
    pool,
    `${SELECT_VISIBLE_LOANS_SQL} AND loans.id IN (${BORROWED_LOAN_IDS_SQL})
     AND items.sort_name LIKE build_search_pattern($5) AND ${DUE_DATE_PAGE_SQL}`,
    [userId, clock.getCurrentTime(), ...decodeEarliestDateFirstCursor(cursor), search],
  );
  return buildLoanPage(loans, 'dueAt');
}

/** The overdue loans in which the user is on either side, longest overdue first. */
export async function listOverdueLoans(
  { pool, clock }: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<LoanPage> {
  const loans = await queryRows<Loan>(
    pool,
    `${SELECT_VISIBLE_LOANS_SQL}
     AND loans.id = ANY (ARRAY(${BORROWED_LOAN_IDS_SQL} UNION ${MANAGED_LOAN_IDS_SQL}))
     AND loans.due_at < ($2::timestamptz AT TIME ZONE loans.time_zone)::date
     AND ${DUE_DATE_PAGE_SQL}`,
    [userId, clock.getCurrentTime(), ...decodeEarliestDateFirstCursor(cursor)],
  );
  return buildLoanPage(loans, 'dueAt');
}
