import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';
import { hashToken } from '../auth/tokens.ts';

/** Returns false if the thread already had an address, whose links must not confirm another. */
export async function insertFinderEmail(
  database: Database,
  threadId: string,
  email: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO finder_emails (thread_id, email) SELECT $1, $2
     WHERE NOT EXISTS (SELECT FROM finder_email_links WHERE thread_id = $1)`,
    [threadId, email],
  );
  return rowCount === 1;
}

export async function confirmFinderEmail(database: Database, threadId: string): Promise<void> {
  const sql = 'UPDATE finder_emails SET is_confirmed = true WHERE thread_id = $1';
  await executeStatement(database, sql, [threadId]);
}

export async function deleteFinderEmail(database: Database, threadId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM finder_emails WHERE thread_id = $1', [threadId]);
}

export function findConfirmedFinderEmail(database: Database, threadId: string) {
  const sql = 'SELECT email FROM finder_emails WHERE thread_id = $1 AND is_confirmed';
  return queryOptionalRow<{ email: string }>(database, sql, [threadId]);
}

export async function insertEmailLink(
  database: Database,
  threadId: string,
  linkToken: string,
): Promise<void> {
  const sql = 'INSERT INTO finder_email_links (token_hash, thread_id) VALUES ($1, $2)';
  await executeStatement(database, sql, [hashToken(linkToken), threadId]);
}

export function findEmailLink(database: Database, linkToken: string) {
  const sql = 'SELECT thread_id AS "threadId" FROM finder_email_links WHERE token_hash = $1';
  return queryOptionalRow<{ threadId: string }>(database, sql, [hashToken(linkToken)]);
}
