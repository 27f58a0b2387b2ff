import type { ResetPasswordRequest, Session } from '@tapsake/data/auth/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { consumeCodeRateLimits, issueCode, redeemCode } from './emailCodes.ts';
import { hashPassword } from './passwords.ts';
import { findCredentials, markEmailVerified, updatePasswordHash } from './queries.ts';
import { revokeAllSessions } from './revokeSessions.ts';
import { createSession, requireNotSuspended } from './service.ts';

/** The result and the rate limits are the same whether or not `email` has an account. */
export async function sendResetCode(context: ServerContext, email: string): Promise<void> {
  await consumeCodeRateLimits(context, email, 'reset_password');
  await runTransaction(context.pool, async (transaction) => {
    const user = await findCredentials(transaction, email);
    if (user) await issueCode(context, transaction, { id: user.id, email }, 'reset_password');
  });
}

/** The code proves control of the address, so a reset also verifies it. */
export async function resetPassword(
  context: ServerContext,
  { email, code, newPassword }: ResetPasswordRequest,
): Promise<Session> {
  const user = await findCredentials(context.pool, email);
  if (!user) throw new RequestError('INVALID_CODE');
  await redeemCode(context, { id: user.id, email }, 'reset_password', code);
  requireNotSuspended(context, user);

  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context.pool, async (transaction) => {
    await updatePasswordHash(transaction, user.id, passwordHash);
    await markEmailVerified(transaction, user.id, context.clock.getCurrentTime());
    await revokeAllSessions(transaction, user.id);
  });
  return createSession(context, user.id);
}
