import dayjs, { type ManipulateType } from 'dayjs';

import type { DevServer } from '../startDevServer.ts';

export const LOCAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function getPastTime(amount: number, unit: ManipulateType): string {
  return dayjs().subtract(amount, unit).toISOString();
}

export function getDateFromToday(dayOffset: number): string {
  return dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
}

/** Seed rows bypass the services, which would date them now and send notifications. */
export async function insertRow(
  server: DevServer,
  table: string,
  row: Record<string, unknown>,
): Promise<void> {
  const columns = Object.keys(row);
  const parameters = columns.map((_, index) => `$${index + 1}`);
  await server.pool.query(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${parameters.join()})`,
    Object.values(row),
  );
}

/** Creates a record for each definition, and returns the records under the same keys. */
export async function createRecords<Key extends string, Definition, Result>(
  definitions: Record<Key, Definition>,
  createRecord: (definition: Definition) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const entries = await Promise.all(
    Object.entries<Definition>(definitions).map(async ([key, definition]) => [
      key,
      await createRecord(definition),
    ]),
  );
  return Object.fromEntries(entries) as Record<Key, Result>;
}
