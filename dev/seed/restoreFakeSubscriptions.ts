import { executeStatement, queryRows } from '@tapsake/server/database/query';
import { findCurrentSubscription } from '@tapsake/server/features/billing/queries';
import { syncSubscription } from '@tapsake/server/features/billing/syncSubscription';

import { FAKE_PLANS } from '../fakes/paypal/merchantAccount.ts';
import type { DevServer } from '../startDevServer.ts';

async function insertMissingSubscriptions({ pool }: DevServer): Promise<void> {
  await executeStatement(
    pool,
    `INSERT INTO subscriptions (id, user_id, stage, plan, paid_plan, status, last_payment_at)
     SELECT 'I-' || upper(right(id::text, 12)), id, 'current', plan, plan, 'ACTIVE',
            coalesce(paid_until - interval '1 month', now())
     FROM users WHERE plan <> 'free' AND plan_status = 'active'
     ON CONFLICT DO NOTHING`,
  );
}

/** The fake PayPal has no billing schedule, so a paid plan would otherwise lapse after a month. */
async function renewDueSubscriptions({ pool }: DevServer): Promise<void> {
  await executeStatement(
    pool,
    `UPDATE subscriptions SET last_payment_at = now()
     WHERE status = 'ACTIVE' AND NOT has_failed_payment
       AND last_payment_at < now() - interval '1 month'`,
  );
}

async function copySubscriptionsToPayPal({ context, pool, payPal }: DevServer): Promise<void> {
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

/** Gives each paid plan a subscription in the fake PayPal, whose memory is empty after a restart. */
export async function restoreFakeSubscriptions(server: DevServer): Promise<void> {
  await insertMissingSubscriptions(server);
  await renewDueSubscriptions(server);
  await copySubscriptionsToPayPal(server);
}
