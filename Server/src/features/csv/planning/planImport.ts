import type { RowError } from '@tapsake/data/csv/schemas';

import { visitInBatches } from '../batches.ts';
import { getComparisonKey, normalizeText, VALUE_FIELDS, type ValueField } from '../itemValues.ts';
import type { ImportRow } from '../parsing/validateRecord.ts';
import { matchRows, type StoredItem } from './matchRows.ts';

export interface ItemCreation {
  row: ImportRow;
  name: string;
}

export interface ItemUpdate {
  row: ImportRow;
  item: StoredItem;
  changedFields: ValueField[];
}

export interface ImportPlan {
  creations: ItemCreation[];
  updates: ItemUpdate[];
  unchangedCount: number;
  rowErrors: RowError[];
}

function isFieldChanged(field: ValueField, row: ImportRow, item: StoredItem): boolean {
  const rowValue = row.values[field];
  const storedValue = item.values[field] ?? '';
  // An empty cell erases nothing.
  if (rowValue === undefined || rowValue === storedValue) return false;
  return field === 'site' || field === 'category'
    ? getComparisonKey(rowValue) !== getComparisonKey(storedValue)
    : rowValue !== normalizeText(storedValue, field);
}

/** Decides for each row whether it creates an item, updates one, changes nothing or is skipped. */
export async function planImport(
  rows: ImportRow[],
  items: StoredItem[],
  { repeatsAssetNumbers = false } = {},
): Promise<ImportPlan> {
  const matches = await matchRows(rows, items, repeatsAssetNumbers);
  const plan: ImportPlan = { creations: [], updates: [], unchangedCount: 0, rowErrors: [] };

  await visitInBatches(rows, (row) => {
    const item = matches.get(row);
    if (item) {
      const changedFields = VALUE_FIELDS.filter((field) => isFieldChanged(field, row, item));
      if (changedFields.length > 0) plan.updates.push({ row, item, changedFields });
      else plan.unchangedCount += 1;
    } else if (row.values.name) {
      plan.creations.push({ row, name: row.values.name });
    } else {
      plan.rowErrors.push({ rowNumber: row.rowNumber, message: 'Name is empty.' });
    }
  });
  return plan;
}
