import type { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { grantBrowserAccess } from '../features/chat/finderCookie.ts';
import {
  confirmFinderEmail,
  deleteFinderEmail,
  findEmailLink,
} from '../features/finder/emailQueries.ts';
import { RequestError } from '../http/RequestError.ts';
import { createNotFoundHandler } from './errorPages.ts';
import { sendNoticePage, TAG_CODE_LINK } from './sendPage.ts';

const handleUnknownLink = createNotFoundHandler({
  icon: 'email',
  title: 'This link doesn’t work',
  message: 'Check that you opened the whole link. The conversation may also have been deleted.',
  link: TAG_CODE_LINK,
});

/** The targets of the links in a finder's emails. */
export function registerEmailLinkPages(router: Router, context: ServerContext): void {
  async function requireThreadId(linkToken: string): Promise<string> {
    const link = await findEmailLink(context.pool, linkToken);
    if (!link) throw new RequestError('NOT_FOUND');
    return link.threadId;
  }

  router.get('/replies/:linkToken', async (request, response) => {
    const threadId = await requireThreadId(request.params.linkToken);
    await confirmFinderEmail(context.pool, threadId);
    await grantBrowserAccess(context, request, response, threadId);
    response.redirect(303, `/threads/${threadId}`);
  });

  // Mail scanners open links, so only the POST unsubscribes.
  router.get('/replies/:linkToken/unsubscribe', async (request, response) => {
    await requireThreadId(request.params.linkToken);
    sendNoticePage(response, {
      icon: 'email',
      tone: 'primary',
      title: 'Stop these emails?',
      message: 'We’ll delete your address. You can still open the conversation.',
      submitLabel: 'Unsubscribe',
    });
  });

  router.post('/replies/:linkToken/unsubscribe', async (request, response) => {
    await deleteFinderEmail(context.pool, await requireThreadId(request.params.linkToken));
    sendNoticePage(response, {
      icon: 'check',
      tone: 'success',
      title: 'You’re unsubscribed',
      message: 'We deleted your address and won’t email you about this conversation again.',
      link: { label: 'Open the conversation', path: `/replies/${request.params.linkToken}` },
    });
  });

  router.use('/replies', handleUnknownLink);
}
