import type { ServerContext } from '../../context.ts';
import { mapPayPalErrors } from './mapPayPalErrors.ts';
import { listOpenSubscriptions } from './queries.ts';
import { cancelBillableSubscriptions, syncUserSubscriptions } from './syncSubscription.ts';

/** Stops future payments. The plan continues until the end of the paid period. */
export async function cancelSubscription(
  context: ServerContext,
  userId: string,
  reason: string,
): Promise<void> {
  await syncUserSubscriptions(context, userId);
  const subscriptions = await listOpenSubscriptions(context.pool, userId);
  await cancelBillableSubscriptions(context, subscriptions, reason);
}

/** Throws PAYPAL_UNAVAILABLE unless PayPal confirms. Call it outside any transaction. */
export function cancelSubscriptionForAccountDeletion(
  context: ServerContext,
  userId: string,
): Promise<void> {
  return mapPayPalErrors(
    context,
    cancelSubscription(context, userId, 'Tapsake account deleted'),
    'PayPal couldn’t cancel your subscription, so your account wasn’t deleted. Please try again.',
  );
}
