import { findMappedField } from '@tapsake/data/csv/importFields';
import type { ImportReport } from '@tapsake/data/csv/schemas';

import type { ImportFile } from '../parsing/readImportFile.ts';
import type { ImportPlan } from './planImport.ts';
import type { SitePlan } from './planSites.ts';
import { resolveCategory } from './resolveCategory.ts';

const MAX_LIST_LENGTH = 100;

export function buildImportReport(
  file: ImportFile,
  plan: ImportPlan,
  { newSites, resolveSiteName }: SitePlan,
): ImportReport {
  const rowErrors = [...file.rowErrors, ...plan.rowErrors].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
  return {
    headerRowNumber: file.headerRowNumber,
    columns: file.columns,
    columnMapping: file.columnMapping,
    ignoredColumns: file.columns
      .filter(({ header }, index) => header && !findMappedField(file.columnMapping, index))
      .map(({ header }) => header),
    ambiguousDate: file.ambiguousDate,
    dateOrder: file.dateOrder,
    createdCount: plan.creations.length,
    updatedCount: plan.updates.length,
    unchangedCount: plan.unchangedCount,
    skippedCount: rowErrors.length,
    createdSiteCount: newSites.length,
    createdSites: newSites.slice(0, MAX_LIST_LENGTH),
    createdRows: plan.creations.slice(0, MAX_LIST_LENGTH).map(({ row, name }) => ({
      rowNumber: row.rowNumber,
      name,
      category: resolveCategory(row.values.category),
      siteName: resolveSiteName(row) ?? null,
    })),
    updatedRows: plan.updates.slice(0, MAX_LIST_LENGTH).map(({ row, item, changedFields }) => ({
      rowNumber: row.rowNumber,
      name: item.values.name,
      category: resolveCategory(item.values.category),
      changes: changedFields.map((field) => ({ field, value: row.values[field] ?? '' })),
    })),
    rowErrors: rowErrors.slice(0, MAX_LIST_LENGTH),
  };
}
