import path from 'node:path';

import { MailDev } from 'maildev';
import { z } from 'zod';

import { CRON_ITEMS } from '@tapsake/server/jobs/registry';

import { DEV_DATABASE_URL } from './databases.ts';
import { restoreFakeSubscriptions } from './seed/restoreFakeSubscriptions.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { startDevServer } from './startDevServer.ts';

const LOOPBACK_ADDRESS = '127.0.0.1';

const environmentSchema = z.object({
  HOST: z.string().default(LOOPBACK_ADDRESS),
  PORT: z.coerce.number().default(3000),
  PUBLIC_URL: z.url().optional(),
});

/** Starts the development server and its email inbox. A database without users gets the seed. */
export async function startSeededServer() {
  const { HOST, PORT, PUBLIC_URL } = environmentSchema.parse(process.env);

  const inbox = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: 0,
    webIp: LOOPBACK_ADDRESS,
    web: 0,
    silent: true,
  });
  const { smtp, api } = await inbox.start();
  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    fileStorageDirectory: path.join(import.meta.dirname, '../.data/files'),
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtp.getPort()}`,
    cronItems: CRON_ITEMS,
    logLevel: 'warn',
    host: HOST,
    port: PORT,
    publicUrl: PUBLIC_URL,
  });

  const { rowCount } = await server.pool.query('SELECT FROM users LIMIT 1');
  if (rowCount === 0) await seedDatabase(server);
  await restoreFakeSubscriptions(server);

  return {
    url: server.url,
    context: server.context,
    inboxUrl: `http://${LOOPBACK_ADDRESS}:${String(api?.getPort())}`,
    async stop(): Promise<void> {
      await server.stop();
      await inbox.stop();
    },
  };
}

export type SeededServer = Awaited<ReturnType<typeof startSeededServer>>;
