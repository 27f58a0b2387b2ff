import { z } from 'zod';

import { IMPORT_FIELDS } from './importFields.ts';

export const MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100_000;

const importFieldSchema = z.enum(IMPORT_FIELDS);

export const columnMappingSchema = z.partialRecord(importFieldSchema, z.int().nonnegative());

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** A cell such as 03/04/2025, with the calendar date that each order gives. */
const ambiguousDateSchema = z.object({
  rowNumber: z.int(),
  text: z.string(),
  dayFirst: z.iso.date(),
  monthFirst: z.iso.date(),
});
export type AmbiguousDate = z.infer<typeof ambiguousDateSchema>;

/** `rowNumber` is the number that a spreadsheet shows: it starts at 1 and counts empty rows. */
const rowErrorSchema = z.object({ rowNumber: z.int(), message: z.string() });
export type RowError = z.infer<typeof rowErrorSchema>;

const importColumnSchema = z.object({ header: z.string(), sampleValue: z.string() });
export type ImportColumn = z.infer<typeof importColumnSchema>;

/** The counts cover the whole file; each list of rows or sites holds only the first entries. */
export const importReportSchema = z.object({
  headerRowNumber: z.int(),
  columns: z.array(importColumnSchema),
  columnMapping: columnMappingSchema,
  ignoredColumns: z.array(z.string()),
  ambiguousDate: ambiguousDateSchema.nullable(),
  dateOrder: dateOrderSchema.nullable(),
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  skippedCount: z.int(),
  createdSiteCount: z.int(),
  createdSiteNames: z.array(z.string()),
  createdRows: z.array(
    z.object({
      rowNumber: z.int(),
      name: z.string(),
      category: z.string(),
      siteName: z.string().nullable(),
    }),
  ),
  updatedRows: z.array(
    z.object({ rowNumber: z.int(), name: z.string(), changedFields: z.array(importFieldSchema) }),
  ),
  rowErrors: z.array(rowErrorSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const importProgressSchema = z.object({ savedRowCount: z.int(), totalRowCount: z.int() });
export type ImportProgress = z.infer<typeof importProgressSchema>;

export const exportKindSchema = z.enum(['items', 'checkouts', 'activity']);
export type ExportKind = z.infer<typeof exportKindSchema>;
