import { randomBytes } from 'node:crypto';

import pg from 'pg';
import { pino } from 'pino';

import { connectDatabase } from '@tapsake/server/database/connectDatabase';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/tapsake_dev';

/** The URL of another database on the PostgreSQL server of DEV_DATABASE_URL. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryMaintenanceDatabase(sql: string, values: unknown[] = []) {
  const pool = await connectDatabase(buildDatabaseUrl('postgres'), pino());
  try {
    return await pool.query(sql, values);
  } finally {
    await pool.end();
  }
}

async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) await createDatabase(databaseName);
}

/** Creates a randomly named database, empty or a clone of `templateName`, and returns its URL. */
export async function createTestDatabase(templateName?: string): Promise<string> {
  const databaseName = `tapsake_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  // WITH (FORCE) fails while autovacuum is in the database, unless the role is a superuser.
  await queryMaintenanceDatabase(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [databaseName],
  );
  await queryMaintenanceDatabase(`DROP DATABASE ${pg.escapeIdentifier(databaseName)}`);
}
