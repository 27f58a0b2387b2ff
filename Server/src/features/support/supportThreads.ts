import type { PoolClient } from 'pg';

import type { Thread, ThreadPage, ThreadSummary } from '@tapsake/data/chat/schemas';
import { buildTargetUrl } from '@tapsake/data/notifications/targetUrl';
import { SUPPORT_TOPIC_NAMES, type SupportRequest } from '@tapsake/data/support/schemas';

import type { ServerContext } from '../../context.ts';
import { buildPage, decodeNewestFirstCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { queryOptionalRow, queryRows } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import type { SessionUser } from '../auth/queries.ts';
import { getCallerValues } from '../chat/caller.ts';
import { appendMessage } from '../chat/sendMessage.ts';
import { SELECT_THREAD_SUMMARIES_SQL, SELECT_THREADS_SQL } from '../chat/threadColumns.ts';
import { createThread } from '../chat/threadLifecycle.ts';
import type { EmailMessage } from '../notifications/email/EmailMessage.ts';
import { enqueueEmail } from '../notifications/enqueueEmail.ts';

export const SUPPORT_THREAD_RATE_LIMIT: RateLimit = {
  name: 'supportThread',
  maxCount: 10,
  windowSeconds: 3_600,
};

const IS_OWN_SUPPORT_THREAD_SQL = `threads.kind = 'support' AND threads.owner_id = $1`;

async function emailStaff(transaction: PoolClient, message: Omit<EmailMessage, 'to' | 'footer'>) {
  const staffUsers = await queryRows<{ email: string }>(
    transaction,
    'SELECT email FROM users WHERE is_staff AND suspended_at IS NULL',
  );
  const footer = 'You get this email because you have a Tapsake staff account.';
  for (const { email } of staffUsers) {
    await enqueueEmail(transaction, { ...message, to: email, footer });
  }
}

/** Stores the thread with its first message and emails the staff, once for each `id`. */
export async function startSupportThread(
  context: ServerContext,
  user: SessionUser,
  { id, topic, body }: SupportRequest,
): Promise<Thread> {
  await consumeRateLimit(context, SUPPORT_THREAD_RATE_LIMIT, user.id);
  const now = context.clock.getCurrentTime();
  const caller = { userId: user.id };
  const subject = SUPPORT_TOPIC_NAMES[topic];

  return runTransaction(context.pool, async (transaction) => {
    const isNew = await createThread(
      transaction,
      { id, kind: 'support', userId: user.id, subject },
      now,
    );
    if (isNew) {
      await appendMessage(transaction, caller, { id, threadId: id, body }, now);
      await emailStaff(transaction, {
        subject: `New support request: ${subject}`,
        quote: body,
        paragraphs: [`${user.displayName} expects a reply within one business day.`],
        button: {
          label: 'Open conversation',
          url: buildTargetUrl(context.config.publicUrl, { type: 'thread', threadId: id }),
        },
      });
    }

    const thread = await queryOptionalRow<Thread>(
      transaction,
      `${SELECT_THREADS_SQL} WHERE ${IS_OWN_SUPPORT_THREAD_SQL} AND threads.id = $4`,
      [...getCallerValues(caller), now, id],
    );
    if (!thread) throw new RequestError('ID_ALREADY_USED');
    return thread;
  });
}

/** The support threads that the user started, latest message first. */
export async function listSupportThreads(
  { pool, clock }: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<ThreadPage> {
  const threads = await queryRows<ThreadSummary>(
    pool,
    `${SELECT_THREAD_SUMMARIES_SQL}
     WHERE ${IS_OWN_SUPPORT_THREAD_SQL} AND (threads.last_message_at, threads.id) < ($4, $5)
     ORDER BY threads.last_message_at DESC, threads.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [...getCallerValues({ userId }), clock.getCurrentTime(), ...decodeNewestFirstCursor(cursor)],
  );
  const { rows, nextCursor } = buildPage(threads, (thread) => [thread.lastMessageAt, thread.id]);
  return { threads: rows, nextCursor };
}
