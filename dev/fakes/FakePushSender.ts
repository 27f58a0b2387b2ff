import type {
  NotificationCategory,
  NotificationPayload,
} from '@tapsake/data/notifications/schemas';
import type { PushSender } from '@tapsake/server/services/PushSender';

interface RecordedPush {
  userId: string;
  category: NotificationCategory;
  payload: NotificationPayload;
}

/** Records each call in memory and forwards it to `delegate`. */
export class FakePushSender implements PushSender {
  readonly registeredTokens: string[] = [];
  readonly #pushes: RecordedPush[] = [];
  readonly #delegate: PushSender;

  constructor(delegate: PushSender) {
    this.#delegate = delegate;
  }

  register(token: string): Promise<void> {
    this.registeredTokens.push(token);
    return this.#delegate.register(token);
  }

  send(
    userId: string,
    category: NotificationCategory,
    payload: NotificationPayload,
  ): Promise<void> {
    this.#pushes.push({ userId, category, payload });
    return this.#delegate.send(userId, category, payload);
  }

  listPushesTo(userId: string): RecordedPush[] {
    return this.#pushes.filter((push) => push.userId === userId);
  }
}
