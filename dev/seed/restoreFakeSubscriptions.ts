import { executeStatement, queryRows } from '@tapsake/server/database/query';
import { findCurrentSubscription } from '@tapsake/server/features/billing/queries';
import { syncSubscription } from '@tapsake/server/features/billing/syncSubscription';

import { FAKE_PLANS } from '../fakes/paypal/merchantAccount.ts';
import type { DevServer } from '../startDevServer.ts';

/**
 * Gives each seeded user with a paid plan a subscription, then copies the current subscriptions
 * into the fake PayPal, whose memory is empty after a restart.
 */
export async function restoreFakeSubscriptions({
  context,
  pool,
  payPal,
}: DevServer): Promise<void> {
  await executeStatement(
    pool,
    `INSERT INTO subscriptions (id, user_id, stage, plan, paid_plan, status, last_payment_at)
     SELECT 'I-' || upper(right(id::text, 12)), id, 'current', plan, plan, 'ACTIVE',
            coalesce(paid_until - interval '1 month', now())
     FROM users WHERE plan <> 'free' AND plan_status = 'active'
     ON CONFLICT DO NOTHING`,
  );

  const users = await queryRows<{ id: string }>(pool, `SELECT id FROM users WHERE plan <> 'free'`);
  for (const user of users) {
    const subscription = await findCurrentSubscription(pool, user.id);
    if (!subscription) continue;

    const { id, status, lastPaymentAt, hasFailedPayment } = subscription;
    const plan = FAKE_PLANS[subscription.plan];
    payPal.subscriptions.addSubscription({
      id,
      plan,
      status,
      customId: user.id,
      lastPayment: lastPaymentAt
        ? { amount: plan.price, time: new Date(lastPaymentAt) }
        : undefined,
      failedPaymentCount: hasFailedPayment ? 1 : 0,
    });
    await syncSubscription(context, id);
  }
}
