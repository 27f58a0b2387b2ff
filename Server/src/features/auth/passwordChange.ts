import type { ChangePasswordRequest } from '@tapsake/data/auth/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { findCredentials, type SessionUser, updatePasswordHash } from './queries.ts';
import { PASSWORD_CHECKS_BY_USER } from './rateLimits.ts';
import { revokeOtherSessions } from './revokeSessions.ts';

/** Guards an action for which a session token alone is not enough. */
export async function requireCurrentPassword(
  context: ServerContext,
  user: SessionUser,
  password: string,
): Promise<void> {
  await consumeRateLimit(context, PASSWORD_CHECKS_BY_USER, user.id);
  const credentials = await findCredentials(context.pool, user.email);
  if (!credentials || !(await verifyPassword(credentials.passwordHash, password))) {
    throw new RequestError('INCORRECT_PASSWORD');
  }
}

export async function changePassword(
  context: ServerContext,
  user: SessionUser,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  await requireCurrentPassword(context, user, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context.pool, async (transaction) => {
    await updatePasswordHash(transaction, user.id, passwordHash);
    await revokeOtherSessions(transaction, user);
  });
}
