import { z } from 'zod';

import { idSchema } from '../fields.ts';

export const notificationCategorySchema = z.enum(['lost', 'lending', 'transfer', 'chat']);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

/** The screen that a notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('item'), itemId: idSchema }),
  z.object({ type: z.literal('thread'), threadId: idSchema }),
  z.object({ type: z.literal('loan'), loanId: idSchema }),
  z.object({ type: z.literal('itemList') }),
]);

export const notificationPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
});
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;
