import { randomUUID } from 'node:crypto';

import type { Router } from 'express';
import { z } from 'zod';

import { reportRequestSchema } from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../context.ts';
import { reportThread } from '../features/chat/reportThread.ts';
import { describeFormError } from './describeFormError.ts';
import { requireBrowserThread } from './requireBrowserThread.ts';
import { sendNoticePage, sendPage } from './sendPage.ts';
import { deriveTextSubmissionId } from './submissionIds.ts';
import type { ThreadPageVariant } from './ThreadPageVariant.ts';

/** The form as it was typed, which a rejection sends back. */
const reportFormSchema = z.object({ id: z.string().default(randomUUID), reason: z.string() });

/** `router` is mounted at `variant.pathPrefix`. */
export function registerReportPages(
  router: Router,
  context: ServerContext,
  variant: ThreadPageVariant,
): void {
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
        id: deriveTextSubmissionId(id, reason),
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
}
