import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, test } from 'node:test';

import { restoreFakeSubscriptions } from '@tapsake/dev/seed/restoreFakeSubscriptions';
import {
  createSubscriberFixture,
  fetchBillingSummary,
  listPayPalStatuses,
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

function postApproval(user, plan, id = randomUUID()) {
  return user.client.post('/api/billing/approvals', { id, plan });
}

async function assertBilling(user, expected) {
  assert.partialDeepStrictEqual(await fetchBillingSummary(user), expected);
}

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

    await assertBilling(user, {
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
    await assertBilling(user, { plan: 'free' });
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
    await assertBilling(user, { plan: 'free', planStatus: 'active' });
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

describe('plan change', () => {
  test('starts a paid Business period on an upgrade', async () => {
    server.clock.setTime('2027-03-01T12:00:00Z');
    const user = await createSubscriberFixture(server, 'pro');
    server.clock.setTime('2027-03-20T12:00:00Z');

    await purchasePlan(server, user, 'business');

    await assertBilling(user, { plan: 'business', paidUntil: '2027-04-20T12:00:00.000Z' });
  });

  test('cancels Pro once an upgrade is paid', async () => {
    const user = await createSubscriberFixture(server, 'pro');

    await purchasePlan(server, user, 'business');

    assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED', 'ACTIVE']);
  });

  test('keeps Pro when the payment of an upgrade is declined', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    const { approvalUrl } = await requestApproval(user, 'business');

    await payPal.grantApproval(approvalUrl, { isPaymentDeclined: true });

    await assertBilling(user, { plan: 'pro', planStatus: 'active', paidUntil: user.paidUntil });
    assert.deepEqual(listPayPalStatuses(server, user), ['ACTIVE', 'CANCELLED']);
  });

  test('does not defer the payment of an upgrade from a cancelled plan', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    await user.client.delete('/api/billing/subscription');

    const subscriptionId = await purchasePlan(server, user, 'business');

    const { lastPayment } = payPal.subscriptions.requireSubscription(subscriptionId);
    assert.equal(lastPayment.amount.value, '19.0');
  });

  test('does not apply an unapproved upgrade', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    await requestApproval(user, 'business');

    const response = await user.client.post('/api/billing/sync');

    assert.equal(response.data.plan, 'pro');
  });

  test('keeps Business for the paid period after a downgrade', async () => {
    const user = await createSubscriberFixture(server, 'business');

    await purchasePlan(server, user, 'pro');

    await assertBilling(user, { plan: 'business', scheduledPlan: 'pro' });
  });

  test('applies a downgrade with the next payment', async () => {
    const user = await createSubscriberFixture(server, 'business');
    await purchasePlan(server, user, 'pro');
    server.clock.setTime(user.paidUntil);

    await payPal.subscriptions.collectPayment(user.subscriptionId);

    await assertBilling(user, { plan: 'pro', scheduledPlan: null });
  });

  test('withdraws a downgrade without a new payment', async () => {
    const user = await createSubscriberFixture(server, 'business');
    await purchasePlan(server, user, 'pro');

    await purchasePlan(server, user, 'business');

    await assertBilling(user, { plan: 'business', scheduledPlan: null });
    assert.deepEqual(listPayPalStatuses(server, user), ['ACTIVE']);
  });

  test('rejects the plan that is already billed', async () => {
    const user = await createSubscriberFixture(server, 'pro');

    const response = await postApproval(user, 'pro');

    assert.equal(response.data.error.code, 'PLAN_ALREADY_ACTIVE');
    assert.deepEqual(listPayPalStatuses(server, user), ['ACTIVE']);
  });

  test('leaves one subscription billing when two approvals race', async () => {
    const user = await createUserFixture(server);
    const approvals = [await requestApproval(user, 'pro'), await requestApproval(user, 'business')];

    await Promise.all(approvals.map(({ approvalUrl }) => payPal.grantApproval(approvalUrl)));

    assert.deepEqual(listPayPalStatuses(server, user).sort(), ['ACTIVE', 'CANCELLED']);
  });

  test('replaces a past-due subscription with a new purchase', async () => {
    const user = await createSubscriberFixture(server, 'business');
    server.clock.setTime(user.paidUntil);
    await payPal.subscriptions.failPayment(user.subscriptionId);

    await purchasePlan(server, user, 'pro');

    await assertBilling(user, { plan: 'pro', planStatus: 'active' });
    assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED', 'ACTIVE']);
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
    await assertBilling(user, { planStatus: 'active', paidUntil: user.paidUntil });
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
    await assertBilling(user, { plan: 'free' });
  });

  test('a rejected downgrade leaves the plan unchanged', async () => {
    const user = await createSubscriberFixture(server, 'business');
    payPal.setFault({ status: 422, pathPattern: /revise/ });

    const response = await postApproval(user, 'pro');

    assert.equal(response.data.error.code, 'PAYPAL_UNAVAILABLE');
    await assertBilling(user, { plan: 'business', scheduledPlan: null });
  });

  test('a rejected cancellation leaves the plan active', async () => {
    const user = await createSubscriberFixture(server, 'pro');
    payPal.setFault({ status: 500, pathPattern: /cancel/ });

    const response = await user.client.delete('/api/billing/subscription');

    assert.equal(response.data.error.code, 'PAYPAL_UNAVAILABLE');
    await assertBilling(user, { planStatus: 'active' });
  });
});
