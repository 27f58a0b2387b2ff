import { getPeriodEnd, type PlanState } from '@tapsake/data/billing/planRules';

import type { PayPalSubscription } from '../../services/paypal/PayPalClient.ts';
import type { SubscriptionRow } from './queries.ts';

/** True when PayPal can still charge for the subscription, which is also when it can be cancelled. */
export function isBillable({ status }: PayPalSubscription): boolean {
  return status === 'ACTIVE' || status === 'SUSPENDED';
}

export function derivePlanStatus({
  status,
  hasFailedPayment,
}: PayPalSubscription): PlanState['planStatus'] {
  if (status === 'CANCELLED' || status === 'EXPIRED') return 'cancelled';
  return status === 'SUSPENDED' || hasFailedPayment ? 'past_due' : 'active';
}

function deriveStage(
  stored: SubscriptionRow,
  fetched: PayPalSubscription,
): SubscriptionRow['stage'] {
  if (stored.userId === null) return 'discarded';
  if (stored.stage !== 'pending') return stored.stage;
  if (fetched.lastPaymentAt) return 'current';
  if (derivePlanStatus(fetched) !== 'active') return 'discarded';
  // PayPal reports ACTIVE before the first payment, so it counts only within a paid period.
  return fetched.status === 'ACTIVE' && stored.isStartDeferred ? 'current' : 'pending';
}

export function mergeSubscription(
  stored: SubscriptionRow,
  fetched: PayPalSubscription,
): SubscriptionRow {
  const hasNewPayment = fetched.lastPaymentAt !== stored.lastPaymentAt;
  return {
    ...stored,
    ...fetched,
    stage: deriveStage(stored, fetched),
    paidPlan: hasNewPayment ? fetched.plan : stored.paidPlan,
  };
}

/** The user has the plan of their last payment, so a downgrade applies with the next one. */
export function derivePlanState(current: SubscriptionRow, previousState: PlanState): PlanState {
  return {
    plan: current.paidPlan ?? previousState.plan,
    planStatus: derivePlanStatus(current),
    paidUntil: current.lastPaymentAt
      ? getPeriodEnd(current.lastPaymentAt)
      : previousState.paidUntil,
  };
}
