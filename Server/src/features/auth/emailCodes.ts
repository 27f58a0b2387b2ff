import { createHmac, randomInt } from 'node:crypto';

import dayjs from 'dayjs';
import type { PoolClient } from 'pg';

import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@tapsake/data/auth/schemas';

import type { ServerContext } from '../../context.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { enqueueEmail } from '../notifications/enqueueEmail.ts';
import {
  type CodePurpose,
  consumeAttempt,
  deleteMatchingCode,
  replaceCode,
} from './emailCodeQueries.ts';
import { CODES_BY_EMAIL, DAILY_CODES_BY_EMAIL } from './rateLimits.ts';

const EMAIL_TEXTS_BY_PURPOSE = {
  verify_email: {
    subject: 'Verify your email for Tapsake',
    heading: 'Verify your email',
    instruction: 'In Tapsake, open More, choose “Verify email” and enter this code.',
    footer: 'If you didn’t create a Tapsake account, you can ignore this email.',
  },
  change_email: {
    subject: 'Confirm your new email for Tapsake',
    heading: 'Confirm your new email',
    instruction: 'Enter this code in Tapsake to use this address for your account.',
    footer: 'If you didn’t ask for this, you can ignore this email.',
  },
  reset_password: {
    subject: 'Reset your Tapsake password',
    heading: 'Reset your password',
    instruction: 'Enter this code in Tapsake to choose a new password.',
    footer: 'If you didn’t ask for this, you can ignore this email. Your password hasn’t changed.',
  },
};

/** A user, and the address that the code is sent to. */
interface CodeRecipient {
  id: string;
  email: string;
}

/**
 * The hash is keyed, because six digits could be recovered from a plain hash by enumeration.
 * It covers `email`, so a code is valid only for the address that received it.
 */
function hashCode({ config }: ServerContext, email: string, code: string): Buffer {
  return createHmac('sha256', config.secretKey).update(`${email}:${code}`).digest();
}

export async function consumeCodeRateLimits(
  context: ServerContext,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await consumeRateLimit(context, CODES_BY_EMAIL, `${purpose}:${email}`);
  await consumeRateLimit(context, DAILY_CODES_BY_EMAIL, `${purpose}:${email}`);
}

/** Emails a new code, which replaces the user's earlier code for `purpose`. */
export async function issueCode(
  context: ServerContext,
  transaction: PoolClient,
  { id: userId, email }: CodeRecipient,
  purpose: CodePurpose,
): Promise<void> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const storedCode = { userId, purpose, codeHash: hashCode(context, email, code) };
  const now = dayjs(context.clock.getCurrentTime());
  const expiresAt = now.add(EMAIL_CODE_LIFETIME_MINUTES, 'minute').toDate();
  await replaceCode(transaction, storedCode, expiresAt);

  const { instruction, ...texts } = EMAIL_TEXTS_BY_PURPOSE[purpose];
  await enqueueEmail(transaction, {
    ...texts,
    to: email,
    paragraphs: [`${instruction} It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`],
    code,
  });
}

/** Accepts a code once, or throws INVALID_CODE. No transaction: a failed attempt must persist. */
export async function redeemCode(
  context: ServerContext,
  { id: userId, email }: CodeRecipient,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const { pool, clock } = context;
  const storedCode = { userId, purpose, codeHash: hashCode(context, email, code) };
  const isRedeemed =
    (await consumeAttempt(pool, storedCode, clock.getCurrentTime())) &&
    (await deleteMatchingCode(pool, storedCode));
  if (!isRedeemed) throw new RequestError('INVALID_CODE');
}
