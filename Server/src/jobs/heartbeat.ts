import type { ServerContext } from '../context.ts';
import { executeStatement } from '../database/query.ts';

const HEARTBEAT_INTERVAL_MS = 20_000;
const HEARTBEAT_TIMEOUT = '2 minutes';

/** Records that the job runner `runnerId` is alive, until the returned function is called. */
export function startHeartbeat({ pool, logger }: ServerContext, runnerId: string): () => void {
  function recordHeartbeat(): void {
    executeStatement(
      pool,
      'INSERT INTO job_runners (id) VALUES ($1) ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()',
      [runnerId],
    ).catch((err: unknown) => logger.warn({ err }, 'Job runner heartbeat failed'));
  }

  recordHeartbeat();
  const timer = setInterval(recordHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Requeues the jobs of runners without a heartbeat, which graphile-worker does only after 4 hours. */
export async function unlockAbandonedJobs({ pool }: ServerContext): Promise<void> {
  await executeStatement(
    pool,
    `WITH stopped_runners AS (
       DELETE FROM job_runners WHERE heartbeat_at < now() - $1::interval RETURNING id)
     SELECT graphile_worker.force_unlock_workers(array(SELECT id FROM stopped_runners))`,
    [HEARTBEAT_TIMEOUT],
  );
}
