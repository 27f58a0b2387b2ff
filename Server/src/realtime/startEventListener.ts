import { on } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { Notification } from 'pg';

import type { ServerContext } from '../context.ts';
import type { Database } from '../database/query.ts';
import { EVENT_CHANNEL, type InstanceEvent } from './publishEvent.ts';

const RECONNECT_DELAY_MS = 500;

interface EventHandlers {
  /** Called for one event at a time, in commit order, with the listener's own connection. */
  onEvent: (database: Database, event: InstanceEvent) => Promise<void>;
  /** Called each time that listening starts. Events published before then are lost. */
  onListening: () => void;
}

/** Receives the events of `publishEvent`, and reconnects after a failure. Resolves once it listens. */
export async function startEventListener(
  { pool, logger }: ServerContext,
  { onEvent, onListening }: EventHandlers,
) {
  const stopController = new AbortController();
  const { signal } = stopController;
  const firstConnection = Promise.withResolvers<undefined>();

  async function listenUntilFailure(): Promise<void> {
    const client = await pool.connect();
    try {
      const notifications = on(client, 'notification', { signal }) as AsyncIterable<
        [Required<Notification>]
      >;
      await client.query(`SET application_name = ${EVENT_CHANNEL}; LISTEN ${EVENT_CHANNEL}`);
      onListening();
      firstConnection.resolve(undefined);
      for await (const [{ payload }] of notifications) {
        await onEvent(client, JSON.parse(payload) as InstanceEvent);
      }
    } finally {
      // Closing the connection ends its LISTEN.
      client.release(true);
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilFailure().catch(async (err: unknown) => {
        if (signal.aborted) return;
        logger.warn({ err }, 'Event listener failed; reconnecting');
        await setTimeout(RECONNECT_DELAY_MS);
      });
    }
  }

  const completion = listenUntilStopped();
  await firstConnection.promise;
  return {
    stop(): Promise<void> {
      stopController.abort();
      return completion;
    },
  };
}
