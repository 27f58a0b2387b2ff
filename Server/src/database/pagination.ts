import { MAX as MAX_UUID, NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';

import { calendarDateSchema, idSchema, timestampSchema } from '@tapsake/data/fields';
import { PAGE_SIZE } from '@tapsake/data/limits';

import { RequestError } from '../http/RequestError.ts';

/** The LIMIT of a page query. The extra row shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

const timestampCursorSchema = z.tuple([timestampSchema, idSchema]);
const dateCursorSchema = z.tuple([calendarDateSchema, idSchema]);
export const textCursorSchema = z.tuple([
  z.string().refine((text) => !text.includes('\0')),
  idSchema,
]);

/**
 * A LIMIT whose subquery hides `rowCount` from the planner, which then reads an index in order. A
 * generic plan would otherwise expect the few rows of an average organization, and sort all the rows
 * of a large one.
 */
export function buildIndexScanLimitSql(rowCount: number): string {
  return `LIMIT (SELECT ${rowCount})`;
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key that `cursor` holds, or null for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  schema: z.ZodType<SortKey>,
): SortKey | null {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new RequestError('INVALID_REQUEST', 'cursor: Pass the nextCursor of the previous page.');
  }
}

/** The upper bound for `(timestamp, id) < ($1, $2)` in a list that is sorted newest first. */
export function decodeNewestFirstCursor(cursor: string | undefined): [string, string] {
  return decodeCursor(cursor, timestampCursorSchema) ?? ['infinity', MAX_UUID];
}

/** The lower bound for `(date, id) > ($1, $2)` in a list that is sorted earliest first. */
export function decodeEarliestDateFirstCursor(cursor: string | undefined): [string, string] {
  return decodeCursor(cursor, dateCursorSchema) ?? ['-infinity', NIL_UUID];
}

/** Splits the rows of a query limited to `pageSize + 1` into one page and its cursor. */
export function buildPage<Row>(
  rows: Row[],
  getSortKey: (row: Row) => unknown[],
  pageSize = PAGE_SIZE,
) {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: lastRow ? encodeCursor(getSortKey(lastRow)) : null,
  };
}
