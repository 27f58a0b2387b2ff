import type {
  NotificationCategory,
  NotificationPayload,
} from '@tapsake/data/notifications/schemas';

import type { Database } from '../../database/query.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';

interface NewNotification extends NotificationPayload {
  userId: string;
  category: NotificationCategory;
}

/** Notifies a user by push and email, as their preferences allow, once the transaction commits. */
export async function enqueueNotification(
  database: Database,
  { userId, category, ...payload }: NewNotification,
): Promise<void> {
  await enqueueJob(database, 'sendPush', { userId, category, payload });
}
