import type { Router } from 'express';

import { itemListQuerySchema, updateItemRequestSchema } from '@tapsake/data/items/schemas';
import { MAX_IMAGE_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { RequestError } from '../../http/RequestError.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { fileVariantSchema } from '../files/filePaths.ts';
import { receiveUpload } from '../files/receiveUpload.ts';
import { sendStoredFile } from '../files/sendStoredFile.ts';
import { requireItemPermission } from './access.ts';
import { getItem } from './getItem.ts';
import { listItems } from './listItems.ts';
import { deleteItem, deleteItemPhoto, setItemLost, setItemPhoto, updateItem } from './service.ts';

export function registerItemRoutes(router: Router, context: ServerContext): void {
  router.get('/items', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await listItems(context, user.id, itemListQuerySchema.parse(request.query)));
  });

  router.get('/items/:itemId', async (request, response) => {
    const user = await authenticateUser(context, request);
    const itemId = parsePathId(request.params.itemId);
    response.json(await getItem(context.pool, user.id, itemId, context.clock.getCurrentTime()));
  });

  router.patch('/items/:itemId', async (request, response) => {
    const user = await authenticateUser(context, request);
    const changes = updateItemRequestSchema.parse(request.body);
    response.json(await updateItem(context, user.id, parsePathId(request.params.itemId), changes));
  });

  router.delete('/items/:itemId', async (request, response) => {
    const user = await authenticateUser(context, request);
    await deleteItem(context, user.id, parsePathId(request.params.itemId));
    response.sendStatus(204);
  });

  router.put('/items/:itemId/lost', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await setItemLost(context, user.id, parsePathId(request.params.itemId), true));
  });

  router.delete('/items/:itemId/lost', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await setItemLost(context, user.id, parsePathId(request.params.itemId), false));
  });

  router.put('/items/:itemId/photo', async (request, response) => {
    const user = await authenticateUser(context, request);
    const itemId = parsePathId(request.params.itemId);
    await requireItemPermission(context.pool, user.id, itemId, 'manageItems');
    const item = await receiveUpload(
      context,
      { request, response, maxByteCount: MAX_IMAGE_BYTES },
      (upload) => setItemPhoto(context, user.id, itemId, upload),
    );
    response.json(item);
  });

  router.delete('/items/:itemId/photo', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await deleteItemPhoto(context, user.id, parsePathId(request.params.itemId)));
  });

  router.get('/items/:itemId/photos/:fileId/:variant', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { itemId, fileId, variant } = request.params;
    const item = await requireItemPermission(context.pool, user.id, parsePathId(itemId), 'view');
    if (item.photoFileId !== fileId) throw new RequestError('NOT_FOUND');
    await sendStoredFile(context, response, fileId, fileVariantSchema.parse(variant));
  });
}
