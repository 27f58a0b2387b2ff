import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  approvalSchema,
  billingSummarySchema,
  planPricesSchema,
  subscriptionSchema,
} from '@tapsake/data/billing/schemas';

import { pressButton, pressDialogButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();

const FREE = {
  plan: 'free',
  planStatus: 'active',
  paidUntil: null,
  isPlanLapsed: false,
  scheduledPlan: null,
};
const PRO = { ...FREE, plan: 'pro', paidUntil: new Date('2027-06-11T12:00').toISOString() };
const BUSINESS = { ...PRO, plan: 'business' };
const CANCELLED = { ...PRO, planStatus: 'cancelled' };
const LAPSED = { ...CANCELLED, isPlanLapsed: true };
const PRICES = {
  pro: { amount: '3.9', currency: 'USD', isTaxAdded: false },
  business: { amount: '19.0', currency: 'USD', isTaxAdded: true },
};
const APPROVAL = {
  subscriptionId: 'I-TEST',
  plan: 'pro',
  approvalUrl: 'https://paypal.example/approve',
  returnUrl: 'https://tapsake.example/approved',
  cancelUrl: 'https://tapsake.example/cancelled',
};
const PAYPAL_ERROR = {
  status: 502,
  error: { code: 'PAYPAL_UNAVAILABLE', message: 'PayPal failed. Try again.' },
};

function stubSummary(body) {
  app.api.setResponse('GET', '/api/billing', { schema: billingSummarySchema, body });
}

function stubPrices() {
  app.api.setResponse('GET', '/api/billing/prices', { schema: planPricesSchema, body: PRICES });
}

function stubSubscription(stage, plan = 'pro') {
  app.api.setResponse('GET', '/api/billing/subscriptions/I-TEST', {
    schema: subscriptionSchema,
    body: { id: 'I-TEST', plan, stage },
  });
}

async function openPlans(summary = FREE, route = { name: 'Plans' }) {
  stubSummary(summary);
  await app.render({ route });
  await screen.findByText('$0');
}

function openUpgrade(reason, summary = FREE) {
  return openPlans(summary, { name: 'Upgrade', params: { reason } });
}

function selectPlan(planName) {
  return fireEvent.press(screen.getByText(planName));
}

async function openApprovalPage() {
  await openUpgrade('tagLimit');
  await pressButton('Get Pro with PayPal');
  return screen.findByTestId('web-page-view');
}

function redirectPage(page, url) {
  return act(() => page.props.shouldLoadUrl(`${url}?ba_token=BA-TEST`));
}

function expectUpgradeToClose() {
  return waitFor(() =>
    expect(screen.queryByText('Not now', { includeHiddenElements: true })).toBeNull(),
  );
}

beforeEach(() => {
  stubPrices();
  app.api.setResponse('POST', '/api/billing/approvals', { schema: approvalSchema, body: APPROVAL });
});

describe('Plans', () => {
  test('shows the prices from the server', async () => {
    await openPlans();

    expect(await screen.findByText('$3.90 a month')).toBeVisible();
    expect(screen.getByText('$19 a month plus tax')).toBeVisible();
  });

  test.each([
    ['an active', PRO, /Renews on 11 Jun 2027/],
    ['a cancelled', CANCELLED, 'Pro ends on 11 Jun 2027'],
    ['a lapsed', LAPSED, 'Pro ended on 11 Jun 2027'],
    ['an unpaid', { ...LAPSED, planStatus: 'past_due' }, /11 Jun 2027. Update your payment method/],
    ['a downgraded', { ...BUSINESS, scheduledPlan: 'pro' }, 'Business until 11 Jun 2027'],
  ])('shows the date of %s plan', async (_description, summary, expectedText) => {
    await openPlans(summary);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test.each([
    ['an upgrade', PRO, 'Business', /^\$19 a month plus tax from today/],
    ['a downgrade', BUSINESS, 'Pro', /^\$3.90 a month from 11 Jun 2027/],
    ['an early renewal', CANCELLED, 'Pro', 'Nothing to pay today. $3.90 a month from 11 Jun 2027.'],
  ])('states when %s is charged', async (_description, summary, planName, expectedText) => {
    await openPlans(summary);

    await selectPlan(planName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('loads the prices after "Try again"', async () => {
    app.api.setResponse('GET', '/api/billing/prices', PAYPAL_ERROR);
    stubSummary(FREE);
    await app.render({ route: { name: 'Plans' } });
    await screen.findByText(PAYPAL_ERROR.error.message);

    stubPrices();
    await pressButton('Try again');

    expect(await screen.findByText('$3.90 a month')).toBeVisible();
  });

  test('shows a retry message when PayPal rejects the purchase', async () => {
    app.api.setResponse('POST', '/api/billing/approvals', PAYPAL_ERROR);
    await openPlans();
    await selectPlan('Business');

    await pressButton('Get Business with PayPal');

    expect(await screen.findByRole('alert')).toHaveTextContent(PAYPAL_ERROR.error.message);
  });

  test('announces a rejected purchase to screen readers', async () => {
    app.api.setResponse('POST', '/api/billing/approvals', PAYPAL_ERROR);
    await openPlans();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Get Pro with PayPal');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        PAYPAL_ERROR.error.message,
      ),
    );
  });

  test('cancels the subscription after a confirmation', async () => {
    app.api.setResponse('DELETE', '/api/billing/subscription', {
      schema: billingSummarySchema,
      body: CANCELLED,
    });
    await openPlans(PRO);
    await pressButton('Cancel subscription');

    stubSummary(CANCELLED);
    await pressDialogButton('Cancel Pro');

    expect(await screen.findByText('Pro ends on 11 Jun 2027')).toBeVisible();
  });

  test('sends no cancellation when the confirmation is declined', async () => {
    await openPlans(PRO);
    await pressButton('Cancel subscription');

    await pressDialogButton('Keep it');

    expect(app.api.getRequests('DELETE', '/api/billing/subscription')).toHaveLength(0);
  });
});

describe('Upgrade', () => {
  test('selects Business for organizations', async () => {
    await openUpgrade('organizations');

    expect(await screen.findByRole('button', { name: 'Get Business with PayPal' })).toBeVisible();
  });

  test('closes when a lapsed user chooses Free', async () => {
    app.api.setResponse('PUT', '/api/billing/free-plan', {
      schema: billingSummarySchema,
      body: FREE,
    });
    await openUpgrade('planLapsed', LAPSED);
    await selectPlan('Free');

    await pressButton('Continue with Free');

    await expectUpgradeToClose();
  });
});

describe('PayPal approval', () => {
  test('closes the upgrade screen when the server confirms the plan', async () => {
    stubSubscription('current');
    const page = await openApprovalPage();

    await redirectPage(page, APPROVAL.returnUrl);

    await expectUpgradeToClose();
  });

  test.each([
    ['the payment', 'pending', 'pro'],
    ['the plan change', 'current', 'business'],
  ])('keeps polling while the server has not confirmed %s', async (_description, stage, plan) => {
    stubSubscription(stage, plan);
    const page = await openApprovalPage();

    await redirectPage(page, APPROVAL.returnUrl);

    await waitFor(() =>
      expect(
        app.api.getRequests('GET', '/api/billing/subscriptions/I-TEST').length,
      ).toBeGreaterThan(1),
    );
    expect(screen.getByText('Waiting for PayPal')).toBeVisible();
  });

  test('reports a declined payment', async () => {
    stubSubscription('discarded');
    const page = await openApprovalPage();

    await redirectPage(page, APPROVAL.returnUrl);

    expect(await screen.findByText('Payment declined')).toBeVisible();
  });

  test('returns to the plans when the user cancels at PayPal', async () => {
    const page = await openApprovalPage();

    await redirectPage(page, APPROVAL.cancelUrl);

    expect(page).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get Pro with PayPal' })).toBeEnabled();
  });

  test('loads the page again after a load error', async () => {
    await fireEvent(await openApprovalPage(), 'error');

    await pressButton('Try again');

    expect(screen.getByTestId('web-page-view')).toHaveProp('url', APPROVAL.approvalUrl);
  });
});
