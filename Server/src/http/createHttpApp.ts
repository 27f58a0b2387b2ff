import express, { type Express } from 'express';
import helmet from 'helmet';

import type { ServerContext } from '../context.ts';
import { createWebRouter } from '../web/createWebRouter.ts';
import { createApiRouter } from './createApiRouter.ts';
import { createErrorHandler } from './errorHandler.ts';
import { createBodyParser } from './parseBody.ts';
import { RequestError } from './RequestError.ts';

export function createHttpApp(context: ServerContext): Express {
  const { config, logger, pool } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(
    helmet({
      // sendPage replaces this policy with that of the pages.
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      },
    }),
  );

  app.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.sendStatus(204);
  });
  // PayPal's signature covers the exact bytes of the body.
  app.use('/api/billing/webhook', createBodyParser('*/*', express.raw));
  app.use(createBodyParser('json', express.json));
  app.use('/api', createApiRouter(context));
  app.use('/api', () => {
    throw new RequestError('NOT_FOUND');
  });
  app.use(createWebRouter(context));
  app.use(createErrorHandler(logger));
  return app;
}
