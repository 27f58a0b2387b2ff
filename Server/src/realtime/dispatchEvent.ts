import type { ServerEvent } from '@tapsake/data/chat/events';
import { UNAUTHORIZED_CLOSE_CODE } from '@tapsake/data/chat/socketProtocol';

import type { Database } from '../database/query.ts';
import { listParticipantKeys } from '../features/chat/access.ts';
import { findCaller } from '../features/chat/authenticateCaller.ts';
import { findMessage } from '../features/chat/messageQueries.ts';
import type { Connection } from './Connection.ts';
import type { ConnectionRegistry } from './ConnectionRegistry.ts';
import type { InstanceEvent } from './publishEvent.ts';

function broadcastEvent(connections: Connection[], event: ServerEvent): void {
  for (const connection of connections) connection.sendEvent(event);
}

export async function closeRevokedConnections(
  database: Database,
  connections: Connection[],
): Promise<void> {
  for (const connection of connections) {
    const caller = await findCaller(database, connection.credentials.token);
    if (!caller) connection.close(UNAUTHORIZED_CLOSE_CODE);
  }
}

/** Applies a published event to the connections of this instance. */
export async function dispatchEvent(
  database: Database,
  registry: ConnectionRegistry,
  event: InstanceEvent,
): Promise<void> {
  // Participants are read for each event, so a removed manager stops receiving at once.
  async function listThreadConnections(threadId: string) {
    const callerKeys = await listParticipantKeys(database, threadId);
    return callerKeys.flatMap((callerKey) => registry.listConnectionsOf(callerKey));
  }

  switch (event.type) {
    case 'token.revoked':
      await closeRevokedConnections(database, registry.listConnectionsOf(event.callerKey));
      break;
    case 'notification.new': {
      const { userId, ...notification } = event;
      broadcastEvent(registry.listConnectionsOf(userId), notification);
      break;
    }
    case 'message.new': {
      const { type, threadId, messageId } = event;
      const connections = await listThreadConnections(threadId);
      if (connections.length === 0) break;
      const message = await findMessage(database, messageId);
      if (message) broadcastEvent(connections, { type, threadId, message });
      break;
    }
    default:
      broadcastEvent(await listThreadConnections(event.threadId), event);
  }
}
