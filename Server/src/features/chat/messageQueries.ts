import type { Message, MessageDraft, MessagePage, ThreadSide } from '@tapsake/data/chat/schemas';
import { PAGE_SIZE } from '@tapsake/data/limits';

import { type Database, queryOptionalRow, queryRows } from '../../database/query.ts';

const RESUME_BATCH_SIZE = 20;

export const READ_SEQUENCE_COLUMNS: Record<ThreadSide, string> = {
  owner: 'owner_read_sequence',
  other: 'other_read_sequence',
};

const ATTACHMENT_URL_SQL = `'/api/threads/' || messages.thread_id || '/attachments/' || files.id`;

const ATTACHMENT_SQL = `
  SELECT json_build_object(
    'name', name, 'mimeType', mime_type, 'byteCount', byte_count, 'width', width, 'height', height,
    'url', ${ATTACHMENT_URL_SQL} || '/original',
    'thumbnailUrl', CASE WHEN width IS NOT NULL THEN ${ATTACHMENT_URL_SQL} || '/thumbnail' END)
  FROM files WHERE files.id = messages.attachment_file_id`;

/** Selects a `MessagePreview` from `messages`. */
export const MESSAGE_PREVIEW_COLUMNS = `
  messages.sequence, messages.side, messages.body,
  CASE WHEN attachment_file_id IS NOT NULL THEN (${ATTACHMENT_SQL}) END AS attachment`;

/** Selects a `Message` from `messages`. */
export const MESSAGE_COLUMNS = `
  ${MESSAGE_PREVIEW_COLUMNS}, messages.id, messages.thread_id AS "threadId",
  messages.created_at AS "createdAt",
  CASE WHEN lat IS NOT NULL
       THEN json_build_object('lat', lat, 'lng', lng, 'accuracyM', accuracy_m) END AS pin`;

export interface NewMessage extends MessageDraft {
  attachmentFileId?: string;
}

/**
 * Stores the message under the thread's next sequence number. The sender's read position advances
 * if it was at the end. Returns null when `id` is taken; the transaction must then roll back.
 */
export function insertMessage(
  database: Database,
  { id, threadId, body, pin, attachmentFileId }: NewMessage,
  sender: { side: ThreadSide; userId: string | null },
  now: Date,
): Promise<Message | null> {
  const readColumn = READ_SEQUENCE_COLUMNS[sender.side];
  return queryOptionalRow(
    database,
    `WITH thread AS (
       UPDATE threads
       SET last_sequence = last_sequence + 1, last_message_at = $3,
           ${readColumn} =
             CASE WHEN ${readColumn} = last_sequence THEN last_sequence + 1 ELSE ${readColumn} END
       WHERE id = $2 RETURNING last_sequence)
     INSERT INTO messages (id, thread_id, created_at, sequence, side, sender_user_id, body,
                           lat, lng, accuracy_m, attachment_file_id)
     SELECT $1, $2, $3, last_sequence, $4, $5, $6, $7, $8, $9, $10 FROM thread
     ON CONFLICT (id) DO NOTHING RETURNING ${MESSAGE_COLUMNS}`,
    [
      id,
      threadId,
      now,
      sender.side,
      sender.userId,
      body,
      pin?.lat,
      pin?.lng,
      pin?.accuracyM,
      attachmentFileId,
    ],
  );
}

export function findMessage(database: Database, messageId: string): Promise<Message | null> {
  return queryOptionalRow(database, `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = $1`, [
    messageId,
  ]);
}

/** The newest page of the thread, or the page that ends before `beforeSequence`. */
export async function listMessages(
  database: Database,
  threadId: string,
  beforeSequence?: number,
): Promise<MessagePage> {
  const newestFirst = await queryRows<Message>(
    database,
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = $1 AND sequence < $2::bigint
     ORDER BY sequence DESC LIMIT ${PAGE_SIZE}`,
    [threadId, beforeSequence ?? Number.MAX_SAFE_INTEGER],
  );
  const oldestSequence = newestFirst.at(-1)?.sequence ?? 1;
  return {
    messages: newestFirst.toReversed(),
    nextCursor: oldestSequence > 1 ? String(oldestSequence) : null,
  };
}

export function listMessagesAfter(
  database: Database,
  threadId: string,
  afterSequence: number,
): Promise<Message[]> {
  return queryRows(
    database,
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = $1 AND sequence > $2
     ORDER BY sequence LIMIT ${RESUME_BATCH_SIZE}`,
    [threadId, afterSequence],
  );
}
