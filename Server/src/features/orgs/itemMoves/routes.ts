import type { Router } from 'express';

import { moveItemIntoOrgRequestSchema, moveItemsRequestSchema } from '@tapsake/data/orgs/itemMoves';

import type { ServerContext } from '../../../context.ts';
import { parsePathId } from '../../../http/parsePathId.ts';
import { authenticateUser } from '../../auth/authenticateUser.ts';
import { authenticateOrgRequest } from '../authenticateOrgRequest.ts';
import { moveItemIntoOrg, moveItemsToSite } from './service.ts';

export function registerItemMoveRoutes(router: Router, context: ServerContext): void {
  router.post('/orgs/:orgId/item-moves', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    await moveItemsToSite(context, caller, moveItemsRequestSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.put('/items/:itemId/org', async (request, response) => {
    const user = await authenticateUser(context, request);
    const itemId = parsePathId(request.params.itemId);
    const destination = moveItemIntoOrgRequestSchema.parse(request.body);
    response.json(await moveItemIntoOrg(context, user.id, itemId, destination));
  });
}
