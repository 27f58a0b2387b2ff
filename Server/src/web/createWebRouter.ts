import path from 'node:path';

import compression from 'compression';
import express, { type ErrorRequestHandler, type RequestHandler, Router } from 'express';

import { MAX_JSON_BODY_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../context.ts';
import { convertToRequestError } from '../http/errorHandler.ts';
import { RequestError } from '../http/RequestError.ts';
import { SCRIPTS } from './assets.ts';
import { registerBorrowerPages } from './borrowerPages.ts';
import { registerEmailLinkPages } from './emailLinkPages.ts';
import { registerLinkAssociationRoutes } from './linkAssociationRoutes.ts';
import { sendNoticePage } from './sendPage.ts';
import { registerSitePages } from './sitePages.ts';
import { FOUND_THREAD_VARIANT, registerTagPages } from './tagPages.ts';
import { registerThreadPages } from './threadPages.ts';

/** Another site's form carries no finder cookie, so the response would replace that cookie. */
const rejectCrossSitePost: RequestHandler = (request, _response, next) => {
  if (request.method === 'POST' && request.get('Sec-Fetch-Site') === 'cross-site') {
    throw new RequestError('FORBIDDEN', 'This form was sent from another website.');
  }
  next();
};

function createErrorPageHandler({ logger }: ServerContext): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, message } = convertToRequestError(error, logger);
    response.status(status);
    if (status !== 404) {
      sendNoticePage(response, {
        icon: 'alert',
        tone: 'danger',
        title: 'That didn’t work',
        message,
      });
      return;
    }
    sendNoticePage(response, {
      icon: 'alert',
      tone: 'neutral',
      title: 'Page not found',
      message: 'Check the address, or tap the tag again.',
      link: { label: 'Enter a tag code', path: '/' },
    });
  };
}

/** Everything outside `/api`: the pages, their assets and the link association files. */
export function createWebRouter(context: ServerContext): Router {
  const router = Router();
  router.use(compression());
  router.use(rejectCrossSitePost);
  router.use(express.urlencoded({ limit: MAX_JSON_BODY_BYTES }));

  registerTagPages(router, context);
  registerThreadPages(router, context, FOUND_THREAD_VARIANT);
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
