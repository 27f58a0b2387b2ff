import { includesPlan } from '@tapsake/data/billing/planRules';
import type { Approval, ApprovalRequest } from '@tapsake/data/billing/schemas';

import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import type { PayPalApprovalRequest } from '../../services/paypal/PayPalClient.ts';
import { getBillingSummary } from './getBillingSummary.ts';
import { insertSubscription, listOpenSubscriptions, type SubscriptionRow } from './queries.ts';
import { derivePlanStatus, isBillable } from './subscriptionRules.ts';
import { syncUserSubscriptions } from './syncSubscription.ts';

/** The first payment is due on approval, or at `startAt` when it is given. */
async function createSubscription(
  { pool, payPalClient }: ServerContext,
  userId: string,
  request: PayPalApprovalRequest,
  startAt?: string,
) {
  const approvalLink = await payPalClient.createSubscription({ ...request, userId, startAt });
  await insertSubscription(pool, {
    id: approvalLink.subscriptionId,
    userId,
    plan: request.plan,
    isStartDeferred: startAt !== undefined,
  });
  return approvalLink;
}

async function reviseSubscription(
  { payPalClient }: ServerContext,
  subscription: SubscriptionRow,
  request: PayPalApprovalRequest,
) {
  if (subscription.plan === request.plan) throw new RequestError('PLAN_ALREADY_ACTIVE');
  const { approvalUrl } = await payPalClient.reviseSubscription(subscription.id, request);
  return { subscriptionId: subscription.id, approvalUrl };
}

async function requestApprovalLink(
  context: ServerContext,
  userId: string,
  request: PayPalApprovalRequest,
) {
  const openSubscriptions = await listOpenSubscriptions(context.pool, userId);
  const billableSubscriptions = openSubscriptions.filter(isBillable);
  if (billableSubscriptions.some(({ stage }) => stage === 'pending')) {
    throw new RequestError('PAYMENT_IN_PROGRESS');
  }

  // PayPal does not prorate a revision, so an upgrade is a new subscription that is paid at once.
  const { paidUntil, ...entitlement } = await getBillingSummary(context, userId);
  if (!includesPlan(entitlement, request.plan)) return createSubscription(context, userId, request);

  const currentSubscription = billableSubscriptions.find(({ stage }) => stage === 'current');
  if (currentSubscription && derivePlanStatus(currentSubscription) === 'active') {
    return reviseSubscription(context, currentSubscription, request);
  }

  // A user who subscribes again after cancelling does not pay twice for the remaining days.
  const hasPaidDays = paidUntil !== null && new Date(paidUntil) > context.clock.getCurrentTime();
  return createSubscription(context, userId, request, hasPaidDays ? paidUntil : undefined);
}

/** Returns the PayPal page where the user approves `plan`. The plan changes only after that. */
export async function createApproval(
  context: ServerContext,
  userId: string,
  { id, plan }: ApprovalRequest,
): Promise<Approval> {
  await syncUserSubscriptions(context, userId);
  const returnUrl = `${context.config.publicUrl}/api/billing/approved`;
  const cancelUrl = `${context.config.publicUrl}/api/billing/cancelled`;
  const requestId = `${userId}-${plan}-${id}`;
  const approvalLink = await requestApprovalLink(context, userId, {
    plan,
    returnUrl,
    cancelUrl,
    requestId,
  });
  return { ...approvalLink, plan, returnUrl, cancelUrl };
}
