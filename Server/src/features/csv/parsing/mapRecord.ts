import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
} from '@tapsake/data/csv/importFields';

import type { CsvRecord } from './parseRecords.ts';
import { readFieldValue } from './readCell.ts';
import { countFilledCells } from './rowKinds.ts';

export interface MappedRecord {
  rowNumber: number;
  /** Normalized text. An empty cell or a placeholder such as "N/A" has no key. */
  cells: Partial<Record<ImportField, string>>;
  /** True when a value lies beyond the last header, as after an unquoted delimiter. */
  hasExtraCells: boolean;
}

/** Keeps only the mapped cells of `record`, so that ignored columns use no memory. */
export function mapRecord(
  record: CsvRecord,
  columnMapping: ColumnMapping,
  columnCount: number,
): MappedRecord {
  const cells: MappedRecord['cells'] = {};
  for (const field of IMPORT_FIELDS) {
    const columnIndex = columnMapping[field];
    if (columnIndex === undefined) continue;
    const text = readFieldValue(record.cells[columnIndex], field);
    if (text !== '') cells[field] = text;
  }
  return {
    rowNumber: record.rowNumber,
    cells,
    hasExtraCells: countFilledCells(record.cells.slice(columnCount)) > 0,
  };
}
