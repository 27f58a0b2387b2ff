import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { DevServer } from '../startDevServer.ts';
import { insertRow } from './seedHelpers.ts';

const MESSAGE_INTERVAL_MINUTES = 3;

interface ThreadRow extends Record<string, unknown> {
  owner_id: string;
  other_user_id?: string;
  created_at: string;
}

interface MessageRow extends Record<string, unknown> {
  side: 'owner' | 'other';
  body: string;
}

/** Inserts a thread that both sides have read, unless `thread` sets a read sequence. */
export async function insertThread(
  server: DevServer,
  thread: ThreadRow,
  messages: MessageRow[],
): Promise<string> {
  const threadId = randomUUID();
  const getSentTime = (index: number) =>
    dayjs(thread.created_at)
      .add(index * MESSAGE_INTERVAL_MINUTES, 'minutes')
      .toDate();

  await insertRow(server, 'threads', {
    id: threadId,
    last_sequence: messages.length,
    owner_read_sequence: messages.length,
    other_read_sequence: messages.length,
    last_message_at: getSentTime(messages.length - 1),
    ...thread,
  });
  for (const [index, message] of messages.entries()) {
    await insertRow(server, 'messages', {
      id: randomUUID(),
      thread_id: threadId,
      sequence: index + 1,
      sender_user_id: message.side === 'owner' ? thread.owner_id : thread.other_user_id,
      created_at: getSentTime(index),
      ...message,
    });
  }
  return threadId;
}
