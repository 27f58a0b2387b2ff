import type { PoolClient } from 'pg';

import { executeStatement } from '../../database/query.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { updatePushToken } from '../notifications/queries.ts';
import type { SessionUser } from './queries.ts';

function closeRevokedSockets(transaction: PoolClient, userId: string): Promise<void> {
  return publishEvent(transaction, { type: 'token.revoked', callerKey: userId });
}

export async function revokeCurrentSession(
  transaction: PoolClient,
  user: SessionUser,
): Promise<void> {
  await updatePushToken(transaction, user.id, null);
  await executeStatement(transaction, 'DELETE FROM sessions WHERE id = $1', [user.sessionId]);
  await closeRevokedSockets(transaction, user.id);
}

export async function revokeOtherSessions(
  transaction: PoolClient,
  user: SessionUser,
): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM sessions WHERE user_id = $1 AND id <> $2', [
    user.id,
    user.sessionId,
  ]);
  await closeRevokedSockets(transaction, user.id);
}

export async function revokeAllSessions(transaction: PoolClient, userId: string): Promise<void> {
  await updatePushToken(transaction, userId, null);
  await executeStatement(transaction, 'DELETE FROM sessions WHERE user_id = $1', [userId]);
  await closeRevokedSockets(transaction, userId);
}
