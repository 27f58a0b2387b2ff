import type { User } from '@tapsake/data/account/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { getUser } from '../account/getUser.ts';
import { hasUsableCode } from './emailCodeQueries.ts';
import { consumeCodeRateLimits, issueCode, redeemCode } from './emailCodes.ts';
import { markEmailVerified, type SessionUser } from './queries.ts';

export async function sendVerificationCode(
  context: ServerContext,
  user: SessionUser,
): Promise<void> {
  if (user.isEmailVerified) return;
  await consumeCodeRateLimits(context, user.email, 'verify_email');
  await runTransaction(context.pool, (transaction) =>
    issueCode(context, transaction, user, 'verify_email'),
  );
}

/** Sends a code unless the previous one, such as the one from sign-up, still works. */
export async function ensureVerificationCode(
  context: ServerContext,
  user: SessionUser,
): Promise<void> {
  const now = context.clock.getCurrentTime();
  if (await hasUsableCode(context.pool, user.id, 'verify_email', now)) return;
  await sendVerificationCode(context, user);
}

/** Succeeds for an address that is already verified, so that a request can be retried. */
export async function verifyEmail(
  context: ServerContext,
  user: SessionUser,
  code: string,
): Promise<User> {
  if (!user.isEmailVerified) {
    await redeemCode(context, user, 'verify_email', code);
    await markEmailVerified(context.pool, user.id, context.clock.getCurrentTime());
  }
  return getUser(context, user.id);
}
