import { executeStatement } from '../database/query.ts';
import { unlockAbandonedJobs } from './heartbeat.ts';
import type { JobDefinition } from './JobDefinition.ts';

export const QUEUE_JOBS: JobDefinition[] = [
  { name: 'unlockAbandonedJobs', schedule: '* * * * *', run: unlockAbandonedJobs },
  {
    // graphile-worker keeps these indefinitely, and their payloads hold addresses and message text.
    name: 'deleteExhaustedJobs',
    schedule: '50 3 * * *',
    run: ({ pool }) =>
      executeStatement(
        pool,
        `SELECT graphile_worker.complete_jobs(
           array(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`,
      ),
  },
];
