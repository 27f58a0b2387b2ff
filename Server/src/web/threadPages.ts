import { randomUUID } from 'node:crypto';

import { type Request, type Response, Router } from 'express';
import { z } from 'zod';

import { messageDraftSchema, sequenceSchema } from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../context.ts';
import { markThreadRead } from '../features/chat/markThreadRead.ts';
import { receiveAttachment } from '../features/chat/receiveAttachment.ts';
import { sendMessage } from '../features/chat/sendMessage.ts';
import { setThreadBlocked } from '../features/chat/setThreadBlocked.ts';
import { describeFormError } from './describeFormError.ts';
import { createNotFoundHandler } from './errorPages.ts';
import { loadThreadPage } from './loadThreadPage.ts';
import { registerReportPages } from './reportPages.ts';
import { requireBrowserThread } from './requireBrowserThread.ts';
import { sendPage, TAG_CODE_LINK } from './sendPage.ts';
import { deriveFileSubmissionId, deriveTextSubmissionId } from './submissionIds.ts';
import type { ThreadPageVariant } from './ThreadPageVariant.ts';

/** The newest message that the page with the form showed. */
const seenSequenceSchema = z.object({
  seenSequence: z.coerce.number().pipe(sequenceSchema).default(0),
});

/** The form as it was typed, which a rejection sends back. */
const messageFormSchema = z.object({ id: z.string().default(randomUUID), body: z.string() });

const handleUnknownThread = createNotFoundHandler({
  icon: 'message',
  title: 'Conversation not found',
  message:
    'Use the link that you were sent, or the browser that you wrote from. Cookies must be on.',
  link: TAG_CODE_LINK,
});

/** The thread page and its forms, all of which work without JavaScript. */
export function registerThreadPages(
  parentRouter: Router,
  context: ServerContext,
  variant: ThreadPageVariant,
): void {
  const router = Router();
  parentRouter.use(variant.pathPrefix, router);

  async function sendRejection(request: Request, response: Response, error: unknown, draft = '') {
    const { status, errors } = describeFormError(context, error);
    const page = await loadThreadPage(context, request, variant);
    sendPage(response.status(status), 'thread', { ...page, errors, draft });
  }

  router.get('/:threadId', async (request, response) => {
    sendPage(response, 'thread', await loadThreadPage(context, request, variant));
  });

  router.post('/:threadId/messages', async (request, response) => {
    const { caller, thread, threadPath } = await requireBrowserThread(context, request, variant);
    const values = messageFormSchema.parse(request.body);
    try {
      const draft = messageDraftSchema.parse({ ...values, threadId: thread.id });
      const { seenSequence } = seenSequenceSchema.parse(request.body);
      await markThreadRead(context, caller, thread.id, seenSequence);
      await sendMessage(context, caller, {
        ...draft,
        id: deriveTextSubmissionId(draft.id, draft.body),
      });
      response.redirect(303, threadPath);
    } catch (error) {
      await sendRejection(request, response, error, values.body);
    }
  });

  router.post('/:threadId/attachments', async (request, response) => {
    const { caller, thread, threadPath } = await requireBrowserThread(context, request, variant);
    try {
      await receiveAttachment(context, caller, thread.id, {
        request,
        response,
        deriveMessageId: deriveFileSubmissionId,
      });
      response.redirect(303, threadPath);
    } catch (error) {
      await sendRejection(request, response, error);
    }
  });

  router.post('/:threadId/block', async (request, response) => {
    const { caller, thread, threadPath } = await requireBrowserThread(context, request, variant);
    await setThreadBlocked(context, caller, thread.id, true);
    response.redirect(303, threadPath);
  });

  router.post('/:threadId/unblock', async (request, response) => {
    const { caller, thread, threadPath } = await requireBrowserThread(context, request, variant);
    await setThreadBlocked(context, caller, thread.id, false);
    response.redirect(303, threadPath);
  });

  registerReportPages(router, context, variant);
  router.use(handleUnknownThread);
}
