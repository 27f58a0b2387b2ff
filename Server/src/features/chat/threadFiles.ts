import { type Database, queryOptionalRow } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';

/** Throws NOT_FOUND unless the file is attached to a message of the thread. */
export async function requireAttachment(
  database: Database,
  threadId: string,
  fileId: string,
): Promise<void> {
  const message = await queryOptionalRow(
    database,
    'SELECT FROM messages WHERE thread_id = $1 AND attachment_file_id = $2',
    [threadId, fileId],
  );
  if (!message) throw new RequestError('NOT_FOUND');
}

/** Throws NOT_FOUND unless the file is the current photo of the thread's item. */
export async function requireItemPhoto(
  database: Database,
  threadId: string,
  fileId: string,
): Promise<void> {
  const item = await queryOptionalRow(
    database,
    `SELECT FROM threads JOIN items ON items.id = threads.item_id
     WHERE threads.id = $1 AND items.photo_file_id = $2`,
    [threadId, fileId],
  );
  if (!item) throw new RequestError('NOT_FOUND');
}
