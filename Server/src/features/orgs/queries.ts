import { hasPlanLapsed, includesPlan, type PlanState } from '@tapsake/data/billing/planRules';
import type { CreateOrgRequest, Org, OrgFields, OrgPage } from '@tapsake/data/orgs/schemas';

import { buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import type { OrgCaller } from './authenticateOrgRequest.ts';
import { decodeNameCursor } from './decodeNameCursor.ts';

type OrgRow = Omit<Org, 'isPlanLapsed'> & PlanState;

/** The organizations of user $1, each with the plan of its Owner. */
const USER_ORGS_SQL = `
  SELECT orgs.id, orgs.name, orgs.owner_id AS "ownerId", orgs.time_zone AS "timeZone",
         orgs.created_at AS "createdAt", memberships.role,
         owners.plan, owners.plan_status AS "planStatus", owners.paid_until AS "paidUntil"
  FROM memberships
  JOIN orgs ON orgs.id = memberships.org_id
  JOIN users AS owners ON owners.id = orgs.owner_id
  WHERE memberships.user_id = $1`;

function convertOrgRow({ plan, planStatus, paidUntil, ...org }: OrgRow, now: Date): Org {
  const entitlement = { plan, isPlanLapsed: hasPlanLapsed({ plan, planStatus, paidUntil }, now) };
  return { ...org, isPlanLapsed: !includesPlan(entitlement, 'business') };
}

export async function listOrgs(
  database: Database,
  userId: string,
  cursor: string | undefined,
  now: Date,
): Promise<OrgPage> {
  const rows = await queryRows<OrgRow>(
    database,
    `${USER_ORGS_SQL} AND (orgs.name COLLATE natural_order, orgs.id) > ($2, $3)
     ORDER BY orgs.name COLLATE natural_order, orgs.id LIMIT ${PAGE_QUERY_LIMIT}`,
    [userId, ...decodeNameCursor(cursor)],
  );
  const page = buildPage(rows, ({ name, id }) => [name, id]);
  return { orgs: page.rows.map((row) => convertOrgRow(row, now)), nextCursor: page.nextCursor };
}

export async function findOrg(
  database: Database,
  { userId, orgId }: OrgCaller,
  now: Date,
): Promise<Org | null> {
  const sql = `${USER_ORGS_SQL} AND orgs.id = $2`;
  const row = await queryOptionalRow<OrgRow>(database, sql, [userId, orgId]);
  return row && convertOrgRow(row, now);
}

/** Throws NOT_FOUND for a non-member. */
export async function getOrg(database: Database, caller: OrgCaller, now: Date): Promise<Org> {
  const org = await findOrg(database, caller, now);
  if (!org) throw new RequestError('NOT_FOUND');
  return org;
}

/** Returns false when the id is already used. */
export async function insertOrg(
  database: Database,
  ownerId: string,
  { id, name, timeZone }: CreateOrgRequest,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO orgs (id, name, time_zone, owner_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [id, name, timeZone, ownerId],
  );
  return rowCount > 0;
}

export async function updateOrgFields(
  database: Database,
  orgId: string,
  { name, timeZone }: OrgFields,
): Promise<void> {
  const sql = 'UPDATE orgs SET name = $2, time_zone = $3 WHERE id = $1';
  await executeStatement(database, sql, [orgId, name, timeZone]);
}

export async function updateOrgOwner(
  database: Database,
  orgId: string,
  ownerId: string,
): Promise<void> {
  await executeStatement(database, 'UPDATE orgs SET owner_id = $2 WHERE id = $1', [orgId, ownerId]);
}

export async function deleteOrgRow(database: Database, orgId: string): Promise<void> {
  // A change that holds an item lock still needs the organization row for its Activity entry.
  // Waiting for those changes first avoids a deadlock.
  await executeStatement(database, 'SELECT FROM items WHERE org_id = $1 FOR UPDATE', [orgId]);
  await executeStatement(database, 'DELETE FROM orgs WHERE id = $1', [orgId]);
}
