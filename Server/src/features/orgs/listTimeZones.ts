import { type Database, queryRows } from '../../database/query.ts';

/** UTC and the `Area/City` names that PostgreSQL can convert to. */
export async function listTimeZones(database: Database): Promise<string[]> {
  const timeZones = await queryRows<{ name: string }>(
    database,
    `SELECT name FROM pg_timezone_names
     WHERE name ~ '^(UTC$|(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)'
     ORDER BY name`,
  );
  return timeZones.map(({ name }) => name);
}
