import type { CreateOrgRequest, HandoverRequest, Org, OrgFields } from '@tapsake/data/orgs/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import { requireUserPlan } from '../billing/entitlements.ts';
import { lockOrg, requireMember } from './access.ts';
import type { OrgCaller } from './authenticateOrgRequest.ts';
import { insertMembership, updateMemberRole } from './members/queries.ts';
import {
  deleteOrgRow,
  findOrg,
  getOrg,
  insertOrg,
  updateOrgFields,
  updateOrgOwner,
} from './queries.ts';

/** A repeated request returns the organization of the first. */
export function createOrg(
  { pool, clock }: ServerContext,
  userId: string,
  request: CreateOrgRequest,
): Promise<Org> {
  const caller = { userId, orgId: request.id };
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    await requireUserPlan(transaction, userId, 'business', now);
    if (await insertOrg(transaction, userId, request)) {
      await insertMembership(transaction, request.id, userId, 'owner');
      const details = { orgName: request.name };
      await recordActivity(transaction, { ...caller, action: 'org.created', details });
    }
    const org = await findOrg(transaction, caller, now);
    if (org?.ownerId !== userId) throw new RequestError('ID_ALREADY_USED');
    return org;
  });
}

export function updateOrg(
  { pool, clock }: ServerContext,
  caller: OrgCaller,
  changes: Partial<OrgFields>,
): Promise<Org> {
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, caller.userId, caller.orgId, 'manageOrg');
    const org = await getOrg(transaction, caller, clock.getCurrentTime());
    const { name = org.name, timeZone = org.timeZone } = changes;
    if (name === org.name && timeZone === org.timeZone) return org;

    await updateOrgFields(transaction, org.id, { name, timeZone });
    await recordActivity(transaction, {
      ...caller,
      action: name === org.name ? 'org.time_zone_changed' : 'org.renamed',
      details: { orgName: name, timeZone: timeZone === org.timeZone ? undefined : timeZone },
    });
    return { ...org, name, timeZone };
  });
}

/**
 * Makes another member the Owner and the caller an Admin. The organization then uses the new
 * Owner's plan, so a handover that would lapse it needs `allowPlanLapse`.
 */
export function handOverOrg(
  { pool, clock }: ServerContext,
  caller: OrgCaller,
  { userId: newOwnerId, allowPlanLapse }: HandoverRequest,
): Promise<Org> {
  const { userId, orgId } = caller;
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, userId, orgId, 'manageOrg');
    await requireMember(transaction, orgId, newOwnerId);
    const previousOrg = await getOrg(transaction, caller, now);
    if (newOwnerId === userId) return previousOrg;

    await updateMemberRole(transaction, orgId, userId, 'admin');
    await updateMemberRole(transaction, orgId, newOwnerId, 'owner');
    await updateOrgOwner(transaction, orgId, newOwnerId);
    const org = await getOrg(transaction, caller, now);
    if (org.isPlanLapsed && !previousOrg.isPlanLapsed && !allowPlanLapse) {
      throw new RequestError('HANDOVER_LAPSES_PLAN');
    }

    await recordActivity(transaction, {
      ...caller,
      action: 'org.handed_over',
      targetUserId: newOwnerId,
    });
    return org;
  });
}

/** Deletes the organization with its items, tags, files and history. */
export function deleteOrg({ pool }: ServerContext, { userId, orgId }: OrgCaller): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, userId, orgId, 'manageOrg');
    await deleteOrgRow(transaction, orgId);
  });
}
