import { type Database, executeStatement, queryRows } from '@tapsake/server/database/query';

import { waitUntil } from './waitUntil.ts';

/** Resolves when no job is running or due. */
export async function waitForJobs(database: Database): Promise<void> {
  // An idle runner would find a delayed job only at its next poll, up to 2 seconds later.
  await executeStatement(database, `NOTIFY "jobs:insert", '{"count":4}'`);
  const sql = 'SELECT FROM graphile_worker.jobs WHERE run_at <= now() OR locked_at IS NOT NULL';
  await waitUntil(async () => (await queryRows(database, sql)).length === 0);
}

/** Runs the jobs that are delayed or awaiting a retry, without their delay. */
export async function runDelayedJobs(database: Database): Promise<void> {
  await waitForJobs(database);
  await executeStatement(
    database,
    `SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), now())`,
  );
  await waitForJobs(database);
}
