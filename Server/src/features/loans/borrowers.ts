import type { PoolClient } from 'pg';

import { emailSchema } from '@tapsake/data/fields';
import type { BorrowerMatch } from '@tapsake/data/loans/borrowers';

import type { ServerContext } from '../../context.ts';
import { queryRowExists, queryRows } from '../../database/query.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';

const MAX_MATCH_COUNT = 5;
const NAME_SEARCH_RATE_LIMIT: RateLimit = { name: 'nameSearch', maxCount: 300, windowSeconds: 600 };
/** Lower, because the result reveals whether an address has an account. */
export const EMAIL_SEARCH_RATE_LIMIT: RateLimit = {
  name: 'emailSearch',
  maxCount: 30,
  windowSeconds: 600,
};

const SEARCH_SQL = `
  WITH candidates AS (
    SELECT borrower_user_id AS id, start_at AS borrowed_at, false AS is_colleague
    FROM loans WHERE lender_user_id = $1 AND borrower_user_id IS NOT NULL
    UNION ALL
    SELECT colleague.user_id, NULL, true
    FROM memberships AS own JOIN memberships AS colleague USING (org_id) WHERE own.user_id = $1
    UNION ALL
    SELECT id, NULL, false FROM users WHERE email = $3)
  SELECT users.id, display_name AS "displayName", count(borrowed_at) > 0 AS "hasBorrowed",
         bool_or(is_colleague) AS "isColleague"
  FROM candidates JOIN users ON users.id = candidates.id
  WHERE users.id <> $1 AND email_verified_at IS NOT NULL AND suspended_at IS NULL
    AND (email = $3 OR normalize_text(display_name) LIKE build_search_pattern($2))
  GROUP BY users.id ORDER BY max(borrowed_at) DESC NULLS LAST, display_name, users.id
  LIMIT ${MAX_MATCH_COUNT}`;

/** Matches a whole verified email address, or part of a past borrower's or colleague's name. */
export async function searchBorrowers(
  context: ServerContext,
  userId: string,
  search: string,
): Promise<BorrowerMatch[]> {
  const email = emailSchema.safeParse(search).data;
  await consumeRateLimit(context, email ? EMAIL_SEARCH_RATE_LIMIT : NAME_SEARCH_RATE_LIMIT, userId);
  return queryRows(context.pool, SEARCH_SQL, [userId, search, email]);
}

/**
 * Throws unless the lender may lend to the account, which cannot be deleted until the transaction
 * ends. A borrower's block also rejects new loans, because each of them opens a new thread.
 */
export async function requireAvailableBorrower(
  transaction: PoolClient,
  lender: { userId: string; orgId?: string | null },
  borrowerUserId: string,
): Promise<void> {
  const isAvailable = await queryRowExists(
    transaction,
    `SELECT FROM users
     WHERE id = $1 AND id <> $2 AND suspended_at IS NULL AND NOT EXISTS (
       SELECT FROM threads
       WHERE other_user_id = $1 AND (owner_id = $2 OR org_id = $3) AND 'other' = ANY (blocked_by))
     FOR KEY SHARE`,
    [borrowerUserId, lender.userId, lender.orgId],
  );
  if (!isAvailable) throw new RequestError('BORROWER_UNAVAILABLE');
}
