import type { Router } from 'express';

import { pageQuerySchema } from '@tapsake/data/fields';
import { createInvitationRequestSchema } from '@tapsake/data/orgs/invitations';

import type { ServerContext } from '../../../context.ts';
import { parsePathId } from '../../../http/parsePathId.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimit.ts';
import { authenticateUser } from '../../auth/authenticateUser.ts';
import { requireOrgPermission } from '../access.ts';
import { authenticateOrgRequest } from '../authenticateOrgRequest.ts';
import { listReceivedInvitations, listSentInvitations } from './queries.ts';
import {
  acceptInvitation,
  createInvitation,
  declineInvitation,
  revokeInvitation,
} from './service.ts';

const INVITATION_RATE_LIMIT: RateLimit = {
  name: 'invitation',
  maxCount: 100,
  windowSeconds: 60 * 60,
};

export function registerInvitationRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get('/orgs/:orgId/invitations', async (request, response) => {
    const { userId, orgId } = await authenticateOrgRequest(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    await requireOrgPermission(pool, userId, orgId, 'manageMembers');
    response.json(await listSentInvitations(pool, orgId, cursor, clock.getCurrentTime()));
  });

  router.post('/orgs/:orgId/invitations', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    const invitation = createInvitationRequestSchema.parse(request.body);
    await consumeRateLimit(context, INVITATION_RATE_LIMIT, caller.userId);
    response.status(201).json(await createInvitation(context, caller, invitation));
  });

  router.delete('/orgs/:orgId/invitations/:invitationId', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    await revokeInvitation(context, caller, parsePathId(request.params.invitationId));
    response.sendStatus(204);
  });

  router.get('/invitations', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listReceivedInvitations(pool, user, cursor, clock.getCurrentTime()));
  });

  router.post('/invitations/:invitationId/accept', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await acceptInvitation(context, user, parsePathId(request.params.invitationId)));
  });

  router.post('/invitations/:invitationId/decline', async (request, response) => {
    const user = await authenticateUser(context, request);
    await declineInvitation(context, user, parsePathId(request.params.invitationId));
    response.sendStatus(204);
  });
}
