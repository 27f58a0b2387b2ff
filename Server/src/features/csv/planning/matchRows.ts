import { hash } from 'node:crypto';

import { visitInBatches } from '../batches.ts';
import { getComparisonKey, type ItemValues, VALUE_FIELDS, type ValueField } from '../itemValues.ts';
import type { ImportRow } from '../parsing/validateRecord.ts';

export interface StoredItem {
  id: string;
  /** The content hash of the row that created the item, or null when no import did. */
  importHash: string | null;
  values: ItemValues & { name: string };
}

interface MatchRule {
  getRowKey: (row: ImportRow) => string | undefined;
  getItemKey: (item: StoredItem) => string | undefined;
  /** When true, a key that several rows or several items share matches nothing. */
  requiresUniqueKey: boolean;
}

/** Stored as `items.import_hash`: a change to the hashed text invalidates the stored hashes. */
export function hashValues(values: ItemValues, fields: ValueField[] = VALUE_FIELDS): string {
  const content = JSON.stringify(values, fields).toLowerCase();
  return hash('sha256', content, 'base64url');
}

function createNumberRule(field: 'assetNumber' | 'serialNumber'): MatchRule {
  const getKey = ({ values }: { values: ItemValues }) =>
    getComparisonKey(values[field] ?? '', field);
  return { getRowKey: getKey, getItemKey: getKey, requiresUniqueKey: true };
}

function getNamedAssetNumberKey({ values }: { values: ItemValues }): string | undefined {
  return values.assetNumber && hashValues(values, ['assetNumber', 'name']);
}

const NAMED_ASSET_NUMBER_RULE: MatchRule = {
  getRowKey: getNamedAssetNumberKey,
  getItemKey: getNamedAssetNumberKey,
  requiresUniqueKey: true,
};

function createMatchRules(rows: ImportRow[], repeatsAssetNumbers: boolean): MatchRule[] {
  const fileFields = VALUE_FIELDS.filter((field) => rows.some((row) => field in row.values));
  const getRowHash = (row: ImportRow) => hashValues(row.values);
  return [
    { getRowKey: (row) => row.id, getItemKey: (item) => item.id, requiresUniqueKey: false },
    repeatsAssetNumbers ? NAMED_ASSET_NUMBER_RULE : createNumberRule('assetNumber'),
    createNumberRule('serialNumber'),
    // The content at the time of import, which still matches after an edit in the app.
    {
      getRowKey: getRowHash,
      getItemKey: (item) => item.importHash ?? undefined,
      requiresUniqueKey: false,
    },
    // The current content, in the columns that the file fills.
    {
      getRowKey: getRowHash,
      getItemKey: (item) => hashValues(item.values, fileFields),
      requiresUniqueKey: false,
    },
  ];
}

async function groupByKey<Value>(
  values: Value[],
  getKey: (value: Value) => string | undefined,
): Promise<Map<string, Value[]>> {
  const groups = new Map<string, Value[]>();
  await visitInBatches(values, (value) => {
    const key = getKey(value);
    if (!key) return;
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  });
  return groups;
}

/**
 * Pairs each row with at most one item, and each item with at most one row. Rows that share a key
 * are paired by occurrence index: the second of two identical rows gets the second such item.
 */
export async function matchRows(
  rows: ImportRow[],
  items: StoredItem[],
  repeatsAssetNumbers: boolean,
): Promise<Map<ImportRow, StoredItem>> {
  const matches = new Map<ImportRow, StoredItem>();
  const matchedItems = new Set<StoredItem>();

  for (const rule of createMatchRules(rows, repeatsAssetNumbers)) {
    if (matches.size === Math.min(rows.length, items.length)) break;
    const itemGroups = await groupByKey(items, rule.getItemKey);
    if (itemGroups.size === 0) continue;
    const rowGroups = await groupByKey(rows, rule.getRowKey);

    await visitInBatches([...rowGroups], ([key, rowGroup]) => {
      const itemGroup = itemGroups.get(key) ?? [];
      if (rule.requiresUniqueKey && (rowGroup.length > 1 || itemGroup.length > 1)) return;
      const unmatchedRows = rowGroup.filter((row) => !matches.has(row));
      const unmatchedItems = itemGroup.filter((item) => !matchedItems.has(item));
      for (const [occurrenceIndex, row] of unmatchedRows.entries()) {
        const item = unmatchedItems[occurrenceIndex];
        if (!item) break;
        matches.set(row, item);
        matchedItems.add(item);
      }
    });
  }
  return matches;
}
