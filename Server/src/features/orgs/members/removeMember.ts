import type { PoolClient } from 'pg';

import { canManageRole, hasPermission } from '@tapsake/data/orgs/permissions';
import type { HeldItemsChoice } from '@tapsake/data/orgs/schemas';

import type { ServerContext } from '../../../context.ts';
import { runTransaction } from '../../../database/runTransaction.ts';
import { RequestError } from '../../../http/RequestError.ts';
import { recordActivity } from '../../activity/recordActivity.ts';
import { lockOrg, requireMember } from '../access.ts';
import type { OrgCaller } from '../authenticateOrgRequest.ts';
import { closeCheckouts, lockHeldItems, openCheckouts } from './heldItems.ts';
import { deleteMembership, lockUserOrgs } from './queries.ts';

interface Removal extends OrgCaller {
  memberId: string;
  heldItems?: HeldItemsChoice;
}

async function endMembership(transaction: PoolClient, removal: Removal, now: Date): Promise<void> {
  const { userId, orgId, memberId, heldItems } = removal;
  // The deletion waits for a checkout that has passed requireMember and rejects any later one,
  // so the list of held items that follows is complete.
  await deleteMembership(transaction, orgId, memberId);
  const itemIds = await lockHeldItems(transaction, orgId, memberId);
  if (itemIds.length > 0 && !heldItems) throw new RequestError('MEMBER_HOLDS_ITEMS');

  await closeCheckouts(transaction, itemIds, now);
  if (heldItems?.action === 'reassign') {
    await requireMember(transaction, orgId, heldItems.holderUserId);
    await openCheckouts(transaction, itemIds, heldItems.holderUserId, now);
  }
  await recordActivity(transaction, {
    orgId,
    userId,
    action: memberId === userId ? 'member.left' : 'member.removed',
    targetUserId: memberId,
    batchItemIds: itemIds,
    details: { itemCount: itemIds.length, heldItemsAction: heldItems?.action },
  });
}

/** Removes a member. A caller who names themself leaves the organization. */
export function removeMember({ pool, clock }: ServerContext, removal: Removal): Promise<void> {
  const { userId, orgId, memberId, heldItems } = removal;
  const isLeaving = memberId === userId;
  return runTransaction(pool, async (transaction) => {
    const role = await lockOrg(transaction, userId, orgId, isLeaving ? 'view' : 'manageMembers');
    const memberRole = await requireMember(transaction, orgId, memberId);
    if (isLeaving && role === 'owner') throw new RequestError('OWNER_MUST_HAND_OVER');
    if (!isLeaving && !canManageRole(role, memberRole)) throw new RequestError('FORBIDDEN');
    if (heldItems?.action === 'reassign' && !hasPermission(role, 'manageCheckouts')) {
      throw new RequestError('FORBIDDEN');
    }
    await endMembership(transaction, removal, clock.getCurrentTime());
  });
}

/** Ends each membership of an account that is being deleted, and returns the items that it holds. */
export async function leaveAllOrgs(
  transaction: PoolClient,
  userId: string,
  now: Date,
): Promise<void> {
  for (const { id: orgId, name, ownerId } of await lockUserOrgs(transaction, userId)) {
    if (ownerId === userId) {
      throw new RequestError('OWNER_MUST_HAND_OVER', `Hand over or delete ${name} first.`);
    }
    const removal: Removal = { userId, orgId, memberId: userId, heldItems: { action: 'return' } };
    await endMembership(transaction, removal, now);
  }
}
