import { z } from 'zod';

import { idSchema, nextCursorSchema, pageQuerySchema, timestampSchema } from '../fields.ts';
import { activityActionSchema } from './actions.ts';

const activitySchema = z.object({
  id: z.int(),
  orgId: idSchema,
  userId: idSchema.nullable(),
  userName: z.string(),
  action: activityActionSchema,
  /** Completes the sentence that starts with `userName`. */
  description: z.string(),
  /** Null also when the item was deleted or has left the organization. */
  itemId: idSchema.nullable(),
  at: timestampSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const activityPageSchema = z.object({
  activities: z.array(activitySchema),
  nextCursor: nextCursorSchema,
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

export const activityListQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
  itemId: idSchema.optional(),
});
export type ActivityListQuery = z.infer<typeof activityListQuerySchema>;
