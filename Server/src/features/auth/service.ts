import type { Session, SignInRequest, SignUpRequest } from '@tapsake/data/auth/schemas';

import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import { getUser } from '../account/getUser.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { findCredentials, insertSession, insertUser } from './queries.ts';
import { generateToken, hashToken } from './tokens.ts';

export async function createSession(context: ServerContext, userId: string): Promise<Session> {
  const token = generateToken();
  await insertSession(context.pool, userId, hashToken(token));
  return { token, user: await getUser(context, userId) };
}

export async function signUp(
  context: ServerContext,
  { password, ...profile }: SignUpRequest,
): Promise<Session> {
  const user = await insertUser(context.pool, {
    ...profile,
    passwordHash: await hashPassword(password),
  });
  if (!user) throw new RequestError('EMAIL_ALREADY_USED');
  return createSession(context, user.id);
}

export async function signIn(
  context: ServerContext,
  { email, password }: SignInRequest,
): Promise<Session> {
  const credentials = await findCredentials(context.pool, email);
  if (!credentials || !(await verifyPassword(credentials.passwordHash, password))) {
    throw new RequestError('INVALID_CREDENTIALS');
  }
  return createSession(context, credentials.id);
}
