import type { Thread } from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../../context.ts';
import { executeStatement } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { lockThread } from './access.ts';
import type { ChatCaller } from './caller.ts';
import { getThread } from './getThread.ts';

/** Sets or removes the block of the caller's side. Each side has its own, which only it removes. */
export function setThreadBlocked(
  { pool, clock }: ServerContext,
  caller: ChatCaller,
  threadId: string,
  isBlocked: boolean,
): Promise<Thread> {
  return runTransaction(pool, async (transaction) => {
    const thread = await lockThread(transaction, caller, threadId);
    const wasBlocked = thread.blockedBy.includes(thread.side);
    const counterpartBlocks = thread.blockedBy.filter((side) => side !== thread.side);
    if (thread.kind === 'support') {
      throw new RequestError('FORBIDDEN', 'A support conversation can’t be blocked.');
    }
    if (!isBlocked && !wasBlocked && counterpartBlocks.length > 0) {
      throw new RequestError('FORBIDDEN', 'Only the person who blocked this can unblock it.');
    }

    if (isBlocked !== wasBlocked) {
      const blockedBy = isBlocked ? [...counterpartBlocks, thread.side] : counterpartBlocks;
      await executeStatement(transaction, 'UPDATE threads SET blocked_by = $2 WHERE id = $1', [
        threadId,
        blockedBy,
      ]);
      await publishEvent(transaction, { type: 'thread.blocked', threadId, blockedBy });
    }
    return getThread(transaction, caller, threadId, clock.getCurrentTime());
  });
}
