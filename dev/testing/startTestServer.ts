import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { executeStatement } from '@tapsake/server/database/query';

import { buildDatabaseUrl, dropDatabase } from '../databases.ts';
import { startFakeSmtpServer } from '../fakes/startFakeSmtpServer.ts';
import { startDevServer } from '../startDevServer.ts';
import { waitUntil } from './waitUntil.ts';

/** Starts the real server on its own empty database, without the job schedule. */
export async function startTestServer() {
  const databaseUrl = buildDatabaseUrl(`tapsake_test_${randomBytes(6).toString('hex')}`);
  const fileStorageDirectory = await mkdtemp(path.join(os.tmpdir(), 'tapsake-test-'));
  const smtp = await startFakeSmtpServer();
  const server = await startDevServer({
    databaseUrl,
    fileStorageDirectory,
    smtpUrl: smtp.url,
    cronItems: [],
    logLevel: 'error',
  });

  /** Resolves when no job is running or due. */
  async function waitForJobs(): Promise<void> {
    const sql = 'SELECT FROM graphile_worker.jobs WHERE run_at <= now() OR locked_at IS NOT NULL';
    await waitUntil(async () => (await executeStatement(server.pool, sql)) === 0);
  }

  return {
    ...server,
    smtp,
    waitForJobs,
    /** Runs the jobs that are delayed or awaiting a retry, without their delay. */
    async runDelayedJobs(): Promise<void> {
      await waitForJobs();
      await executeStatement(
        server.pool,
        `SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), now())`,
      );
      await executeStatement(server.pool, `NOTIFY "jobs:insert", '{"count":4}'`);
      await waitForJobs();
    },
    async stop(): Promise<void> {
      await server.stop();
      await Promise.all([
        smtp.stop(),
        dropDatabase(databaseUrl),
        rm(fileStorageDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
