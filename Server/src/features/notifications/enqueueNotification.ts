import type { Database } from '../../database/query.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { UserNotification } from './UserNotification.ts';

interface NewNotification extends UserNotification {
  /** Sends only the push, as for each message of an unread burst. */
  skipEmail?: boolean;
}

/** Sends only the email of a notification, as the user's preferences allow. */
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
  { skipEmail = false, ...notification }: NewNotification,
): Promise<void> {
  await enqueueJob(database, 'sendPush', notification);
  if (!skipEmail) await enqueueNotificationEmail(database, notification);
}
