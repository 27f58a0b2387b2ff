import { randomUUID } from 'node:crypto';

import type { Response, Router } from 'express';
import { z } from 'zod';

import { finderMessageRequestSchema } from '@tapsake/data/finder/schemas';
import { describePublicStatus, hasLongName } from '@tapsake/data/finder/wording';

import type { ServerContext } from '../context.ts';
import { grantBrowserAccess, readFinderCookie } from '../features/chat/finderCookie.ts';
import type { ResolvedTag } from '../features/finder/queries.ts';
import { requirePublicTag } from '../features/finder/requirePublicTag.ts';
import { messageOwner } from '../features/finder/service.ts';
import { getClientAddress } from '../http/rateLimit.ts';
import { RequestError } from '../http/RequestError.ts';
import { describeFormError } from './describeFormError.ts';
import { createNotFoundHandler } from './errorPages.ts';
import { loadThreadPage } from './loadThreadPage.ts';
import { sendPage, TAG_CODE_LINK } from './sendPage.ts';
import { registerThreadPages } from './threadPages.ts';
import type { ThreadPageVariant } from './ThreadPageVariant.ts';

const FOUND_THREAD_VARIANT: ThreadPageVariant = {
  kind: 'found',
  pathPrefix: '/threads',
  getBanner: (thread) => ({
    detail: 'You appear as “Finder”',
    chip: thread.item?.status === 'lost' ? { label: 'Lost', tone: 'danger' } : undefined,
  }),
};

/** The form as it was typed, which a rejection sends back. `pin` is JSON, or empty. */
const composerFormSchema = z.object({
  id: z.string().default(randomUUID),
  scanId: z.string().default(randomUUID),
  body: z.string().default(''),
  email: z.string().default(''),
  pin: z.string().default(''),
});

function parsePinField(json: string): unknown {
  try {
    return json ? JSON.parse(json) : null;
  } catch (cause) {
    throw new RequestError('INVALID_REQUEST', 'Your location could not be read.', { cause });
  }
}

function sendTagPage(response: Response, { tagCode, item }: ResolvedTag, data: object): void {
  sendPage(response, 'tag', {
    tagCode,
    item,
    statusText: describePublicStatus(item),
    hasLongName: hasLongName(item),
    ...data,
  });
}

const handleUnknownTag = createNotFoundHandler({
  icon: 'tag',
  title: 'This tag isn’t in use',
  message: 'It isn’t linked to an item. If you typed the code, check it against the label.',
  link: TAG_CODE_LINK,
});

/** The public page of a tag, and the thread that a finder starts from it. */
export function registerFinderPages(router: Router, context: ServerContext): void {
  // This records nothing: link previews and crawlers fetch it too. The script reports `visit`.
  router.get('/t/:tagCode', async (request, response) => {
    const tag = await requirePublicTag(context, request, readFinderCookie(request));
    const values = composerFormSchema.parse({});
    const visit = { tagCode: tag.tagCode, scanId: values.scanId };
    if (tag.threadId) {
      const page = await loadThreadPage(context, request, FOUND_THREAD_VARIANT, tag.threadId);
      sendPage(response, 'thread', { ...page, visit });
    } else {
      sendTagPage(response, tag, { values, visit });
    }
  });

  router.post('/t/:tagCode', async (request, response) => {
    const tag = await requirePublicTag(context, request, readFinderCookie(request));
    const values = composerFormSchema.parse(request.body);
    try {
      const message = finderMessageRequestSchema.parse({
        ...values,
        pin: parsePinField(values.pin),
      });
      const { threadId } = await messageOwner(context, tag, message, getClientAddress(request));
      await grantBrowserAccess(context, request, response, threadId);
      response.redirect(303, `/threads/${threadId}`);
    } catch (error) {
      const { status, errors } = describeFormError(context, error, ['body', 'email']);
      sendTagPage(response.status(status), tag, { values, errors });
    }
  });

  router.use('/t', handleUnknownTag);
  registerThreadPages(router, context, FOUND_THREAD_VARIANT);
}
