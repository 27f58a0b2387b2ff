import { z } from 'zod';

import { idSchema } from '@tapsake/data/fields';
import {
  notificationCategorySchema,
  notificationPayloadSchema,
} from '@tapsake/data/notifications/schemas';

import type { JobDefinition } from '../../jobs/JobDefinition.ts';

const pushJobSchema = z.object({
  userId: idSchema,
  category: notificationCategorySchema,
  payload: notificationPayloadSchema,
});

export const NOTIFICATION_JOBS: JobDefinition[] = [
  {
    name: 'sendPush',
    run({ pushSender }, job) {
      const { userId, category, payload } = pushJobSchema.parse(job);
      return pushSender.send(userId, category, payload);
    },
  },
];
