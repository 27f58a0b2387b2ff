import type { Request, Router } from 'express';

import {
  messageDraftSchema,
  messageListQuerySchema,
  readRequestSchema,
  reportRequestSchema,
  threadListQuerySchema,
} from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { RequestError } from '../../http/RequestError.ts';
import { fileVariantSchema } from '../files/filePaths.ts';
import { sendStoredFile } from '../files/sendStoredFile.ts';
import { requireThreadReader } from './access.ts';
import { authenticateCaller } from './authenticateCaller.ts';
import { revokeFinderToken } from './finderTokens.ts';
import { getThread } from './getThread.ts';
import { countUnreadMessages, listThreads } from './listThreads.ts';
import { markThreadRead } from './markThreadRead.ts';
import { listMessages } from './messageQueries.ts';
import { receiveAttachment } from './receiveAttachment.ts';
import { reportThread } from './reportThread.ts';
import { sendMessage } from './sendMessage.ts';
import { setThreadBlocked } from './setThreadBlocked.ts';
import { requireAttachment, requireItemPhoto } from './threadFiles.ts';

export function registerChatRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  async function parseThreadRequest(request: Request) {
    const caller = await authenticateCaller(context, request);
    return { caller, threadId: parsePathId(request.params.threadId) };
  }

  router.get('/threads', async (request, response) => {
    const caller = await authenticateCaller(context, request);
    response.json(await listThreads(context, caller, threadListQuerySchema.parse(request.query)));
  });

  router.get('/unread-messages', async (request, response) => {
    const caller = await authenticateCaller(context, request);
    const { itemId } = threadListQuerySchema.parse(request.query);
    response.json(await countUnreadMessages(pool, caller, itemId));
  });

  router.get('/threads/:threadId', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    response.json(await getThread(pool, caller, threadId, clock.getCurrentTime()));
  });

  router.get('/threads/:threadId/messages', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    const { cursor } = messageListQuerySchema.parse(request.query);
    await requireThreadReader(pool, caller, threadId);
    response.json(await listMessages(pool, threadId, cursor));
  });

  router.post('/threads/:threadId/messages', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    const draft = messageDraftSchema.parse({ ...request.body, threadId });
    response.status(201).json(await sendMessage(context, caller, draft));
  });

  router.post('/threads/:threadId/attachments', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    const message = await receiveAttachment(context, caller, threadId, { request, response });
    response.status(201).json(message);
  });

  router.get('/threads/:threadId/attachments/:fileId/:variant', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    const fileId = parsePathId(request.params.fileId);
    const variant = fileVariantSchema.parse(request.params.variant);
    await requireThreadReader(pool, caller, threadId);
    await requireAttachment(pool, threadId, fileId);
    await sendStoredFile(context, response, fileId, variant);
  });

  router.get('/threads/:threadId/item-photos/:fileId', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    const fileId = parsePathId(request.params.fileId);
    await requireThreadReader(pool, caller, threadId);
    await requireItemPhoto(pool, threadId, fileId);
    await sendStoredFile(context, response, fileId, 'thumbnail');
  });

  router.put('/threads/:threadId/read', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    await markThreadRead(context, caller, threadId, readRequestSchema.parse(request.body).sequence);
    response.sendStatus(204);
  });

  router.put('/threads/:threadId/block', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    response.json(await setThreadBlocked(context, caller, threadId, true));
  });

  router.delete('/threads/:threadId/block', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    response.json(await setThreadBlocked(context, caller, threadId, false));
  });

  router.post('/threads/:threadId/reports', async (request, response) => {
    const { caller, threadId } = await parseThreadRequest(request);
    const report = reportRequestSchema.parse(request.body);
    await reportThread(context, caller, threadId, report);
    response.status(201).json({ ...report, threadId });
  });

  router.delete('/finder-token', async (request, response) => {
    const caller = await authenticateCaller(context, request);
    if (!('finderToken' in caller)) throw new RequestError('NOT_FOUND');
    await revokeFinderToken(context, caller.finderToken);
    response.sendStatus(204);
  });
}
