import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import express, { Router } from 'express';
import { z } from 'zod';

import { type FakeErrorStatus, FakePayPalError } from './FakePayPalError.ts';
import { FAKE_MERCHANT } from './merchantAccount.ts';

const TOKEN_LIFETIME_SECONDS = 32_400;
const BASIC_CREDENTIALS = `Basic ${btoa(`${FAKE_MERCHANT.clientId}:${FAKE_MERCHANT.clientSecret}`)}`;

const tokenRequestSchema = z.object({ grant_type: z.literal('client_credentials') });

/** Delays or rejects the API requests whose path matches `pathPattern`, by default all of them. */
export type Fault = { delayMs?: number; status?: FakeErrorStatus; pathPattern?: RegExp };

export type AccessState = { accessTokens: Set<string>; fault: Fault | null };

/** Runs before every API route: fault injection, the token endpoint and bearer authentication. */
export function createAccessRouter(state: AccessState) {
  const router = Router();

  router.use(async (request, _response, next) => {
    const { fault } = state;
    if (fault && (fault.pathPattern?.test(request.path) ?? true)) {
      await setTimeout(fault.delayMs ?? 0, undefined, { ref: false });
      if (request.socket.destroyed) return;
      if (fault.status) throw new FakePayPalError(fault.status);
    }
    next();
  });

  router.post('/oauth2/token', express.urlencoded(), (request, response) => {
    if (request.get('Authorization') !== BASIC_CREDENTIALS) throw new FakePayPalError(401);
    tokenRequestSchema.parse(request.body);

    const token = randomUUID();
    state.accessTokens.add(token);
    response.json({
      access_token: token,
      token_type: 'Bearer',
      expires_in: TOKEN_LIFETIME_SECONDS,
    });
  });

  router.use((request, _response, next) => {
    const token = request.get('Authorization')?.replace('Bearer ', '');
    if (!token || !state.accessTokens.has(token)) throw new FakePayPalError(401);
    next();
  });

  return router;
}
