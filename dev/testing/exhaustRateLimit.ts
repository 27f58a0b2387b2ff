import { consumeRateLimit, type RateLimit } from '@tapsake/server/http/rateLimit';

import type { DevServer } from '../startDevServer.ts';

/** Uses up `limit` for `subject` without the cost of that many requests. */
export async function exhaustRateLimit(
  server: DevServer,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await Promise.all(
    Array.from({ length: limit.maxCount }, () => consumeRateLimit(server.context, limit, subject)),
  );
}
