import type { IncomingMessage } from 'node:http';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { getBearerToken } from '../auth/authenticateUser.ts';
import { findSessionUser } from '../auth/queries.ts';
import { hashToken } from '../auth/tokens.ts';
import type { ChatCaller } from './caller.ts';
import { readFinderCookie } from './finderCookie.ts';
import { isFinderToken } from './finderTokens.ts';

/** Resolves a session token or a finder token. */
export async function findCaller(database: Database, token: string): Promise<ChatCaller | null> {
  const user = await findSessionUser(database, hashToken(token));
  if (user) return { userId: user.id };
  return (await isFinderToken(database, token)) ? { finderToken: token } : null;
}

/** Returns the caller of the bearer token or the finder cookie, or throws UNAUTHENTICATED. */
export async function authenticateCaller(
  { config, pool }: ServerContext,
  request: IncomingMessage,
): Promise<ChatCaller> {
  // A same-origin GET has no Origin header.
  const { origin = config.publicUrl } = request.headers;
  const cookieToken = origin === config.publicUrl ? readFinderCookie(request) : undefined;
  const token = getBearerToken(request) ?? cookieToken;
  const caller = token ? await findCaller(pool, token) : null;
  if (!caller) throw new RequestError('UNAUTHENTICATED');
  return caller;
}
