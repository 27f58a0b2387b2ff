import { parseConfig } from '@tapsake/server/config';
import { createServerContext } from '@tapsake/server/context';
import { createLogger } from '@tapsake/server/createLogger';
import { executeStatement } from '@tapsake/server/database/query';

import { buildDevEnvironment } from '../buildDevEnvironment.ts';
import { startFakePayPal } from '../fakes/paypal/startFakePayPal.ts';
import { startFakeSmtpServer } from '../fakes/startFakeSmtpServer.ts';
import { createTestStorage } from './createTestStorage.ts';
import { waitForJobs } from './jobHelpers.ts';
import {
  type ProcessOptions,
  type ServerProcess,
  startServerProcess,
} from './startServerProcess.ts';

/** Tells the connections of `pool` from those of the server processes. */
const APPLICATION_NAME = 'tapsake_test';

/**
 * Creates what server processes share: an empty database, a file directory and the fake SMTP and
 * PayPal servers. `stop` kills the processes and removes the rest.
 */
export async function createDeployment() {
  const { databaseUrl, fileStorageDirectory, deleteStorage } = await createTestStorage();
  const [smtp, payPal] = await Promise.all([startFakeSmtpServer(), startFakePayPal()]);
  const environment = buildDevEnvironment({
    databaseUrl,
    fileStorageDirectory,
    publicUrl: 'https://tapsake.example',
    smtpUrl: smtp.url,
    payPal: payPal.settings,
  });
  const testDatabaseUrl = new URL(databaseUrl);
  testDatabaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const config = { ...parseConfig(environment), databaseUrl: testDatabaseUrl.href };
  const context = await createServerContext(config, createLogger('error'));
  const { pool, clock } = context;
  const serverProcesses: ServerProcess[] = [];

  return {
    environment,
    databaseUrl,
    fileStorageDirectory,
    pool,
    smtp,
    waitForJobs: () => waitForJobs(pool),
    /** The result also serves as the `server` argument of the fixtures. */
    async startInstance(options?: ProcessOptions) {
      const serverProcess = await startServerProcess(environment, options);
      serverProcesses.push(serverProcess);
      return { ...serverProcess, context, pool, clock, smtp, waitForJobs: () => waitForJobs(pool) };
    },
    /** Resolves to the number of database connections that the server processes had. */
    dropServerConnections: () =>
      executeStatement(
        pool,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND application_name <> $1`,
        [APPLICATION_NAME],
      ),
    async stop(): Promise<void> {
      await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop('SIGKILL')));
      await Promise.all([pool.end(), smtp.stop(), payPal.stop()]);
      await deleteStorage();
    },
  };
}
