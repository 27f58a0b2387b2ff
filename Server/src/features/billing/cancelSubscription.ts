import { hasPlanLapsed } from '@tapsake/data/billing/planRules';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { mapPayPalErrors } from './mapPayPalErrors.ts';
import {
  discardCurrentSubscription,
  getPlanState,
  listOpenSubscriptions,
  lockUser,
  updatePlanState,
} from './queries.ts';
import { cancelBillableSubscriptions, syncUserSubscriptions } from './syncSubscription.ts';

async function stopBilling(context: ServerContext, userId: string, reason: string): Promise<void> {
  await syncUserSubscriptions(context, userId);
  const subscriptions = await listOpenSubscriptions(context.pool, userId);
  await cancelBillableSubscriptions(context, subscriptions, reason);
}

/** Stops future payments. The plan continues until the end of the paid period. */
export function cancelSubscription(context: ServerContext, userId: string): Promise<void> {
  return stopBilling(context, userId, 'Cancelled in Tapsake');
}

/** Throws PAYPAL_UNAVAILABLE unless PayPal confirms. Call it outside any transaction. */
export function cancelSubscriptionForAccountDeletion(
  context: ServerContext,
  userId: string,
): Promise<void> {
  return mapPayPalErrors(
    context,
    stopBilling(context, userId, 'Tapsake account deleted'),
    'PayPal couldn’t cancel your subscription, so your account wasn’t deleted. Please try again.',
  );
}

async function requireNoPaidPeriod(database: Database, userId: string, now: Date): Promise<void> {
  const planState = await getPlanState(database, userId);
  if (planState.plan !== 'free' && !hasPlanLapsed(planState, now)) {
    throw new RequestError('PLAN_NOT_LAPSED');
  }
}

/** Moves a lapsed account to Free, and stops PayPal's retries of a failed payment. */
export async function chooseFreePlan(context: ServerContext, userId: string): Promise<void> {
  const now = context.clock.getCurrentTime();
  await syncUserSubscriptions(context, userId);
  await requireNoPaidPeriod(context.pool, userId, now);
  await stopBilling(context, userId, 'Switched to Tapsake Free');

  await runTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, userId);
    // A retried payment can succeed just before the cancellation.
    await requireNoPaidPeriod(transaction, userId, now);
    await discardCurrentSubscription(transaction, userId);
    await updatePlanState(transaction, userId, {
      plan: 'free',
      planStatus: 'active',
      paidUntil: null,
    });
  });
}
