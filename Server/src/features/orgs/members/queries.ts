import type { Role } from '@tapsake/data/orgs/permissions';
import type { Member, MemberDetail, MemberPage } from '@tapsake/data/orgs/schemas';

import { buildPage, PAGE_QUERY_LIMIT } from '../../../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../../../database/query.ts';
import { RequestError } from '../../../http/RequestError.ts';
import { decodeNameCursor } from '../decodeNameCursor.ts';

export async function listMembers(
  database: Database,
  orgId: string,
  cursor: string | undefined,
): Promise<MemberPage> {
  const rows = await queryRows<Member>(
    database,
    `SELECT id, display_name AS "displayName", role
     FROM memberships JOIN users ON users.id = memberships.user_id
     WHERE org_id = $1 AND (display_name COLLATE natural_order, id) > ($2, $3)
     ORDER BY display_name COLLATE natural_order, id LIMIT ${PAGE_QUERY_LIMIT}`,
    [orgId, ...decodeNameCursor(cursor)],
  );
  const page = buildPage(rows, ({ displayName, id }) => [displayName, id]);
  return { members: page.rows, nextCursor: page.nextCursor };
}

export async function getMemberDetail(
  database: Database,
  orgId: string,
  memberId: string,
): Promise<MemberDetail> {
  const member = await queryOptionalRow<MemberDetail>(
    database,
    `SELECT id, display_name AS "displayName", role, email, memberships.created_at AS "joinedAt",
            (SELECT count(*) FROM items WHERE org_id = $1 AND holder_user_id = $2) AS "heldItemCount"
     FROM memberships JOIN users ON users.id = memberships.user_id
     WHERE org_id = $1 AND user_id = $2`,
    [orgId, memberId],
  );
  if (!member) throw new RequestError('NOT_FOUND');
  return member;
}

/** Locks and returns each organization of the user. */
export function lockUserOrgs(database: Database, userId: string) {
  return queryRows<{ id: string; name: string; ownerId: string }>(
    database,
    `SELECT id, name, owner_id AS "ownerId" FROM orgs
     WHERE id IN (SELECT org_id FROM memberships WHERE user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

export async function insertMembership(
  database: Database,
  orgId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO memberships (org_id, user_id, role) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [orgId, userId, role],
  );
}

export async function updateMemberRole(
  database: Database,
  orgId: string,
  memberId: string,
  role: Role,
): Promise<void> {
  const sql = 'UPDATE memberships SET role = $3 WHERE org_id = $1 AND user_id = $2';
  await executeStatement(database, sql, [orgId, memberId, role]);
}

export async function deleteMembership(
  database: Database,
  orgId: string,
  memberId: string,
): Promise<void> {
  const sql = 'DELETE FROM memberships WHERE org_id = $1 AND user_id = $2';
  await executeStatement(database, sql, [orgId, memberId]);
}
