import type { ServerContext } from '../../../context.ts';
import { requireOrgPlan, requireUserPlan } from '../../billing/entitlements.ts';
import { requireOrgPermission } from '../../orgs/access.ts';

/** Personal items need the user's Pro plan. For an organization's, its managers use its plan. */
export async function requireLendingTools(
  { pool, clock }: ServerContext,
  userId: string,
  orgId?: string | null,
): Promise<void> {
  if (orgId) {
    await requireOrgPermission(pool, userId, orgId, 'manageItems');
    await requireOrgPlan(pool, orgId, clock.getCurrentTime());
  } else {
    await requireUserPlan(pool, userId, 'pro', clock.getCurrentTime());
  }
}
