import { randomUUID } from 'node:crypto';

import type { Request } from 'express';

import { getReadOnlyReason } from '@tapsake/data/chat/messageRules';
import { messageListQuerySchema } from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../context.ts';
import { listMessages } from '../features/chat/messageQueries.ts';
import { renderMessageRows } from './messageRows.ts';
import { requireBrowserThread } from './requireBrowserThread.ts';
import type { ThreadPageVariant } from './ThreadPageVariant.ts';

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
  const now = context.clock.getCurrentTime();
  return {
    thread,
    threadPath,
    stateJson: JSON.stringify({ thread, messages }),
    messageRows: renderMessageRows({ thread, messages }, now, 'UTC'),
    earlierPath: nextCursor && `${threadPath}?cursor=${nextCursor}`,
    banner: variant.getBanner(thread, now),
    readOnlyReason: getReadOnlyReason(thread),
    seenSequence: messages.at(-1)?.sequence ?? 0,
    messageId: randomUUID(),
    attachmentId: randomUUID(),
  };
}
