import type { DevServer } from '../startDevServer.ts';
import {
  createMembershipFixture,
  createOrgFixture,
  createSiteFixture,
} from '../testing/orgFixtures.ts';
import { SEED_SITES } from './itemCatalog.ts';
import { createRecords, LOCAL_TIME_ZONE } from './seedHelpers.ts';
import type { SeedUsers } from './seedUsers.ts';

export async function seedOrg(server: DevServer, users: SeedUsers) {
  const org = await createOrgFixture(server, {
    owner: users.business,
    name: 'Example Builders',
    timeZone: LOCAL_TIME_ZONE,
  });
  await createMembershipFixture(server, org, users.admin, 'admin');
  await createMembershipFixture(server, org, users.member, 'member');
  const sites = await createRecords(SEED_SITES, (site) => createSiteFixture(server, org, site));
  return { ...org, sites };
}

export type SeedOrg = Awaited<ReturnType<typeof seedOrg>>;
