import { randomUUID } from 'node:crypto';

import { formatDueDate } from '@tapsake/data/loans/formatDueDate';
import type { CreateLoanRequest, Loan } from '@tapsake/data/loans/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import { createThread } from '../chat/threadLifecycle.ts';
import { lockItem, requireItemReturned } from '../items/access.ts';
import { requireAvailableBorrower } from './borrowers.ts';
import { notifyBorrower } from './notifications.ts';
import { getLoan, insertLoan, isLoanOfItem } from './queries.ts';

/** Lends an active item and opens the loan's thread. A repeated request returns the stored loan. */
export function createLoan(
  { pool, clock }: ServerContext,
  userId: string,
  itemId: string,
  request: CreateLoanRequest,
): Promise<Loan> {
  const { id: loanId, borrowerUserId, borrowerName } = request;
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    const item = await lockItem(transaction, userId, itemId, 'manageItems');
    const isRetry = await isLoanOfItem(transaction, loanId, itemId);
    if (isRetry) return getLoan(transaction, userId, loanId, now);

    const lender = { userId, orgId: item.orgId };
    if (item.status === 'lost') throw new RequestError('ITEM_LOST');
    requireItemReturned(item);
    if (borrowerUserId) await requireAvailableBorrower(transaction, lender, borrowerUserId);

    const threadId = randomUUID();
    await createThread(
      transaction,
      { id: threadId, kind: 'loan', itemId, borrowerUserId, borrowerName },
      now,
    );
    const newLoan = { ...request, itemId, threadId, lenderUserId: userId };
    if (!(await insertLoan(transaction, newLoan, now))) throw new RequestError('ID_ALREADY_USED');

    const loan = await getLoan(transaction, userId, loanId, now);
    await recordActivity(transaction, {
      ...lender,
      action: 'loan.created',
      item,
      targetUserId: borrowerUserId,
      details: { borrowerName: borrowerName ?? undefined },
    });
    await notifyBorrower(transaction, loanId, {
      title: `${loan.lenderName} lent you ${item.name}`,
      body: `It’s due back on ${formatDueDate(loan.dueAt, now)}.`,
    });
    return loan;
  });
}
