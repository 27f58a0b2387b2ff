import express, { type Request, Router } from 'express';
import { z } from 'zod';

import { FakePayPalError } from './FakePayPalError.ts';
import type { FakeSubscriptions } from './FakeSubscriptions.ts';
import type { FakeWebhookSender } from './FakeWebhookSender.ts';
import { findFakePlan } from './merchantAccount.ts';

const reviseRequestSchema = z.object({
  plan_id: z.string().regex(/^P-[A-Z0-9]{24}$/),
  application_context: z.object({ return_url: z.url(), cancel_url: z.url() }),
});

const createRequestSchema = reviseRequestSchema.extend({
  custom_id: z.string().min(1).max(127).optional(),
  start_time: z.iso.datetime().pipe(z.coerce.date()).optional(),
});

const cancelRequestSchema = z.object({ reason: z.string().min(1).max(128) });

function requirePlan(planId: string) {
  const plan = findFakePlan(planId);
  if (!plan) throw new FakePayPalError(404, 'INVALID_RESOURCE_ID');
  return plan;
}

/** The operations of Subscriptions v1 and Webhooks v1 that the server calls. */
export function createApiRouter(
  subscriptions: FakeSubscriptions,
  webhooks: FakeWebhookSender,
  getCurrentTime: () => Date,
) {
  const router = Router();
  const responsesByRequestId = new Map<string, object>();

  function createApprovalLinks(request: Request, subscriptionId: string) {
    const { plan_id, application_context } = reviseRequestSchema.parse(request.body);
    const token = subscriptions.addApproval({
      subscriptionId,
      plan: requirePlan(plan_id),
      returnUrl: application_context.return_url,
      cancelUrl: application_context.cancel_url,
    });
    return [{ rel: 'approve', method: 'GET', href: `http://${request.host}/approvals/${token}` }];
  }

  router.use('/billing', express.json());

  router.get('/billing/plans/:planId', (request, response) => {
    const { id, name, price } = requirePlan(request.params.planId);
    const billingCycle = {
      tenure_type: 'REGULAR',
      sequence: 1,
      total_cycles: 0,
      frequency: { interval_unit: 'MONTH', interval_count: 1 },
      pricing_scheme: { fixed_price: price },
    };
    response.json({ id, name, status: 'ACTIVE', billing_cycles: [billingCycle] });
  });

  router.post('/billing/subscriptions', (request, response) => {
    const requestId = request.get('PayPal-Request-Id');
    if (requestId && responsesByRequestId.has(requestId)) {
      response.json(responsesByRequestId.get(requestId));
      return;
    }
    const body = createRequestSchema.parse(request.body);
    if (body.start_time && body.start_time <= getCurrentTime()) {
      throw new FakePayPalError(400, 'INVALID_PARAMETER_VALUE');
    }
    const { id, status } = subscriptions.addSubscription({
      plan: requirePlan(body.plan_id),
      customId: body.custom_id,
      startAt: body.start_time,
    });
    const created = { id, status, links: createApprovalLinks(request, id) };
    if (requestId) responsesByRequestId.set(requestId, created);
    response.status(201).json(created);
  });

  router.get('/billing/subscriptions/:id', (request, response) => {
    response.json(subscriptions.serializeSubscription(request.params.id));
  });

  router.post('/billing/subscriptions/:id/revise', (request, response) => {
    const { id } = subscriptions.requireSubscription(request.params.id, ['ACTIVE']);
    response.json({ links: createApprovalLinks(request, id) });
  });

  router.post('/billing/subscriptions/:id/cancel', (request, response) => {
    cancelRequestSchema.parse(request.body);
    const { id } = subscriptions.requireSubscription(request.params.id, ['ACTIVE', 'SUSPENDED']);
    // As at PayPal, the response neither waits for the webhook nor depends on its delivery.
    subscriptions.cancelSubscription(id).catch(() => undefined);
    response.sendStatus(204);
  });

  router.post(
    '/notifications/verify-webhook-signature',
    express.text({ type: 'application/json' }),
    (request, response) => {
      const isVerified = webhooks.verifySignature(z.string().parse(request.body));
      response.json({ verification_status: isVerified ? 'SUCCESS' : 'FAILURE' });
    },
  );

  return router;
}
