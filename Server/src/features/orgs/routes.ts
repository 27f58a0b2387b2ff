import type { Router } from 'express';

import { pageQuerySchema } from '@tapsake/data/fields';
import {
  createOrgRequestSchema,
  handoverRequestSchema,
  updateOrgRequestSchema,
} from '@tapsake/data/orgs/schemas';

import type { ServerContext } from '../../context.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { authenticateOrgRequest } from './authenticateOrgRequest.ts';
import { getOrgSummary } from './getOrgSummary.ts';
import { registerInvitationRoutes } from './invitations/routes.ts';
import { registerItemMoveRoutes } from './itemMoves/routes.ts';
import { listTimeZones } from './listTimeZones.ts';
import { registerMemberRoutes } from './members/routes.ts';
import { getOrg, listOrgs } from './queries.ts';
import { createOrg, deleteOrg, handOverOrg, updateOrg } from './service.ts';
import { registerSiteRoutes } from './sites/routes.ts';

export function registerOrgRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;
  registerInvitationRoutes(router, context);
  registerItemMoveRoutes(router, context);
  registerMemberRoutes(router, context);
  registerSiteRoutes(router, context);

  // PostgreSQL reads every time zone file for this list, so it is queried once.
  let timeZones: string[] | undefined;
  router.get('/time-zones', async (request, response) => {
    await authenticateUser(context, request);
    timeZones ??= await listTimeZones(pool);
    response.json({ timeZones });
  });

  router.get('/orgs', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listOrgs(pool, user.id, cursor, clock.getCurrentTime()));
  });

  router.post('/orgs', async (request, response) => {
    const user = await authenticateUser(context, request);
    const org = await createOrg(context, user.id, createOrgRequestSchema.parse(request.body));
    response.status(201).json(org);
  });

  router.get('/orgs/:orgId', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    response.json(await getOrg(pool, caller, clock.getCurrentTime()));
  });

  router.patch('/orgs/:orgId', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    response.json(await updateOrg(context, caller, updateOrgRequestSchema.parse(request.body)));
  });

  router.delete('/orgs/:orgId', async (request, response) => {
    await deleteOrg(context, await authenticateOrgRequest(context, request));
    response.sendStatus(204);
  });

  router.put('/orgs/:orgId/owner', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    response.json(await handOverOrg(context, caller, handoverRequestSchema.parse(request.body)));
  });

  router.get('/orgs/:orgId/summary', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    const now = clock.getCurrentTime();
    response.json(await getOrgSummary(pool, await getOrg(pool, caller, now), now));
  });
}
