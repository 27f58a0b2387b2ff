import { z } from 'zod';

import { type ClientEvent, clientEventSchema, type ServerEvent } from '@tapsake/data/chat/events';
import { idSchema } from '@tapsake/data/fields';

import type { ServerContext } from '../context.ts';
import type { ChatCaller } from '../features/chat/caller.ts';
import { getThread } from '../features/chat/getThread.ts';
import { markThreadRead } from '../features/chat/markThreadRead.ts';
import { listMessagesAfter } from '../features/chat/messageQueries.ts';
import { sendMessage } from '../features/chat/sendMessage.ts';
import { convertToRequestError } from '../http/errorHandler.ts';

/** The ids by which a client matches an error to its event, even when the event is invalid. */
const eventIdsSchema = z.object({ id: idSchema, threadId: idSchema }).partial().catch({});

function parseJson(frame: string): unknown {
  try {
    return JSON.parse(frame);
  } catch {
    return undefined;
  }
}

async function handleEvent(
  context: ServerContext,
  caller: ChatCaller,
  event: ClientEvent,
): Promise<ServerEvent | null> {
  if (event.type === 'ping') return { type: 'pong' };

  const { threadId } = event;
  switch (event.type) {
    case 'message.send':
      // A resent message is not broadcast again, so the sender always gets its own copy.
      return { type: 'message.new', threadId, message: await sendMessage(context, caller, event) };
    case 'message.read':
      await markThreadRead(context, caller, threadId, event.sequence);
      return null;
    case 'thread.resume': {
      const thread = await getThread(
        context.pool,
        caller,
        threadId,
        context.clock.getCurrentTime(),
      );
      const messages = await listMessagesAfter(context.pool, threadId, event.afterSequence);
      return { type: 'thread.resumed', threadId, thread, messages };
    }
  }
}

/** Handles one frame from a client and returns the reply, if any. A failure is an `error` event. */
export async function handleFrame(
  context: ServerContext,
  caller: ChatCaller,
  frame: string,
): Promise<ServerEvent | null> {
  const json = parseJson(frame);
  try {
    return await handleEvent(context, caller, clientEventSchema.parse(json));
  } catch (error) {
    const { code, message } = convertToRequestError(error, context.logger);
    const { id: messageId, threadId } = eventIdsSchema.parse(json);
    return { type: 'error', code, message, threadId, messageId };
  }
}
