import { executeStatement } from '../database/query.ts';
import type { JobDefinition } from '../jobs/JobDefinition.ts';

export const HTTP_JOBS: JobDefinition[] = [
  {
    name: 'deleteExpiredRateLimits',
    schedule: '*/10 * * * *',
    run: ({ pool }) =>
      executeStatement(pool, 'DELETE FROM rate_limits WHERE expire < $1', [Date.now()]),
  },
];
