import type { Database } from '../../database/query.ts';
import { enqueueNotification } from '../notifications/enqueueNotification.ts';
import { getBorrower } from './queries.ts';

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
