import { IMPORT_FIELD_LABELS } from '@tapsake/data/csv/importFields';
import type { RowError } from '@tapsake/data/csv/schemas';
import { MAX_NAME_LENGTH, MAX_PUBLIC_NOTE_LENGTH } from '@tapsake/data/limits';

import { DATE_FIELDS, type ItemValues, TEXT_FIELDS, type TextField } from '../itemValues.ts';
import type { MappedRecord } from './mapRecord.ts';

const MAX_QUOTED_LENGTH = 40;
const TOTAL_ROW_PATTERN = /^(grand |sub-?)?totals?:?$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

export interface ImportRow {
  rowNumber: number;
  id?: string;
  siteKind?: string;
  values: ItemValues;
}

function describeCell(label: string, text: string): string {
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `${label} “${excerpt}”`;
}

function findTextError(field: TextField, text: string): string | null {
  const label = IMPORT_FIELD_LABELS[field];
  const maxLength = field === 'publicNote' ? MAX_PUBLIC_NOTE_LENGTH : MAX_NAME_LENGTH;
  if (text.length > maxLength) {
    return `${label} is longer than ${maxLength} characters.`;
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return `${describeCell(label, text)} lost digits in a spreadsheet. Format the column as text.`;
  }
  return null;
}

/** Returns the row's values, or its first error. `resolveDate` returns null for an invalid date. */
export function validateRecord(
  { rowNumber, cells, hasExtraCells }: MappedRecord,
  resolveDate: (text: string) => string | null,
): ImportRow | RowError {
  if (hasExtraCells) {
    return { rowNumber, message: 'This row has more cells than the file has column titles.' };
  }
  if (!cells.id && TOTAL_ROW_PATTERN.test(cells.name ?? '')) {
    return { rowNumber, message: 'This row is a total, not an item.' };
  }
  const values: ItemValues = {};

  for (const field of TEXT_FIELDS) {
    const text = field === 'name' ? (cells.name ?? cells.fallbackName) : cells[field];
    if (text === undefined) continue;
    const message = findTextError(field, text);
    if (message) return { rowNumber, message };
    values[field] = text;
  }

  for (const field of DATE_FIELDS) {
    const text = cells[field];
    if (text === undefined) continue;
    const date = resolveDate(text);
    if (!date) {
      const cell = describeCell(IMPORT_FIELD_LABELS[field], text);
      return { rowNumber, message: `${cell} is not a date with a day, month and year.` };
    }
    values[field] = date;
  }

  return { rowNumber, id: cells.id?.toLowerCase(), siteKind: cells.siteKind, values };
}
