import { z } from 'zod';

import type { ErrorCode } from '../errors.ts';
import { idSchema } from '../fields.ts';
import type { NotificationCategory, NotificationPayload } from '../notifications/schemas.ts';
import {
  type Message,
  messageDraftSchema,
  sequenceSchema,
  type Thread,
  type ThreadSide,
} from './schemas.ts';

export const clientEventSchema = z.discriminatedUnion('type', [
  messageDraftSchema.safeExtend({ type: z.literal('message.send') }),
  z.object({ type: z.literal('message.read'), threadId: idSchema, sequence: sequenceSchema }),
  z.object({ type: z.literal('thread.resume'), threadId: idSchema, afterSequence: sequenceSchema }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export type ServerEvent =
  | { type: 'message.new'; threadId: string; message: Message }
  | { type: 'message.read'; threadId: string; side: ThreadSide; sequence: number }
  /** `blockedBy` is empty once the thread is unblocked. */
  | { type: 'thread.blocked'; threadId: string; blockedBy: ThreadSide[] }
  | { type: 'thread.closed'; threadId: string }
  /** The current thread, and the first batch of the messages after `afterSequence`. */
  | { type: 'thread.resumed'; threadId: string; thread: Thread; messages: Message[] }
  | { type: 'notification.new'; category: NotificationCategory; payload: NotificationPayload }
  /** `messageId` is the `id` of the rejected `message.send`. */
  | { type: 'error'; code: ErrorCode; message: string; threadId?: string; messageId?: string }
  | { type: 'pong' };

export type ServerEventOfType<Type extends ServerEvent['type']> = Extract<
  ServerEvent,
  { type: Type }
>;
