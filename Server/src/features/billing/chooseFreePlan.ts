import { includesPlan } from '@tapsake/data/billing/planRules';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { cancelSubscription } from './cancelSubscription.ts';
import { getEntitlement } from './entitlements.ts';
import { discardCurrentSubscription, lockUser, updatePlanState } from './queries.ts';
import { syncUserSubscriptions } from './syncSubscription.ts';

async function requireNoPaidPlan(database: Database, userId: string, now: Date): Promise<void> {
  if (includesPlan(await getEntitlement(database, userId, now), 'pro')) {
    throw new RequestError('PLAN_NOT_LAPSED');
  }
}

/** Moves a lapsed account to Free, and stops PayPal's retries of a failed payment. */
export async function chooseFreePlan(context: ServerContext, userId: string): Promise<void> {
  const now = context.clock.getCurrentTime();
  await syncUserSubscriptions(context, userId);
  await requireNoPaidPlan(context.pool, userId, now);
  await cancelSubscription(context, userId, 'Switched to Tapsake Free');

  await runTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, userId);
    // A retried payment can succeed just before the cancellation.
    await requireNoPaidPlan(transaction, userId, now);
    await discardCurrentSubscription(transaction, userId);
    await updatePlanState(transaction, userId, {
      plan: 'free',
      planStatus: 'active',
      paidUntil: null,
    });
  });
}
