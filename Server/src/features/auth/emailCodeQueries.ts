import { type Database, executeStatement, queryRowExists } from '../../database/query.ts';

export type CodePurpose = 'verify_email' | 'change_email' | 'reset_password';

interface StoredCode {
  userId: string;
  purpose: CodePurpose;
  codeHash: Buffer;
}

const MAX_ATTEMPT_COUNT = 5;
const IS_USABLE_CODE = `user_id = $1 AND purpose = $2 AND expires_at > $3
                        AND attempt_count < ${MAX_ATTEMPT_COUNT}`;

export async function replaceCode(
  database: Database,
  { userId, purpose, codeHash }: StoredCode,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO email_codes (user_id, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, purpose) DO UPDATE SET code_hash = $3, expires_at = $4, attempt_count = 0`,
    [userId, purpose, codeHash, expiresAt],
  );
}

export function hasUsableCode(
  database: Database,
  userId: string,
  purpose: CodePurpose,
  now: Date,
): Promise<boolean> {
  const sql = `SELECT FROM email_codes WHERE ${IS_USABLE_CODE}`;
  return queryRowExists(database, sql, [userId, purpose, now]);
}

/** Returns false when the code is absent, expired or out of attempts. */
export async function consumeAttempt(
  database: Database,
  { userId, purpose }: StoredCode,
  now: Date,
): Promise<boolean> {
  const sql = `UPDATE email_codes SET attempt_count = attempt_count + 1 WHERE ${IS_USABLE_CODE}`;
  return (await executeStatement(database, sql, [userId, purpose, now])) > 0;
}

/** Returns false when `codeHash` is not the stored one. */
export async function deleteMatchingCode(
  database: Database,
  { userId, purpose, codeHash }: StoredCode,
): Promise<boolean> {
  const sql = 'DELETE FROM email_codes WHERE user_id = $1 AND purpose = $2 AND code_hash = $3';
  return (await executeStatement(database, sql, [userId, purpose, codeHash])) > 0;
}
