import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';

const OWNERLESS_THREAD_RETENTION = '30 days';

interface NewItemThread {
  id: string;
  kind: 'found' | 'loan';
  itemId: string;
  /** The finder's scan. Their pins are copied to it while the item is lost. */
  scanId?: string;
  borrowerUserId?: string | null;
  borrowerName?: string | null;
}

interface NewSupportThread {
  id: string;
  kind: 'support';
  userId: string;
  subject: string;
}

async function insertItemThread(transaction: PoolClient, thread: NewItemThread, now: Date) {
  // The lock keeps a concurrent transfer from leaving an open thread with the previous owner.
  const item = await queryOptionalRow<{ ownerUserId: string | null; orgId: string | null }>(
    transaction,
    `SELECT owner_user_id AS "ownerUserId", org_id AS "orgId"
     FROM items WHERE id = $1 FOR NO KEY UPDATE`,
    [thread.itemId],
  );
  if (!item) throw new RequestError('NOT_FOUND');

  const { id, kind, itemId, scanId, borrowerUserId, borrowerName } = thread;
  return executeStatement(
    transaction,
    `INSERT INTO threads (id, kind, item_id, scan_id, owner_id, org_id, other_user_id, other_name,
                          created_at, last_message_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9) ON CONFLICT (id) DO NOTHING`,
    [id, kind, itemId, scanId, item.ownerUserId, item.orgId, borrowerUserId, borrowerName, now],
  );
}

function insertSupportThread(transaction: PoolClient, thread: NewSupportThread, now: Date) {
  return executeStatement(
    transaction,
    `INSERT INTO threads (id, kind, owner_id, subject, created_at, last_message_at)
     VALUES ($1, 'support', $2, $3, $4, $4) ON CONFLICT (id) DO NOTHING`,
    [thread.id, thread.userId, thread.subject, now],
  );
}

/** Returns false when a thread with this `id` exists, which may belong to someone else. */
export async function createThread(
  transaction: PoolClient,
  thread: NewItemThread | NewSupportThread,
  now: Date,
): Promise<boolean> {
  const rowCount =
    thread.kind === 'support'
      ? await insertSupportThread(transaction, thread, now)
      : await insertItemThread(transaction, thread, now);
  return rowCount === 1;
}

/** Deletes the threads that only finder tokens have been able to read for the retention period. */
export function deleteOwnerlessThreads(database: Database, now: Date): Promise<number> {
  return executeStatement(
    database,
    `DELETE FROM threads
     WHERE num_nonnulls(owner_id, org_id, other_user_id) = 0
       AND closed_at < $1::timestamptz - $2::interval`,
    [now, OWNERLESS_THREAD_RETENTION],
  );
}
