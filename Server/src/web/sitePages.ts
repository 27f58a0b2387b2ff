import type { Router } from 'express';
import { z } from 'zod';

import { tagCodeSchema } from '@tapsake/data/tags/tagCode';

import { sendPage } from './sendPage.ts';

const homeQuerySchema = z.object({ code: z.string().optional() });

export function registerSitePages(router: Router): void {
  router.get('/', (request, response) => {
    const { code } = homeQuerySchema.parse(request.query);
    if (code === undefined) {
      sendPage(response, 'home', { code: '' });
      return;
    }
    // A label also shows the tag's URL, which people copy whole.
    const result = tagCodeSchema.safeParse(code.replace(/^.*\/t\//i, ''));
    if (result.success) response.redirect(303, `/t/${result.data}`);
    else sendPage(response.status(400), 'home', { code, error: result.error.issues[0]?.message });
  });

  // The buttons of notification and invitation emails. A phone with the app opens them there.
  router.get('/open/*target', (_request, response) => sendPage(response, 'openApp'));

  router.get('/setup', (_request, response) => sendPage(response, 'setup'));
  router.get('/privacy', (_request, response) => sendPage(response, 'privacy'));
  router.get('/delete-account', (_request, response) => sendPage(response, 'deleteAccount'));
}
