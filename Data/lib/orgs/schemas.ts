import { z } from 'zod';

import { idSchema, nextCursorSchema, timestampSchema } from '../fields.ts';
import { roleSchema } from './permissions.ts';
import { siteKindSchema } from './sites.ts';

export const orgSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  timeZone: z.string(),
  createdAt: timestampSchema,
  /** The caller's role. */
  role: roleSchema,
  /** True when the Owner has no current Business plan. */
  isPlanLapsed: z.boolean(),
});
export type Org = z.infer<typeof orgSchema>;
export const orgPageSchema = z.object({ orgs: z.array(orgSchema), nextCursor: nextCursorSchema });

export const siteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  kind: siteKindSchema,
});
export type Site = z.infer<typeof siteSchema>;
export const sitePageSchema = z.object({
  sites: z.array(siteSchema),
  nextCursor: nextCursorSchema,
});

/** `id` is the member's user id. */
export const memberSchema = z.object({ id: idSchema, displayName: z.string(), role: roleSchema });
export type Member = z.infer<typeof memberSchema>;
export const memberPageSchema = z.object({
  members: z.array(memberSchema),
  nextCursor: nextCursorSchema,
});
