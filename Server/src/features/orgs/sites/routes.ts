import type { Router } from 'express';

import {
  createSiteRequestSchema,
  siteListQuerySchema,
  updateSiteRequestSchema,
} from '@tapsake/data/orgs/schemas';

import type { ServerContext } from '../../../context.ts';
import { parsePathId } from '../../../http/parsePathId.ts';
import { requireOrgPermission } from '../access.ts';
import { authenticateOrgRequest } from '../authenticateOrgRequest.ts';
import { listSites } from './queries.ts';
import { createSite, deleteSite, updateSite } from './service.ts';

export function registerSiteRoutes(router: Router, context: ServerContext): void {
  router.get('/orgs/:orgId/sites', async (request, response) => {
    const { userId, orgId } = await authenticateOrgRequest(context, request);
    const query = siteListQuerySchema.parse(request.query);
    await requireOrgPermission(context.pool, userId, orgId, 'view');
    response.json(await listSites(context.pool, orgId, query));
  });

  router.post('/orgs/:orgId/sites', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    const site = await createSite(context, caller, createSiteRequestSchema.parse(request.body));
    response.status(201).json(site);
  });

  router.patch('/orgs/:orgId/sites/:siteId', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    const changes = updateSiteRequestSchema.parse(request.body);
    response.json(await updateSite(context, caller, parsePathId(request.params.siteId), changes));
  });

  router.delete('/orgs/:orgId/sites/:siteId', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    await deleteSite(context, caller, parsePathId(request.params.siteId));
    response.sendStatus(204);
  });
}
