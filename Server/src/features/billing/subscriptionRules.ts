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

function deriveStage(subscription: SubscriptionRow): SubscriptionRow['stage'] {
  if (subscription.userId === null) return 'discarded';
  if (subscription.stage !== 'pending') return subscription.stage;
  if (subscription.lastPaymentAt) return 'current';
  if (derivePlanStatus(subscription) !== 'active') return 'discarded';
  // PayPal reports ACTIVE before the first payment, so it counts only within a paid period.
  return subscription.status === 'ACTIVE' && subscription.isStartDeferred ? 'current' : 'pending';
}

export function mergeSubscription(
  storedRow: SubscriptionRow,
  payPalState: Partial<PayPalSubscription>,
): SubscriptionRow {
  const mergedRow = { ...storedRow, ...payPalState };
  const hasNewPayment = mergedRow.lastPaymentAt !== storedRow.lastPaymentAt;
  return {
    ...mergedRow,
    stage: deriveStage(mergedRow),
    paidPlan: hasNewPayment ? mergedRow.plan : storedRow.paidPlan,
  };
}

/** The user has the plan of their last payment, so a downgrade applies with the next one. */
export function derivePlanState(
  subscription: SubscriptionRow,
  previousState: PlanState,
): PlanState {
  return {
    plan: subscription.paidPlan ?? previousState.plan,
    planStatus: derivePlanStatus(subscription),
    paidUntil: subscription.lastPaymentAt
      ? getPeriodEnd(subscription.lastPaymentAt)
      : previousState.paidUntil,
  };
}
