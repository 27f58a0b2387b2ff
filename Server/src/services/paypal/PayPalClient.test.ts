import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';

import { startFakePayPal } from '@tapsake/dev/fakes/paypal/startFakePayPal';

import { createPayPalClient } from './PayPalClient.ts';

let fakePayPal;
let client;

beforeEach(async () => {
  fakePayPal = await startFakePayPal();
  client = createPayPalClient(fakePayPal.settings);
});

afterEach(() => fakePayPal.stop());

function buildApprovalRequest(overrides = {}) {
  return {
    plan: 'pro',
    userId: randomUUID(),
    requestId: randomUUID(),
    returnUrl: 'https://tapsake.example/billing/approved',
    cancelUrl: 'https://tapsake.example/billing/cancelled',
    ...overrides,
  };
}

async function createActiveSubscription() {
  const { subscriptionId, approvalUrl } = await client.createSubscription(buildApprovalRequest());
  await fakePayPal.grantApproval(approvalUrl);
  return subscriptionId;
}

async function createSignedEvent() {
  await createActiveSubscription();
  const [{ signature, body }] = fakePayPal.webhooks.events;
  const headers = {
    'paypal-auth-algo': signature.auth_algo,
    'paypal-cert-url': signature.cert_url,
    'paypal-transmission-id': signature.transmission_id,
    'paypal-transmission-sig': signature.transmission_sig,
    'paypal-transmission-time': signature.transmission_time,
  };
  return { headers, body };
}

test('reuses the access token', async () => {
  await client.getMonthlyPrice('pro');

  await client.getMonthlyPrice('business');

  assert.equal(fakePayPal.accessTokens.size, 1);
});

test('replaces a revoked access token', async () => {
  await client.getMonthlyPrice('pro');
  fakePayPal.accessTokens.clear();

  const price = await client.getMonthlyPrice('pro');

  assert.deepEqual(price, { amount: '3.99', currency: 'USD', isTaxAdded: false });
});

test('rejects with status 401 when clientSecret is wrong', async () => {
  const misconfiguredClient = createPayPalClient({ ...fakePayPal.settings, clientSecret: 'wrong' });

  const request = misconfiguredClient.getMonthlyPrice('pro');

  await assert.rejects(request, { name: 'PayPalError', status: 401 });
});

test('rejects when no response arrives within timeoutMs', async () => {
  fakePayPal.setFault({ delayMs: 60_000 });

  const request = createPayPalClient({ ...fakePayPal.settings, timeoutMs: 20 }).getMonthlyPrice(
    'pro',
  );

  await assert.rejects(request, (error) => error.cause.name === 'TimeoutError');
});

test('creates one subscription for a repeated requestId', async () => {
  const request = buildApprovalRequest();
  await client.createSubscription(request);

  await client.createSubscription(request);

  assert.equal(fakePayPal.subscriptions.listSubscriptions(request.userId).length, 1);
});

test('accepts the cancellation of a cancelled subscription', async () => {
  const subscriptionId = await createActiveSubscription();
  await client.cancelSubscription(subscriptionId, 'First request');

  const request = client.cancelSubscription(subscriptionId, 'Second request');

  await assert.doesNotReject(request);
});

test('rejects the cancellation of an unapproved subscription', async () => {
  const { subscriptionId } = await client.createSubscription(buildApprovalRequest());

  const request = client.cancelSubscription(subscriptionId, 'Test');

  await assert.rejects(request, { status: 422, issue: 'SUBSCRIPTION_STATUS_INVALID' });
});

test('verifies a webhook by its exact bytes', async () => {
  const { headers, body } = await createSignedEvent();

  const isVerified = await client.verifyWebhook(headers, body);

  assert.equal(isVerified, true);
});

test('does not verify a webhook with a modified body', async () => {
  const { headers, body } = await createSignedEvent();

  const isVerified = await client.verifyWebhook(headers, body.replace('ACTIVATED', 'CANCELLED'));

  assert.equal(isVerified, false);
});
