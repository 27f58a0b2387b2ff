import { z } from 'zod';

import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
} from '../fields.ts';
import { MAX_NAME_LENGTH, MAX_PUBLIC_NOTE_LENGTH } from '../limits.ts';
import { roleSchema } from '../orgs/permissions.ts';
import { siteKindSchema } from '../orgs/sites.ts';

export const itemStatusSchema = z.enum(['active', 'lost', 'lent', 'checked_out']);
export type ItemStatus = z.infer<typeof itemStatusSchema>;

const openLoanSchema = z.object({
  id: idSchema,
  borrowerName: z.string(),
  dueAt: calendarDateSchema,
  /** Counted in the lender's time zone; negative when overdue. */
  daysUntilDue: z.int(),
});

const openCheckoutSchema = z.object({
  id: idSchema,
  holderUserId: idSchema,
  holderName: z.string(),
  checkedOutAt: timestampSchema,
});

/** The fields of an item that a list row shows. */
export const itemSummarySchema = z.object({
  id: idSchema,
  orgId: idSchema.nullable(),
  name: z.string(),
  category: z.string(),
  status: itemStatusSchema,
  siteName: z.string().nullable(),
  assetNumber: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  tagCode: z.string().nullable(),
  lostSince: timestampSchema.nullable(),
  lastScannedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  loan: openLoanSchema.nullable(),
  checkout: openCheckoutSchema.nullable(),
});
export type ItemSummary = z.infer<typeof itemSummarySchema>;

export const itemSchema = itemSummarySchema.extend({
  ownerUserId: idSchema.nullable(),
  orgName: z.string().nullable(),
  siteId: idSchema.nullable(),
  /** The caller's role for this item. */
  role: roleSchema,
  publicNote: z.string(),
  serialNumber: z.string().nullable(),
  photoUrl: z.string().nullable(),
  tagUid: z.string().nullable(),
  tagChip: z.string().nullable(),
});
export type Item = z.infer<typeof itemSchema>;

export const itemPageSchema = z.object({
  items: z.array(itemSummarySchema),
  nextCursor: nextCursorSchema,
});
export type ItemPage = z.infer<typeof itemPageSchema>;

/** Without `orgId`, the list holds the caller's personal items. */
export const itemListQuerySchema = pageQuerySchema.extend({
  orgId: idSchema.optional(),
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
  status: itemStatusSchema.optional(),
  siteId: idSchema.optional(),
  siteKind: siteKindSchema.optional(),
  holderUserId: idSchema.optional(),
  hasTag: z.stringbool().optional(),
});
export type ItemListQuery = z.infer<typeof itemListQuerySchema>;
export type ItemFilter = Omit<ItemListQuery, 'cursor'>;

const identifierSchema = createTextSchema(MAX_NAME_LENGTH)
  .nullable()
  .transform((text) => (text === '' ? null : text));

/** The fields that a manager edits. */
export const itemFieldsSchema = z.object({
  name: nameSchema,
  category: nameSchema,
  publicNote: createTextSchema(MAX_PUBLIC_NOTE_LENGTH),
  siteId: idSchema.nullable(),
  serialNumber: identifierSchema,
  assetNumber: identifierSchema,
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

export const updateItemRequestSchema = itemFieldsSchema.partial();
