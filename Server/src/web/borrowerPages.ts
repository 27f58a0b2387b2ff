import type { Router } from 'express';

import type { Thread } from '@tapsake/data/chat/schemas';
import { formatDueDate } from '@tapsake/data/loans/formatDueDate';
import { getLoanStatus } from '@tapsake/data/loans/loanStatus';

import type { ServerContext } from '../context.ts';
import { hashToken } from '../features/auth/tokens.ts';
import { grantBrowserAccess } from '../features/chat/finderCookie.ts';
import { returnLoanAnonymously } from '../features/loans/changeLoan.ts';
import { BORROWER_LINK_PATH } from '../features/loans/createBorrowerLink.ts';
import { findLoanThreadByToken } from '../features/loans/queries.ts';
import { requireBrowserThread } from './requireBrowserThread.ts';
import { type Notice, sendNoticePage } from './sendPage.ts';
import { registerThreadPages } from './threadPages.ts';
import type { ThreadBanner, ThreadPageVariant } from './ThreadPageVariant.ts';

const PATH_PREFIX = '/borrowed';

const UNKNOWN_LINK_NOTICE: Notice = {
  icon: 'message',
  tone: 'neutral',
  title: 'This link doesn’t work',
  message: 'Check that you opened the whole link, or ask the lender to share it again.',
};

/** A thread has no loan once its item is deleted or transferred. */
function getBanner({ id, loan }: Thread, now: Date): ThreadBanner {
  if (!loan) return { detail: 'This loan has ended' };
  const chip = getLoanStatus({ ...loan, side: 'borrower' });
  if (loan.returnedAt) return { detail: 'Thanks for returning it', chip };
  return {
    detail: `Due ${formatDueDate(loan.dueAt, now)}`,
    chip,
    action: { label: 'Return', path: `${PATH_PREFIX}/${id}/return` },
  };
}

const LOAN_THREAD_VARIANT: ThreadPageVariant = { kind: 'loan', pathPrefix: PATH_PREFIX, getBanner };

/** The pages of a borrower without an account. */
export function registerBorrowerPages(router: Router, context: ServerContext): void {
  router.get(`${BORROWER_LINK_PATH}/:linkToken`, async (request, response) => {
    const thread = await findLoanThreadByToken(context.pool, hashToken(request.params.linkToken));
    if (!thread) {
      sendNoticePage(response.status(404), UNKNOWN_LINK_NOTICE);
      return;
    }
    await grantBrowserAccess(context, request, response, thread.id);
    response.redirect(303, `${PATH_PREFIX}/${thread.id}`);
  });

  router.post(`${PATH_PREFIX}/:threadId/return`, async (request, response) => {
    const { thread, threadPath } = await requireBrowserThread(
      context,
      request,
      LOAN_THREAD_VARIANT,
    );
    if (thread.loan) await returnLoanAnonymously(context, thread.loan.id);
    response.redirect(303, threadPath);
  });

  registerThreadPages(router, context, LOAN_THREAD_VARIANT);
}
