import express, { type Express } from 'express';
import helmet from 'helmet';

import { MAX_JSON_BODY_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../context.ts';
import { createWebRouter } from '../web/createWebRouter.ts';
import { createApiRouter } from './createApiRouter.ts';
import { createErrorHandler } from './errorHandler.ts';
import { parseBody } from './parseBody.ts';
import { RequestError } from './RequestError.ts';

const jsonParser = express.json({ limit: MAX_JSON_BODY_BYTES });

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
  app.use('/api/billing/webhook', express.raw({ type: '*/*', limit: MAX_JSON_BODY_BYTES }));
  app.use(async (request, response, next) => {
    if (request.is('json')) {
      await parseBody(jsonParser, { request, response, maxByteCount: MAX_JSON_BODY_BYTES });
    }
    next();
  });
  app.use('/api', createApiRouter(context));
  app.use('/api', () => {
    throw new RequestError('NOT_FOUND');
  });
  app.use(createWebRouter(context));
  app.use(createErrorHandler(logger));
  return app;
}
