import type { Request } from 'express';

import type { ServerContext } from '../context.ts';
import { readFinderCookie } from '../features/chat/finderCookie.ts';
import { getThread } from '../features/chat/getThread.ts';
import { parsePathId } from '../http/parsePathId.ts';
import { RequestError } from '../http/RequestError.ts';
import type { ThreadPageVariant } from './ThreadPageVariant.ts';

/** Throws NOT_FOUND unless the browser's cookie gives access to a thread of `variant.kind`. */
export async function requireBrowserThread(
  { pool, clock }: ServerContext,
  request: Request,
  variant: ThreadPageVariant,
  threadId = parsePathId(request.params.threadId),
) {
  const finderToken = readFinderCookie(request);
  if (!finderToken) throw new RequestError('NOT_FOUND');
  const caller = { finderToken };
  const thread = await getThread(pool, caller, threadId, clock.getCurrentTime());
  if (thread.kind !== variant.kind) throw new RequestError('NOT_FOUND');
  return { caller, thread, threadPath: `${variant.pathPrefix}/${threadId}` };
}
