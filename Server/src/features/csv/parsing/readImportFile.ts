import {
  canMapColumn,
  type ColumnMapping,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
} from '@tapsake/data/csv/importFields';
import type {
  AmbiguousDate,
  DateOrder,
  ImportColumn,
  ImportOptions,
  RowError,
} from '@tapsake/data/csv/schemas';

import { RequestError } from '../../../http/RequestError.ts';
import { visitInBatches } from '../batches.ts';
import { decodeFile } from './decodeFile.ts';
import { type CsvHeader, findHeader } from './findHeader.ts';
import { inferDateOrder } from './inferDateOrder.ts';
import { findExportLayout, matchColumns } from './matchColumns.ts';
import { createDateParser } from './parseDate.ts';
import { readCell } from './readCell.ts';
import { readRecords } from './readRecords.ts';
import { type ImportRow, validateRecord } from './validateRecord.ts';

interface ImportFileOptions extends ImportOptions {
  timeZone: string;
}

export interface ImportFile {
  headerRowNumber: number;
  columns: ImportColumn[];
  columnMapping: ColumnMapping;
  ambiguousDate: AmbiguousDate | null;
  /** While this is null and `ambiguousDate` is not, the dates in `rows` must not be saved. */
  dateOrder: DateOrder | null;
  /** True when the exporting app gives one asset number to different items. */
  repeatsAssetNumbers: boolean;
  rows: ImportRow[];
  rowErrors: RowError[];
}

function listColumns({ cells, sampleRows }: CsvHeader): ImportColumn[] {
  return cells.map((cell, columnIndex) => ({
    header: readCell(cell),
    sampleValue: readCell(sampleRows.find((row) => row[columnIndex]?.trim())?.[columnIndex]),
  }));
}

function assertValidMapping(columnMapping: ColumnMapping, columns: ImportColumn[]): void {
  for (const field of IMPORT_FIELDS) {
    const columnIndex = columnMapping[field];
    if (columnIndex === undefined) continue;
    const column = columns[columnIndex];
    if (!column)
      throw new RequestError('INVALID_CSV_FILE', `This file has no column ${columnIndex + 1}.`);
    if (!canMapColumn(field, column.header)) {
      throw new RequestError(
        'INVALID_CSV_FILE',
        `${IMPORT_FIELD_LABELS[field]} can only come from a Tapsake export.`,
      );
    }
  }
}

/** Turns an uploaded file into rows and row errors. Throws when the whole file is unusable. */
export async function readImportFile(
  bytes: Buffer,
  options: ImportFileOptions,
): Promise<ImportFile> {
  const text = decodeFile(bytes);
  const header = findHeader(text);
  const columns = listColumns(header);
  const columnMapping = options.columnMapping ?? matchColumns(header.cells);
  assertValidMapping(columnMapping, columns);
  const records = await readRecords(text, header, columnMapping);

  const parseDate = createDateParser(options.timeZone);
  const { inferredOrder, ambiguousDate } = await inferDateOrder(records, parseDate);
  const dateOrder = options.dateOrder ?? inferredOrder;
  function resolveDate(dateText: string) {
    const { dayFirst, monthFirst } = parseDate(dateText);
    return dateOrder === 'monthFirst' ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
  }

  const rows: ImportRow[] = [];
  const rowErrors: RowError[] = [];
  await visitInBatches(records, (record) => {
    const result = validateRecord(record, resolveDate);
    if ('message' in result) rowErrors.push(result);
    else rows.push(result);
  });

  return {
    headerRowNumber: header.rowNumber,
    columns,
    columnMapping,
    ambiguousDate,
    dateOrder,
    repeatsAssetNumbers: findExportLayout(header.cells)?.repeatsAssetNumbers ?? false,
    rows,
    rowErrors,
  };
}
