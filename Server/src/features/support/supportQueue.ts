import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';

import { hasPlanLapsed, type PlanState } from '@tapsake/data/billing/planRules';
import { idSchema, timestampSchema } from '@tapsake/data/fields';
import type { SupportQueueEntry, SupportQueuePage } from '@tapsake/data/support/schemas';

import type { ServerContext } from '../../context.ts';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import { type Database, executeStatement, queryRows } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { LAST_MESSAGE_SQL } from '../chat/threadColumns.ts';
import { getReplyDeadline } from './getReplyDeadline.ts';

type EntryRow = Omit<SupportQueueEntry, 'replyDueAt'> & { timeZone: string };

/** $2 holds the ids of the users with priority support. */
const EFFECTIVE_PLAN_SQL = `CASE WHEN users.id = ANY ($2) THEN plan ELSE 'free' END`;

const SORT_KEY_SQL = `${EFFECTIVE_PLAN_SQL} = 'free', awaiting_reply_since, threads.id`;
const sortKeySchema = z.tuple([z.boolean(), timestampSchema, idSchema]);
const MIN_SORT_KEY = [false, '-infinity', NIL_UUID];
const getSortKey = (row: EntryRow) => [row.plan === 'free', row.awaitingReplySince, row.id];

const QUEUE_PAGE_SQL = `
  SELECT threads.id, subject, display_name AS "requesterName", time_zone AS "timeZone",
         ${EFFECTIVE_PLAN_SQL} AS plan, awaiting_reply_since AS "awaitingReplySince",
         (${LAST_MESSAGE_SQL}) AS "lastMessage"
  FROM threads JOIN users ON users.id = threads.owner_id
  WHERE awaiting_reply_since IS NOT NULL AND users.id <> $1 AND suspended_at IS NULL
    AND (${SORT_KEY_SQL}) > ($3, $4, $5)
  ORDER BY ${SORT_KEY_SQL} LIMIT ${PAGE_QUERY_LIMIT}`;

/** The users in the queue whose paid plan has not lapsed. */
async function listPriorityUserIds(database: Database, now: Date): Promise<string[]> {
  const users = await queryRows<PlanState & { id: string }>(
    database,
    `SELECT id, plan, plan_status AS "planStatus", paid_until AS "paidUntil" FROM users
     WHERE plan <> 'free' AND id IN (SELECT owner_id FROM threads WHERE awaiting_reply_since IS NOT NULL)`,
  );
  return users.filter((user) => !hasPlanLapsed(user, now)).map(({ id }) => id);
}

/**
 * The threads that await a reply: paid plans first, then the longest wait. It omits the threads of
 * `staffUserId`, who cannot answer them, and of suspended users, who cannot read an answer.
 */
export async function listSupportQueue(
  { pool, clock }: ServerContext,
  staffUserId: string,
  cursor: string | undefined,
): Promise<SupportQueuePage> {
  const entryRows = await queryRows<EntryRow>(pool, QUEUE_PAGE_SQL, [
    staffUserId,
    await listPriorityUserIds(pool, clock.getCurrentTime()),
    ...(decodeCursor(cursor, sortKeySchema) ?? MIN_SORT_KEY),
  ]);
  const { rows, nextCursor } = buildPage(entryRows, getSortKey);
  const entries = rows.map(({ timeZone, ...entry }) => ({
    ...entry,
    replyDueAt: getReplyDeadline(entry.awaitingReplySince, timeZone),
  }));
  return { entries, nextCursor };
}

/** Removes a thread that needs no reply, unless a message has arrived after `lastSeenSequence`. */
export async function removeFromSupportQueue(
  database: Database,
  threadId: string,
  lastSeenSequence: number,
): Promise<void> {
  const rowCount = await executeStatement(
    database,
    `UPDATE threads SET awaiting_reply_since = NULL
     WHERE id = $1 AND kind = 'support' AND last_sequence = $2`,
    [threadId, lastSeenSequence],
  );
  if (rowCount === 0) throw new RequestError('SUPPORT_THREAD_CHANGED');
}
