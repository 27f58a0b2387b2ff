import type { PoolClient } from 'pg';

import type { PublicTag } from '@tapsake/data/finder/schemas';

import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRowExists,
} from '../../database/query.ts';
import { hashToken } from '../auth/tokens.ts';

/** Only the fields of `PublicTag` may leave the server. */
export interface ResolvedTag extends PublicTag {
  tagCode: string;
  itemId: string;
  photoFileId: string | null;
}

const PHOTO_URL_SQL = `'/api/public/tags/' || tags.code || '/photos/' || items.photo_file_id`;

export function findPublicTag(
  database: Database,
  tagCode: string,
  finderToken: string | undefined,
): Promise<ResolvedTag | null> {
  return queryOptionalRow(
    database,
    `SELECT tags.code AS "tagCode", items.id AS "itemId", items.photo_file_id AS "photoFileId",
       json_build_object(
         'name', items.name,
         'publicNote', items.public_note,
         'isLost', items.status = 'lost',
         'photoUrl', ${PHOTO_URL_SQL} || '/original',
         'thumbnailUrl', ${PHOTO_URL_SQL} || '/thumbnail',
         'contact', (SELECT json_build_object('displayName', display_name, 'email', email)
                     FROM users WHERE id = items.owner_user_id AND share_contact)) AS item,
       (SELECT threads.id FROM finder_tokens JOIN threads ON threads.id = finder_tokens.thread_id
        WHERE finder_tokens.token_hash = $2 AND threads.item_id = items.id
          AND threads.kind = 'found' AND threads.closed_at IS NULL
        ORDER BY threads.last_message_at DESC LIMIT 1) AS "threadId"
     FROM tags JOIN items ON items.id = tags.item_id
     WHERE tags.code = $1`,
    [tagCode, finderToken ? hashToken(finderToken) : null],
  );
}

/** Returns false if the item no longer exists. */
export function lockPublicItem(transaction: PoolClient, itemId: string): Promise<boolean> {
  const sql = 'SELECT FROM items WHERE id = $1 FOR NO KEY UPDATE';
  return queryRowExists(transaction, sql, [itemId]);
}

export function findFinderRequest(database: Database, requestHash: Buffer) {
  const sql = 'SELECT thread_id AS "threadId" FROM finder_requests WHERE request_hash = $1';
  return queryOptionalRow<{ threadId: string }>(database, sql, [requestHash]);
}

export async function insertFinderRequest(
  database: Database,
  requestHash: Buffer,
  threadId: string,
): Promise<void> {
  const sql = 'INSERT INTO finder_requests (request_hash, thread_id) VALUES ($1, $2)';
  await executeStatement(database, sql, [requestHash, threadId]);
}
