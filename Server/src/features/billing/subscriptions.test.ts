import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, test } from 'node:test';

import { restoreFakeSubscriptions } from '@tapsake/dev/seed/restoreFakeSubscriptions';
import {
  assertBillingSummary,
  createSubscriberFixture,
  listPayPalStatuses,
  postApproval,
  purchasePlan,
  requestApproval,
} from '@tapsake/dev/testing/billingFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { createPayPalClient } from '../../services/paypal/PayPalClient.ts';

const server = await setUpTestServer();
const { payPal } = server;
server.context.logger.level = 'silent';
afterEach(() => payPal.setFault(null));

describe('purchase', () => {
  test('lists the prices that PayPal charges', async () => {
    const user = await createUserFixture(server);

    const response = await user.client.get('/api/billing/prices');

    assert.deepEqual(response.data, {
      pro: { amount: '3.99', currency: 'USD', isTaxAdded: false },
      business: { amount: '19.0', currency: 'USD', isTaxAdded: false },
    });
  });

  test('grants the plan for one calendar month from the payment', async () => {
    server.clock.setTime('2027-01-31T12:00:00Z');
    const user = await createUserFixture(server);

    await purchasePlan(server, user, 'pro');

    await assertBillingSummary(user, {
      plan: 'pro',
      planStatus: 'active',
      paidUntil: '2027-02-28T12:00:00.000Z',
    });
  });

  test('grants nothing for a visit to the return page', async () => {
    const user = await createUserFixture(server);
    const { returnUrl, subscriptionId } = await requestApproval(user, 'pro');

    const response = await user.client.get(`${returnUrl}?subscription_id=${subscriptionId}`);

    assert.equal(response.status, 200);
    await assertBillingSummary(user, { plan: 'free' });
  });

  test('grants nothing while an ACTIVE subscription has no payment', async () => {
    const user = await createUserFixture(server);
    const { subscriptionId } = await requestApproval(user, 'pro');
    payPal.subscriptions.requireSubscription(subscriptionId).status = 'ACTIVE';

    const response = await user.client.post('/api/billing/sync');

    assert.equal(response.data.plan, 'free');
  });

  test('rejects a second purchase while the first payment is in progress', async () => {
    const user = await createUserFixture(server);
    const { subscriptionId } = await requestApproval(user, 'pro');
    payPal.subscriptions.requireSubscription(subscriptionId).status = 'ACTIVE';

    const response = await postApproval(user, 'business');

    assert.equal(response.data.error.code, 'PAYMENT_IN_PROGRESS');
    assert.deepEqual(listPayPalStatuses(server, user), ['ACTIVE']);
  });

  test('cancels a subscription whose first payment is declined', async () => {
    const user = await createUserFixture(server);
    const { approvalUrl } = await requestApproval(user, 'pro');

    await payPal.grantApproval(approvalUrl, { isPaymentDeclined: true });

    assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED']);
    await assertBillingSummary(user, { plan: 'free', planStatus: 'active' });
  });

  test('creates one subscription for a repeated request id', async () => {
    const user = await createUserFixture(server);
    const id = randomUUID();
    const firstResponse = await postApproval(user, 'pro', id);

    const secondResponse = await postApproval(user, 'pro', id);

    assert.deepEqual(secondResponse.data, firstResponse.data);
    assert.deepEqual(listPayPalStatuses(server, user), ['APPROVAL_PENDING']);
  });

  test('returns 404 for the subscription of another user', async () => {
    const { subscriptionId } = await createSubscriberFixture(server, 'pro');
    const otherUser = await createUserFixture(server);

    const response = await otherUser.client.get(`/api/billing/subscriptions/${subscriptionId}`);

    assert.equal(response.status, 404);
  });
});

describe('cancellation', () => {
  test('stops billing and keeps the plan for the paid period', async () => {
    const user = await createSubscriberFixture(server, 'pro');

    const response = await user.client.delete('/api/billing/subscription');

    assert.partialDeepStrictEqual(response.data, {
      plan: 'pro',
      planStatus: 'cancelled',
      paidUntil: user.paidUntil,
      isPlanLapsed: false,
    });
    assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED']);
  });

  test('is idempotent', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    await user.client.delete('/api/billing/subscription');

    const response = await user.client.delete('/api/billing/subscription');

    assert.equal(response.data.planStatus, 'cancelled');
  });

  test('defers the first payment of a new subscription to the end of the paid period', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    await user.client.delete('/api/billing/subscription');

    const subscriptionId = await purchasePlan(server, user, 'pro');

    const { startAt } = payPal.subscriptions.requireSubscription(subscriptionId);
    assert.equal(startAt.toISOString(), user.paidUntil);
    await assertBillingSummary(user, { planStatus: 'active', paidUntil: user.paidUntil });
  });

  test('works for a seeded user', async () => {
    const user = await createUserFixture(server, { plan: 'pro' });
    await restoreFakeSubscriptions(server);

    const response = await user.client.delete('/api/billing/subscription');

    assert.partialDeepStrictEqual(response.data, { planStatus: 'cancelled', isPlanLapsed: false });
  });
});

describe('PayPal failure', () => {
  test('a timeout leaves the plan unchanged and asks for a retry', async (testContext) => {
    const user = await createUserFixture(server);
    const payPalClient = createPayPalClient({ ...payPal.settings, timeoutMs: 20 });
    testContext.mock.property(server.context, 'payPalClient', payPalClient);
    payPal.setFault({ delayMs: 60_000 });

    const response = await postApproval(user, 'pro');

    assert.match(response.data.error.message, /Please try again/);
    await assertBillingSummary(user, { plan: 'free' });
  });

  test('a rejected downgrade leaves the plan unchanged', async () => {
    const user = await createSubscriberFixture(server, 'business');
    payPal.setFault({ status: 422, pathPattern: /revise/ });

    const response = await postApproval(user, 'pro');

    assert.equal(response.data.error.code, 'PAYPAL_UNAVAILABLE');
    await assertBillingSummary(user, { plan: 'business', scheduledPlan: null });
  });

  test('a rejected cancellation leaves the plan active', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    payPal.setFault({ status: 500, pathPattern: /cancel/ });

    const response = await user.client.delete('/api/billing/subscription');

    assert.equal(response.data.error.code, 'PAYPAL_UNAVAILABLE');
    await assertBillingSummary(user, { planStatus: 'active' });
  });
});
