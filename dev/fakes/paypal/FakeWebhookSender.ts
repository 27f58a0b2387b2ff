import { randomBytes, randomUUID } from 'node:crypto';

import { FAKE_MERCHANT } from './merchantAccount.ts';

type Signature = Record<
  'auth_algo' | 'cert_url' | 'transmission_id' | 'transmission_sig' | 'transmission_time',
  string
>;

type WebhookEvent = { eventType: string; signature: Signature; body: string };

export class FakeWebhookSender {
  /** Every event in order of creation, delivered or not. Pass one to `deliverEvent` to replay it. */
  readonly events: WebhookEvent[] = [];
  url: string | undefined;
  /** While true, events are recorded but not delivered. */
  isPaused = false;

  async publishEvent(eventType: string, resourceType: 'subscription' | 'sale', resource: object) {
    const createdAt = new Date().toISOString();
    const payload = {
      id: `WH-${randomUUID().toUpperCase()}`,
      event_version: '1.0',
      create_time: createdAt,
      event_type: eventType,
      resource_type: resourceType,
      resource,
    };
    const event = {
      eventType,
      // Indented, so that a receiver that serializes the body again fails verification.
      body: JSON.stringify(payload, null, 1),
      signature: {
        auth_algo: 'SHA256withRSA',
        cert_url: 'https://paypal.invalid/v1/notifications/certs/CERT-FAKE',
        transmission_id: randomUUID(),
        transmission_sig: randomBytes(32).toString('hex'),
        transmission_time: createdAt,
      },
    };
    this.events.push(event);
    if (this.url && !this.isPaused) await this.deliverEvent(event);
  }

  /** Resolves to the receiver's HTTP status. */
  async deliverEvent({ signature, body }: WebhookEvent) {
    if (!this.url) throw new Error('Call setWebhookUrl before deliverEvent');

    const headers = new Headers({ 'Content-Type': 'application/json' });
    for (const [field, value] of Object.entries(signature)) {
      headers.set(`paypal-${field.replace('_', '-')}`, value);
    }
    const response = await fetch(this.url, { method: 'POST', headers, body });
    return response.status;
  }

  /** Succeeds only for the signature fields and the exact bytes of a published event. */
  verifySignature(rawRequestBody: string) {
    const request = JSON.parse(rawRequestBody) as Record<string, unknown>;
    const event = this.events.find(({ signature }) =>
      Object.entries(signature).every(([field, value]) => request[field] === value),
    );
    return (
      request.webhook_id === FAKE_MERCHANT.webhookId &&
      event !== undefined &&
      rawRequestBody.includes(event.body)
    );
  }
}
