import { type Database, executeStatement } from '../database/query.ts';

interface JobOptions {
  runAt?: Date;
  /** A pending job with the same key takes the new payload and keeps its `runAt`. */
  jobKey?: string;
}

/** Adds a job that exists only if the surrounding transaction commits. A failed job is retried. */
export async function enqueueJob(
  database: Database,
  taskName: string,
  payload: object,
  { runAt, jobKey }: JobOptions = {},
): Promise<void> {
  await executeStatement(
    database,
    `SELECT graphile_worker.add_job($1, $2, run_at := $3, job_key := $4,
                                    job_key_mode := 'preserve_run_at')`,
    [taskName, JSON.stringify(payload), runAt, jobKey],
  );
}
