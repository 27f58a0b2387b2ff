import { hasPlanLapsed } from '@tapsake/data/billing/planRules';
import type { BillingSummary } from '@tapsake/data/billing/schemas';

import type { ServerContext } from '../../context.ts';
import { findCurrentSubscription, getPlanState } from './queries.ts';

export async function getBillingSummary(
  { pool, clock }: ServerContext,
  userId: string,
): Promise<BillingSummary> {
  const planState = await getPlanState(pool, userId);
  const subscription = await findCurrentSubscription(pool, userId);
  const renewalPlan = subscription && planState.planStatus === 'active' ? subscription.plan : null;
  return {
    ...planState,
    isPlanLapsed: hasPlanLapsed(planState, clock.getCurrentTime()),
    scheduledPlan: renewalPlan === planState.plan ? null : renewalPlan,
  };
}
