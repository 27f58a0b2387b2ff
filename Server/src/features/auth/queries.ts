import { DatabaseError } from 'pg';

import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRowExists,
} from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';

export interface SessionUser {
  id: string;
  sessionId: string;
  email: string;
  isEmailVerified: boolean;
  displayName: string;
  timeZone: string;
  isStaff: boolean;
}

export function findSessionUser(
  database: Database,
  tokenHash: Buffer,
): Promise<SessionUser | null> {
  return queryOptionalRow(
    database,
    `SELECT users.id, sessions.id AS "sessionId", email, display_name AS "displayName",
            email_verified_at IS NOT NULL AS "isEmailVerified",
            time_zone AS "timeZone", is_staff AS "isStaff"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND suspended_at IS NULL`,
    [tokenHash],
  );
}

export async function insertSession(
  database: Database,
  userId: string,
  tokenHash: Buffer,
): Promise<void> {
  await executeStatement(database, 'INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)', [
    userId,
    tokenHash,
  ]);
}

/** Returns null when `email` already has an account. */
export function insertUser(
  database: Database,
  user: { email: string; passwordHash: string; displayName: string; timeZone: string },
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO users (email, password_hash, display_name, time_zone) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [user.email, user.passwordHash, user.displayName, user.timeZone],
  );
}

export interface Credentials {
  id: string;
  passwordHash: string;
  isSuspended: boolean;
}

export function findCredentials(database: Database, email: string): Promise<Credentials | null> {
  return queryOptionalRow(
    database,
    `SELECT id, password_hash AS "passwordHash", suspended_at IS NOT NULL AS "isSuspended"
     FROM users WHERE email = $1`,
    [email],
  );
}

/** Returns false when the password changed after `credentials` were read. */
export function lockUnchangedCredentials(
  database: Database,
  credentials: Credentials,
): Promise<boolean> {
  const sql = 'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE';
  return queryRowExists(database, sql, [credentials.id, credentials.passwordHash]);
}

export async function updatePasswordHash(
  database: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await executeStatement(database, 'UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}

export async function markEmailVerified(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE users SET email_verified_at = $2 WHERE id = $1 AND email_verified_at IS NULL',
    [userId, now],
  );
}

/** Throws EMAIL_ALREADY_USED when another account has `email`. */
export async function updateVerifiedEmail(
  database: Database,
  userId: string,
  email: string,
  now: Date,
): Promise<void> {
  const sql = 'UPDATE users SET email = $2, email_verified_at = $3 WHERE id = $1';
  try {
    await executeStatement(database, sql, [userId, email, now]);
  } catch (error) {
    const isDuplicate = error instanceof DatabaseError && error.constraint === 'users_unique_email';
    throw isDuplicate ? new RequestError('EMAIL_ALREADY_USED') : error;
  }
}
