import type { Tag } from '@tapsake/data/tags/schemas';

import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';

/** Supersedes the user's earlier reservation of the same UID. */
export async function upsertReservation(
  database: Database,
  userId: string,
  tag: Tag,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO tag_reservations (user_id, uid, chip, code) VALUES ($1, $2, $3, $4)
     ON CONFLICT (uid, user_id) DO UPDATE SET chip = $3, code = $4, issued_at = DEFAULT`,
    [userId, tag.uid, tag.chip, tag.code],
  );
}

/** Returns the deleted reservation. `isLatest` is false if another user reserved its UID later. */
export function deleteReservation(
  database: Database,
  code: string,
): Promise<(Tag & { userId: string; isLatest: boolean }) | null> {
  return queryOptionalRow(
    database,
    `DELETE FROM tag_reservations AS deleted WHERE code = $1
     RETURNING uid, chip, code, user_id AS "userId",
               NOT EXISTS (SELECT FROM tag_reservations
                           WHERE uid = deleted.uid AND issued_at > deleted.issued_at) AS "isLatest"`,
    [code],
  );
}

export async function deleteExpiredReservations(database: Database, now: Date): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM tag_reservations WHERE issued_at < $1::timestamptz - interval '1 day'`,
    [now],
  );
}
