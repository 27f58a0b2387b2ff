import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { buildDatabaseUrl, dropDatabase } from '../databases.ts';
import { startFakeSmtpServer } from '../fakes/startFakeSmtpServer.ts';
import { startDevServer } from '../startDevServer.ts';
import { runDelayedJobs, waitForJobs } from './jobHelpers.ts';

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

  return {
    ...server,
    smtp,
    waitForJobs: () => waitForJobs(server.pool),
    runDelayedJobs: () => runDelayedJobs(server.pool),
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
