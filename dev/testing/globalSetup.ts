// `node --test --test-global-setup` runs these hooks once. Each test process inherits `process.env`.
import { pino } from 'pino';

import { connectDatabase } from '@tapsake/server/database/connectDatabase';
import { migrateDatabase } from '@tapsake/server/database/migrateDatabase';

import { createTestDatabase, dropDatabase, getDatabaseName } from '../databases.ts';
import { COMPILE_CACHE_DIRECTORY } from './startServerProcess.ts';

let templateUrl: string;

/** Migrates the database that `startTestServer` clones. @public */
export async function globalSetup(): Promise<void> {
  templateUrl = await createTestDatabase();
  const logger = pino({ level: 'error' });
  const pool = await connectDatabase(templateUrl, logger);
  await migrateDatabase({ pool, logger });
  await pool.end();

  process.env.TEMPLATE_DATABASE_NAME = getDatabaseName(templateUrl);
  process.env.NODE_COMPILE_CACHE = COMPILE_CACHE_DIRECTORY;
}

/** @public */
export async function globalTeardown(): Promise<void> {
  await dropDatabase(templateUrl);
}
