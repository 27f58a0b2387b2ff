import type { PoolClient } from 'pg';

import type { ItemStatus } from '@tapsake/data/items/schemas';
import { hasPermission, type Permission, type Role } from '@tapsake/data/orgs/permissions';

import { type Database, queryOptionalRow, queryRows } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';

/** The state of an item that rules depend on, with the caller's role for it. */
export interface ItemAccess {
  id: string;
  name: string;
  ownerUserId: string | null;
  orgId: string | null;
  siteId: string | null;
  status: ItemStatus;
  openLoanId: string | null;
  holderUserId: string | null;
  photoFileId: string | null;
  role: Role;
}

/** The role of user $1 for a row of `items`; NULL when the user cannot see the item. */
export const ITEM_ROLE_SQL = `
  CASE WHEN items.owner_user_id = $1 THEN 'owner'
       ELSE (SELECT role FROM memberships WHERE org_id = items.org_id AND user_id = $1) END`;

const ITEM_ACCESS_SQL = `
  SELECT id, name, owner_user_id AS "ownerUserId", org_id AS "orgId", site_id AS "siteId", status,
         open_loan_id AS "openLoanId", holder_user_id AS "holderUserId",
         photo_file_id AS "photoFileId", ${ITEM_ROLE_SQL} AS role
  FROM items WHERE id = $2 AND ${ITEM_ROLE_SQL} IS NOT NULL`;

function checkPermission(item: ItemAccess | null, permission: Permission): ItemAccess {
  if (!item) throw new RequestError('NOT_FOUND');
  if (!hasPermission(item.role, permission)) throw new RequestError('FORBIDDEN');
  return item;
}

/** Throws NOT_FOUND when the user cannot see the item and FORBIDDEN without `permission`. */
export async function requireItemPermission(
  database: Database,
  userId: string,
  itemId: string,
  permission: Permission,
): Promise<ItemAccess> {
  const item = await queryOptionalRow<ItemAccess>(database, ITEM_ACCESS_SQL, [userId, itemId]);
  return checkPermission(item, permission);
}

/** Like `requireItemPermission`, and locks the item row. Every state change starts here. */
export async function lockItem(
  transaction: PoolClient,
  userId: string,
  itemId: string,
  permission: Permission,
): Promise<ItemAccess> {
  const item = await queryOptionalRow<ItemAccess>(
    transaction,
    `${ITEM_ACCESS_SQL} FOR NO KEY UPDATE`,
    [userId, itemId],
  );
  return checkPermission(item, permission);
}

/** Throws when the item has an open loan or checkout, also while it is lost. */
export function requireItemReturned(item: Pick<ItemAccess, 'openLoanId' | 'holderUserId'>): void {
  if (item.openLoanId) throw new RequestError('ITEM_LENT');
  if (item.holderUserId) throw new RequestError('ITEM_CHECKED_OUT');
}

/** The item's owner, or the Owner and Admins of its organization. */
export async function listItemManagerIds(database: Database, itemId: string): Promise<string[]> {
  const managers = await queryRows<{ userId: string }>(
    database,
    `SELECT coalesce(memberships.user_id, items.owner_user_id) AS "userId"
     FROM items
     LEFT JOIN memberships ON memberships.org_id = items.org_id AND role IN ('owner', 'admin')
     WHERE items.id = $1`,
    [itemId],
  );
  return managers.map(({ userId }) => userId);
}
