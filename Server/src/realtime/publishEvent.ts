import type {
  NotificationCategory,
  NotificationPayload,
} from '@tapsake/data/notifications/schemas';

import { type Database, executeStatement } from '../database/query.ts';

export const EVENT_CHANNEL = 'tapsake_events';

export type InstanceEvent =
  /** A session or membership of the user ended, so each of their sockets is authorized again. */
  | { type: 'access.changed'; userId: string }
  | {
      type: 'notification.new';
      userId: string;
      category: NotificationCategory;
      payload: NotificationPayload;
    };

/** Reaches every server instance when the transaction commits. NOTIFY allows 8,000 bytes. */
export async function publishEvent(database: Database, event: InstanceEvent): Promise<void> {
  await executeStatement(database, 'SELECT pg_notify($1, $2)', [
    EVENT_CHANNEL,
    JSON.stringify(event),
  ]);
}
