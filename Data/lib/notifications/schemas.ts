import { z } from 'zod';

import { createTextSchema, idSchema } from '../fields.ts';

const MAX_PUSH_TOKEN_LENGTH = 1_000;

export const notificationCategorySchema = z.enum(['lost', 'lending', 'transfer', 'chat']);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

/** The screen that a notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('item'), itemId: idSchema }),
  z.object({ type: z.literal('thread'), threadId: idSchema }),
  z.object({ type: z.literal('loan'), loanId: idSchema }),
  z.object({ type: z.literal('itemList') }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
});
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

export const notificationPreferenceSchema = z.object({
  category: notificationCategorySchema,
  push: z.boolean(),
  email: z.boolean(),
});
export type NotificationPreference = z.infer<typeof notificationPreferenceSchema>;

export const preferenceListSchema = z.object({
  preferences: z.array(notificationPreferenceSchema),
});
export type PreferenceList = z.infer<typeof preferenceListSchema>;

export const preferenceChangesSchema = notificationPreferenceSchema
  .pick({ push: true, email: true })
  .partial();
export type PreferenceChanges = z.infer<typeof preferenceChangesSchema>;
export type NotificationChannel = keyof PreferenceChanges;

export const pushTokenRequestSchema = z.object({
  pushToken: createTextSchema(MAX_PUSH_TOKEN_LENGTH).min(1),
});
