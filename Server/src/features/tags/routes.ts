import type { Router } from 'express';

import {
  createItemRequestSchema,
  reserveTagRequestSchema,
  tagProgressQuerySchema,
  tagSchema,
} from '@tapsake/data/tags/schemas';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import { getTagProgress } from './queries.ts';
import { reserveTag } from './reservations.ts';
import { createTaggedItem, recordTagRepair, setItemTag } from './service.ts';

export function registerTagRoutes(router: Router, context: ServerContext): void {
  router.post('/tags', async (request, response) => {
    const user = await authenticateUser(context, request);
    const body = reserveTagRequestSchema.parse(request.body);
    response.status(201).json(await reserveTag(context, user.id, body));
  });

  router.post('/items', async (request, response) => {
    const user = await authenticateUser(context, request);
    const body = createItemRequestSchema.parse(request.body);
    response.status(201).json(await createTaggedItem(context, user.id, body));
  });

  router.put('/items/:itemId/tag', async (request, response) => {
    const user = await authenticateUser(context, request);
    const tag = tagSchema.parse(request.body);
    response.json(await setItemTag(context, user.id, parsePathId(request.params.itemId), tag));
  });

  router.post('/items/:itemId/tag/repairs', async (request, response) => {
    const user = await authenticateUser(context, request);
    await recordTagRepair(context, user.id, parsePathId(request.params.itemId));
    response.sendStatus(204);
  });

  router.get('/orgs/:orgId/tag-progress', async (request, response) => {
    const user = await authenticateUser(context, request);
    const orgId = parsePathId(request.params.orgId);
    const { siteId } = tagProgressQuerySchema.parse(request.query);
    await requireOrgPermission(context.pool, user.id, orgId, 'view');
    response.json(await getTagProgress(context.pool, orgId, siteId));
  });
}
