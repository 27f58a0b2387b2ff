import type { PoolClient } from 'pg';

import type { Transfer, TransferPage, TransferPreview } from '@tapsake/data/transfers/schemas';

import { buildPage, decodeNewestFirstCursor, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOneRow,
  queryOptionalRow,
  queryRows,
} from '../../database/query.ts';
import type { SessionUser } from '../auth/queries.ts';
import type { ItemAccess } from '../items/access.ts';

/** A transfer, with the state of its item that rules depend on. */
export interface LockedTransfer extends Transfer {
  isSenderManager: boolean;
  item: Pick<ItemAccess, 'id' | 'name' | 'orgId' | 'openLoanId' | 'holderUserId'> & {
    hasTag: boolean;
  };
}

/** Selects a `Transfer`. $1 is the current time, so a transfer expires before the job marks it. */
const TRANSFER_COLUMNS = `
  transfers.id, item_id AS "itemId", items.name AS "itemName", items.category AS "itemCategory",
  from_user_id AS "fromUserId", to_email AS "toEmail", to_user_id AS "toUserId",
  (SELECT display_name FROM users WHERE id = from_user_id) AS "fromUserName",
  CASE WHEN transfers.status = 'pending' AND expires_at <= $1 THEN 'expired'
       ELSE transfers.status END AS status,
  transfers.created_at AS "createdAt", expires_at AS "expiresAt"`;

const FROM_TRANSFERS_SQL = 'FROM transfers JOIN items ON items.id = transfers.item_id';
const SELECT_TRANSFERS_SQL = `SELECT ${TRANSFER_COLUMNS} ${FROM_TRANSFERS_SQL}`;
const IS_PENDING_SQL = `transfers.status = 'pending' AND expires_at > $1`;

const IS_SENDER_MANAGER_SQL = `(
  items.owner_user_id IS NOT DISTINCT FROM from_user_id OR EXISTS (
    SELECT FROM memberships
    WHERE org_id = items.org_id AND user_id = from_user_id AND role IN ('owner', 'admin')))`;

export function findTransfer(database: Database, itemId: string, transferId: string, now: Date) {
  const sql = `${SELECT_TRANSFERS_SQL} WHERE item_id = $2 AND transfers.id = $3`;
  return queryOptionalRow<Transfer>(database, sql, [now, itemId, transferId]);
}

export function findPendingTransfer(database: Database, itemId: string, now: Date) {
  const sql = `${SELECT_TRANSFERS_SQL} WHERE item_id = $2 AND ${IS_PENDING_SQL}`;
  return queryOptionalRow<Transfer>(database, sql, [now, itemId]);
}

/** An unverified user only learns that a transfer exists, since anyone can sign up with any address. */
export async function listIncomingTransfers(
  database: Database,
  { email, isEmailVerified }: SessionUser,
  cursor: string | undefined,
  now: Date,
): Promise<TransferPage> {
  const transfers = await queryRows<Transfer>(
    database,
    `${SELECT_TRANSFERS_SQL}
     WHERE to_email = $2 AND ${IS_PENDING_SQL} AND ${IS_SENDER_MANAGER_SQL}
       AND (transfers.created_at, transfers.id) < ($3, $4)
     ORDER BY transfers.created_at DESC, transfers.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [now, email, ...decodeNewestFirstCursor(cursor)],
  );
  if (!isEmailVerified) {
    return { transfers: [], nextCursor: null, hasHiddenTransfers: transfers.length > 0 };
  }
  const { rows, nextCursor } = buildPage(transfers, ({ createdAt, id }) => [createdAt, id]);
  return { transfers: rows, nextCursor, hasHiddenTransfers: false };
}

export function getTransferPreview(database: Database, itemId: string): Promise<TransferPreview> {
  return queryOneRow(
    database,
    `SELECT (SELECT count(*) FROM scans WHERE item_id = $1) AS "scanCount",
            (SELECT count(*) FROM loans WHERE item_id = $1) AS "loanCount",
            EXISTS (SELECT FROM equipment_records
                    WHERE item_id = $1 AND num_nonnulls(install_date, warranty_end, next_inspection) > 0)
              OR EXISTS (SELECT FROM service_entries WHERE item_id = $1)
              OR EXISTS (SELECT FROM manuals WHERE item_id = $1) AS "hasEquipmentRecord"`,
    [itemId],
  );
}

/** Locks the item row, as every state change does, and then the transfer row. */
export async function lockTransfer(
  transaction: PoolClient,
  transferId: string,
  now: Date,
): Promise<LockedTransfer | null> {
  await executeStatement(
    transaction,
    'SELECT FROM items WHERE id = (SELECT item_id FROM transfers WHERE id = $1) FOR NO KEY UPDATE',
    [transferId],
  );
  return queryOptionalRow(
    transaction,
    `SELECT ${TRANSFER_COLUMNS}, ${IS_SENDER_MANAGER_SQL} AS "isSenderManager",
            json_build_object(
              'id', items.id, 'name', items.name, 'orgId', org_id, 'openLoanId', open_loan_id,
              'holderUserId', holder_user_id,
              'hasTag', EXISTS (SELECT FROM tags WHERE item_id = items.id)) AS item
     ${FROM_TRANSFERS_SQL} WHERE transfers.id = $2 FOR NO KEY UPDATE OF transfers`,
    [now, transferId],
  );
}

/** Stores nothing when `transfer.id` is already in use. */
export async function insertTransfer(
  database: Database,
  transfer: Pick<Transfer, 'id' | 'itemId' | 'fromUserId' | 'toEmail' | 'expiresAt'>,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO transfers (id, item_id, from_user_id, to_email, expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [transfer.id, transfer.itemId, transfer.fromUserId, transfer.toEmail, transfer.expiresAt, now],
  );
}

export async function updateTransferStatus(
  database: Database,
  transferId: string,
  status: Transfer['status'],
  toUserId: string | null,
): Promise<void> {
  const sql = 'UPDATE transfers SET status = $2, to_user_id = $3 WHERE id = $1';
  await executeStatement(database, sql, [transferId, status, toUserId]);
}

/** Marks and returns the pending transfers that are past `expires_at`: of one item, or of all. */
export function markTransfersExpired(database: Database, now: Date, itemId?: string) {
  return queryRows<Transfer>(
    database,
    `UPDATE transfers SET status = 'expired' FROM items
     WHERE items.id = item_id AND transfers.status = 'pending' AND expires_at <= $1
       AND ($2::uuid IS NULL OR item_id = $2)
     RETURNING ${TRANSFER_COLUMNS}`,
    [now, itemId],
  );
}

/** Triggers close the item's threads and archive its loans. Its checkouts stay with the organization. */
export async function updateItemOwner(
  database: Database,
  itemId: string,
  ownerUserId: string,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE items SET owner_user_id = $2, org_id = NULL, site_id = NULL, public_note = ''
     WHERE id = $1`,
    [itemId, ownerUserId],
  );
  await executeStatement(database, 'UPDATE checkouts SET item_id = NULL WHERE item_id = $1', [
    itemId,
  ]);
}
