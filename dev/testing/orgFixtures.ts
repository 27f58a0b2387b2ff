import { randomUUID } from 'node:crypto';

import type { Role } from '@tapsake/data/orgs/permissions';
import type { SiteKind } from '@tapsake/data/orgs/sites';
import { executeStatement } from '@tapsake/server/database/query';

import type { DevServer } from '../startDevServer.ts';
import { createUserFixture, type UserFixture } from './userFixtures.ts';

export async function createMembershipFixture(
  server: DevServer,
  org: { id: string },
  user: { id: string },
  role: Role,
): Promise<void> {
  await executeStatement(
    server.pool,
    'INSERT INTO memberships (org_id, user_id, role) VALUES ($1, $2, $3)',
    [org.id, user.id, role],
  );
}

/** Inserts an organization. Its Owner defaults to a new Business user. */
export async function createOrgFixture(
  server: DevServer,
  options: { owner?: UserFixture; name?: string; timeZone?: string } = {},
) {
  const owner =
    options.owner ??
    (await createUserFixture(server, { plan: 'business', displayName: 'Olivia Owner' }));
  const org = { id: randomUUID(), name: options.name ?? 'Example Builders', owner };
  await executeStatement(
    server.pool,
    'INSERT INTO orgs (id, name, owner_id, time_zone) VALUES ($1, $2, $3, $4)',
    [org.id, org.name, owner.id, options.timeZone ?? 'UTC'],
  );
  await createMembershipFixture(server, org, owner, 'owner');
  return org;
}

/** Inserts a new user who belongs to `org`. */
export async function createMemberFixture(
  server: DevServer,
  org: { id: string },
  { role = 'member', displayName = 'Ben Member' }: { role?: Role; displayName?: string } = {},
): Promise<UserFixture> {
  const user = await createUserFixture(server, { displayName });
  await createMembershipFixture(server, org, user, role);
  return user;
}

export async function createSiteFixture(
  server: DevServer,
  org: { id: string },
  { name = 'Warehouse', kind = 'warehouse' }: { name?: string; kind?: SiteKind } = {},
) {
  const site = { id: randomUUID(), name, kind };
  await executeStatement(
    server.pool,
    'INSERT INTO sites (id, org_id, name, kind) VALUES ($1, $2, $3, $4)',
    [site.id, org.id, name, kind],
  );
  return site;
}
