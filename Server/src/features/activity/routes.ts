import type { Router } from 'express';

import { activityListQuerySchema } from '@tapsake/data/activity/schemas';

import type { ServerContext } from '../../context.ts';
import { authenticateOrgRequest } from '../orgs/authenticateOrgRequest.ts';
import { listActivities } from './listActivities.ts';

export function registerActivityRoutes(router: Router, context: ServerContext): void {
  router.get('/orgs/:orgId/activity', async (request, response) => {
    const { userId, orgId } = await authenticateOrgRequest(context, request);
    const query = activityListQuerySchema.parse(request.query);
    response.json(await listActivities(context, userId, orgId, query));
  });
}
