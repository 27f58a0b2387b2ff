import type { IncomingMessage } from 'node:http';

import { parseCookie } from 'cookie';
import type { Response } from 'express';

import type { ServerContext } from '../../context.ts';
import { generateToken } from '../auth/tokens.ts';
import { insertFinderToken, isFinderToken } from './finderTokens.ts';

const COOKIE_NAME = 'finderToken';
const COOKIE_MAX_AGE_MS = 365 * 24 * 60 * 60_000;

export function readFinderCookie(request: IncomingMessage): string | undefined {
  return parseCookie(request.headers.cookie ?? '')[COOKIE_NAME];
}

/** Adds the thread to the browser's one finder token. A token that we did not issue is replaced. */
export async function grantBrowserAccess(
  { config, pool }: ServerContext,
  request: IncomingMessage,
  response: Response,
  threadId: string,
): Promise<void> {
  const cookieToken = readFinderCookie(request);
  const finderToken =
    cookieToken && (await isFinderToken(pool, cookieToken)) ? cookieToken : generateToken();
  await insertFinderToken(pool, threadId, finderToken);
  response.cookie(COOKIE_NAME, finderToken, {
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl.startsWith('https:'),
    maxAge: COOKIE_MAX_AGE_MS,
  });
}
