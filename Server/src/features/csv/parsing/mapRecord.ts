import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
} from '@tapsake/data/csv/importFields';

import { unescapeCell } from '../cellEscaping.ts';
import { normalizeText } from '../itemValues.ts';
import { countFilledCells, type CsvRecord } from './parseRecords.ts';

const PLACEHOLDER_PATTERN = /^(\p{Pd}+|\?+|#?n\/a|n\.a\.|na|nan|none|null|unknown|tb[acd])$/iu;
/** Fields in which a word such as "Unknown" is the user's text and not a placeholder. */
const FREE_TEXT_FIELDS: ImportField[] = ['name', 'publicNote'];

export interface MappedRecord {
  rowNumber: number;
  /** Normalized text. An empty cell or a placeholder such as "N/A" has no key. */
  cells: Partial<Record<ImportField, string>>;
  /** True when a value lies beyond the last header, as after an unquoted delimiter. */
  hasExtraCells: boolean;
}

export function readCell(cell = '', field?: ImportField): string {
  return normalizeText(unescapeCell(cell.trim()), field);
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
    const text = readCell(record.cells[columnIndex], field);
    const isPlaceholder = !FREE_TEXT_FIELDS.includes(field) && PLACEHOLDER_PATTERN.test(text);
    if (text !== '' && !isPlaceholder) cells[field] = text;
  }
  return {
    rowNumber: record.rowNumber,
    cells,
    hasExtraCells: countFilledCells(record.cells.slice(columnCount)) > 0,
  };
}
