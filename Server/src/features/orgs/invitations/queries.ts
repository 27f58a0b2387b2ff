import { DELETED_USER_NAME } from '@tapsake/data/fields';
import type {
  Invitation,
  InvitationPage,
  ReceivedInvitation,
  ReceivedInvitationPage,
} from '@tapsake/data/orgs/invitations';

import {
  buildPage,
  decodeNewestFirstCursor,
  PAGE_QUERY_LIMIT,
} from '../../../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRowExists,
  queryRows,
} from '../../../database/query.ts';
import type { SessionUser } from '../../auth/queries.ts';

const INVITATION_COLUMNS = 'id, email, role, created_at AS "createdAt", expires_at AS "expiresAt"';

/** One page of the invitations that are open at time $2, after the cursor $3 and $4. */
const OPEN_PAGE_SQL = `
  expires_at > $2 AND (created_at, id) < ($3, $4)
  ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`;

function buildInvitationPage<Row extends Invitation>(rows: Row[]) {
  const page = buildPage(rows, ({ createdAt, id }) => [createdAt, id]);
  return { invitations: page.rows, nextCursor: page.nextCursor };
}

export async function listSentInvitations(
  database: Database,
  orgId: string,
  cursor: string | undefined,
  now: Date,
): Promise<InvitationPage> {
  const rows = await queryRows<Invitation>(
    database,
    `SELECT ${INVITATION_COLUMNS} FROM invitations WHERE org_id = $1 AND ${OPEN_PAGE_SQL}`,
    [orgId, now, ...decodeNewestFirstCursor(cursor)],
  );
  return buildInvitationPage(rows);
}

export async function listReceivedInvitations(
  database: Database,
  { email, isEmailVerified }: SessionUser,
  cursor: string | undefined,
  now: Date,
): Promise<ReceivedInvitationPage> {
  const rows = await queryRows<ReceivedInvitation>(
    database,
    `SELECT ${INVITATION_COLUMNS}, CASE WHEN $5 THEN json_build_object(
       'orgName', (SELECT name FROM orgs WHERE id = org_id),
       'inviterName', coalesce((SELECT display_name FROM users WHERE id = inviter_user_id), $6)
     ) END AS sender
     FROM invitations WHERE email = $1 AND ${OPEN_PAGE_SQL}`,
    [email, now, ...decodeNewestFirstCursor(cursor), isEmailVerified, DELETED_USER_NAME],
  );
  return buildInvitationPage(rows);
}

export function findInvitationByEmail(
  database: Database,
  orgId: string,
  email: string,
): Promise<Invitation | null> {
  const sql = `SELECT ${INVITATION_COLUMNS} FROM invitations WHERE org_id = $1 AND email = $2`;
  return queryOptionalRow<Invitation>(database, sql, [orgId, email]);
}

export function hasMemberWithEmail(
  database: Database,
  orgId: string,
  email: string,
): Promise<boolean> {
  return queryRowExists(
    database,
    'SELECT FROM memberships JOIN users ON users.id = user_id WHERE org_id = $1 AND email = $2',
    [orgId, email],
  );
}

/** Returns false when the id is already used. */
export async function insertInvitation(
  database: Database,
  orgId: string,
  inviterUserId: string,
  { id, email, role, createdAt, expiresAt }: Invitation,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO invitations (id, org_id, inviter_user_id, email, role, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING`,
    [id, orgId, inviterUserId, email, role, createdAt, expiresAt],
  );
  return rowCount > 0;
}

export async function deleteExpiredInvitations(
  database: Database,
  orgId: string,
  now: Date,
): Promise<void> {
  const sql = 'DELETE FROM invitations WHERE org_id = $1 AND expires_at <= $2';
  await executeStatement(database, sql, [orgId, now]);
}

export function deleteSentInvitation(
  database: Database,
  orgId: string,
  invitationId: string,
): Promise<Invitation | null> {
  return queryOptionalRow<Invitation>(
    database,
    `DELETE FROM invitations WHERE org_id = $1 AND id = $2 RETURNING ${INVITATION_COLUMNS}`,
    [orgId, invitationId],
  );
}

/** Locks the inviting organization first, as `lockOrg` does for a member. */
export function deleteReceivedInvitation(
  database: Database,
  email: string,
  invitationId: string,
  now: Date,
) {
  return queryOptionalRow<Pick<Invitation, 'role'> & { orgId: string }>(
    database,
    `DELETE FROM invitations
     WHERE email = $1 AND id = $2 AND expires_at > $3
       AND EXISTS (SELECT FROM orgs WHERE id = org_id FOR NO KEY UPDATE)
     RETURNING org_id AS "orgId", role`,
    [email, invitationId, now],
  );
}
