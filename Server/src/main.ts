import http from 'node:http';

import { parseConfig } from './config.ts';
import { createServerContext } from './context.ts';
import { createLogger } from './createLogger.ts';
import { createServer } from './createServer.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { listenOnPort } from './http/listenOnPort.ts';
import { CRON_ITEMS } from './jobs/registry.ts';
import { runProcess, waitForTerminationSignal } from './runProcess.ts';

await runProcess(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger();
  const context = await createServerContext(config, logger);
  await migrateDatabase(context);

  const httpServer = http.createServer();
  const server = await createServer({ context, httpServer, cronItems: CRON_ITEMS });
  const port = await listenOnPort(httpServer, config.host, config.port);
  logger.info({ host: config.host, port }, 'Server listening');
  // Node would print the error's message and properties, which can quote user data.
  process.on('uncaughtException', (err) => {
    logger.fatal({ err }, 'Uncaught exception');
    process.exit(1);
  });

  const signal = await waitForTerminationSignal();
  logger.info({ signal }, 'Server stopping');
  await server.stop();
  await context.pool.end();
});
