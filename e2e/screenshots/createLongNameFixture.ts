import { createCheckoutFixture } from '@tapsake/dev/testing/checkoutFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import type { TestServer } from '@tapsake/dev/testing/startTestServer';

/** Inserts an organization, a site, a Member and the item they hold, with names of about 80 characters. */
export async function createLongNameFixture(server: TestServer) {
  const org = await createOrgFixture(server, {
    name: 'Northern Highlands Scaffolding, Roofing and General Contracting Cooperative Limited',
  });
  const site = await createSiteFixture(server, org, {
    name: 'St Bartholomew’s Hospital east wing refurbishment, basement plant room and stores',
    kind: 'site',
  });
  const member = await createMemberFixture(server, org, {
    displayName:
      'Maximiliana Wilhelmina Featherstonehaugh-Okonkwo de la Santísima Trinidad y Borbón',
  });
  const item = await createItemFixture(server, {
    org,
    site,
    name: 'Self-levelling rotary laser with receiver, tripod, staff and a hard carrying case',
    category: 'Equipment',
    assetNumber: 'EQ-20417',
    serialNumber: 'RL-H5A-2027-000482-EU',
  });
  await createCheckoutFixture(member, item);
  return { org, owner: org.owner, site, member, item };
}
