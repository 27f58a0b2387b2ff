import type { Pool, PoolClient } from 'pg';

/** Commits when `operation` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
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
