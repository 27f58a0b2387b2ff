import { z } from 'zod';

import { siteKindSchema } from '../orgs/sites.ts';
import { IMPORT_FIELDS } from './importFields.ts';

const importFieldSchema = z.enum(IMPORT_FIELDS);

const columnMappingSchema = z.partialRecord(importFieldSchema, z.int().nonnegative());

const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

function parseJsonField(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Expected JSON');
    return z.NEVER;
  }
}

/** The multipart fields of an import. The first two replace what the server would infer. */
export const importRequestSchema = z.object({
  columnMapping: z.string().transform(parseJsonField).pipe(columnMappingSchema).optional(),
  dateOrder: dateOrderSchema.optional(),
  dryRun: z.stringbool().default(false),
});
export type ImportOptions = Omit<z.infer<typeof importRequestSchema>, 'dryRun'>;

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

const itemRowSchema = z.object({ rowNumber: z.int(), name: z.string(), category: z.string() });

const fieldChangeSchema = z.object({ field: importFieldSchema, value: z.string() });
export type FieldChange = z.infer<typeof fieldChangeSchema>;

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
  createdSites: z.array(z.object({ name: z.string(), kind: siteKindSchema })),
  createdRows: z.array(itemRowSchema.extend({ siteName: z.string().nullable() })),
  updatedRows: z.array(itemRowSchema.extend({ changes: z.array(fieldChangeSchema) })),
  rowErrors: z.array(rowErrorSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const importProgressSchema = z.object({ savedRowCount: z.int(), totalRowCount: z.int() });
export type ImportProgress = z.infer<typeof importProgressSchema>;

/** `progress` is null while no import is saving rows. */
export const importProgressResponseSchema = z.object({ progress: importProgressSchema.nullable() });

export const EXPORT_KINDS = ['items', 'checkouts', 'activity'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];
