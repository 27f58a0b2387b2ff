import type { Database } from '../../database/query.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { EmailMessage } from './email/EmailMessage.ts';

/**
 * Emails any address once the transaction commits, and retries while SMTP is unavailable.
 * No preference applies: use `enqueueNotification` for the categories that a user can turn off.
 */
export function enqueueEmail(database: Database, message: EmailMessage): Promise<void> {
  return enqueueJob(database, 'sendEmail', message);
}
