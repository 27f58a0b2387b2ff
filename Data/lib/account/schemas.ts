import { z } from 'zod';

import { planSchema, planStatusSchema } from '../billing/planRules.ts';
import { idSchema, nameSchema, timestampSchema, timeZoneSchema } from '../fields.ts';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  isEmailVerified: z.boolean(),
  displayName: z.string(),
  timeZone: z.string(),
  shareContact: z.boolean(),
  isStaff: z.boolean(),
  plan: planSchema,
  planStatus: planStatusSchema,
  paidUntil: timestampSchema.nullable(),
  isPlanLapsed: z.boolean(),
  /** Tags on personal items; an organization's tags use no personal quota. */
  tagCount: z.int(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileChangesSchema = z
  .object({ displayName: nameSchema, timeZone: timeZoneSchema, shareContact: z.boolean() })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
