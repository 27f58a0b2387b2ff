import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import Papa from 'papaparse';

import { RequestError } from '../../../http/RequestError.ts';
import { countFilledCells } from './rowKinds.ts';

const CHUNK_LENGTH = 64 * 1024;
/** Papa Parse reparses an incomplete row with every chunk, so its length needs a bound. */
const MAX_ROW_LENGTH = 4 * CHUNK_LENGTH;

export interface CsvRecord {
  rowNumber: number;
  cells: string[];
}

async function* iterateChunks(text: string): AsyncGenerator<string> {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH);
    await setImmediate();
  }
}

function createQuoteError(rowNumber: number): Error {
  return new RequestError(
    'INVALID_CSV_FILE',
    `Row ${rowNumber} has a quotation mark (") that is not closed. Fix it and try again.`,
  );
}

/**
 * Calls `onRecord` for each non-empty row without blocking the event loop. Rejects when `onRecord`
 * throws, and on a malformed quote, which makes every later row boundary unreliable.
 */
export async function parseRecords(
  text: string,
  delimiter: string,
  onRecord: (record: CsvRecord) => void,
): Promise<void> {
  await using chunks = Readable.from(iterateChunks(text));
  let rowNumber = 0;
  let receivedLength = 0;

  function handleChunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
    const malformedIndexes = new Set(errors.map((error) => error.row));
    for (const [index, cells] of data.entries()) {
      rowNumber += 1;
      if (malformedIndexes.has(index)) throw createQuoteError(rowNumber);
      if (countFilledCells(cells) > 0) onRecord({ rowNumber, cells });
    }
    receivedLength += CHUNK_LENGTH;
    if (receivedLength - meta.cursor > MAX_ROW_LENGTH) {
      throw new RequestError(
        'INVALID_CSV_FILE',
        `Row ${rowNumber + 1} is too long. Check it for a quotation mark (") that is not closed.`,
      );
    }
  }

  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(chunks, {
      delimiter,
      newline: '\n',
      chunk: handleChunk,
      complete: resolve,
      error: reject,
    });
  });
}
