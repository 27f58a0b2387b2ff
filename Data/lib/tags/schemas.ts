import { z } from 'zod';

import { idSchema } from '../fields.ts';
import { itemFieldsSchema } from '../items/schemas.ts';
import { tagCodeSchema } from './tagCode.ts';

/** Seven bytes in hexadecimal. Accepts any case, and the separators that reader tools print. */
export const tagUidSchema = z
  .string()
  .overwrite((uid) => uid.replace(/[\s:-]/g, '').toUpperCase())
  .regex(/^[0-9A-F]{14}$/, 'A tag UID is 7 bytes in hexadecimal.');

const tagIdentitySchema = z.object({
  uid: tagUidSchema,
  chip: z.enum(['ntag213', 'ntag215', 'ntag216'], 'Unsupported tag'),
});
export type TagIdentity = z.infer<typeof tagIdentitySchema>;

export const tagSchema = tagIdentitySchema.extend({ code: tagCodeSchema });
export type Tag = z.infer<typeof tagSchema>;

/** The tag is for the existing item `itemId`, else for a new item of `orgId` or of the caller. */
export const reserveTagRequestSchema = tagIdentitySchema.extend({
  orgId: idSchema.nullish(),
  itemId: idSchema.nullish(),
  /** Rejects the request if `itemId` has a tag, instead of reserving its replacement. */
  isFirstTag: z.boolean().optional(),
});
export type ReserveTagRequest = z.infer<typeof reserveTagRequestSchema>;

export const tagReservationSchema = z.object({ code: tagCodeSchema, url: z.string() });
export type TagReservation = z.infer<typeof tagReservationSchema>;

export const createItemRequestSchema = itemFieldsSchema
  .partial({ publicNote: true, siteId: true, serialNumber: true, assetNumber: true })
  .extend({ id: idSchema, tagCode: tagCodeSchema, orgId: idSchema.nullish() });
export type CreateItemRequest = z.infer<typeof createItemRequestSchema>;

export const tagProgressQuerySchema = z.object({ siteId: idSchema.optional() });

export interface TagProgress {
  itemCount: number;
  taggedCount: number;
}
