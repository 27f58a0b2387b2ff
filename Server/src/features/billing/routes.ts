import type { Request, Router } from 'express';

import { approvalRequestSchema, subscriptionSchema } from '@tapsake/data/billing/schemas';
import { removeUnstorableCharacters } from '@tapsake/data/fields';

import type { ServerContext } from '../../context.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { sendNoticePage } from '../../web/sendPage.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { cancelSubscription } from './cancelSubscription.ts';
import { chooseFreePlan } from './chooseFreePlan.ts';
import { createApproval } from './createApproval.ts';
import { getBillingSummary } from './getBillingSummary.ts';
import { mapPayPalErrors } from './mapPayPalErrors.ts';
import { processWebhook } from './processWebhook.ts';
import { findSubscription } from './queries.ts';
import { syncUserSubscriptions } from './syncSubscription.ts';

/** Keeps one user from exhausting the request quota that all users share at PayPal. */
const PAYPAL_RATE_LIMIT: RateLimit = { name: 'payPal', maxCount: 100, windowSeconds: 600 };

export function registerBillingRoutes(router: Router, context: ServerContext): void {
  async function authenticateWithRateLimit(request: Request) {
    const user = await authenticateUser(context, request);
    await consumeRateLimit(context, PAYPAL_RATE_LIMIT, user.id);
    return user;
  }

  router.get('/billing', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await getBillingSummary(context, user.id));
  });

  router.get('/billing/prices', async (request, response) => {
    await authenticateWithRateLimit(request);
    const { getMonthlyPrice } = context.payPalClient;
    const prices = Promise.all([getMonthlyPrice('pro'), getMonthlyPrice('business')]);
    const [pro, business] = await mapPayPalErrors(
      context,
      prices,
      'We couldn’t get prices from PayPal.',
    );
    response.json({ pro, business });
  });

  router.post('/billing/approvals', async (request, response) => {
    const user = await authenticateWithRateLimit(request);
    const approval = createApproval(context, user.id, approvalRequestSchema.parse(request.body));
    response.status(201).json(await mapPayPalErrors(context, approval));
  });

  router.get('/billing/subscriptions/:subscriptionId', async (request, response) => {
    const user = await authenticateUser(context, request);
    const subscriptionId = removeUnstorableCharacters(request.params.subscriptionId);
    const subscription = await findSubscription(context.pool, subscriptionId);
    if (subscription?.userId !== user.id) throw new RequestError('NOT_FOUND');
    response.json(subscriptionSchema.parse(subscription));
  });

  router.post('/billing/sync', async (request, response) => {
    const user = await authenticateWithRateLimit(request);
    await mapPayPalErrors(context, syncUserSubscriptions(context, user.id));
    response.json(await getBillingSummary(context, user.id));
  });

  router.delete('/billing/subscription', async (request, response) => {
    const user = await authenticateWithRateLimit(request);
    await mapPayPalErrors(context, cancelSubscription(context, user.id, 'Cancelled in Tapsake'));
    response.json(await getBillingSummary(context, user.id));
  });

  router.put('/billing/free-plan', async (request, response) => {
    const user = await authenticateWithRateLimit(request);
    await mapPayPalErrors(context, chooseFreePlan(context, user.id));
    response.json(await getBillingSummary(context, user.id));
  });

  router.post('/billing/webhook', async (request, response) => {
    await mapPayPalErrors(context, processWebhook(context, request.headers, String(request.body)));
    response.sendStatus(204);
  });

  router.get('/billing/approved', (_request, response) => {
    sendNoticePage(response, {
      icon: 'check',
      tone: 'success',
      title: 'Return to Tapsake',
      message: 'Your plan updates in the app as soon as PayPal confirms it.',
    });
  });

  router.get('/billing/cancelled', (_request, response) => {
    sendNoticePage(response, {
      icon: 'tag',
      tone: 'neutral',
      title: 'Your plan hasn’t changed',
      message: 'Nothing was charged. You can return to Tapsake.',
    });
  });
}
