import type { IncomingMessage } from 'node:http';

import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import { findSessionUser, type SessionUser } from './queries.ts';
import { hashToken } from './tokens.ts';

export function getBearerToken(request: IncomingMessage): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Returns the user of the request's session token, or throws UNAUTHENTICATED. */
export async function authenticateUser(
  { pool }: ServerContext,
  request: IncomingMessage,
): Promise<SessionUser> {
  const token = getBearerToken(request);
  const user = token ? await findSessionUser(pool, hashToken(token)) : null;
  if (!user) throw new RequestError('UNAUTHENTICATED');
  return user;
}
