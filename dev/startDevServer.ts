import http from 'node:http';

import { type LevelWithSilent, pino } from 'pino';

import { parseConfig } from '@tapsake/server/config';
import { createServerContext } from '@tapsake/server/context';
import { createServer } from '@tapsake/server/createServer';
import { migrateDatabase } from '@tapsake/server/database/migrateDatabase';
import { listenOnPort } from '@tapsake/server/http/listenOnPort';
import type { CRON_ITEMS } from '@tapsake/server/jobs/registry';

import { allowLoopbackOrigins } from './allowLoopbackOrigins.ts';
import { buildDevEnvironment } from './buildDevEnvironment.ts';
import { createDatabaseIfAbsent } from './databases.ts';
import { FakeClock } from './fakes/FakeClock.ts';
import { FakePushSender } from './fakes/FakePushSender.ts';
import { startFakePayPal } from './fakes/paypal/startFakePayPal.ts';

interface DevServerOptions {
  databaseUrl: string;
  fileStorageDirectory: string;
  smtpUrl: string;
  cronItems: typeof CRON_ITEMS;
  logLevel: LevelWithSilent;
  host?: string;
  /** Defaults to an ephemeral port. */
  port?: number;
  /** Defaults to `http://localhost` with the bound port. */
  publicUrl?: string;
}

/** Starts the real server with the fakes passed in. */
export async function startDevServer(options: DevServerOptions) {
  await createDatabaseIfAbsent(options.databaseUrl);
  const httpServer = http.createServer();
  const port = await listenOnPort(httpServer, options.host ?? '127.0.0.1', options.port ?? 0);
  const url = options.publicUrl ?? `http://localhost:${port}`;

  const clock = new FakeClock();
  const payPal = await startFakePayPal({ getCurrentTime: () => clock.getCurrentTime() });
  payPal.setWebhookUrl(`http://127.0.0.1:${port}/api/billing/webhook`);
  const config = parseConfig(
    buildDevEnvironment({ ...options, publicUrl: url, payPal: payPal.settings }),
  );
  const productionContext = await createServerContext(config, pino({ level: options.logLevel }));
  const pushSender = new FakePushSender(productionContext.pushSender);
  const context = { ...productionContext, clock, pushSender };

  await migrateDatabase(context);
  // Requests that arrived before the routes existed would never get a response.
  httpServer.closeAllConnections();
  const server = await createServer({ context, httpServer, cronItems: options.cronItems });
  allowLoopbackOrigins(httpServer);

  return {
    url,
    context,
    pool: context.pool,
    clock,
    pushSender,
    payPal,
    async stop(): Promise<void> {
      const shutdown = server.stop();
      httpServer.closeAllConnections();
      await shutdown;
      await payPal.stop();
      await context.pool.end();
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
