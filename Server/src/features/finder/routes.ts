import type { Router } from 'express';

import {
  finderMessageRequestSchema,
  type PublicTag,
  visitRequestSchema,
} from '@tapsake/data/finder/schemas';

import type { ServerContext } from '../../context.ts';
import { getClientAddress } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { getBearerToken } from '../auth/authenticateUser.ts';
import { fileVariantSchema } from '../files/filePaths.ts';
import { sendStoredFile } from '../files/sendStoredFile.ts';
import { requirePublicTag } from './requirePublicTag.ts';
import { messageOwner, recordVisit } from './service.ts';

/** No route here reads a session, so a signed-in finder stays anonymous. */
export function registerFinderRoutes(router: Router, context: ServerContext): void {
  router.get('/public/tags/:tagCode', async (request, response) => {
    const { item, threadId } = await requirePublicTag(context, request, getBearerToken(request));
    response.json({ item, threadId } satisfies PublicTag);
  });

  router.get('/public/tags/:tagCode/photos/:fileId/:variant', async (request, response) => {
    const { photoFileId } = await requirePublicTag(context, request);
    const { fileId, variant } = request.params;
    if (photoFileId !== fileId) throw new RequestError('NOT_FOUND');
    await sendStoredFile(context, response, fileId, fileVariantSchema.parse(variant));
  });

  router.post('/public/tags/:tagCode/visits', async (request, response) => {
    const tag = await requirePublicTag(context, request);
    const { id } = visitRequestSchema.parse(request.body);
    await recordVisit(context, tag, id, getClientAddress(request));
    response.sendStatus(204);
  });

  router.post('/public/tags/:tagCode/messages', async (request, response) => {
    const tag = await requirePublicTag(context, request, getBearerToken(request));
    const message = finderMessageRequestSchema.parse(request.body);
    response.status(201).json(await messageOwner(context, tag, message, getClientAddress(request)));
  });
}
