import { z } from 'zod';

import { calendarDateSchema, idSchema } from '../fields.ts';

/** An inspection counts as due soon from this many days before its date. */
export const INSPECTION_DUE_SOON_DAYS = 30;

const manualSchema = z.object({
  id: idSchema,
  name: z.string(),
  byteCount: z.int(),
  url: z.string(),
});
export type Manual = z.infer<typeof manualSchema>;

/** Every item has a record; it is empty until a manager fills it in. */
export const equipmentRecordSchema = z.object({
  installDate: calendarDateSchema.nullable(),
  warrantyEnd: calendarDateSchema.nullable(),
  nextInspection: calendarDateSchema.nullable(),
  serviceEntryCount: z.int(),
  manuals: z.array(manualSchema),
});
export type EquipmentRecord = z.infer<typeof equipmentRecordSchema>;
