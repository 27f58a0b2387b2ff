import { NIL as NIL_UUID } from 'uuid';

import { type Database, queryOneRow, queryRows } from '../../database/query.ts';
import type { ChangeCursor, TransactionHorizon } from './changeCursor.ts';

export const CHANGE_PAGE_SIZE = 500;

/** Changes with a restore: a dump gets a new table or cluster, and a recovery a new timeline. */
const DATABASE_IDENTITY_SQL = `
  SELECT concat_ws(' ', 'item_changes'::regclass::oid, system_identifier, timeline_id)
  FROM pg_control_system(), pg_control_checkpoint()`;

export interface Scope {
  id: string;
  /** Covers what all items of the scope have in common. When it changes, the scope starts over. */
  version: string;
}

interface ItemChange {
  transactionId: number;
  itemId: string;
}

export function getTransactionHorizon(database: Database): Promise<TransactionHorizon> {
  return queryOneRow(
    database,
    `SELECT pg_snapshot_xmax(snapshot)::text::bigint AS "nextId",
            to_json(ARRAY(SELECT pg_snapshot_xip(snapshot)::text::bigint)) AS "runningIds"
     FROM pg_current_snapshot() AS snapshot`,
  );
}

export function listScopes(database: Database, userId: string): Promise<Scope[]> {
  return queryRows(
    database,
    `SELECT id, md5(concat_ws(' ', (${DATABASE_IDENTITY_SQL}), role, name)) AS version
     FROM (
       SELECT $1::uuid AS id, NULL AS role, NULL AS name
       UNION ALL
       SELECT orgs.id, memberships.role, orgs.name
       FROM memberships JOIN orgs ON orgs.id = memberships.org_id WHERE memberships.user_id = $1
     ) AS scopes`,
    [userId],
  );
}

/** One page of the changes after the cursor. `endHorizon` leaves later ones to the next cursor. */
export function listChangePage(
  database: Database,
  scopeId: string,
  { horizon, paging }: ChangeCursor,
  endHorizon: TransactionHorizon,
): Promise<ItemChange[]> {
  const { nextId, runningIds } = horizon ?? { nextId: 0, runningIds: [] };
  const start = paging?.lastChange ?? {
    transactionId: Math.min(nextId, ...runningIds),
    itemId: NIL_UUID,
  };
  // The first download has no end: a restored dump holds transaction ids of another cluster.
  const endId = horizon ? endHorizon.nextId : Number.MAX_SAFE_INTEGER;
  return queryRows(
    database,
    `SELECT transaction_id AS "transactionId", item_id AS "itemId" FROM item_changes
     WHERE scope_id = $1 AND (transaction_id, item_id) > ($2, $3) AND transaction_id < $4
       AND (transaction_id >= $5 OR transaction_id = ANY($6))
     ORDER BY transaction_id, item_id LIMIT ${CHANGE_PAGE_SIZE}`,
    [scopeId, start.transactionId, start.itemId, endId, nextId, runningIds],
  );
}
