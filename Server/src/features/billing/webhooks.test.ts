import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import {
  createSubscriberFixture,
  fetchBillingSummary,
  listPayPalStatuses,
  purchasePlan,
  requestApproval,
} from '@tapsake/dev/testing/billingFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { cancelSubscriptionForAccountDeletion } from './cancelSubscription.ts';
import { reconcileSubscriptions } from './jobs.ts';
import { findSubscription, insertSubscription } from './queries.ts';
import { syncSubscription } from './syncSubscription.ts';

const server = await setUpTestServer();
const { payPal, context } = server;
const { webhooks, subscriptions } = payPal;
context.logger.level = 'silent';
beforeEach(() => {
  payPal.setFault(null);
  webhooks.isPaused = false;
  webhooks.events.length = 0;
});

/** A user who has paid for Pro, while none of the webhooks has been delivered. */
async function createUnreportedPurchase() {
  webhooks.isPaused = true;
  const user = await createSubscriberFixture(server, 'pro');
  return { user, paymentEvent: webhooks.events.at(-1) };
}

describe('webhooks', () => {
  test('a renewal extends the paid period', async () => {
    server.clock.setTime('2027-03-10T10:00:00Z');
    const user = await createSubscriberFixture(server, 'pro');
    server.clock.setTime('2027-04-10T10:00:00Z');

    await subscriptions.collectPayment(user.subscriptionId);

    assert.equal((await fetchBillingSummary(user)).paidUntil, '2027-05-10T10:00:00.000Z');
  });

  test('a repeated payment event does not extend the paid period', async () => {
    const user = await createSubscriberFixture(server, 'pro');

    const status = await webhooks.deliverEvent(webhooks.events.at(-1));

    assert.equal(status, 204);
    assert.equal((await fetchBillingSummary(user)).paidUntil, user.paidUntil);
  });

  test('events in reverse order leave the newest state', async () => {
    const { user } = await createUnreportedPurchase();
    await subscriptions.cancelSubscription(user.subscriptionId);

    for (const event of webhooks.events.toReversed()) await webhooks.deliverEvent(event);

    assert.partialDeepStrictEqual(await fetchBillingSummary(user), {
      plan: 'pro',
      planStatus: 'cancelled',
      isPlanLapsed: false,
    });
  });

  test('a late event of a replaced subscription does not change the plan', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    await subscriptions.cancelSubscription(user.subscriptionId);
    const cancellationEvent = webhooks.events.at(-1);
    await purchasePlan(server, user, 'business');

    await webhooks.deliverEvent(cancellationEvent);

    assert.partialDeepStrictEqual(await fetchBillingSummary(user), {
      plan: 'business',
      planStatus: 'active',
    });
  });

  test('a slow fetch does not overwrite a newer state', async (testContext) => {
    const user = await createSubscriberFixture(server, 'pro');
    const staleState = await context.payPalClient.getSubscription(user.subscriptionId);
    const slowResponse = Promise.withResolvers();
    const { mock } = testContext.mock.method(context.payPalClient, 'getSubscription');
    mock.mockImplementationOnce(() => slowResponse.promise);
    const slowSync = syncSubscription(context, user.subscriptionId);
    await waitUntil(() => mock.callCount() === 1);
    await subscriptions.cancelSubscription(user.subscriptionId);

    slowResponse.resolve(staleState);
    await slowSync;

    assert.equal((await fetchBillingSummary(user)).planStatus, 'cancelled');
  });

  const INVALID_EVENTS = {
    'no signature': (event) => ({ ...event, signature: {} }),
    'a wrong signature': (event) => ({
      ...event,
      signature: { ...event.signature, transmission_sig: 'wrong' },
    }),
    'a modified body': (event) => ({ ...event, body: event.body.replace('3.99', '0.01') }),
    'a body that is not JSON': (event) => ({ ...event, body: `${event.body},"extra":1` }),
  };
  for (const [description, modifyEvent] of Object.entries(INVALID_EVENTS)) {
    test(`rejects an event with ${description}`, async () => {
      const { user, paymentEvent } = await createUnreportedPurchase();

      const status = await webhooks.deliverEvent(modifyEvent(paymentEvent));

      assert.equal(status, 400);
      assert.equal((await fetchBillingSummary(user)).plan, 'free');
    });
  }

  test('returns 502 for redelivery when verification is unavailable', async () => {
    const { user, paymentEvent } = await createUnreportedPurchase();
    payPal.setFault({ status: 500, pathPattern: /verify/ });

    const status = await webhooks.deliverEvent(paymentEvent);

    assert.equal(status, 502);
    assert.equal((await fetchBillingSummary(user)).plan, 'free');
  });

  test('acknowledges an event of an unknown subscription', async () => {
    webhooks.isPaused = true;
    await webhooks.publishEvent('BILLING.SUBSCRIPTION.ACTIVATED', 'subscription', {
      id: 'I-OTHER',
    });

    const status = await webhooks.deliverEvent(webhooks.events.at(-1));

    assert.equal(status, 204);
  });
});

describe('reconciliation', () => {
  test('applies a purchase whose webhooks were lost', async () => {
    const { user } = await createUnreportedPurchase();

    await reconcileSubscriptions(context);

    assert.equal((await fetchBillingSummary(user)).plan, 'pro');
  });

  test('applies a failed renewal whose webhook was lost', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    webhooks.isPaused = true;
    server.clock.setTime(user.paidUntil);
    await subscriptions.failPayment(user.subscriptionId);

    await reconcileSubscriptions(context);

    assert.equal((await fetchBillingSummary(user)).planStatus, 'past_due');
  });

  test('retries the cancellation of a replaced subscription', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    server.clock.setTime(user.paidUntil);
    await subscriptions.failPayment(user.subscriptionId);
    payPal.setFault({ status: 500, pathPattern: /cancel/ });
    await purchasePlan(server, user, 'pro');
    payPal.setFault(null);

    await reconcileSubscriptions(context);

    assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED', 'ACTIVE']);
  });

  test('discards an unapproved subscription that PayPal no longer has', async () => {
    const user = await createUserFixture(server);
    await insertSubscription(server.pool, {
      id: 'I-MISSING',
      userId: user.id,
      plan: 'pro',
      isStartDeferred: false,
    });

    await reconcileSubscriptions(context);

    assert.equal((await findSubscription(server.pool, 'I-MISSING')).stage, 'discarded');
  });
});

describe('account deletion', () => {
  test('cancels a subscription whose webhooks have not arrived', async () => {
    const { user } = await createUnreportedPurchase();

    await cancelSubscriptionForAccountDeletion(context, user.id);

    assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED']);
  });

  test('cancels a subscription that is approved after the deletion', async () => {
    const user = await createUserFixture(server);
    const { approvalUrl } = await requestApproval(user, 'pro');
    await server.pool.query('DELETE FROM users WHERE id = $1', [user.id]);

    await payPal.grantApproval(approvalUrl);

    assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED']);
  });
});
