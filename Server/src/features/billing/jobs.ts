import type { ServerContext } from '../../context.ts';
import type { JobDefinition } from '../../jobs/JobDefinition.ts';
import { PayPalError } from '../../services/paypal/PayPalError.ts';
import { logPayPalError } from './mapPayPalErrors.ts';
import { deleteUnusedSubscriptions, listStaleSubscriptions } from './queries.ts';
import { syncSubscription } from './syncSubscription.ts';

/** Applies the changes whose webhooks never arrived. The next run retries a failed fetch. */
export async function reconcileSubscriptions(context: ServerContext): Promise<void> {
  const subscriptions = await listStaleSubscriptions(context.pool, context.clock.getCurrentTime());
  for (const { id } of subscriptions) {
    try {
      await syncSubscription(context, id);
    } catch (error) {
      if (!(error instanceof PayPalError)) throw error;
      logPayPalError(context, error);
    }
  }
  await deleteUnusedSubscriptions(context.pool);
}

export const BILLING_JOBS: JobDefinition[] = [
  { name: 'reconcileSubscriptions', schedule: '17 * * * *', run: reconcileSubscriptions },
];
