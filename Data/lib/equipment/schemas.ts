import { z } from 'zod';

import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
} from '../fields.ts';
import { itemSummarySchema } from '../items/schemas.ts';

/** An inspection counts as due soon from this many days before its date. */
export const INSPECTION_DUE_SOON_DAYS = 30;
export const MAX_MANUAL_COUNT = 20;
const MAX_SERVICE_NOTE_LENGTH = 1_000;

const manualSchema = z.object({
  id: idSchema,
  name: z.string(),
  byteCount: z.int(),
  url: z.string(),
});
export type Manual = z.infer<typeof manualSchema>;

/** The multipart fields beside `file`. An `id` makes a retry idempotent. */
export const manualUploadFieldsSchema = z.object({ id: idSchema.optional() });

export const equipmentDatesSchema = z.object({
  installDate: calendarDateSchema.nullable(),
  warrantyEnd: calendarDateSchema.nullable(),
  nextInspection: calendarDateSchema.nullable(),
});
export type EquipmentDates = z.infer<typeof equipmentDatesSchema>;

export const updateEquipmentDatesRequestSchema = equipmentDatesSchema.partial();

/** Every item has a record; it is empty until a manager fills it in. */
export const equipmentRecordSchema = equipmentDatesSchema.extend({
  serviceEntryCount: z.int(),
  manuals: z.array(manualSchema),
});
export type EquipmentRecord = z.infer<typeof equipmentRecordSchema>;

export const serviceEntryFieldsSchema = z.object({
  date: calendarDateSchema,
  note: createTextSchema(MAX_SERVICE_NOTE_LENGTH).min(1, 'Say what was done.'),
});
export type ServiceEntryFields = z.infer<typeof serviceEntryFieldsSchema>;

const serviceEntrySchema = serviceEntryFieldsSchema.extend({
  id: idSchema,
  itemId: idSchema,
  byUserId: idSchema.nullable(),
  byUserName: z.string(),
  createdAt: timestampSchema,
});
export type ServiceEntry = z.infer<typeof serviceEntrySchema>;

export const serviceEntryPageSchema = z.object({
  serviceEntries: z.array(serviceEntrySchema),
  nextCursor: nextCursorSchema,
});
export type ServiceEntryPage = z.infer<typeof serviceEntryPageSchema>;

/** Without `orgId`, the list holds the caller's personal items. */
export const inspectionListQuerySchema = pageQuerySchema.extend({ orgId: idSchema.optional() });
export type InspectionListQuery = z.infer<typeof inspectionListQuerySchema>;

const inspectionItemSchema = itemSummarySchema.extend({
  nextInspection: calendarDateSchema,
  /** Counted in the time zone of the item's organization or owner; negative when overdue. */
  daysUntilInspection: z.int(),
});
export type InspectionItem = z.infer<typeof inspectionItemSchema>;

export const inspectionPageSchema = z.object({
  items: z.array(inspectionItemSchema),
  nextCursor: nextCursorSchema,
});
export type InspectionPage = z.infer<typeof inspectionPageSchema>;
