import { randomUUID } from 'node:crypto';

import type { Request } from 'express';

import { getReadOnlyReason } from '@tapsake/data/chat/messageRules';
import { messageListQuerySchema, type Thread } from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../context.ts';
import { readFinderCookie } from '../features/chat/finderCookie.ts';
import { getThread } from '../features/chat/getThread.ts';
import { listMessages } from '../features/chat/messageQueries.ts';
import { parsePathId } from '../http/parsePathId.ts';
import { RequestError } from '../http/RequestError.ts';
import { renderMessageRows } from './messageRows.ts';

export interface ThreadBanner {
  /** The line under the item's name. */
  detail: string;
  chip?: { label: string; tone: 'success' | 'warning' | 'danger' | 'neutral' };
  /** A button that posts to `path`. */
  action?: { label: string; path: string };
}

/** What differs between the web threads of a finder and of a borrower. */
export interface ThreadPageVariant {
  kind: Thread['kind'];
  /** The page of a thread is `<pathPrefix>/<threadId>`. */
  pathPrefix: string;
  getBanner: (context: ServerContext, thread: Thread) => ThreadBanner | Promise<ThreadBanner>;
}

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

/** The data of the `thread` template. */
export async function loadThreadPage(
  context: ServerContext,
  request: Request,
  variant: ThreadPageVariant,
  threadId?: string,
) {
  const { thread, threadPath } = await requireBrowserThread(context, request, variant, threadId);
  const { cursor } = messageListQuerySchema.parse(request.query);
  const { messages, nextCursor } = await listMessages(context.pool, thread.id, cursor);
  return {
    thread,
    threadPath,
    stateJson: JSON.stringify({ thread, messages }),
    messageRows: renderMessageRows({ thread, messages }, context.clock.getCurrentTime(), 'UTC'),
    earlierPath: nextCursor && `${threadPath}?cursor=${nextCursor}`,
    banner: await variant.getBanner(context, thread),
    readOnlyReason: getReadOnlyReason(thread),
    seenSequence: messages.at(-1)?.sequence ?? 0,
    messageId: randomUUID(),
    attachmentId: randomUUID(),
  };
}
