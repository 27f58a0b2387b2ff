import type { PoolClient } from 'pg';

import {
  type CreateInvitationRequest,
  type Invitation,
  INVITATION_LIFETIME_DAYS,
} from '@tapsake/data/orgs/invitations';
import { canManageRole } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import type { ServerContext } from '../../../context.ts';
import { runTransaction } from '../../../database/runTransaction.ts';
import { RequestError } from '../../../http/RequestError.ts';
import { requireVerifiedEmail } from '../../account/requireVerifiedEmail.ts';
import { recordActivity } from '../../activity/recordActivity.ts';
import type { SessionUser } from '../../auth/queries.ts';
import { requireOrgPlan } from '../../billing/entitlements.ts';
import { enqueueEmail } from '../../notifications/enqueueEmail.ts';
import { lockOrg } from '../access.ts';
import type { OrgCaller } from '../authenticateOrgRequest.ts';
import { getMemberDetail, insertMembership } from '../members/queries.ts';
import { getOrg } from '../queries.ts';
import { buildInvitationEmail } from './buildInvitationEmail.ts';
import {
  deleteExpiredInvitations,
  deleteReceivedInvitation,
  deleteSentInvitation,
  findInvitationByEmail,
  hasMemberWithEmail,
  insertInvitation,
} from './queries.ts';

const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * 24 * 60 * 60 * 1_000;

/** A repeated request returns the invitation of the first and sends no second email. */
export function createInvitation(
  { config, pool, clock }: ServerContext,
  caller: OrgCaller,
  { id, email, role }: CreateInvitationRequest,
): Promise<Invitation> {
  const { userId, orgId } = caller;
  const now = clock.getCurrentTime();
  const expiresAt = new Date(now.getTime() + INVITATION_LIFETIME_MS).toISOString();
  const invitation = { id, email, role, createdAt: now.toISOString(), expiresAt };

  return runTransaction(pool, async (transaction) => {
    const callerRole = await lockOrg(transaction, userId, orgId, 'manageMembers');
    if (!canManageRole(callerRole, role)) throw new RequestError('FORBIDDEN');
    await requireOrgPlan(transaction, orgId, now);

    await deleteExpiredInvitations(transaction, orgId, now);
    const openInvitation = await findInvitationByEmail(transaction, orgId, email);
    if (openInvitation?.id === id) return openInvitation;
    if (openInvitation) throw new RequestError('ALREADY_INVITED');
    if (await hasMemberWithEmail(transaction, orgId, email)) {
      throw new RequestError('ALREADY_MEMBER');
    }
    if (!(await insertInvitation(transaction, orgId, userId, invitation))) {
      throw new RequestError('ID_ALREADY_USED');
    }

    const org = await getOrg(transaction, caller, now);
    const inviter = await getMemberDetail(transaction, orgId, userId);
    await enqueueEmail(
      transaction,
      buildInvitationEmail(invitation, inviter.displayName, org.name, config.publicUrl),
    );
    const details = { email, role };
    await recordActivity(transaction, { ...caller, action: 'invitation.sent', details });
    return invitation;
  });
}

export function revokeInvitation(
  { pool }: ServerContext,
  { userId, orgId }: OrgCaller,
  invitationId: string,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const callerRole = await lockOrg(transaction, userId, orgId, 'manageMembers');
    const invitation = await deleteSentInvitation(transaction, orgId, invitationId);
    if (!invitation) throw new RequestError('INVITATION_NOT_FOUND');
    if (!canManageRole(callerRole, invitation.role)) throw new RequestError('FORBIDDEN');

    const details = { email: invitation.email, role: invitation.role };
    await recordActivity(transaction, { orgId, userId, action: 'invitation.revoked', details });
  });
}

/** Deletes an open invitation to the user's verified address, and records their answer. */
async function consumeInvitation(
  transaction: PoolClient,
  user: SessionUser,
  invitationId: string,
  action: 'invitation.accepted' | 'invitation.declined',
  now: Date,
) {
  const invitation = await deleteReceivedInvitation(transaction, user.email, invitationId, now);
  if (!invitation) throw new RequestError('INVITATION_NOT_FOUND');
  requireVerifiedEmail(user);

  const { orgId, role } = invitation;
  await recordActivity(transaction, { orgId, userId: user.id, action, details: { role } });
  return invitation;
}

export function acceptInvitation(
  { pool, clock }: ServerContext,
  user: SessionUser,
  invitationId: string,
): Promise<Org> {
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    const action = 'invitation.accepted';
    const { orgId, role } = await consumeInvitation(transaction, user, invitationId, action, now);
    await requireOrgPlan(transaction, orgId, now);
    // A member can change their address to one that has an open invitation.
    if (await hasMemberWithEmail(transaction, orgId, user.email)) {
      throw new RequestError('ALREADY_MEMBER', 'You’re already in this organization.');
    }
    await insertMembership(transaction, orgId, user.id, role);
    return getOrg(transaction, { userId: user.id, orgId }, now);
  });
}

export async function declineInvitation(
  { pool, clock }: ServerContext,
  user: SessionUser,
  invitationId: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  await runTransaction(pool, (transaction) =>
    consumeInvitation(transaction, user, invitationId, 'invitation.declined', now),
  );
}
