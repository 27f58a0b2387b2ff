import { z } from 'zod';

import { idSchema } from '../fields.ts';

const MAX_MOVED_ITEM_COUNT = 5_000;

export const moveItemsRequestSchema = z.object({
  itemIds: z
    .array(idSchema)
    .min(1, 'Select at least one item.')
    .max(MAX_MOVED_ITEM_COUNT, `Move at most ${MAX_MOVED_ITEM_COUNT} items at a time.`),
  /** Null takes the items off their sites. */
  siteId: idSchema.nullable(),
});
export type MoveItemsRequest = z.infer<typeof moveItemsRequestSchema>;

export const moveItemIntoOrgRequestSchema = z.object({
  orgId: idSchema,
  siteId: idSchema.nullish(),
});
export type MoveItemIntoOrgRequest = z.infer<typeof moveItemIntoOrgRequestSchema>;
