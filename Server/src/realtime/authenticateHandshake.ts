import type { IncomingMessage } from 'node:http';

import { BEARER_SUBPROTOCOL_PREFIX } from '@tapsake/data/chat/socketProtocol';

import type { ServerContext } from '../context.ts';
import { getBearerToken } from '../features/auth/authenticateUser.ts';
import { findCaller } from '../features/chat/authenticateCaller.ts';
import { readFinderCookie } from '../features/chat/finderCookie.ts';
import type { SocketCredentials } from './Connection.ts';

function getSubprotocolToken(request: IncomingMessage): string | undefined {
  return request.headers['sec-websocket-protocol']
    ?.split(',')
    .map((subprotocol) => subprotocol.trim())
    .find((subprotocol) => subprotocol.startsWith(BEARER_SUBPROTOCOL_PREFIX))
    ?.slice(BEARER_SUBPROTOCOL_PREFIX.length);
}

export async function authenticateHandshake(
  { config, pool }: ServerContext,
  request: IncomingMessage,
): Promise<SocketCredentials | null> {
  // The same-origin policy does not cover sockets, so another site could use the browser's cookie.
  const isSameOrigin = request.headers.origin === config.publicUrl;
  const cookieToken = isSameOrigin ? readFinderCookie(request) : undefined;
  const token = getBearerToken(request) ?? getSubprotocolToken(request) ?? cookieToken;
  if (!token) return null;

  const caller = await findCaller(pool, token);
  return caller && { token, caller };
}
