import type { ColumnMapping } from '@tapsake/data/csv/importFields';
import { MAX_CSV_ROWS } from '@tapsake/data/limits';

import { RequestError } from '../../../http/RequestError.ts';
import type { CsvHeader } from './findHeader.ts';
import { type MappedRecord, mapRecord } from './mapRecord.ts';
import { type CsvRecord, parseRecords } from './parseRecords.ts';
import { isCodeFence, isDivider } from './rowKinds.ts';

function isDataRow({ rowNumber, cells }: CsvRecord, header: CsvHeader): boolean {
  const isRepeatedHeader = header.cells.every((cell, index) => cell === cells[index]);
  return rowNumber > header.rowNumber && !isRepeatedHeader && !isDivider(cells);
}

/** Returns the rows of the table below `header`. Throws when there are none or too many. */
export async function readRecords(
  text: string,
  header: CsvHeader,
  columnMapping: ColumnMapping,
): Promise<MappedRecord[]> {
  const records: MappedRecord[] = [];
  let codeFenceCount = 0;

  await parseRecords(text, header.delimiter, (record) => {
    if (isCodeFence(record.cells)) {
      codeFenceCount += 1;
      return;
    }
    const isAfterCodeBlock = codeFenceCount > 0 && codeFenceCount % 2 === 0;
    if (isAfterCodeBlock || !isDataRow(record, header)) return;
    if (records.length === MAX_CSV_ROWS) {
      const limit = MAX_CSV_ROWS.toLocaleString('en-US');
      throw new RequestError(
        'INVALID_CSV_FILE',
        `This file has more than ${limit} rows. Split it into smaller files.`,
      );
    }
    records.push(mapRecord(record, columnMapping, header.cells.length));
  });

  if (records.length === 0) {
    throw new RequestError('INVALID_CSV_FILE', 'This file has no rows below its column titles.');
  }
  return records;
}
