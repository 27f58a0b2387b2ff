import type { PoolClient } from 'pg';

import { hasPermission, type Permission, type Role } from '@tapsake/data/orgs/permissions';
import type { Site } from '@tapsake/data/orgs/schemas';

import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';

const ROLE_SQL = 'SELECT role FROM memberships WHERE org_id = $1 AND user_id = $2';

/** Returns the user's role. Throws NOT_FOUND for a non-member and FORBIDDEN without `permission`. */
export async function requireOrgPermission(
  database: Database,
  userId: string,
  orgId: string,
  permission: Permission,
): Promise<Role> {
  const membership = await queryOptionalRow<{ role: Role }>(database, ROLE_SQL, [orgId, userId]);
  if (!membership) throw new RequestError('NOT_FOUND');
  if (!hasPermission(membership.role, permission)) throw new RequestError('FORBIDDEN');
  return membership.role;
}

/**
 * Like `requireOrgPermission`, and locks the organization row. Every change to an organization's
 * settings, members, invitations or sites starts here, before it locks any item.
 */
export async function lockOrg(
  transaction: PoolClient,
  userId: string,
  orgId: string,
  permission: Permission,
): Promise<Role> {
  await executeStatement(
    transaction,
    `SELECT FROM orgs WHERE id = $1 AND EXISTS (${ROLE_SQL}) FOR NO KEY UPDATE`,
    [orgId, userId],
  );
  // A second statement sees a change of role that committed while the first waited for the lock.
  return requireOrgPermission(transaction, userId, orgId, permission);
}

/** Returns the role of a member, who cannot be removed until the transaction ends. */
export async function requireMember(
  transaction: PoolClient,
  orgId: string,
  memberId: string,
): Promise<Role> {
  const membership = await queryOptionalRow<{ role: Role }>(
    transaction,
    `${ROLE_SQL} FOR KEY SHARE`,
    [orgId, memberId],
  );
  if (!membership) throw new RequestError('MEMBER_NOT_FOUND');
  return membership.role;
}

/** Throws unless the site belongs to `orgId`. The site cannot be deleted until the transaction ends. */
export async function requireSite(
  database: Database,
  orgId: string | null,
  siteId: string,
): Promise<Site> {
  const site = await queryOptionalRow<Site>(
    database,
    `SELECT id, org_id AS "orgId", name, kind FROM sites
     WHERE org_id = $1 AND id = $2 FOR KEY SHARE`,
    [orgId, siteId],
  );
  if (!site) throw new RequestError('SITE_NOT_FOUND');
  return site;
}
