import { randomBytes } from 'node:crypto';

import dayjs from 'dayjs';

import type { PayPalSubscriptionStatus } from '@tapsake/server/services/paypal/responseSchemas';

import { FakePayPalError } from './FakePayPalError.ts';
import type { FakeWebhookSender } from './FakeWebhookSender.ts';
import type { FakePlan } from './merchantAccount.ts';

const PAYMENT_FAILURE_THRESHOLD = 3;

type FakeSubscription = {
  id: string;
  plan: FakePlan;
  status: PayPalSubscriptionStatus;
  customId?: string;
  startAt?: Date;
  lastPayment?: { amount: FakePlan['price']; time: Date };
  failedPaymentCount: number;
};

type Approval = { subscriptionId: string; plan: FakePlan; returnUrl: string; cancelUrl: string };

function generateId(prefix: string) {
  return `${prefix}-${randomBytes(6).toString('hex').toUpperCase()}`;
}

/** The subscription state machine. Each transition resolves after its webhooks are delivered. */
export class FakeSubscriptions {
  readonly #subscriptions = new Map<string, FakeSubscription>();
  readonly #approvals = new Map<string, Approval>();
  readonly #webhooks: FakeWebhookSender;
  readonly #getCurrentTime: () => Date;

  constructor(webhooks: FakeWebhookSender, getCurrentTime: () => Date) {
    this.#webhooks = webhooks;
    this.#getCurrentTime = getCurrentTime;
  }

  addSubscription(fields: Partial<FakeSubscription> & { plan: FakePlan }) {
    const subscription: FakeSubscription = {
      id: generateId('I'),
      status: 'APPROVAL_PENDING',
      failedPaymentCount: 0,
      ...fields,
    };
    this.#subscriptions.set(subscription.id, subscription);
    return subscription;
  }

  listSubscriptions(customId: string) {
    return [...this.#subscriptions.values()].filter((entry) => entry.customId === customId);
  }

  requireSubscription(subscriptionId: string, allowedStatuses?: PayPalSubscriptionStatus[]) {
    const subscription = this.#subscriptions.get(subscriptionId);
    if (!subscription) throw new FakePayPalError(404, 'INVALID_RESOURCE_ID');
    if (allowedStatuses && !allowedStatuses.includes(subscription.status)) {
      throw new FakePayPalError(422, 'SUBSCRIPTION_STATUS_INVALID');
    }
    return subscription;
  }

  serializeSubscription(subscriptionId: string) {
    const { id, plan, status, customId, startAt, lastPayment, failedPaymentCount } =
      this.requireSubscription(subscriptionId);
    const nextBillingAt = lastPayment ? dayjs(lastPayment.time).add(1, 'month') : startAt;
    const billingInfo = {
      outstanding_balance: failedPaymentCount > 0 ? plan.price : { ...plan.price, value: '0.0' },
      last_payment: lastPayment,
      next_billing_time: status === 'ACTIVE' ? nextBillingAt : undefined,
      failed_payments_count: failedPaymentCount,
    };
    return {
      id,
      plan_id: plan.id,
      status,
      custom_id: customId,
      start_time: startAt,
      billing_info: status === 'APPROVAL_PENDING' ? undefined : billingInfo,
    };
  }

  /** Returns the token of the approval page. */
  addApproval(approval: Approval) {
    const token = generateId('BA');
    this.#approvals.set(token, approval);
    return token;
  }

  requireApproval(token: string) {
    const approval = this.#approvals.get(token);
    if (!approval) throw new FakePayPalError(404, 'INVALID_RESOURCE_ID');
    return approval;
  }

  /** The buyer's consent: activates a new subscription, or applies a revision to an active one. */
  async grantApproval(token: string, { isPaymentDeclined = false } = {}) {
    const { subscriptionId, plan } = this.requireApproval(token);
    const subscription = this.requireSubscription(subscriptionId, ['APPROVAL_PENDING', 'ACTIVE']);
    this.#approvals.delete(token);

    if (subscription.status === 'ACTIVE') {
      subscription.plan = plan;
      await this.#publishChange('UPDATED', subscriptionId);
      return;
    }
    subscription.status = 'ACTIVE';
    await this.#publishChange('ACTIVATED', subscriptionId);
    const isDeferred =
      subscription.startAt !== undefined && subscription.startAt > this.#getCurrentTime();
    const isCancelledByReceiver = this.requireSubscription(subscriptionId).status === 'CANCELLED';
    if (isDeferred || isCancelledByReceiver) return;

    await (isPaymentDeclined
      ? this.failPayment(subscriptionId)
      : this.collectPayment(subscriptionId));
  }

  /** A successful first payment, renewal or retry. */
  async collectPayment(subscriptionId: string) {
    const subscription = this.requireSubscription(subscriptionId, ['ACTIVE']);
    const { price } = subscription.plan;
    subscription.lastPayment = { amount: price, time: this.#getCurrentTime() };
    subscription.failedPaymentCount = 0;
    await this.#webhooks.publishEvent('PAYMENT.SALE.COMPLETED', 'sale', {
      id: generateId('SALE'),
      state: 'completed',
      amount: { total: price.value, currency: price.currency_code },
      billing_agreement_id: subscriptionId,
    });
  }

  async failPayment(subscriptionId: string) {
    const subscription = this.requireSubscription(subscriptionId, ['ACTIVE']);
    subscription.failedPaymentCount += 1;
    await this.#publishChange('PAYMENT.FAILED', subscriptionId);
    if (subscription.failedPaymentCount < PAYMENT_FAILURE_THRESHOLD) return;

    subscription.status = 'SUSPENDED';
    await this.#publishChange('SUSPENDED', subscriptionId);
  }

  async cancelSubscription(subscriptionId: string) {
    this.requireSubscription(subscriptionId, ['ACTIVE', 'SUSPENDED']).status = 'CANCELLED';
    await this.#publishChange('CANCELLED', subscriptionId);
  }

  #publishChange(eventSuffix: string, subscriptionId: string) {
    const resource = this.serializeSubscription(subscriptionId);
    return this.#webhooks.publishEvent(
      `BILLING.SUBSCRIPTION.${eventSuffix}`,
      'subscription',
      resource,
    );
  }
}
