import { formatDueDate } from '@tapsake/data/loans/formatDueDate';
import type { BorrowerLink } from '@tapsake/data/loans/schemas';

import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import { generateToken } from '../auth/tokens.ts';
import { insertFinderToken } from '../chat/finderTokens.ts';
import { getLoan } from './queries.ts';

export const BORROWER_LINK_PATH = '/b';

/** Issues a finder token for the loan's thread. Only its hash is stored, so each link is new. */
export async function createBorrowerLink(
  { config, pool, clock }: ServerContext,
  userId: string,
  loanId: string,
): Promise<BorrowerLink> {
  const now = clock.getCurrentTime();
  const loan = await getLoan(pool, userId, loanId, now);
  if (loan.side !== 'lender') throw new RequestError('FORBIDDEN');
  if (!loan.canShareLink || !loan.threadId) throw new RequestError('LOAN_NOT_SHAREABLE');

  const linkToken = generateToken();
  await insertFinderToken(pool, loan.threadId, linkToken);
  const url = `${config.publicUrl}${BORROWER_LINK_PATH}/${linkToken}`;
  const text = [
    `Hi ${loan.borrowerName}, “${loan.item.name}” is due back on ${formatDueDate(loan.dueAt, now)}.`,
    `You can message me or mark it returned here, no app needed: ${url}`,
  ].join(' ');
  return { url, text };
}
