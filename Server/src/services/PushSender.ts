import type {
  NotificationCategory,
  NotificationPayload,
} from '@tapsake/data/notifications/schemas';

import type { Database } from '../database/query.ts';
import { publishEvent } from '../realtime/publishEvent.ts';

export interface PushSender {
  register(token: string): Promise<void>;
  send(userId: string, category: NotificationCategory, payload: NotificationPayload): Promise<void>;
}

/** Delivers a notification to each open socket of the user, on any server instance. */
export class WebSocketPushSender implements PushSender {
  readonly #database: Database;

  constructor(database: Database) {
    this.#database = database;
  }

  /** Sockets are addressed by their session's user, so a token needs no registration. */
  register(): Promise<void> {
    return Promise.resolve();
  }

  send(
    userId: string,
    category: NotificationCategory,
    payload: NotificationPayload,
  ): Promise<void> {
    return publishEvent(this.#database, { type: 'notification.new', userId, category, payload });
  }
}
