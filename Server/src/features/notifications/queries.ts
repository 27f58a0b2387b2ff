import {
  type NotificationCategory,
  notificationCategorySchema,
  type NotificationPreference,
  type PreferenceChanges,
} from '@tapsake/data/notifications/schemas';

import {
  type Database,
  executeStatement,
  queryOneRow,
  queryOptionalRow,
  queryRows,
} from '../../database/query.ts';

export interface Recipient {
  email: string;
  isEmailVerified: boolean;
  isPushEnabled: boolean;
  isEmailEnabled: boolean;
}

/** Returns null when the account is deleted or suspended. */
export function findRecipient(
  database: Database,
  userId: string,
  category: NotificationCategory,
): Promise<Recipient | null> {
  return queryOptionalRow(
    database,
    `SELECT users.email, email_verified_at IS NOT NULL AS "isEmailVerified",
            preference.push IS NOT FALSE AS "isPushEnabled",
            preference.email IS NOT FALSE AS "isEmailEnabled"
     FROM users
     LEFT JOIN notification_preferences preference ON user_id = users.id AND category = $2
     WHERE users.id = $1 AND suspended_at IS NULL`,
    [userId, category],
  );
}

export function listPreferences(
  database: Database,
  userId: string,
): Promise<NotificationPreference[]> {
  return queryRows(
    database,
    `SELECT name AS category, push IS NOT FALSE AS push, email IS NOT FALSE AS email
     FROM unnest($2::text[]) WITH ORDINALITY AS categories (name, position)
     LEFT JOIN notification_preferences ON user_id = $1 AND category = name
     ORDER BY position`,
    [userId, notificationCategorySchema.options],
  );
}

export function updatePreference(
  database: Database,
  userId: string,
  category: NotificationCategory,
  changes: PreferenceChanges,
): Promise<NotificationPreference> {
  return queryOneRow(
    database,
    `INSERT INTO notification_preferences AS preference (user_id, category, push, email)
     VALUES ($1, $2, coalesce($3, true), coalesce($4, true))
     ON CONFLICT (user_id, category) DO UPDATE
       SET push = coalesce($3, preference.push), email = coalesce($4, preference.email)
     RETURNING category, push, email`,
    [userId, category, changes.push, changes.email],
  );
}

export async function updatePushToken(
  database: Database,
  userId: string,
  pushToken: string | null,
): Promise<void> {
  await executeStatement(database, 'UPDATE users SET push_token = $2 WHERE id = $1', [
    userId,
    pushToken,
  ]);
}
