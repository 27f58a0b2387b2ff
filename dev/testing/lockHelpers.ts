import type { Pool, PoolClient } from 'pg';

import { queryRows } from '@tapsake/server/database/query';

import { waitUntil } from './waitUntil.ts';

/** Recursive, because a statement in the queue of a row lock is blocked by the one ahead of it. */
const BLOCKED_PIDS_SQL = `
  WITH RECURSIVE blockers (pid) AS (
    SELECT pg_backend_pid()
    UNION SELECT pg_locks.pid FROM pg_locks, blockers
          WHERE NOT granted AND blockers.pid = ANY (pg_blocking_pids(pg_locks.pid)))
  SELECT pid FROM blockers WHERE pid <> pg_backend_pid()`;

/** Resolves when `statementCount` statements wait for the locks of `transaction`. */
export async function waitForBlockedStatements(
  transaction: PoolClient,
  statementCount = 1,
): Promise<void> {
  await waitUntil(
    async () => (await queryRows(transaction, BLOCKED_PIDS_SQL)).length >= statementCount,
  );
}

/** Holds the locks of `lockSql` until `release`, or the end of a `using` block. */
export async function acquireLock(pool: Pool, lockSql: string, values: unknown[] = []) {
  const transaction = await pool.connect();
  await transaction.query('BEGIN');
  await transaction.query(lockSql, values);

  let isReleased = false;
  function releaseLock(): void {
    // Closing the connection ends its transaction.
    if (!isReleased) transaction.release(true);
    isReleased = true;
  }
  return { transaction, release: releaseLock, [Symbol.dispose]: releaseLock };
}
