import { z } from 'zod';

import { idSchema } from '@tapsake/data/fields';
import {
  notificationCategorySchema,
  notificationPayloadSchema,
} from '@tapsake/data/notifications/schemas';
import { pinSchema } from '@tapsake/data/scans/pin';

/** With a `thread` target, `body` is the text of a message. */
export const userNotificationSchema = z.object({
  ...notificationPayloadSchema.shape,
  userId: idSchema,
  category: notificationCategorySchema,
  /** Appears in the email only. */
  pin: pinSchema.nullish(),
});
export type UserNotification = z.infer<typeof userNotificationSchema>;
