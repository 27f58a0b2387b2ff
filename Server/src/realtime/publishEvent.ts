import type { ServerEventOfType } from '@tapsake/data/chat/events';

import { type Database, executeStatement } from '../database/query.ts';

export const EVENT_CHANNEL = 'tapsake_events';

export type InstanceEvent =
  /** Each socket of the caller is authenticated again. */
  | { type: 'token.revoked'; callerKey: string }
  /** A message can exceed NOTIFY's limit, so each instance reads it by its id. */
  | { type: 'message.new'; threadId: string; messageId: string }
  | ServerEventOfType<'message.read' | 'thread.blocked' | 'thread.closed'>
  | (ServerEventOfType<'notification.new'> & { userId: string });

/** Reaches every server instance when the transaction commits. NOTIFY allows 8,000 bytes. */
export async function publishEvent(database: Database, event: InstanceEvent): Promise<void> {
  await executeStatement(database, 'SELECT pg_notify($1, $2)', [
    EVENT_CHANNEL,
    JSON.stringify(event),
  ]);
}
