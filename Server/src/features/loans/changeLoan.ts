import type { PoolClient } from 'pg';

import { formatDueDate } from '@tapsake/data/loans/formatDueDate';
import type { Loan } from '@tapsake/data/loans/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import { requireItemReturned } from '../items/access.ts';
import { updateLostSince } from '../items/queries.ts';
import { notifyBorrower, notifyManagersOfReturn } from './notifications.ts';
import {
  getBorrower,
  getLoan,
  type LoanItem,
  lockLoanItem,
  updateDueAt,
  updateReturnedAt,
} from './queries.ts';

type LoanChange = (
  transaction: PoolClient,
  state: { loan: Loan; item: LoanItem; now: Date },
) => Promise<void>;

/** Runs `applyChange` under the lock of the loan's item, and returns the resulting loan. */
function runLoanChange(
  { pool, clock }: ServerContext,
  userId: string,
  loanId: string,
  applyChange: LoanChange,
): Promise<Loan> {
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    const item = await lockLoanItem(transaction, loanId);
    const loan = await getLoan(transaction, userId, loanId, now);
    await applyChange(transaction, { loan, item, now });
    return getLoan(transaction, userId, loanId, now);
  });
}

export function changeDueDate(
  context: ServerContext,
  userId: string,
  loanId: string,
  dueAt: string,
): Promise<Loan> {
  return runLoanChange(context, userId, loanId, async (transaction, { loan, item, now }) => {
    if (loan.side !== 'lender') throw new RequestError('FORBIDDEN');
    if (loan.returnedAt) throw new RequestError('LOAN_RETURNED');
    if (loan.dueAt === dueAt) return;

    await updateDueAt(transaction, loanId, dueAt);
    await recordActivity(transaction, { orgId: item.orgId, userId, action: 'loan.updated', item });
    await notifyBorrower(transaction, loanId, {
      title: `New due date for ${item.name}`,
      body: `It’s now due back to ${loan.lenderName} on ${formatDueDate(dueAt, now)}.`,
    });
  });
}

/** Only a manager's return also clears lost. Repeating a request changes nothing. */
export function returnLoan(context: ServerContext, userId: string, loanId: string): Promise<Loan> {
  return runLoanChange(context, userId, loanId, async (transaction, { loan, item, now }) => {
    if (!loan.side) throw new RequestError('FORBIDDEN');
    if (loan.returnedAt) return;

    await updateReturnedAt(transaction, loanId, now);
    await recordActivity(transaction, { orgId: item.orgId, userId, action: 'loan.returned', item });
    if (loan.side === 'borrower') {
      await notifyManagersOfReturn(transaction, loanId, item);
      return;
    }
    await updateLostSince(transaction, item.id, null);
    await notifyBorrower(transaction, loanId, {
      title: `${item.name} is returned`,
      body: `${loan.lenderName} has it back.`,
    });
  });
}

/** The return by a borrower without an account. The caller has checked their finder token. */
export function returnLoanAnonymously(
  { pool, clock }: ServerContext,
  loanId: string,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const item = await lockLoanItem(transaction, loanId);
    if (item.openLoanId !== loanId) return;

    const borrower = await getBorrower(transaction, loanId);
    await updateReturnedAt(transaction, loanId, clock.getCurrentTime());
    await recordActivity(transaction, {
      orgId: item.orgId,
      userId: null,
      action: 'loan.returned',
      item,
      details: { actorName: borrower.name },
    });
    await notifyManagersOfReturn(transaction, loanId, item);
  });
}

/** Undoes the return of an item's latest loan. A lost item stays lost, and is lent once found. */
export function reopenLoan(context: ServerContext, userId: string, loanId: string): Promise<Loan> {
  return runLoanChange(context, userId, loanId, async (transaction, { loan, item, now }) => {
    if (loan.side !== 'lender') throw new RequestError('FORBIDDEN');
    if (!loan.returnedAt) return;
    if (!loan.canReopen) throw new RequestError('LOAN_NOT_REOPENABLE');
    requireItemReturned(item);

    await updateReturnedAt(transaction, loanId, null);
    await recordActivity(transaction, { orgId: item.orgId, userId, action: 'loan.reopened', item });
    await notifyBorrower(transaction, loanId, {
      title: `${item.name} is still on loan`,
      body: `${loan.lenderName} reopened the loan. Its due date is ${formatDueDate(loan.dueAt, now)}.`,
    });
  });
}
