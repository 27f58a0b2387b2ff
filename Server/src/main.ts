import { once } from 'node:events';
import http from 'node:http';

import { parseConfig } from './config.ts';
import { createServerContext } from './context.ts';
import { createLogger } from './createLogger.ts';
import { createServer } from './createServer.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { CRON_ITEMS } from './jobs/registry.ts';
import { runProcess, waitForTerminationSignal } from './runProcess.ts';

await runProcess(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger();
  const context = await createServerContext(config, logger);
  await migrateDatabase(context);

  const httpServer = http.createServer();
  const server = await createServer({ context, httpServer, cronItems: CRON_ITEMS });
  await once(httpServer.listen(config.port, config.host), 'listening');
  logger.info({ address: httpServer.address() }, 'Server listening');

  const signal = await waitForTerminationSignal();
  logger.info({ signal }, 'Server stopping');
  await server.stop();
  await context.pool.end();
});
