import type { z } from 'zod';

import { PayPalError } from './PayPalError.ts';
import { errorResponseSchema, tokenResponseSchema } from './responseSchemas.ts';

const DEFAULT_TIMEOUT_MS = 8_000;
const TOKEN_EXPIRY_MARGIN_MS = 60_000;

export type PayPalTransportSettings = {
  apiUrl: string;
  clientId: string;
  clientSecret: string;
  /** Covers one operation, including its token request. */
  timeoutMs?: number;
};

type PayPalRequest = { method: 'GET' | 'POST'; path: string; body?: string; requestId?: string };

async function parseResponse<Body>(response: Response, schema: z.ZodType<Body>) {
  if (response.ok) {
    return schema.parse(response.status === 204 ? undefined : await response.json());
  }
  // A gateway in front of PayPal can answer with HTML.
  const { data } = errorResponseSchema.safeParse(await response.json().catch(() => undefined));
  throw new PayPalError(`PayPal returned status ${response.status}`, {
    status: response.status,
    issue: data?.details?.[0]?.issue,
    debugId: data?.debug_id,
  });
}

/** Returns a function that sends an authenticated request. Every failure is a `PayPalError`. */
export function createPayPalTransport(settings: PayPalTransportSettings) {
  const { apiUrl, clientId, clientSecret, timeoutMs = DEFAULT_TIMEOUT_MS } = settings;
  let cachedToken: { value: string; expiresAtMs: number } | undefined;

  async function getAccessToken(signal: AbortSignal) {
    if (cachedToken && cachedToken.expiresAtMs > Date.now()) return cachedToken.value;

    const response = await fetch(new URL('/v1/oauth2/token', apiUrl), {
      method: 'POST',
      headers: { Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
      signal,
    });
    const token = await parseResponse(response, tokenResponseSchema);
    cachedToken = {
      value: token.access_token,
      expiresAtMs: Date.now() + token.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS,
    };
    return cachedToken.value;
  }

  async function fetchWithToken(
    { method, path, body, requestId }: PayPalRequest,
    signal: AbortSignal,
  ) {
    const headers = {
      Authorization: `Bearer ${await getAccessToken(signal)}`,
      'Content-Type': 'application/json',
      ...(requestId && { 'PayPal-Request-Id': requestId }),
    };
    return fetch(new URL(path, apiUrl), { method, headers, body, signal });
  }

  return async function sendRequest<Body>(request: PayPalRequest, schema: z.ZodType<Body>) {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      let response = await fetchWithToken(request, signal);
      if (response.status === 401) {
        // PayPal can revoke a token before it expires.
        cachedToken = undefined;
        response = await fetchWithToken(request, signal);
      }
      return await parseResponse(response, schema);
    } catch (error) {
      if (error instanceof PayPalError) throw error;
      throw new PayPalError(`${request.method} ${request.path} failed`, { cause: error });
    }
  };
}
