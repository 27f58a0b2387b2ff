import path from 'node:path';

import { runMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';

import type { ServerContext } from '../context.ts';
import { createJobLogger } from '../jobs/createJobLogger.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

export async function migrateDatabase({
  pool,
  logger,
}: Pick<ServerContext, 'pool' | 'logger'>): Promise<void> {
  const client = await pool.connect();
  try {
    // Instances that start together migrate one after the other.
    await client.query(`SELECT pg_advisory_lock(hashtext('tapsake_migrations'))`);
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
    await runSqlMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
