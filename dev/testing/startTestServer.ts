import { startFakeSmtpServer } from '../fakes/startFakeSmtpServer.ts';
import { startDevServer } from '../startDevServer.ts';
import { createTestStorage } from './createTestStorage.ts';
import { runDelayedJobs, waitForJobs } from './jobHelpers.ts';

/** Starts the real server on its own empty database, without the job schedule. */
export async function startTestServer() {
  const { databaseUrl, fileStorageDirectory, deleteStorage } = await createTestStorage(
    process.env.TEMPLATE_DATABASE_NAME,
  );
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
      await Promise.all([smtp.stop(), deleteStorage()]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
