import { hasPermission, type Permission, type Role } from '@tapsake/data/orgs/permissions';

import { type Database, queryOptionalRow } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';

/** Returns the user's role. Throws NOT_FOUND for a non-member and FORBIDDEN without `permission`. */
export async function requireOrgPermission(
  database: Database,
  userId: string,
  orgId: string,
  permission: Permission,
): Promise<Role> {
  const membership = await queryOptionalRow<{ role: Role }>(
    database,
    'SELECT role FROM memberships WHERE org_id = $1 AND user_id = $2',
    [orgId, userId],
  );
  if (!membership) throw new RequestError('NOT_FOUND');
  if (!hasPermission(membership.role, permission)) throw new RequestError('FORBIDDEN');
  return membership.role;
}

/** Throws unless the site belongs to `orgId`. The site cannot be deleted until the transaction ends. */
export async function requireSite(
  database: Database,
  orgId: string | null,
  siteId: string,
): Promise<{ name: string }> {
  const site = await queryOptionalRow<{ name: string }>(
    database,
    'SELECT name FROM sites WHERE org_id = $1 AND id = $2 FOR KEY SHARE',
    [orgId, siteId],
  );
  if (!site) throw new RequestError('SITE_NOT_FOUND');
  return site;
}
