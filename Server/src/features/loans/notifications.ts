import type { Database } from '../../database/query.ts';
import { listItemManagerIds } from '../items/access.ts';
import { enqueueNotification } from '../notifications/enqueueNotification.ts';
import { getBorrower, type LoanItem } from './queries.ts';

export interface NotificationText {
  title: string;
  body: string;
}

export function notifyAboutLoan(
  database: Database,
  userId: string,
  loanId: string,
  text: NotificationText,
): Promise<void> {
  return enqueueNotification(database, {
    ...text,
    userId,
    category: 'lending',
    target: { type: 'loan', loanId },
  });
}

/** Sends nothing to a borrower who has no account, is suspended or has blocked the loan's thread. */
export async function notifyBorrower(
  database: Database,
  loanId: string,
  text: NotificationText,
): Promise<void> {
  const { notifiableUserId } = await getBorrower(database, loanId);
  if (notifiableUserId) await notifyAboutLoan(database, notifiableUserId, loanId, text);
}

/** A blocked borrower is not named, because they could put any text into their display name. */
export async function notifyManagersOfReturn(
  database: Database,
  loanId: string,
  item: LoanItem,
): Promise<void> {
  const borrower = await getBorrower(database, loanId);
  const borrowerName = borrower.isBlocked ? 'The borrower' : borrower.name;
  for (const managerId of await listItemManagerIds(database, item.id)) {
    await notifyAboutLoan(database, managerId, loanId, {
      title: `${borrowerName} returned ${item.name}`,
      body: 'If you don’t have it back, you can reopen the loan.',
    });
  }
}
