import { executeStatement } from '@tapsake/server/database/query';

import type { DevServer } from '../startDevServer.ts';

/** The number of statements in the server's database that are waiting for a lock. */
export function countBlockedStatements({ pool }: Pick<DevServer, 'pool'>): Promise<number> {
  return executeStatement(
    pool,
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
}
