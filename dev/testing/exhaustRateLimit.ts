import { consumeRateLimit, type RateLimit } from '@tapsake/server/http/rateLimit';

import type { DevServer } from '../startDevServer.ts';

/** Consumes all but `remainingCount` of `limit` for `subject`, without that many requests. */
export async function exhaustRateLimit(
  server: DevServer,
  limit: RateLimit,
  subject: string,
  { remainingCount = 0 } = {},
): Promise<void> {
  await Promise.all(
    Array.from({ length: limit.maxCount - remainingCount }, () =>
      consumeRateLimit(server.context, limit, subject),
    ),
  );
}
