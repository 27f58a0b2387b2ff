import { randomUUID } from 'node:crypto';

import type { Role } from '@tapsake/data/orgs/permissions';
import type { SiteKind } from '@tapsake/data/orgs/sites';

import { insertRow } from '../seed/seedHelpers.ts';
import type { DevServer } from '../startDevServer.ts';
import { createUserFixture, type UserFixture } from './userFixtures.ts';

export async function createMembershipFixture(
  server: DevServer,
  org: { id: string },
  user: { id: string },
  role: Role,
): Promise<void> {
  await insertRow(server, 'memberships', { org_id: org.id, user_id: user.id, role });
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
  await insertRow(server, 'orgs', {
    id: org.id,
    name: org.name,
    owner_id: owner.id,
    time_zone: options.timeZone ?? 'UTC',
  });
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
  await insertRow(server, 'sites', { ...site, org_id: org.id });
  return site;
}
