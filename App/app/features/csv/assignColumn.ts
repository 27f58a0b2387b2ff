import type { ColumnMapping, ImportField } from '@tapsake/data/csv/importFields';

/** Gives the column to `field`, or to no field. A column and a field each keep one assignment. */
export function assignColumn(
  columnMapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherEntries = Object.entries(columnMapping).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), ...(field && { [field]: columnIndex }) };
}
