import { type Database, queryRowExists } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';

/** Throws NOT_FOUND unless the file is attached to a message of the thread. */
export async function requireAttachment(
  database: Database,
  threadId: string,
  fileId: string,
): Promise<void> {
  const isAttached = await queryRowExists(
    database,
    'SELECT FROM messages WHERE thread_id = $1 AND attachment_file_id = $2',
    [threadId, fileId],
  );
  if (!isAttached) throw new RequestError('NOT_FOUND');
}

/** Throws NOT_FOUND unless the file is the current photo of the thread's item. */
export async function requireItemPhoto(
  database: Database,
  threadId: string,
  fileId: string,
): Promise<void> {
  const isItemPhoto = await queryRowExists(
    database,
    `SELECT FROM threads JOIN items ON items.id = threads.item_id
     WHERE threads.id = $1 AND items.photo_file_id = $2`,
    [threadId, fileId],
  );
  if (!isItemPhoto) throw new RequestError('NOT_FOUND');
}
