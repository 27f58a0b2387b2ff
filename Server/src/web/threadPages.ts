import { randomUUID } from 'node:crypto';

import { type Request, type Response, Router } from 'express';
import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';

import {
  messageDraftSchema,
  reportRequestSchema,
  sequenceSchema,
} from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../context.ts';
import { markThreadRead } from '../features/chat/markThreadRead.ts';
import { reportThread } from '../features/chat/reportThread.ts';
import { receiveAttachment, sendMessage } from '../features/chat/sendMessage.ts';
import { setThreadBlocked } from '../features/chat/setThreadBlocked.ts';
import { createNotFoundHandler } from './createNotFoundHandler.ts';
import { describeFormError } from './describeFormError.ts';
import { loadThreadPage, requireBrowserThread, type ThreadPageVariant } from './loadThreadPage.ts';
import { sendNoticePage, sendPage } from './sendPage.ts';

/** The newest message that the page with the form showed. */
const seenSequenceSchema = z.object({
  seenSequence: z.coerce.number().pipe(sequenceSchema).default(0),
});

// The forms as they were typed, which a rejection sends back.
const messageFormSchema = z.object({ id: z.string().default(randomUUID), body: z.string() });
const reportFormSchema = z.object({ id: z.string().default(randomUUID), reason: z.string() });

const handleUnknownThread = createNotFoundHandler({
  icon: 'message',
  title: 'Conversation not found',
  message:
    'Use the link that you were sent, or the browser that you wrote from. Cookies must be on.',
});

/** Back restores a form with a used `formId`, so only a submission of the same `text` is a repeat. */
function deriveSubmissionId(formId: string, text: string): string {
  return deriveUuid(text, formId);
}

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
        id: deriveSubmissionId(draft.id, draft.body),
      });
      response.redirect(303, threadPath);
    } catch (error) {
      await sendRejection(request, response, error, values.body);
    }
  });

  router.post('/:threadId/attachments', async (request, response) => {
    const { caller, thread, threadPath } = await requireBrowserThread(context, request, variant);
    try {
      await receiveAttachment(context, caller, thread.id, { request, response });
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

  router.get('/:threadId/report', async (request, response) => {
    const { threadPath } = await requireBrowserThread(context, request, variant);
    sendPage(response, 'report', { threadPath, values: { id: randomUUID(), reason: '' } });
  });

  router.post('/:threadId/report', async (request, response) => {
    const { caller, thread, threadPath } = await requireBrowserThread(context, request, variant);
    const values = reportFormSchema.parse(request.body);
    try {
      const { id, reason } = reportRequestSchema.parse(values);
      await reportThread(context, caller, thread.id, {
        id: deriveSubmissionId(id, reason),
        reason,
      });
      sendNoticePage(response, {
        icon: 'check',
        tone: 'success',
        title: 'Report sent',
        message: 'Our team will review this conversation.',
        link: { label: 'Back to the conversation', path: threadPath },
      });
    } catch (error) {
      const { status, errors } = describeFormError(context, error, ['reason']);
      sendPage(response.status(status), 'report', { threadPath, values, errors });
    }
  });

  router.use(handleUnknownThread);
}
