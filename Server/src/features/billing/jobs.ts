import { z } from 'zod';

import { idSchema } from '@tapsake/data/fields';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { JobDefinition } from '../../jobs/JobDefinition.ts';
import { PayPalError } from '../../services/paypal/PayPalError.ts';
import { cancelSubscription } from './cancelSubscription.ts';
import { logPayPalError } from './mapPayPalErrors.ts';
import { deleteUnusedSubscriptions, listStaleSubscriptions } from './queries.ts';
import { syncSubscription } from './syncSubscription.ts';

const cancellationSchema = z.object({ userId: idSchema, reason: z.string() });

/** Cancels the user's subscription after the transaction commits, with retries while PayPal fails. */
export function enqueueCancellation(
  database: Database,
  cancellation: z.infer<typeof cancellationSchema>,
): Promise<void> {
  return enqueueJob(database, 'cancelSubscription', cancellation);
}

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
  {
    name: 'cancelSubscription',
    run(context, payload) {
      const { userId, reason } = cancellationSchema.parse(payload);
      return cancelSubscription(context, userId, reason);
    },
  },
];
