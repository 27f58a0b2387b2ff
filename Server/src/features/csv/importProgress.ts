import type { PoolClient } from 'pg';

import type { ImportProgress } from '@tapsake/data/csv/schemas';

import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';

// A row written by the import's transaction would be invisible until it commits. The transaction's
// application_name is visible to every server instance at once, and is reset when it ends.

export async function publishImportProgress(
  transaction: PoolClient,
  orgId: string,
  { savedRowCount, totalRowCount }: ImportProgress,
): Promise<void> {
  await executeStatement(transaction, `SELECT set_config('application_name', $1, true)`, [
    `import ${orgId} ${savedRowCount} ${totalRowCount}`,
  ]);
}

export function findImportProgress(
  database: Database,
  orgId: string,
): Promise<ImportProgress | null> {
  return queryOptionalRow<ImportProgress>(
    database,
    `SELECT split_part(application_name, ' ', 3)::int AS "savedRowCount",
            split_part(application_name, ' ', 4)::int AS "totalRowCount"
     FROM pg_stat_activity
     WHERE datname = current_database() AND starts_with(application_name, $1)`,
    [`import ${orgId} `],
  );
}
