import { createSubscriberFixture, purchasePlan } from '@tapsake/dev/testing/billingFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { requestTransfer } from '@tapsake/dev/testing/transferFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { getPayPalButton, openPlans, selectPlan } from '../support/billing.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureSaveStates } from './captureSaveStates.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';

test.afterEach(({ server }) => {
  server.payPal.setFault(null);
  server.payPal.webhooks.isPaused = false;
});

test('upgrade and approval', async ({ server, seed, openPhone }) => {
  await createItemFixture(server, { owner: seed.users.free, name: 'Keys', category: 'Keys' });
  const phone = await openPhone({ user: seed.users.free });
  await phone.getButton('Scan').click();
  await phone.tapTag();
  await captureWithText(phone, '$0', 'billing/upgrade');

  await phone.getButton('Get Pro with PayPal').click();
  await expect(getPayPalButton(phone, 'Agree and subscribe')).toBeVisible();
  await captureScreen(phone.page, 'billing/approval');

  await getPayPalButton(phone, 'Use a declined card').click();
  await captureWithText(phone, 'Payment declined', 'billing/approval-declined');

  server.payPal.webhooks.isPaused = true;
  await phone.getButton('Try again').click();
  await phone.getButton('Get Pro with PayPal').click();
  await getPayPalButton(phone, 'Agree and subscribe').click();
  await captureWithText(phone, 'Waiting for PayPal', 'billing/approval-waiting');

  await captureSaveStates(phone, phone.getButton('Check now'), 'approval-check');
});

test('active and cancelled plan', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createSubscriberFixture(server, 'pro') });
  await openPlans(phone);
  await captureWithText(phone, '$0', 'billing/plans-active');

  await selectPlan(phone, 'Business');
  await captureScreen(phone.page, 'billing/plans-change');

  await phone.getButton('Cancel subscription').click();

  await phone.getButton('Cancel Pro').click();
  await expect(phone.getText(/^Pro ends on/)).toBeVisible();
  await phone.restartApp();
  await openPlans(phone);
  await expect(phone.getText('$0')).toBeVisible();
  await captureWithText(phone, /^Pro ends on/, 'billing/plans-cancelled');
});

test('scheduled downgrade', async ({ server, openPhone }) => {
  const user = await createSubscriberFixture(server, 'business');
  await purchasePlan(server, user, 'pro');
  const phone = await openPhone({ user });
  await openPlans(phone);
  await captureWithText(phone, '$0', 'billing/plans-downgraded');
});

test('failed payment', async ({ server, openPhone }) => {
  const paidUntil = new Date().toISOString();
  const user = await createUserFixture(server, { plan: 'pro', planStatus: 'past_due', paidUntil });
  const phone = await openPhone({ user });
  await openPlans(phone);
  await captureWithText(phone, '$0', 'billing/plans-payment-failed');
});

test('lapsed plan', async ({ server, openPhone }) => {
  const paidUntil = new Date().toISOString();
  const user = await createUserFixture(server, { plan: 'pro', planStatus: 'cancelled', paidUntil });
  const phone = await openPhone({ user });
  await phone.getButton('Link your first tag').click();
  await phone.tapTag();
  await selectPlan(phone, 'Free');
  await captureWithText(phone, '$0', 'billing/upgrade-lapsed');

  await captureSaveStates(phone, phone.getButton('Continue with Free'), 'free-plan');
});

test('upgrade for organizations', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server) });
  await phone.openTab('Organization');
  await phone.getButton('Upgrade to Business').click();
  await captureWithText(phone, '$0', 'billing/upgrade-organizations');
});

test('PayPal unavailable', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server) });
  server.payPal.setFault({ status: 500 });
  await openPlans(phone);
  await captureWithText(phone, 'Try again', 'billing/plans-prices-error');

  server.payPal.setFault({ status: 500, pathPattern: /subscriptions/ });
  await phone.getButton('Try again').click();
  await phone.getButton('Get Pro with PayPal').click();
  await captureWithText(phone, /Please try again/, 'billing/plans-purchase-error');
});

test('approval page that fails to load', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server) });
  await openPlans(phone);
  await phone.page.route('**/api/billing/approvals', async (route) => {
    await phone.updateSettings({ network: 'offline' });
    await route.fallback();
  });
  await phone.getButton('Get Pro with PayPal').click();
  await captureWithText(phone, 'Couldn’t open PayPal', 'billing/approval-load-failed');
});

test('transfer at the tag limit', async ({ server, seed: { users, items }, openPhone }) => {
  await createItemFixture(server, { owner: users.free, name: 'Keys', category: 'Keys' });
  await requestTransfer(users.pro, items.laptop, users.free.email);
  await server.waitForJobs();
  const phone = await openPhone({ user: users.free });
  await phone.getButton('Accept').click();
  await captureWithText(phone, '$0', 'billing/upgrade-transfer');
});
