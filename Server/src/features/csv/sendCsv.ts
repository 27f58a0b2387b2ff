import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';
import pLimit from 'p-limit';
import Papa from 'papaparse';
import type { Pool } from 'pg';
import Cursor from 'pg-cursor';

import { UNSAFE_CELL_PATTERN } from './cellEscaping.ts';

/** Without it, Excel reads a file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
const BATCH_SIZE = 500;
/** A stalled download would otherwise hold a database connection indefinitely. */
const IDLE_TIMEOUT_MS = 30_000;
/** Each download holds a database connection, so slow clients could otherwise exhaust the pool. */
const limitConcurrentExports = pLimit(3);

type CsvCell = string | number | null | undefined;

export interface CsvExport<Row> {
  /** Includes the extension. */
  fileName: string;
  sql: string;
  parameters: unknown[];
  /** Maps each header, in column order, to the function that gives its cell. */
  columns: Record<string, (row: Row) => CsvCell>;
}

function formatLines(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: UNSAFE_CELL_PATTERN })}\r\n`;
}

async function* generateCsv<Row>(cursor: Cursor<Row>, columns: CsvExport<Row>['columns']) {
  yield BYTE_ORDER_MARK + formatLines([Object.keys(columns)]);
  const cellGetters = Object.values(columns);
  let rows = await cursor.read(BATCH_SIZE);
  while (rows.length > 0) {
    yield formatLines(rows.map((row) => cellGetters.map((getCell) => getCell(row))));
    rows = await cursor.read(BATCH_SIZE);
  }
}

async function streamCsv<Row>(
  pool: Pool,
  response: Response,
  { fileName, sql, parameters, columns }: CsvExport<Row>,
): Promise<void> {
  const client = await pool.connect();
  const cursor = client.query(new Cursor<Row>(sql, parameters));
  try {
    response.attachment(fileName).setTimeout(IDLE_TIMEOUT_MS);
    await pipeline(generateCsv(cursor, columns), response);
    client.release();
  } catch (error) {
    // The cursor is still open, so the connection is destroyed instead of reused.
    client.release(true);
    throw error;
  }
}

/** Streams the result of `sql` as a CSV download, with one batch of rows in memory at a time. */
export function sendCsv<Row>(
  pool: Pool,
  response: Response,
  csvExport: CsvExport<Row>,
): Promise<void> {
  return limitConcurrentExports(() => streamCsv(pool, response, csvExport));
}
