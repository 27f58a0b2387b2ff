import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { basename } from 'node:path';

import express, { type ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';

import { type AccessState, createAccessRouter, type Fault } from './createAccessRouter.ts';
import { createApiRouter } from './createApiRouter.ts';
import { createApprovalRouter } from './createApprovalRouter.ts';
import { FakePayPalError } from './FakePayPalError.ts';
import { FakeSubscriptions } from './FakeSubscriptions.ts';
import { FakeWebhookSender } from './FakeWebhookSender.ts';
import { FAKE_MERCHANT } from './merchantAccount.ts';

const sendErrorResponse: ErrorRequestHandler = (cause: unknown, _request, response, next) => {
  const error =
    cause instanceof ZodError ? new FakePayPalError(400, 'INVALID_PARAMETER_VALUE') : cause;
  if (error instanceof FakePayPalError) response.status(error.status).json(error);
  else next(error);
};

/** Starts a PayPal API on a loopback port. `getCurrentTime` dates its payments. */
export async function startFakePayPal({ getCurrentTime = () => new Date() } = {}) {
  const access: AccessState = { accessTokens: new Set(), fault: null };
  const webhooks = new FakeWebhookSender();
  const subscriptions = new FakeSubscriptions(webhooks, getCurrentTime);

  const server = express()
    .use(
      '/v1',
      createAccessRouter(access),
      createApiRouter(subscriptions, webhooks, getCurrentTime),
    )
    .use('/approvals', createApprovalRouter(subscriptions))
    .use(sendErrorResponse)
    .listen(0, '127.0.0.1');
  // Only the client closes an idle connection, so it never reuses one that is closing.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    /** The argument of `createPayPalClient`. */
    settings: { apiUrl: `http://127.0.0.1:${port}`, ...FAKE_MERCHANT },
    accessTokens: access.accessTokens,
    subscriptions,
    webhooks,
    setWebhookUrl(url: string) {
      webhooks.url = url;
    },
    /** Makes the API slow or rejecting; `null` restores it. */
    setFault(fault: Fault | null) {
      access.fault = fault;
    },
    /** Does what the buyer does on the page at `approvalUrl`. */
    grantApproval(approvalUrl: string, options?: { isPaymentDeclined: boolean }) {
      return subscriptions.grantApproval(basename(approvalUrl), options);
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
