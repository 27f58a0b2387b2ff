import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { INVITATION_LIFETIME_DAYS } from '@tapsake/data/orgs/invitations';

import type { DevServer } from '../startDevServer.ts';
import {
  createMembershipFixture,
  createOrgFixture,
  createSiteFixture,
} from '../testing/orgFixtures.ts';
import { SEED_ORG_NAME, SEED_SITES } from './itemCatalog.ts';
import { createRecords, getPastTime, insertRow, LOCAL_TIME_ZONE } from './seedHelpers.ts';
import type { SeedUsers } from './seedUsers.ts';

export async function seedOrg(server: DevServer, users: SeedUsers) {
  const org = await createOrgFixture(server, {
    owner: users.business,
    name: SEED_ORG_NAME,
    timeZone: LOCAL_TIME_ZONE,
  });
  await createMembershipFixture(server, org, users.admin, 'admin');
  await createMembershipFixture(server, org, users.member, 'member');
  await server.pool.query('UPDATE memberships SET created_at = $1', [getPastTime(81, 'days')]);
  await insertRow(server, 'invitations', {
    id: randomUUID(),
    org_id: org.id,
    email: 'dana@example.com',
    role: 'member',
    inviter_user_id: users.admin.id,
    created_at: getPastTime(1, 'day'),
    expires_at: dayjs()
      .add(INVITATION_LIFETIME_DAYS - 1, 'days')
      .toISOString(),
  });
  const sites = await createRecords(SEED_SITES, (site) => createSiteFixture(server, org, site));
  return { ...org, sites };
}

export type SeedOrg = Awaited<ReturnType<typeof seedOrg>>;
