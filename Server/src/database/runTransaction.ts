import pg, { type Pool, type PoolClient } from 'pg';

const DEADLOCK_ERROR_CODE = '40P01';

async function attemptTransaction<Result>(
  pool: Pool,
  operation: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a broken connection, which the pool discards on release.
    await client.query('ROLLBACK').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}

/**
 * Commits when `operation` resolves and rolls back when it rejects. If PostgreSQL aborts it to end a
 * deadlock, `operation` runs once more, so its effects outside the database must be repeatable.
 */
export async function runTransaction<Result>(
  pool: Pool,
  operation: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  try {
    return await attemptTransaction(pool, operation);
  } catch (error) {
    const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_ERROR_CODE;
    if (!isDeadlock) throw error;
    return attemptTransaction(pool, operation);
  }
}
