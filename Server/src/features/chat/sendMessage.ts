import type { Request, Response } from 'express';
import type { PoolClient } from 'pg';

import {
  attachmentFieldsSchema,
  type Message,
  type MessageDraft,
} from '@tapsake/data/chat/schemas';
import { MAX_PDF_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { receiveUpload, type Upload } from '../files/receiveUpload.ts';
import { storeUpload } from '../files/storeUpload.ts';
import { storePinIfLost } from '../scans/queries.ts';
import {
  lockThread,
  requireThreadParticipant,
  requireThreadWritable,
  type ThreadAccess,
} from './access.ts';
import { type ChatCaller, getCallerKey, getCallerUserId } from './caller.ts';
import { notifyRecipients } from './messageNotifications.ts';
import { findMessage, insertMessage, type NewMessage } from './messageQueries.ts';

export const MESSAGE_RATE_LIMIT: RateLimit = { name: 'message', maxCount: 300, windowSeconds: 600 };

/** The message that the caller's side has already sent to the thread under `messageId`. */
async function findSentMessage(database: Database, thread: ThreadAccess, messageId: string) {
  const message = await findMessage(database, messageId);
  return message?.threadId === thread.id && message.side === thread.side ? message : null;
}

async function storeMessage(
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

interface AttachmentRequest {
  request: Request;
  response: Response;
  /** Maps the request's `id` to the id of the message. By default they are equal. */
  deriveMessageId?: (requestId: string, upload: Upload) => Promise<string>;
}

/** Sends the image or PDF of a multipart request as a message. A repeated `id` stores no file. */
export async function receiveAttachment(
  context: ServerContext,
  caller: ChatCaller,
  threadId: string,
  { request, response, deriveMessageId }: AttachmentRequest,
): Promise<Message> {
  const { pool, clock } = context;
  const thread = await requireThreadParticipant(pool, caller, threadId);
  requireThreadWritable(thread);
  await consumeRateLimit(context, MESSAGE_RATE_LIMIT, getCallerKey(caller));

  const options = { request, response, maxByteCount: MAX_PDF_BYTES };
  return receiveUpload(context, options, async (upload) => {
    const fields = attachmentFieldsSchema.parse(request.body);
    const id = deriveMessageId ? await deriveMessageId(fields.id, upload) : fields.id;
    const sentMessage = await findSentMessage(pool, thread, id);
    if (sentMessage) return sentMessage;

    return storeUpload(context, upload, ['image', 'pdf'], async (transaction, file) => {
      // The thread may have been blocked or closed during the upload.
      const lockedThread = await lockThread(transaction, caller, threadId);
      const draft = { id, body: fields.body, threadId, attachmentFileId: file.id };
      return storeMessage(transaction, caller, lockedThread, draft, clock.getCurrentTime());
    });
  });
}
