import type { Checkout, CheckoutMethod, CheckoutPage } from '@tapsake/data/checkouts/schemas';
import { DELETED_USER_NAME } from '@tapsake/data/fields';

import { buildPage, decodeNewestFirstCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOneRow,
  queryOptionalRow,
  queryRows,
} from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import type { ItemAccess } from '../items/access.ts';
import { CLOCK_TOLERANCE_MS } from '../offline/correctClientTime.ts';

export interface CheckoutState {
  id: string;
  holderUserId: string | null;
  isOpen: boolean;
  returnId: string | null;
}

/** The start or the end of a checkout. `id` is that of the request. */
interface CheckoutEvent {
  id: string;
  method: CheckoutMethod;
  occurredAt: string;
}

export function findCheckout(
  database: Database,
  itemId: string,
  checkoutId: string,
): Promise<CheckoutState | null> {
  return queryOptionalRow(
    database,
    `SELECT id, holder_user_id AS "holderUserId", returned_at IS NULL AS "isOpen",
            return_id AS "returnId"
     FROM checkouts WHERE id = $1 AND item_id = $2`,
    [checkoutId, itemId],
  );
}

export async function getUserName(database: Database, userId: string): Promise<string> {
  const sql = 'SELECT display_name AS name FROM users WHERE id = $1';
  const { name } = await queryOneRow<{ name: string }>(database, sql, [userId]);
  return name;
}

/** Returns the stored time. It is moved past the item's previous checkout, so none overlap. */
export async function insertCheckout(
  database: Database,
  item: ItemAccess,
  holderUserId: string,
  { id, method, occurredAt }: CheckoutEvent,
): Promise<string> {
  const checkout = await queryOptionalRow<{ checkedOutAt: string }>(
    database,
    `INSERT INTO checkouts (id, org_id, item_id, item_name, holder_user_id, checkout_method,
                            checked_out_at)
     VALUES ($1, $2, $3, $4, $5, $6, greatest($7, (
       SELECT returned_at + interval '1 millisecond' FROM checkouts WHERE item_id = $3
       ORDER BY checked_out_at DESC LIMIT 1)))
     ON CONFLICT (id) DO NOTHING RETURNING checked_out_at AS "checkedOutAt"`,
    [id, item.orgId, item.id, item.name, holderUserId, method, occurredAt],
  );
  if (!checkout) throw new RequestError('ID_ALREADY_USED');
  return checkout.checkedOutAt;
}

/** Returns the stored time, which is never before the start of the checkout. */
export async function endCheckout(
  database: Database,
  checkoutId: string,
  { id, method, occurredAt }: CheckoutEvent,
): Promise<string> {
  const { returnedAt } = await queryOneRow<{ returnedAt: string }>(
    database,
    `UPDATE checkouts
     SET return_id = $2, return_method = $3, returned_at = greatest($4, checked_out_at)
     WHERE id = $1 RETURNING returned_at AS "returnedAt"`,
    [checkoutId, id, method, occurredAt],
  );
  return returnedAt;
}

/** A return that is uploaded late does not clear a loss that was reported after it. */
export async function clearEarlierLoss(
  database: Database,
  itemId: string,
  returnedAt: string,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE items SET lost_since = NULL WHERE id = $1 AND lost_since <= $2',
    [itemId, new Date(Date.parse(returnedAt) + CLOCK_TOLERANCE_MS)],
  );
}

/** Checkouts stay with an organization, so a later owner of the item does not see them. */
export async function listCheckouts(
  database: Database,
  item: ItemAccess,
  cursor: string | undefined,
): Promise<CheckoutPage> {
  const checkouts = await queryRows<Checkout>(
    database,
    `SELECT id, holder_user_id AS "holderUserId", checked_out_at AS "checkedOutAt",
            checkout_method AS "checkoutMethod", returned_at AS "returnedAt",
            return_method AS "returnMethod",
            coalesce((SELECT display_name FROM users WHERE id = holder_user_id),
                     '${DELETED_USER_NAME}') AS "holderName"
     FROM checkouts WHERE item_id = $1 AND org_id = $2 AND (checked_out_at, id) < ($3, $4)
     ORDER BY checked_out_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [item.id, item.orgId, ...decodeNewestFirstCursor(cursor)],
  );
  const { rows, nextCursor } = buildPage(checkouts, ({ checkedOutAt, id }) => [checkedOutAt, id]);
  return { checkouts: rows, nextCursor };
}
