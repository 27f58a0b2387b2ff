import type { PoolClient } from 'pg';

import { executeStatement, queryRows } from '../../../database/query.ts';

/** Locks the items that the member holds, and returns their ids. */
export async function lockHeldItems(
  transaction: PoolClient,
  orgId: string,
  memberId: string,
): Promise<string[]> {
  const items = await queryRows<{ id: string }>(
    transaction,
    'SELECT id FROM items WHERE org_id = $1 AND holder_user_id = $2 ORDER BY id FOR NO KEY UPDATE',
    [orgId, memberId],
  );
  return items.map(({ id }) => id);
}

/** Nobody has inspected these items, so one that is lost stays lost. */
export async function closeCheckouts(
  transaction: PoolClient,
  itemIds: string[],
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE checkouts SET returned_at = greatest($2, checked_out_at), return_method = 'manual'
     WHERE item_id = ANY($1) AND returned_at IS NULL`,
    [itemIds, now],
  );
}

/** Skips lost items, which cannot be checked out. */
export async function openCheckouts(
  transaction: PoolClient,
  itemIds: string[],
  holderUserId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO checkouts (id, org_id, item_id, item_name, holder_user_id, checked_out_at,
                            checkout_method)
     SELECT gen_random_uuid(), org_id, id, name, $2, $3, 'manual'
     FROM items WHERE id = ANY($1) AND lost_since IS NULL`,
    [itemIds, holderUserId, now],
  );
}
