import type { PoolClient } from 'pg';

import { revokeAllSessions } from '../auth/revokeSessions.ts';
import { markSuspended } from './queries.ts';

/** Signs the user out everywhere and rejects further sign-ins. Their data is kept. */
export async function suspendUser(
  transaction: PoolClient,
  userId: string,
  now: Date,
): Promise<void> {
  await markSuspended(transaction, userId, now);
  await revokeAllSessions(transaction, userId);
}
