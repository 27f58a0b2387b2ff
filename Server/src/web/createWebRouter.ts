import path from 'node:path';

import compression from 'compression';
import express, { type RequestHandler, Router } from 'express';

import type { ServerContext } from '../context.ts';
import { createBodyParser } from '../http/parseBody.ts';
import { RequestError } from '../http/RequestError.ts';
import { SCRIPTS } from './assets.ts';
import { registerBorrowerPages } from './borrowerPages.ts';
import { registerEmailLinkPages } from './emailLinkPages.ts';
import { createErrorPageHandler } from './errorPages.ts';
import { registerFinderPages } from './finderPages.ts';
import { registerLinkAssociationRoutes } from './linkAssociationRoutes.ts';
import { registerSitePages } from './sitePages.ts';

/** Another site's form carries no finder cookie, so the response would replace that cookie. */
const rejectCrossSitePost: RequestHandler = (request, _response, next) => {
  if (request.method === 'POST' && request.get('Sec-Fetch-Site') === 'cross-site') {
    throw new RequestError('FORBIDDEN', 'This form was sent from another website.');
  }
  next();
};

/** Everything outside `/api`: the pages, their assets and the link association files. */
export function createWebRouter(context: ServerContext): Router {
  const router = Router();
  router.use(compression());
  router.use(rejectCrossSitePost);
  router.use(createBodyParser('urlencoded', express.urlencoded));

  registerFinderPages(router, context);
  registerBorrowerPages(router, context);
  registerEmailLinkPages(router, context);
  registerSitePages(router);
  registerLinkAssociationRoutes(router, context);

  for (const script of Object.values(SCRIPTS)) {
    router.get(script.path, (_request, response) => {
      response.set('Cache-Control', 'public, max-age=31536000, immutable');
      response.type('js').send(script.text);
    });
  }
  router.use(express.static(path.join(import.meta.dirname, 'public'), { maxAge: '1d' }));
  router.use(() => {
    throw new RequestError('NOT_FOUND');
  });
  router.use(createErrorPageHandler(context));
  return router;
}
