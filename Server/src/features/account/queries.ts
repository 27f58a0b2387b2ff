import type { ProfileChanges } from '@tapsake/data/account/schemas';

import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRowExists,
} from '../../database/query.ts';

export function findUserByEmail(database: Database, email: string) {
  return queryOptionalRow<{ id: string; email: string; isEmailVerified: boolean }>(
    database,
    'SELECT id, email, email_verified_at IS NOT NULL AS "isEmailVerified" FROM users WHERE email = $1',
    [email],
  );
}

export async function updateProfileFields(
  database: Database,
  userId: string,
  { displayName, timeZone, shareContact }: ProfileChanges,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE users SET display_name = coalesce($2, display_name), time_zone = coalesce($3, time_zone),
                      share_contact = coalesce($4, share_contact)
     WHERE id = $1`,
    [userId, displayName, timeZone, shareContact],
  );
}

export async function markSuspended(database: Database, userId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    'UPDATE users SET suspended_at = $2 WHERE id = $1 AND suspended_at IS NULL',
    [userId, now],
  );
}

export function isOrgOwner(database: Database, userId: string): Promise<boolean> {
  return queryRowExists(database, 'SELECT FROM orgs WHERE owner_id = $1', [userId]);
}

/** Every change locks item rows before the user row, which prevents a deadlock. */
export async function lockOwnedItems(database: Database, userId: string): Promise<void> {
  const sql = 'SELECT FROM items WHERE owner_user_id = $1 ORDER BY id FOR UPDATE';
  await executeStatement(database, sql, [userId]);
}

/** Foreign keys and triggers delete the user's items and files, and anonymize shared history. */
export async function deleteUserRow(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM users WHERE id = $1', [userId]);
}
