import type { Thread } from '@tapsake/data/chat/schemas';

import { type Database, queryOptionalRow } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { CAN_READ_THREAD_SQL } from './access.ts';
import { type ChatCaller, getCallerValues } from './caller.ts';
import { SELECT_THREADS_SQL } from './threadColumns.ts';

const THREAD_SQL = `${SELECT_THREADS_SQL} WHERE threads.id = $4 AND ${CAN_READ_THREAD_SQL}`;

/** Throws NOT_FOUND unless the caller may read the thread. */
export async function getThread(
  database: Database,
  caller: ChatCaller,
  threadId: string,
  now: Date,
): Promise<Thread> {
  const values = [...getCallerValues(caller), now, threadId];
  const thread = await queryOptionalRow<Thread>(database, THREAD_SQL, values);
  if (!thread) throw new RequestError('NOT_FOUND');
  return thread;
}
