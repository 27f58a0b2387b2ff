import type { Pool, PoolClient, QueryResultRow } from 'pg';

/** The pool, or the connection of a transaction. */
export type Database = Pool | PoolClient;

const statementNamesBySql = new Map<string, string>();

/** Runs `sql` as a named statement, which each connection parses once. `sql` holds no values. */
function runPreparedStatement<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[],
) {
  const name = statementNamesBySql.get(sql) ?? `statement_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);
  return database.query<Row>({ name, text: sql, values });
}

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await runPreparedStatement<Row>(database, sql, values);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, sql, values);
  return row ?? null;
}

export async function queryOneRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const [row] = await queryRows<Row>(database, sql, values);
  if (!row) throw new Error(`Expected one row, received none from: ${sql}`);
  return row;
}

export async function queryRowExists(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<boolean> {
  return (await queryOptionalRow(database, sql, values)) !== null;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const { rowCount } = await runPreparedStatement(database, sql, values);
  return rowCount ?? 0;
}
