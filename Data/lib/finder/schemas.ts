import { z } from 'zod';

import { messageBodySchema } from '../chat/schemas.ts';
import { emailSchema, idSchema } from '../fields.ts';
import { pinSchema } from '../scans/pin.ts';

/** Everything that a tag code reveals. */
const publicItemSchema = z.object({
  name: z.string(),
  publicNote: z.string(),
  isLost: z.boolean(),
  photoUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  /** Null unless the owner of a personal item has turned on `shareContact`. */
  contact: z.object({ displayName: z.string(), email: z.string() }).nullable(),
});
export type PublicItem = z.infer<typeof publicItemSchema>;

export const publicTagSchema = z.object({
  item: publicItemSchema,
  /** The open or blocked thread about the item that the caller's finder token resumes. */
  threadId: idSchema.nullable(),
});
export type PublicTag = z.infer<typeof publicTagSchema>;

export const visitRequestSchema = z.object({ id: idSchema });

/** The fields that a finder types. A blank `email` becomes null. */
export const finderMessageFieldsSchema = z.object({
  body: messageBodySchema.refine((body) => body !== '', 'Write a message to the owner.'),
  email: z
    .string()
    .nullish()
    .transform((email) => email?.trim() || null)
    .pipe(emailSchema.nullable()),
});

export const finderMessageRequestSchema = finderMessageFieldsSchema.extend({
  /** Repeating it gives access to the same thread, so it never reaches the owner. */
  id: idSchema,
  /** The id of the reported visit. A scan is recorded if none has this id. */
  scanId: idSchema.optional(),
  pin: pinSchema.nullish(),
});
export type FinderMessageRequest = z.infer<typeof finderMessageRequestSchema>;

export const finderThreadAccessSchema = z.object({ threadId: idSchema, finderToken: z.string() });
export type FinderThreadAccess = z.infer<typeof finderThreadAccessSchema>;
