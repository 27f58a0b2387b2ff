import type { Pool, PoolClient } from 'pg';

import { queryOneRow } from '@tapsake/server/database/query';
import { runTransaction } from '@tapsake/server/database/runTransaction';

export const PLAN_CACHE_MODES = ['force_custom_plan', 'force_generic_plan'] as const;

const ROW_COUNT_SQL = `
  SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = $1`;

/** The number of rows of `table` that PostgreSQL reads during `operation`. */
export function countRowsRead(
  pool: Pool,
  { table, planCacheMode }: { table: string; planCacheMode: (typeof PLAN_CACHE_MODES)[number] },
  operation: (transaction: PoolClient) => Promise<unknown>,
): Promise<number> {
  return runTransaction(pool, async (transaction) => {
    await transaction.query(`SET LOCAL plan_cache_mode = ${planCacheMode}`);
    const before = await queryOneRow<{ count: number }>(transaction, ROW_COUNT_SQL, [table]);
    await operation(transaction);
    const after = await queryOneRow<{ count: number }>(transaction, ROW_COUNT_SQL, [table]);
    return after.count - before.count;
  });
}
