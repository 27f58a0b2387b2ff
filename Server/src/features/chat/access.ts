import type { PoolClient } from 'pg';

import type { Thread, ThreadSide } from '@tapsake/data/chat/schemas';

import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { type ChatCaller, getCallerValues } from './caller.ts';

/** The state of a thread that rules depend on, with the caller's side in it. */
export interface ThreadAccess {
  id: string;
  kind: Thread['kind'];
  side: ThreadSide;
  itemId: string | null;
  scanId: string | null;
  blockedBy: ThreadSide[];
  isClosed: boolean;
}

/** Staff who review a reported thread have no side. */
type ReadAccess = Omit<ThreadAccess, 'side'> & { side: ThreadSide | null };

// In these fragments, $1 and $2 are the values of getCallerValues.

export const MANAGED_ORG_IDS_SQL = `
  SELECT org_id FROM memberships WHERE user_id = $1 AND role IN ('owner', 'admin')`;

export const TOKEN_THREAD_IDS_SQL = 'SELECT thread_id FROM finder_tokens WHERE token_hash = $2';

const IS_STAFF_SQL = '(SELECT is_staff FROM users WHERE id = $1)';

/** Adds `caller.side` to each row of `threads`. OFFSET 0 makes PostgreSQL compute it only once. */
export const CALLER_SIDE_JOIN_SQL = `
  CROSS JOIN LATERAL (
    SELECT CASE
      WHEN threads.other_user_id = $1 THEN 'other'
      WHEN threads.owner_id = $1 OR threads.org_id IN (${MANAGED_ORG_IDS_SQL}) THEN 'owner'
      WHEN threads.id IN (${TOKEN_THREAD_IDS_SQL}) THEN 'other'
      WHEN threads.kind = 'support' AND ${IS_STAFF_SQL} THEN 'other'
    END AS side OFFSET 0
  ) AS caller`;

export const CAN_READ_THREAD_SQL = `(
  caller.side IS NOT NULL
  OR (${IS_STAFF_SQL} AND EXISTS (SELECT FROM reports WHERE thread_id = threads.id)))`;

const THREAD_ACCESS_SQL = `
  SELECT id, kind, caller.side, item_id AS "itemId", scan_id AS "scanId",
         blocked_by AS "blockedBy", closed_at IS NOT NULL AS "isClosed"
  FROM threads ${CALLER_SIDE_JOIN_SQL}
  WHERE id = $3 AND ${CAN_READ_THREAD_SQL}`;

/** Throws NOT_FOUND unless the caller may read the thread. */
export async function requireThreadReader(
  database: Database,
  caller: ChatCaller,
  threadId: string,
): Promise<ReadAccess> {
  const thread = await queryOptionalRow<ReadAccess>(database, THREAD_ACCESS_SQL, [
    ...getCallerValues(caller),
    threadId,
  ]);
  if (!thread) throw new RequestError('NOT_FOUND');
  return thread;
}

/** Like `requireThreadReader`, and throws FORBIDDEN for staff who only review the thread. */
export async function requireThreadParticipant(
  database: Database,
  caller: ChatCaller,
  threadId: string,
): Promise<ThreadAccess> {
  const { side, ...thread } = await requireThreadReader(database, caller, threadId);
  if (!side) throw new RequestError('FORBIDDEN');
  return { ...thread, side };
}

/** Like `requireThreadParticipant`, and locks the thread row. Every change starts here. */
export async function lockThread(
  transaction: PoolClient,
  caller: ChatCaller,
  threadId: string,
): Promise<ThreadAccess> {
  await executeStatement(transaction, 'SELECT FROM threads WHERE id = $1 FOR NO KEY UPDATE', [
    threadId,
  ]);
  return requireThreadParticipant(transaction, caller, threadId);
}

export function requireThreadWritable(thread: ThreadAccess): void {
  if (thread.isClosed) throw new RequestError('THREAD_CLOSED');
  if (thread.blockedBy.length > 0) throw new RequestError('THREAD_BLOCKED');
}

/** The `getCallerKey` of everyone who has a side in the thread now. */
export async function listParticipantKeys(database: Database, threadId: string): Promise<string[]> {
  const participants = await queryRows<{ key: string }>(
    database,
    `SELECT participant.key FROM threads, LATERAL (
       SELECT threads.owner_id::text
       UNION SELECT threads.other_user_id::text
       UNION SELECT user_id::text FROM memberships
             WHERE org_id = threads.org_id AND role IN ('owner', 'admin')
       UNION SELECT encode(token_hash, 'hex') FROM finder_tokens WHERE thread_id = threads.id
       UNION SELECT id::text FROM users WHERE is_staff AND threads.kind = 'support'
     ) AS participant (key)
     WHERE threads.id = $1 AND participant.key IS NOT NULL`,
    [threadId],
  );
  return participants.map(({ key }) => key);
}
