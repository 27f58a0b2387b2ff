import type { PoolClient } from 'pg';

import type { MoveItemIntoOrgRequest } from '@tapsake/data/orgs/itemMoves';

import { type Database, executeStatement, queryRows } from '../../../database/query.ts';

export function lockOrgItems(transaction: PoolClient, orgId: string, itemIds: string[]) {
  return queryRows<{ id: string; name: string; siteId: string | null }>(
    transaction,
    `SELECT id, name, site_id AS "siteId" FROM items WHERE org_id = $1 AND id = ANY($2)
     ORDER BY id FOR NO KEY UPDATE`,
    [orgId, itemIds],
  );
}

export async function updateItemSites(
  database: Database,
  itemIds: string[],
  siteId: string | null,
): Promise<void> {
  const sql = 'UPDATE items SET site_id = $2 WHERE id = ANY($1)';
  await executeStatement(database, sql, [itemIds, siteId]);
}

export async function updateItemOrg(
  database: Database,
  itemId: string,
  { orgId, siteId }: MoveItemIntoOrgRequest,
): Promise<void> {
  const sql = 'UPDATE items SET owner_user_id = NULL, org_id = $2, site_id = $3 WHERE id = $1';
  await executeStatement(database, sql, [itemId, orgId, siteId]);
}
