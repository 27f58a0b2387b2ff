import { on } from 'node:events';

import type { Notification } from 'pg';

import type { ServerContext } from '../context.ts';
import type { Database } from '../database/query.ts';
import { startSupervisedTask } from '../startSupervisedTask.ts';
import { EVENT_CHANNEL, type InstanceEvent } from './publishEvent.ts';

interface EventHandlers {
  /** Called for one event at a time, in commit order, with the listener's own connection. */
  onEvent: (database: Database, event: InstanceEvent) => Promise<void>;
  /** Called each time that listening starts. Events published before then are lost. */
  onListening: () => void;
}

/** Receives the events of `publishEvent`, and reconnects after a failure. Resolves once it listens. */
export function startEventListener(
  { pool, logger }: ServerContext,
  { onEvent, onListening }: EventHandlers,
) {
  return startSupervisedTask(logger, 'eventListener', async (signal, onReady) => {
    const client = await pool.connect();
    try {
      const notifications = on(client, 'notification', { signal }) as AsyncIterable<
        [Required<Notification>]
      >;
      await client.query(`SET application_name = ${EVENT_CHANNEL}; LISTEN ${EVENT_CHANNEL}`);
      onListening();
      onReady();
      for await (const [{ payload }] of notifications) {
        await onEvent(client, JSON.parse(payload) as InstanceEvent);
      }
    } finally {
      // Closing the connection ends its LISTEN.
      client.release(true);
    }
  });
}
