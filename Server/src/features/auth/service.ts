import type { Session, SignInRequest, SignUpRequest } from '@tapsake/data/auth/schemas';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, refundRateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { getUser } from '../account/getUser.ts';
import { issueCode } from './emailCodes.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import {
  type Credentials,
  findCredentials,
  insertSession,
  insertUser,
  lockUnchangedCredentials,
} from './queries.ts';
import { SIGN_IN_FAILURES_BY_CLIENT, SIGN_IN_FAILURES_BY_EMAIL } from './rateLimits.ts';
import { generateToken, hashToken } from './tokens.ts';

async function issueSessionToken(database: Database, userId: string): Promise<string> {
  const token = generateToken();
  await insertSession(database, userId, hashToken(token));
  return token;
}

export async function createSession(context: ServerContext, userId: string): Promise<Session> {
  const token = await issueSessionToken(context.pool, userId);
  return { token, user: await getUser(context, userId) };
}

export function requireNotSuspended({ config }: ServerContext, { isSuspended }: Credentials): void {
  if (!isSuspended) return;
  throw new RequestError(
    'ACCOUNT_SUSPENDED',
    `This account has been suspended. To appeal, write to ${config.moderationEmail}.`,
  );
}

export async function signUp(
  context: ServerContext,
  { password, ...profile }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const userId = await runTransaction(context.pool, async (transaction) => {
    const user = await insertUser(transaction, { ...profile, passwordHash });
    if (!user) throw new RequestError('EMAIL_ALREADY_USED');
    await issueCode(context, transaction, { id: user.id, email: profile.email }, 'verify_email');
    return user.id;
  });
  return createSession(context, userId);
}

/** An attempt is counted before the check and refunded on success, which bounds parallel guesses. */
async function verifyCredentials(
  context: ServerContext,
  { email, password }: SignInRequest,
  clientAddress: string,
): Promise<Credentials> {
  await consumeRateLimit(context, SIGN_IN_FAILURES_BY_CLIENT, clientAddress);
  await consumeRateLimit(context, SIGN_IN_FAILURES_BY_EMAIL, email);
  const credentials = await findCredentials(context.pool, email);
  if (!credentials || !(await verifyPassword(credentials.passwordHash, password))) {
    throw new RequestError('INVALID_CREDENTIALS');
  }
  await refundRateLimit(context, SIGN_IN_FAILURES_BY_CLIENT, clientAddress);
  await refundRateLimit(context, SIGN_IN_FAILURES_BY_EMAIL, email);
  return credentials;
}

export async function signIn(
  context: ServerContext,
  request: SignInRequest,
  clientAddress: string,
): Promise<Session> {
  const credentials = await verifyCredentials(context, request, clientAddress);
  requireNotSuspended(context, credentials);

  const token = await runTransaction(context.pool, async (transaction) => {
    // Without the lock, a sign-in with the old password could outlive a concurrent reset.
    const isUnchanged = await lockUnchangedCredentials(transaction, credentials);
    if (!isUnchanged) throw new RequestError('INVALID_CREDENTIALS');
    return issueSessionToken(transaction, credentials.id);
  });
  return { token, user: await getUser(context, credentials.id) };
}
