import type { IncomingHttpHeaders } from 'node:http';

import { z } from 'zod';

import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import { syncSubscription } from './syncSubscription.ts';

const webhookEventSchema = z.object({
  event_type: z.string(),
  resource: z.object({ id: z.string().optional(), billing_agreement_id: z.string().optional() }),
});

function parseWebhookEvent(rawBody: string) {
  try {
    return webhookEventSchema.parse(JSON.parse(rawBody));
  } catch (cause) {
    throw new RequestError('INVALID_REQUEST', undefined, { cause });
  }
}

/**
 * An event only names the subscription to fetch. Its content is never applied, so repeated and
 * reordered events have the same result.
 */
export async function processWebhook(
  context: ServerContext,
  headers: IncomingHttpHeaders,
  rawBody: string,
): Promise<void> {
  const { event_type: eventType, resource } = parseWebhookEvent(rawBody);
  const isVerified = await context.payPalClient.verifyWebhook(headers, rawBody);
  if (!isVerified) throw new RequestError('WEBHOOK_UNVERIFIED');

  const subscriptionId = eventType.startsWith('BILLING.SUBSCRIPTION.')
    ? resource.id
    : resource.billing_agreement_id;
  if (subscriptionId) await syncSubscription(context, subscriptionId);
}
