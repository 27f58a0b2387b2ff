import type { Approval, ApprovalRequest } from '@tapsake/data/billing/schemas';

import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import type { PayPalApprovalRequest } from '../../services/paypal/PayPalClient.ts';
import {
  getPlanState,
  insertSubscription,
  listOpenSubscriptions,
  type SubscriptionRow,
} from './queries.ts';
import { derivePlanStatus, isBillable } from './subscriptionRules.ts';
import { syncUserSubscriptions } from './syncSubscription.ts';

async function createSubscription(
  { pool, clock, payPalClient }: ServerContext,
  userId: string,
  request: PayPalApprovalRequest,
) {
  // A user who subscribes again after cancelling does not pay twice for the remaining days.
  const { paidUntil } = await getPlanState(pool, userId);
  const isStartDeferred = paidUntil !== null && new Date(paidUntil) > clock.getCurrentTime();
  const startAt = isStartDeferred ? paidUntil : undefined;

  const created = await payPalClient.createSubscription({ ...request, userId, startAt });
  await insertSubscription(pool, {
    id: created.subscriptionId,
    userId,
    plan: request.plan,
    isStartDeferred,
  });
  return created;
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

/** Returns the PayPal page where the user approves `plan`. The plan changes only after that. */
export async function createApproval(
  context: ServerContext,
  userId: string,
  { id, plan }: ApprovalRequest,
): Promise<Approval> {
  await syncUserSubscriptions(context, userId);
  const billable = (await listOpenSubscriptions(context.pool, userId)).filter(isBillable);
  if (billable.some(({ stage }) => stage === 'pending')) {
    throw new RequestError('PAYMENT_IN_PROGRESS');
  }

  const returnUrl = `${context.config.publicUrl}/api/billing/approved`;
  const cancelUrl = `${context.config.publicUrl}/api/billing/cancelled`;
  const request = { plan, returnUrl, cancelUrl, requestId: `${userId}-${plan}-${id}` };
  const current = billable.find(({ stage }) => stage === 'current');
  const link =
    current && derivePlanStatus(current) === 'active'
      ? await reviseSubscription(context, current, request)
      : await createSubscription(context, userId, request);
  return { ...link, plan, returnUrl, cancelUrl };
}
