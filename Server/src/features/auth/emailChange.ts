import type { User } from '@tapsake/data/account/schemas';
import type { ChangeEmailRequest, EmailChangeCodeRequest } from '@tapsake/data/auth/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { getUser } from '../account/getUser.ts';
import { enqueueEmail } from '../notifications/enqueueEmail.ts';
import { consumeCodeRateLimits, issueCode, redeemCode } from './emailCodes.ts';
import { requireCurrentPassword } from './passwordChange.ts';
import { findCredentials, type SessionUser, updateVerifiedEmail } from './queries.ts';
import { EMAIL_CHANGE_CODES_BY_USER } from './rateLimits.ts';

/** Emails a code to the new address. The account keeps its address until `changeEmail`. */
export async function sendEmailChangeCode(
  context: ServerContext,
  user: SessionUser,
  { email, password }: EmailChangeCodeRequest,
): Promise<void> {
  await requireCurrentPassword(context, user, password);
  if (email === user.email) {
    throw new RequestError('EMAIL_ALREADY_USED', 'This is already your email address.');
  }
  if (await findCredentials(context.pool, email)) throw new RequestError('EMAIL_ALREADY_USED');

  await consumeRateLimit(context, EMAIL_CHANGE_CODES_BY_USER, user.id);
  await consumeCodeRateLimits(context, email, 'change_email');
  await runTransaction(context.pool, (transaction) =>
    issueCode(context, transaction, { id: user.id, email }, 'change_email'),
  );
}

/** Succeeds when `email` is already the verified address, so that a request can be retried. */
export async function changeEmail(
  context: ServerContext,
  user: SessionUser,
  { email, code }: ChangeEmailRequest,
): Promise<User> {
  const { clock, config, pool } = context;
  if (email === user.email && user.isEmailVerified) return getUser(context, user.id);

  await redeemCode(context, { id: user.id, email }, 'change_email', code);
  await runTransaction(pool, async (transaction) => {
    await updateVerifiedEmail(transaction, user.id, email, clock.getCurrentTime());
    // An unverified address may belong to someone else, who must not learn the new one.
    if (!user.isEmailVerified) return;
    await enqueueEmail(transaction, {
      to: user.email,
      subject: 'Your Tapsake email was changed',
      paragraphs: [
        `Your account now uses ${email} for signing in and for notifications.`,
        `If you didn’t make this change, write to ${config.moderationEmail} right away.`,
      ],
      footer: 'You get this email because this was the address of your Tapsake account.',
    });
  });
  return getUser(context, user.id);
}
