import type { Router } from 'express';

import { activityListQuerySchema } from '@tapsake/data/activity/schemas';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { listActivities } from './listActivities.ts';

export function registerActivityRoutes(router: Router, context: ServerContext): void {
  router.get('/orgs/:orgId/activity', async (request, response) => {
    const user = await authenticateUser(context, request);
    const orgId = parsePathId(request.params.orgId);
    const query = activityListQuerySchema.parse(request.query);
    response.json(await listActivities(context, user.id, orgId, query));
  });
}
