import { z } from 'zod';

import { idSchema, nextCursorSchema, timestampSchema } from '../fields.ts';
import { itemSummarySchema } from '../items/schemas.ts';
import { clientClockSchema } from '../offline/clientClock.ts';
import { scanRequestSchema } from '../scans/schemas.ts';

const checkoutMethodSchema = z.enum(['tag', 'manual']);
export type CheckoutMethod = z.infer<typeof checkoutMethodSchema>;

export const checkoutRequestSchema = clientClockSchema.extend({
  /** Becomes the id of the checkout. */
  id: idSchema,
  method: checkoutMethodSchema.default('manual'),
  /** Defaults to now. A request made offline passes the time at which it happened. */
  occurredAt: timestampSchema.optional(),
  /** The tag read that caused the request. It is logged even if the request is rejected. */
  scan: scanRequestSchema.optional(),
});
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;

/** `id` identifies the return, which tells a retry from someone else's return. */
export const returnRequestSchema = checkoutRequestSchema.extend({ checkoutId: idSchema });
export type ReturnRequest = z.infer<typeof returnRequestSchema>;

/** Ends the checkout `checkoutId` and starts the checkout `id`. */
export const reassignmentRequestSchema = z.object({
  id: idSchema,
  checkoutId: idSchema,
  holderUserId: idSchema,
});
export type ReassignmentRequest = z.infer<typeof reassignmentRequestSchema>;

const checkoutSchema = z.object({
  id: idSchema,
  /** Null for a deleted account. */
  holderUserId: idSchema.nullable(),
  holderName: z.string(),
  checkedOutAt: timestampSchema,
  checkoutMethod: checkoutMethodSchema,
  returnedAt: timestampSchema.nullable(),
  returnMethod: checkoutMethodSchema.nullable(),
});
export type Checkout = z.infer<typeof checkoutSchema>;

export const checkoutPageSchema = z.object({
  checkouts: z.array(checkoutSchema),
  nextCursor: nextCursorSchema,
});
export type CheckoutPage = z.infer<typeof checkoutPageSchema>;

export const HOLDER_PREVIEW_ITEM_COUNT = 3;

/** `id` is the member's user id. */
const holderSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  itemCount: z.int(),
  /** The first HOLDER_PREVIEW_ITEM_COUNT by name. */
  items: z.array(itemSummarySchema),
});
export type Holder = z.infer<typeof holderSchema>;

export const holderPageSchema = z.object({
  holders: z.array(holderSchema),
  nextCursor: nextCursorSchema,
});
export type HolderPage = z.infer<typeof holderPageSchema>;
