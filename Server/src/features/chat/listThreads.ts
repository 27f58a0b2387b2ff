import type {
  ThreadListQuery,
  ThreadPage,
  ThreadSummary,
  UnreadSummary,
} from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../../context.ts';
import {
  buildIndexScanLimitSql,
  buildPage,
  decodeNewestFirstCursor,
  PAGE_QUERY_LIMIT,
} from '../../database/pagination.ts';
import { type Database, queryOneRow, queryRows } from '../../database/query.ts';
import { CALLER_SIDE_JOIN_SQL, MANAGED_ORG_IDS_SQL, TOKEN_THREAD_IDS_SQL } from './access.ts';
import { type ChatCaller, getCallerValues } from './caller.ts';
import { SELECT_THREAD_SUMMARIES_SQL, UNREAD_COUNT_SQL } from './threadColumns.ts';

const AFTER_CURSOR_SQL = '(threads.last_message_at, threads.id) < ($4, $5)';
const ORDER_SQL = 'ORDER BY threads.last_message_at DESC, threads.id DESC';

function buildInboxPageSql(condition: string): string {
  return `(SELECT * FROM threads WHERE ${condition} AND last_sequence > 0 AND ${AFTER_CURSOR_SQL}
           ${ORDER_SQL} ${buildIndexScanLimitSql(PAGE_QUERY_LIMIT)})`;
}

/** Each branch reads one page from its own index, so the cost does not grow with the thread count. */
const INBOX_SQL = `
  WITH threads AS (
    ${buildInboxPageSql('owner_id = $1')}
    UNION ${buildInboxPageSql('other_user_id = $1')}
    UNION ${buildInboxPageSql(`id = ANY (ARRAY(${TOKEN_THREAD_IDS_SQL}))`)}
    UNION SELECT org_threads.* FROM (${MANAGED_ORG_IDS_SQL}) AS managed,
                 LATERAL ${buildInboxPageSql('org_id = managed.org_id')} AS org_threads)
  ${SELECT_THREAD_SUMMARIES_SQL} ${ORDER_SQL} LIMIT ${PAGE_QUERY_LIMIT}`;

const ITEM_THREADS_SQL = `
  ${SELECT_THREAD_SUMMARIES_SQL}
  WHERE threads.item_id = $6 AND caller.side IS NOT NULL AND ${AFTER_CURSOR_SQL}
  ${ORDER_SQL} LIMIT ${PAGE_QUERY_LIMIT}`;

const SUM_UNREAD_SQL = `
  SELECT coalesce(sum(${UNREAD_COUNT_SQL}), 0)::integer AS "unreadCount"
  FROM threads ${CALLER_SIDE_JOIN_SQL}`;

const INBOX_UNREAD_SQL = `
  ${SUM_UNREAD_SQL}
  WHERE owner_id = $1 OR other_user_id = $1 OR id = ANY (ARRAY(${TOKEN_THREAD_IDS_SQL}))
     OR (org_id = ANY (ARRAY(${MANAGED_ORG_IDS_SQL})) AND owner_read_sequence < last_sequence)`;

const ITEM_UNREAD_SQL = `${SUM_UNREAD_SQL} WHERE item_id = $3`;

/** The caller's threads, latest message first. Only an item's list has threads without a message. */
export async function listThreads(
  { pool, clock }: ServerContext,
  caller: ChatCaller,
  { itemId, cursor }: ThreadListQuery,
): Promise<ThreadPage> {
  const values = [
    ...getCallerValues(caller),
    clock.getCurrentTime(),
    ...decodeNewestFirstCursor(cursor),
  ];
  const threads = itemId
    ? await queryRows<ThreadSummary>(pool, ITEM_THREADS_SQL, [...values, itemId])
    : await queryRows<ThreadSummary>(pool, INBOX_SQL, values);
  const { rows, nextCursor } = buildPage(threads, (thread) => [thread.lastMessageAt, thread.id]);
  return { threads: rows, nextCursor };
}

export function countUnreadMessages(
  database: Database,
  caller: ChatCaller,
  itemId?: string,
): Promise<UnreadSummary> {
  return itemId
    ? queryOneRow(database, ITEM_UNREAD_SQL, [...getCallerValues(caller), itemId])
    : queryOneRow(database, INBOX_UNREAD_SQL, getCallerValues(caller));
}
