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
    const storedRow = await findSubscription(transaction, id);
    if (!storedRow || storedRow.syncVersion > syncVersion) return storedRow;

    const mergedRow = mergeSubscription({ ...storedRow, syncVersion }, payPalState);
    if (userId && mergedRow.stage === 'current') {
      if (storedRow.stage === 'pending') await discardCurrentSubscription(transaction, userId);
      const previousState = await getPlanState(transaction, userId);
      await updatePlanState(transaction, userId, derivePlanState(mergedRow, previousState));
    }
    await updateSubscription(transaction, mergedRow);
    return mergedRow;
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
  const storedRow = await findSubscription(context.pool, subscriptionId);
  if (!storedRow) return;

  const syncVersion = await generateSyncVersion(context.pool);
  const payPalState = await fetchPayPalState(context, storedRow);
  const savedRow = await savePayPalState(context, storedRow, payPalState, syncVersion);
  if (!savedRow) return;

  const subscriptions = savedRow.userId
    ? await listOpenSubscriptions(context.pool, savedRow.userId)
    : [savedRow];
  const discardedRows = subscriptions.filter(({ stage }) => stage === 'discarded');
  await cancelBillableSubscriptions(context, discardedRows, 'No longer used by Tapsake');
}

/** Applies any change whose webhook has not arrived yet. */
export async function syncUserSubscriptions(context: ServerContext, userId: string): Promise<void> {
  const subscriptions = await listOpenSubscriptions(context.pool, userId);
  await Promise.all(subscriptions.map(({ id }) => syncSubscription(context, id)));
}
