import type { Router } from 'express';

import { pageQuerySchema } from '@tapsake/data/fields';
import { removeMemberRequestSchema, updateMemberRequestSchema } from '@tapsake/data/orgs/schemas';

import type { ServerContext } from '../../../context.ts';
import { parsePathId } from '../../../http/parsePathId.ts';
import { requireOrgPermission } from '../access.ts';
import { authenticateOrgRequest } from '../authenticateOrgRequest.ts';
import { listMembers } from './queries.ts';
import { removeMember } from './removeMember.ts';
import { changeMemberRole, getMember } from './service.ts';

export function registerMemberRoutes(router: Router, context: ServerContext): void {
  router.get('/orgs/:orgId/members', async (request, response) => {
    const { userId, orgId } = await authenticateOrgRequest(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    await requireOrgPermission(context.pool, userId, orgId, 'view');
    response.json(await listMembers(context.pool, orgId, cursor));
  });

  router.get('/orgs/:orgId/members/:userId', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    response.json(await getMember(context, caller, parsePathId(request.params.userId)));
  });

  router.patch('/orgs/:orgId/members/:userId', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    const memberId = parsePathId(request.params.userId);
    const { role } = updateMemberRequestSchema.parse(request.body);
    response.json(await changeMemberRole(context, caller, memberId, role));
  });

  router.delete('/orgs/:orgId/members/:userId', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    const memberId = parsePathId(request.params.userId);
    const { heldItems } = removeMemberRequestSchema.parse(request.body);
    await removeMember(context, { ...caller, memberId, heldItems });
    response.sendStatus(204);
  });
}
