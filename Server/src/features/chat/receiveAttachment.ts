import type { Request, Response } from 'express';

import { attachmentFieldsSchema, type Message } from '@tapsake/data/chat/schemas';
import { MAX_PDF_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../../context.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { receiveUpload, type Upload } from '../files/receiveUpload.ts';
import { storeUpload } from '../files/storeUpload.ts';
import { lockThread, requireThreadParticipant, requireThreadWritable } from './access.ts';
import { type ChatCaller, getCallerKey } from './caller.ts';
import { findSentMessage, MESSAGE_RATE_LIMIT, storeMessage } from './sendMessage.ts';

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
