import type { Router } from 'express';

import { itemChangesRequestSchema } from '@tapsake/data/offline/schemas';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { getItemSnapshot } from './itemSnapshots.ts';
import { listItemChanges } from './listItemChanges.ts';

export function registerOfflineRoutes(router: Router, context: ServerContext): void {
  // This only reads. It is a POST because the cursors of many organizations exceed a URL.
  router.post('/item-changes', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(
      await listItemChanges(context, user.id, itemChangesRequestSchema.parse(request.body)),
    );
  });

  router.get('/items/:itemId/snapshot', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await getItemSnapshot(context, user.id, parsePathId(request.params.itemId)));
  });
}
