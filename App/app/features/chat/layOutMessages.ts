import dayjs from 'dayjs';

import type { ThreadState } from '@tapsake/chat-client';
import { isMessageRead } from '@tapsake/data/chat/messageRules';
import type { Message, Thread } from '@tapsake/data/chat/schemas';

const MAX_GROUP_GAP_MINUTES = 5;

export interface MessageLayout {
  message: Message;
  /** Drawn on the right, with a read tick. */
  isOutgoing: boolean;
  isRead: boolean;
  /** Has a day divider above it. */
  isFirstOfDay: boolean;
  /** Has the time under it. A group is a run of messages from one side with one read state. */
  isLastOfGroup: boolean;
  senderName: string;
  /** True only for staff who review the thread, since they are on neither side. */
  isSenderNameVisible: boolean;
}

function isSameGroup(thread: Thread, message: Message, next: Message): boolean {
  const nextTime = dayjs(next.createdAt);
  return (
    next.side === message.side &&
    nextTime.isSame(message.createdAt, 'day') &&
    nextTime.diff(message.createdAt, 'minute') < MAX_GROUP_GAP_MINUTES &&
    (message.side !== thread.side || isMessageRead(thread, next) === isMessageRead(thread, message))
  );
}

function getSenderName({ side, counterpartName }: Thread, message: Message): string {
  if (message.side === side) return 'You';
  return side === null && message.side === 'owner' ? 'Owner' : counterpartName;
}

export function layOutMessages({ thread, messages }: ThreadState): MessageLayout[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const next = messages[index + 1];
    return {
      message,
      isOutgoing: message.side === (thread.side ?? 'owner'),
      isRead: isMessageRead(thread, message),
      isFirstOfDay: !previous || !dayjs(previous.createdAt).isSame(message.createdAt, 'day'),
      isLastOfGroup: !next || !isSameGroup(thread, message, next),
      senderName: getSenderName(thread, message),
      isSenderNameVisible: thread.side === null,
    };
  });
}
