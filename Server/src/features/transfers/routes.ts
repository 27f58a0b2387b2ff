import type { Request, Router } from 'express';

import { pageQuerySchema } from '@tapsake/data/fields';
import { createTransferRequestSchema } from '@tapsake/data/transfers/schemas';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { requireItemPermission } from '../items/access.ts';
import { acceptTransfer, cancelTransfer, declineTransfer } from './closeTransfer.ts';
import { createTransfer } from './createTransfer.ts';
import { findPendingTransfer, getTransferPreview, listIncomingTransfers } from './queries.ts';

export function registerTransferRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  async function requireManagedItem(request: Request) {
    const user = await authenticateUser(context, request);
    return requireItemPermission(pool, user.id, parsePathId(request.params.itemId), 'manageItems');
  }

  router.get('/items/:itemId/transfer-preview', async (request, response) => {
    const item = await requireManagedItem(request);
    response.json(await getTransferPreview(pool, item.id));
  });

  router.get('/items/:itemId/pending-transfer', async (request, response) => {
    const item = await requireManagedItem(request);
    response.json({ transfer: await findPendingTransfer(pool, item.id, clock.getCurrentTime()) });
  });

  router.post('/items/:itemId/transfers', async (request, response) => {
    const user = await authenticateUser(context, request);
    const itemId = parsePathId(request.params.itemId);
    const transferRequest = createTransferRequestSchema.parse(request.body);
    response.status(201).json(await createTransfer(context, user, itemId, transferRequest));
  });

  router.get('/transfers', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listIncomingTransfers(pool, user, cursor, clock.getCurrentTime()));
  });

  router.post('/transfers/:transferId/accept', async (request, response) => {
    const user = await authenticateUser(context, request);
    await acceptTransfer(context, user, parsePathId(request.params.transferId));
    response.sendStatus(204);
  });

  router.post('/transfers/:transferId/decline', async (request, response) => {
    const user = await authenticateUser(context, request);
    await declineTransfer(context, user, parsePathId(request.params.transferId));
    response.sendStatus(204);
  });

  router.post('/transfers/:transferId/cancel', async (request, response) => {
    const user = await authenticateUser(context, request);
    await cancelTransfer(context, user.id, parsePathId(request.params.transferId));
    response.sendStatus(204);
  });
}
