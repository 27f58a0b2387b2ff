import { createHmac } from 'node:crypto';

import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerContext } from '../context.ts';
import { RequestError } from './RequestError.ts';

const IPV6_NETWORK_BYTE_COUNT = 8;

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** The client's IPv4 address, or its /64 network: one IPv6 client controls all of that. */
export function getClientAddress(request: Request): string {
  const { ip = '' } = request;
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTE_COUNT).join('.');
}

function createLimiter({ pool }: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

function hashSubject({ config }: ServerContext, subject: string): string {
  return createHmac('sha256', config.secretKey).update(subject).digest('base64url');
}

function formatDelay(delayMs: number): string {
  const minuteCount = Math.ceil(delayMs / 60_000);
  if (minuteCount > 60) return `${Math.ceil(minuteCount / 60)} hours`;
  return minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
}

/**
 * Counts one use of `limit` by `subject`, on all instances, and throws RATE_LIMITED past maxCount.
 * Only an HMAC of `subject` is stored. It takes a pool connection, so call it outside transactions.
 */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashSubject(context, subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const delay = formatDelay(error.msBeforeNext);
    throw new RequestError('RATE_LIMITED', `Too many attempts. Try again in ${delay}.`);
  }
}

/** Reverses one `consumeRateLimit`, for a limit that counts only failures. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashSubject(context, subject));
}
