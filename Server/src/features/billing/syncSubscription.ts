import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import type { PayPalSubscription } from '../../services/paypal/PayPalClient.ts';
import { PayPalError } from '../../services/paypal/PayPalError.ts';
import {
  discardCurrentSubscription,
  findSubscription,
  generateSyncVersion,
  getPlanState,
  listOpenSubscriptions,
  lockUser,
  type SubscriptionRow,
  updatePlanState,
  updateSubscription,
} from './queries.ts';
import { derivePlanState, isBillable, mergeSubscription } from './subscriptionRules.ts';

/** Stores PayPal's response and the plan that follows from it, unless a newer one is stored. */
function savePayPalState(
  { pool }: ServerContext,
  { id, userId }: SubscriptionRow,
  payPalState: Partial<PayPalSubscription>,
  syncVersion: number,
): Promise<SubscriptionRow | null> {
  return runTransaction(pool, async (transaction) => {
    if (userId) await lockUser(transaction, userId);
    const stored = await findSubscription(transaction, id);
    if (!stored || stored.syncVersion > syncVersion) return stored;

    const merged = { ...mergeSubscription(stored, { ...stored, ...payPalState }), syncVersion };
    if (merged.userId && merged.stage === 'current') {
      if (stored.stage === 'pending') await discardCurrentSubscription(transaction, merged.userId);
      const previousState = await getPlanState(transaction, merged.userId);
      await updatePlanState(transaction, merged.userId, derivePlanState(merged, previousState));
    }
    await updateSubscription(transaction, merged);
    return merged;
  });
}

export async function cancelBillableSubscriptions(
  context: ServerContext,
  subscriptions: SubscriptionRow[],
  reason: string,
): Promise<void> {
  for (const subscription of subscriptions.filter(isBillable)) {
    await context.payPalClient.cancelSubscription(subscription.id, reason);
    const syncVersion = await generateSyncVersion(context.pool);
    await savePayPalState(context, subscription, { status: 'CANCELLED' }, syncVersion);
  }
}

async function fetchPayPalState(
  { payPalClient }: ServerContext,
  subscription: SubscriptionRow,
): Promise<Partial<PayPalSubscription>> {
  try {
    return await payPalClient.getSubscription(subscription.id);
  } catch (error) {
    // An unapproved subscription that PayPal no longer has can never bill.
    const isMissing = error instanceof PayPalError && error.status === 404;
    if (isMissing && subscription.status === 'APPROVAL_PENDING') return { status: 'EXPIRED' };
    throw error;
  }
}

/**
 * Copies a subscription's state from PayPal, then cancels any subscription that this discards.
 * It is idempotent, ignores unknown ids, and holds no database connection while it awaits PayPal.
 */
export async function syncSubscription(
  context: ServerContext,
  subscriptionId: string,
): Promise<void> {
  const stored = await findSubscription(context.pool, subscriptionId);
  if (!stored) return;

  const syncVersion = await generateSyncVersion(context.pool);
  const payPalState = await fetchPayPalState(context, stored);
  const saved = await savePayPalState(context, stored, payPalState, syncVersion);
  if (!saved) return;

  const subscriptions = saved.userId
    ? await listOpenSubscriptions(context.pool, saved.userId)
    : [saved];
  const discarded = subscriptions.filter(({ stage }) => stage === 'discarded');
  await cancelBillableSubscriptions(context, discarded, 'No longer used by Tapsake');
}

/** Applies any change whose webhook has not arrived yet. */
export async function syncUserSubscriptions(context: ServerContext, userId: string): Promise<void> {
  const subscriptions = await listOpenSubscriptions(context.pool, userId);
  await Promise.all(subscriptions.map(({ id }) => syncSubscription(context, id)));
}
