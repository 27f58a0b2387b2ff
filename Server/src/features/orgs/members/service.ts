import { type AssignableRole, hasPermission } from '@tapsake/data/orgs/permissions';
import type { MemberDetail } from '@tapsake/data/orgs/schemas';

import type { ServerContext } from '../../../context.ts';
import { runTransaction } from '../../../database/runTransaction.ts';
import { RequestError } from '../../../http/RequestError.ts';
import { recordActivity } from '../../activity/recordActivity.ts';
import { lockOrg, requireOrgPermission } from '../access.ts';
import type { OrgCaller } from '../authenticateOrgRequest.ts';
import { getMemberDetail, updateMemberRole } from './queries.ts';

/** Only managers see another member's email address. */
export async function getMember(
  { pool }: ServerContext,
  { userId, orgId }: OrgCaller,
  memberId: string,
): Promise<MemberDetail> {
  const role = await requireOrgPermission(pool, userId, orgId, 'view');
  const member = await getMemberDetail(pool, orgId, memberId);
  const canSeeEmail = memberId === userId || hasPermission(role, 'manageMembers');
  return canSeeEmail ? member : { ...member, email: null };
}

/** Every change of role adds or removes an Admin, so only the Owner makes one. */
export function changeMemberRole(
  { pool }: ServerContext,
  { userId, orgId }: OrgCaller,
  memberId: string,
  role: AssignableRole,
): Promise<MemberDetail> {
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, userId, orgId, 'manageAdmins');
    const member = await getMemberDetail(transaction, orgId, memberId);
    if (member.role === 'owner') throw new RequestError('OWNER_MUST_HAND_OVER');
    if (member.role === role) return member;

    await updateMemberRole(transaction, orgId, memberId, role);
    await recordActivity(transaction, {
      orgId,
      userId,
      action: 'member.role_changed',
      targetUserId: memberId,
      details: { role },
    });
    return { ...member, role };
  });
}
