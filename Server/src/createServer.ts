import type http from 'node:http';

import type { CronItem } from 'graphile-worker';

import type { ServerContext } from './context.ts';
import { closeHttpServer } from './http/closeHttpServer.ts';
import { createHttpApp } from './http/createHttpApp.ts';
import { startJobRunner } from './jobs/startJobRunner.ts';
import { startSocketServer } from './realtime/startSocketServer.ts';

/** Longer than a proxy's usual 60 seconds, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface ServerOptions {
  context: ServerContext;
  httpServer: http.Server;
  cronItems: CronItem[];
}

/** Serves the routes and the socket on `httpServer`, and starts the job runner. */
export async function createServer({ context, httpServer, cronItems }: ServerOptions) {
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.on('request', createHttpApp(context));
  const socketServer = await startSocketServer(context, httpServer);
  const jobRunner = await startJobRunner(context, cronItems);

  return {
    /** Resolves when the requests and jobs in progress have finished. */
    async stop(): Promise<void> {
      await Promise.all([closeHttpServer(httpServer), socketServer.stop(), jobRunner.stop()]);
    },
  };
}
