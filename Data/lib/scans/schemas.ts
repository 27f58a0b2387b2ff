import { z } from 'zod';

import { idSchema, nextCursorSchema, pageQuerySchema, timestampSchema } from '../fields.ts';
import { itemSchema } from '../items/schemas.ts';
import { tagUidSchema } from '../tags/schemas.ts';
import { tagCodeSchema } from '../tags/tagCode.ts';
import { pinSchema } from './pin.ts';

/** A tag that is opened by URL has no `tagUid`; one without a Tapsake URL has no `tagCode`. */
export const scanRequestSchema = z
  .object({
    id: idSchema,
    tagUid: tagUidSchema.nullish(),
    tagCode: tagCodeSchema.nullish(),
    /** Defaults to now. A scan made offline passes the time at which it happened. */
    scannedAt: timestampSchema.optional(),
  })
  .refine((request) => request.tagUid ?? request.tagCode, 'Pass tagUid, tagCode or both.');
export type ScanRequest = z.infer<typeof scanRequestSchema>;

/** `item`: the caller's or their organization's. `finder`: someone else's. */
export const scanResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('item'), item: itemSchema }),
  z.object({ outcome: z.literal('finder') }),
  z.object({ outcome: z.literal('unlinked') }),
]);
export type ScanResult = z.infer<typeof scanResultSchema>;

const scanSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  scannedAt: timestampSchema,
  anonymous: z.boolean(),
  byUserId: idSchema.nullable(),
  /** Null for an anonymous scan and for a deleted account. */
  byUserName: z.string().nullable(),
  lat: pinSchema.shape.lat.nullable(),
  lng: pinSchema.shape.lng.nullable(),
  accuracyM: pinSchema.shape.accuracyM,
});
export type Scan = z.infer<typeof scanSchema>;

export const scanListQuerySchema = pageQuerySchema.extend({ hasPin: z.stringbool().optional() });
export type ScanListQuery = z.infer<typeof scanListQuerySchema>;

export const scanPageSchema = z.object({
  scans: z.array(scanSchema),
  nextCursor: nextCursorSchema,
});
export type ScanPage = z.infer<typeof scanPageSchema>;
