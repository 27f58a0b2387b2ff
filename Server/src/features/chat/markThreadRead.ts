import type { ServerContext } from '../../context.ts';
import { queryOptionalRow } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { lockThread } from './access.ts';
import type { ChatCaller } from './caller.ts';
import { READ_SEQUENCE_COLUMNS } from './messageQueries.ts';

/** Records that the caller's side has read up to `sequence`. The position never moves back. */
export function markThreadRead(
  { pool }: ServerContext,
  caller: ChatCaller,
  threadId: string,
  sequence: number,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const { side } = await lockThread(transaction, caller, threadId);
    const readColumn = READ_SEQUENCE_COLUMNS[side];
    const change = await queryOptionalRow<{ sequence: number }>(
      transaction,
      `UPDATE threads SET ${readColumn} = least($2, last_sequence)
       WHERE id = $1 AND ${readColumn} < least($2, last_sequence)
       RETURNING ${readColumn} AS sequence`,
      [threadId, sequence],
    );
    if (!change) return;
    await publishEvent(transaction, { type: 'message.read', threadId, side, ...change });
  });
}
