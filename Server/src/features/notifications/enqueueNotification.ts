import type { Database } from '../../database/query.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { UserNotification } from './UserNotification.ts';

export function enqueuePush(database: Database, notification: UserNotification): Promise<void> {
  return enqueueJob(database, 'sendPush', notification);
}

export function enqueueNotificationEmail(
  database: Database,
  notification: UserNotification,
): Promise<void> {
  return enqueueJob(database, 'sendNotificationEmail', notification);
}

/**
 * Notifies a user by push and email, as their preferences allow, once the transaction commits.
 * Each channel has its own job, so that retrying the email does not repeat the push.
 */
export async function enqueueNotification(
  database: Database,
  notification: UserNotification,
): Promise<void> {
  await enqueuePush(database, notification);
  await enqueueNotificationEmail(database, notification);
}
