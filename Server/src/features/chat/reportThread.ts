import type { ReportRequest } from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../../context.ts';
import { executeStatement } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { enqueueEmail } from '../notifications/enqueueEmail.ts';
import { lockThread } from './access.ts';
import { type ChatCaller, getCallerKey, getCallerUserId } from './caller.ts';

const REPORT_RATE_LIMIT: RateLimit = { name: 'report', maxCount: 20, windowSeconds: 3_600 };

const REPORTER_DESCRIPTIONS = {
  found: { owner: 'An owner', other: 'A finder' },
  loan: { owner: 'A lender', other: 'A borrower' },
};

/** Stores a report, which lets staff read the thread, and emails moderation once for each `id`. */
export async function reportThread(
  context: ServerContext,
  caller: ChatCaller,
  threadId: string,
  { id, reason }: ReportRequest,
): Promise<void> {
  await consumeRateLimit(context, REPORT_RATE_LIMIT, getCallerKey(caller));
  await runTransaction(context.pool, async (transaction) => {
    const { kind, side } = await lockThread(transaction, caller, threadId);
    if (kind === 'support') {
      throw new RequestError('FORBIDDEN', 'A support conversation can’t be reported.');
    }

    const rowCount = await executeStatement(
      transaction,
      `INSERT INTO reports (id, thread_id, reporter_side, reporter_id, reason, created_at)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
      [id, threadId, side, getCallerUserId(caller), reason, context.clock.getCurrentTime()],
    );
    if (rowCount === 0) return;

    await enqueueEmail(transaction, {
      to: context.config.moderationEmail,
      subject: `${REPORTER_DESCRIPTIONS[kind][side]} reported a conversation`,
      quote: reason,
      paragraphs: ['Sign in to Tapsake with a staff account and open Reports in the More tab.'],
    });
  });
}
