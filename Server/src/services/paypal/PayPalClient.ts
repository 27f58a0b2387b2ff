import type { IncomingHttpHeaders } from 'node:http';

import { z } from 'zod';

import { type PaidPlan, paidPlanSchema } from '@tapsake/data/billing/planRules';

import { createPayPalTransport, type PayPalTransportSettings } from './createPayPalTransport.ts';
import { PayPalError } from './PayPalError.ts';
import {
  createResponseSchema,
  type PayPalSubscriptionStatus,
  planResponseSchema,
  reviseResponseSchema,
  subscriptionResponseSchema,
  verificationResponseSchema,
} from './responseSchemas.ts';

const SUBSCRIPTIONS_PATH = '/v1/billing/subscriptions';

export type PayPalSettings = PayPalTransportSettings & {
  webhookId: string;
  planIds: Record<PaidPlan, string>;
};

export type PayPalSubscription = {
  plan: PaidPlan;
  status: PayPalSubscriptionStatus;
  lastPaymentAt: string | null;
  hasFailedPayment: boolean;
};

export type PayPalApprovalRequest = {
  plan: PaidPlan;
  requestId: string;
  returnUrl: string;
  cancelUrl: string;
};

export type PayPalClient = ReturnType<typeof createPayPalClient>;

/** PayPal's Subscriptions and Webhooks APIs. Every method rejects with a `PayPalError`. */
export function createPayPalClient(settings: PayPalSettings) {
  const sendRequest = createPayPalTransport(settings);

  function buildApprovalFields({ plan, returnUrl, cancelUrl }: PayPalApprovalRequest) {
    return {
      plan_id: settings.planIds[plan],
      application_context: {
        brand_name: 'Tapsake',
        shipping_preference: 'NO_SHIPPING',
        user_action: 'SUBSCRIBE_NOW',
        return_url: returnUrl,
        cancel_url: cancelUrl,
      },
    };
  }

  /** Billing starts on approval, or at `startAt` when it is given. */
  function createSubscription(
    request: PayPalApprovalRequest & { userId: string; startAt?: string },
  ) {
    const body = JSON.stringify({
      ...buildApprovalFields(request),
      custom_id: request.userId,
      start_time: request.startAt,
    });
    return sendRequest(
      { method: 'POST', path: SUBSCRIPTIONS_PATH, body, requestId: request.requestId },
      createResponseSchema,
    );
  }

  /** Once approved, the new price applies from the next billing cycle, without proration. */
  function reviseSubscription(subscriptionId: string, request: PayPalApprovalRequest) {
    const path = `${SUBSCRIPTIONS_PATH}/${subscriptionId}/revise`;
    const body = JSON.stringify(buildApprovalFields(request));
    return sendRequest(
      { method: 'POST', path, body, requestId: request.requestId },
      reviseResponseSchema,
    );
  }

  async function getSubscription(subscriptionId: string): Promise<PayPalSubscription> {
    const path = `${SUBSCRIPTIONS_PATH}/${subscriptionId}`;
    const subscription = await sendRequest({ method: 'GET', path }, subscriptionResponseSchema);
    const plan = paidPlanSchema.options.find(
      (paidPlan) => settings.planIds[paidPlan] === subscription.plan_id,
    );
    if (!plan) throw new PayPalError(`plan_id ${subscription.plan_id} is not in planIds`);

    return {
      plan,
      status: subscription.status,
      lastPaymentAt: subscription.billing_info?.last_payment?.time ?? null,
      hasFailedPayment: (subscription.billing_info?.failed_payments_count ?? 0) > 0,
    };
  }

  /** Also succeeds when the subscription is already cancelled or expired. */
  async function cancelSubscription(subscriptionId: string, reason: string) {
    const path = `${SUBSCRIPTIONS_PATH}/${subscriptionId}/cancel`;
    try {
      await sendRequest({ method: 'POST', path, body: JSON.stringify({ reason }) }, z.undefined());
    } catch (error) {
      const isStatusInvalid =
        error instanceof PayPalError && error.issue === 'SUBSCRIPTION_STATUS_INVALID';
      if (!isStatusInvalid) throw error;

      const { status } = await getSubscription(subscriptionId);
      if (status !== 'CANCELLED' && status !== 'EXPIRED') throw error;
    }
  }

  async function getMonthlyPrice(plan: PaidPlan) {
    const path = `/v1/billing/plans/${settings.planIds[plan]}`;
    const { billing_cycles, taxes } = await sendRequest(
      { method: 'GET', path },
      planResponseSchema,
    );
    const price = billing_cycles[0].pricing_scheme.fixed_price;
    return {
      amount: price.value,
      currency: price.currency_code,
      isTaxAdded: taxes !== undefined && !taxes.inclusive && taxes.percentage > 0,
    };
  }

  /** `rawBody` must be one valid JSON document, because it is embedded in the request. */
  async function verifyWebhook(headers: IncomingHttpHeaders, rawBody: string) {
    const signatureFields = {
      auth_algo: headers['paypal-auth-algo'],
      cert_url: headers['paypal-cert-url'],
      transmission_id: headers['paypal-transmission-id'],
      transmission_sig: headers['paypal-transmission-sig'],
      transmission_time: headers['paypal-transmission-time'],
      webhook_id: settings.webhookId,
    };
    if (Object.values(signatureFields).some((value) => !value)) return false;

    // The signature covers the exact bytes, which parsing and serializing again could change.
    const body = `${JSON.stringify(signatureFields).slice(0, -1)},"webhook_event":${rawBody}}`;
    const verification = await sendRequest(
      { method: 'POST', path: '/v1/notifications/verify-webhook-signature', body },
      verificationResponseSchema,
    );
    return verification.verification_status === 'SUCCESS';
  }

  return {
    createSubscription,
    reviseSubscription,
    getSubscription,
    cancelSubscription,
    getMonthlyPrice,
    verifyWebhook,
  };
}
