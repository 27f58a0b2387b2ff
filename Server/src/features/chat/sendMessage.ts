import type { PoolClient } from 'pg';

import type { Message, MessageDraft } from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { storePinIfLost } from '../scans/queries.ts';
import { lockThread, requireThreadWritable, type ThreadAccess } from './access.ts';
import { type ChatCaller, getCallerKey, getCallerUserId } from './caller.ts';
import { notifyRecipients } from './messageNotifications.ts';
import { findMessage, insertMessage, type NewMessage } from './messageQueries.ts';

export const MESSAGE_RATE_LIMIT: RateLimit = { name: 'message', maxCount: 300, windowSeconds: 600 };

/** The message that the caller's side has already sent to the thread under `messageId`. */
export async function findSentMessage(database: Database, thread: ThreadAccess, messageId: string) {
  const message = await findMessage(database, messageId);
  return message?.threadId === thread.id && message.side === thread.side ? message : null;
}

/** `thread` must be locked. */
export async function storeMessage(
  transaction: PoolClient,
  caller: ChatCaller,
  thread: ThreadAccess,
  draft: NewMessage,
  now: Date,
): Promise<Message> {
  requireThreadWritable(thread);
  const { side, scanId, itemId } = thread;
  const message = await insertMessage(
    transaction,
    draft,
    { side, userId: getCallerUserId(caller) },
    now,
  );
  if (!message) throw new RequestError('ID_ALREADY_USED');

  if (message.pin && side === 'other' && scanId && itemId) {
    await storePinIfLost(transaction, { scanId, itemId, pin: message.pin }, now);
  }
  await publishEvent(transaction, {
    type: 'message.new',
    threadId: thread.id,
    messageId: message.id,
  });
  await notifyRecipients(transaction, message);
  return message;
}

/** Adds a message to a thread. A repeated `draft.id` returns the stored message and adds nothing. */
export async function appendMessage(
  transaction: PoolClient,
  caller: ChatCaller,
  draft: MessageDraft,
  now: Date,
): Promise<Message> {
  const thread = await lockThread(transaction, caller, draft.threadId);
  const sentMessage = await findSentMessage(transaction, thread, draft.id);
  return sentMessage ?? storeMessage(transaction, caller, thread, draft, now);
}

/** `appendMessage` in its own transaction, within the sender's rate limit. */
export async function sendMessage(
  context: ServerContext,
  caller: ChatCaller,
  draft: MessageDraft,
): Promise<Message> {
  await consumeRateLimit(context, MESSAGE_RATE_LIMIT, getCallerKey(caller));
  return runTransaction(context.pool, (transaction) =>
    appendMessage(transaction, caller, draft, context.clock.getCurrentTime()),
  );
}
