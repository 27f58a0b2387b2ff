import os from 'node:os';

import pg from 'pg';
import type { Logger } from 'pino';

import { ConfigError } from '../config.ts';

const MAX_CONNECTION_COUNT = 12;
const CONNECTION_TIMEOUT_MS = 15_000;
const KEEPALIVE_DELAY_MS = 10_000;

const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'jit=off',
  // The default of 4 assumes a rotating disk, and makes the planner avoid index lookups.
  'random_page_cost=1.1',
  // These make PostgreSQL release the locks of an instance whose host is unreachable.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=5',
];

// pg takes the default role from $USER, which containers often leave unset.
pg.defaults.user ??= os.userInfo().username;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

/** Rows hold the values that the API sends: calendar dates, ISO timestamps and numbers. */
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(DATE, (text) => text);
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A LISTEN connection sends nothing, so only TCP keepalive reveals that its peer is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    max: MAX_CONNECTION_COUNT,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    types: typeParsers,
  });
  // Without these listeners, a dropped connection would crash the process.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { message, code = '' } = error as NodeJS.ErrnoException;
    throw new ConfigError(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`);
  }
}
