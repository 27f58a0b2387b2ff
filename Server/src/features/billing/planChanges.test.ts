import assert from 'node:assert/strict';
import { test } from 'node:test';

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

const server = await setUpTestServer();
const { payPal } = server;

test('starts a paid Business period on an upgrade', async () => {
  server.clock.setTime('2027-03-01T12:00:00Z');
  const user = await createSubscriberFixture(server, 'pro');
  server.clock.setTime('2027-03-20T12:00:00Z');

  await purchasePlan(server, user, 'business');

  await assertBillingSummary(user, { plan: 'business', paidUntil: '2027-04-20T12:00:00.000Z' });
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

  await assertBillingSummary(user, {
    plan: 'pro',
    planStatus: 'active',
    paidUntil: user.paidUntil,
  });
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

  await assertBillingSummary(user, { plan: 'business', scheduledPlan: 'pro' });
});

test('applies a downgrade with the next payment', async () => {
  const user = await createSubscriberFixture(server, 'business');
  await purchasePlan(server, user, 'pro');
  server.clock.setTime(user.paidUntil);

  await payPal.subscriptions.collectPayment(user.subscriptionId);

  await assertBillingSummary(user, { plan: 'pro', scheduledPlan: null });
});

test('withdraws a downgrade without a new payment', async () => {
  const user = await createSubscriberFixture(server, 'business');
  await purchasePlan(server, user, 'pro');

  await purchasePlan(server, user, 'business');

  await assertBillingSummary(user, { plan: 'business', scheduledPlan: null });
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

  await assertBillingSummary(user, { plan: 'pro', planStatus: 'active' });
  assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED', 'ACTIVE']);
});
