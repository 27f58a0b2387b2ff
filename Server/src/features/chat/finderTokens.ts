import type { ServerContext } from '../../context.ts';
import { type Database, executeStatement, queryRowExists } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { hashToken } from '../auth/tokens.ts';
import { getCallerKey } from './caller.ts';

/** Puts the holder of `finderToken` on the other side of the thread. Repeating it changes nothing. */
export async function insertFinderToken(
  database: Database,
  threadId: string,
  finderToken: string,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO finder_tokens (token_hash, thread_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [hashToken(finderToken), threadId],
  );
}

export function isFinderToken(database: Database, token: string): Promise<boolean> {
  const sql = 'SELECT FROM finder_tokens WHERE token_hash = $1 LIMIT 1';
  return queryRowExists(database, sql, [hashToken(token)]);
}

/** Ends the token's access to all of its threads and closes its sockets. */
export function revokeFinderToken({ pool }: ServerContext, finderToken: string): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await executeStatement(transaction, 'DELETE FROM finder_tokens WHERE token_hash = $1', [
      hashToken(finderToken),
    ]);
    await publishEvent(transaction, {
      type: 'token.revoked',
      callerKey: getCallerKey({ finderToken }),
    });
  });
}
