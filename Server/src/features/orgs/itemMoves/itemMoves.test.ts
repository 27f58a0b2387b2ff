import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createItemFixture, fetchItem } from '@tapsake/dev/testing/itemFixtures';
import { lendItem } from '@tapsake/dev/testing/loanFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { lapseOrgPlan, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { requestTransfer } from '@tapsake/dev/testing/transferFixtures';

const server = await setUpTestServer();

describe('moving items between sites', () => {
  async function createOrgWithItems() {
    const org = await createOrgFixture(server);
    const site = await createSiteFixture(server, org, { name: 'Van 2' });
    const drill = await createItemFixture(server, { org, name: 'Drill' });
    const saw = await createItemFixture(server, { org, name: 'Saw' });
    return { org, site, drill, saw };
  }

  function moveItems(org, items, site, user = org.owner) {
    const request = { itemIds: items.map(({ id }) => id), siteId: site.id };
    return user.client.post(`/api/orgs/${org.id}/item-moves`, request);
  }

  test('moves every item under one Activity entry', async () => {
    const { org, site, drill, saw } = await createOrgWithItems();

    await moveItems(org, [drill, saw], site);

    assert.equal((await fetchItem(org.owner, drill)).siteId, site.id);
    assert.equal((await fetchItem(org.owner, saw)).siteId, site.id);
    assert.deepEqual(await listActivitySentences(org), ['Olivia Owner moved 2 items to Van 2']);
  });

  test('leaves an item that is already at the site out of the entry', async () => {
    const { org, site, drill } = await createOrgWithItems();
    const itemAtSite = await createItemFixture(server, { org, site });

    await moveItems(org, [drill, itemAtSite], site);

    assert.deepEqual(await listActivitySentences(org), ['Olivia Owner moved Drill to Van 2']);
  });

  test('moves nothing when one item is outside the organization', async () => {
    const { org, site, drill } = await createOrgWithItems();
    const personalItem = await createItemFixture(server, { owner: org.owner });

    const response = await moveItems(org, [drill, personalItem], site);

    assert.equal(response.status, 404);
    assert.equal((await fetchItem(org.owner, drill)).siteId, null);
  });

  test('rejects the site of another organization', async () => {
    const { org, drill } = await createOrgWithItems();
    const otherSite = await createSiteFixture(server, await createOrgFixture(server));

    const response = await moveItems(org, [drill], otherSite);

    assert.equal(response.data.error.code, 'SITE_NOT_FOUND');
    assert.equal((await fetchItem(org.owner, drill)).siteId, null);
  });

  test('rejects a Member', async () => {
    const { org, site, drill } = await createOrgWithItems();

    const response = await moveItems(org, [drill], site, await createMemberFixture(server, org));

    assert.equal(response.status, 403);
    assert.equal((await fetchItem(org.owner, drill)).siteId, null);
  });
});

describe('moving a personal item in', () => {
  async function createOrgWithPersonalItem() {
    const org = await createOrgFixture(server);
    return { org, item: await createItemFixture(server, { owner: org.owner, name: 'Drill' }) };
  }

  function moveItemIn(user, item, org, siteId = null) {
    return user.client.put(`/api/items/${item.id}/org`, { orgId: org.id, siteId });
  }

  test('gives the item and its tag to the organization', async () => {
    const { org, item } = await createOrgWithPersonalItem();
    const site = await createSiteFixture(server, org);

    const response = await moveItemIn(org.owner, item, org, site.id);

    assert.partialDeepStrictEqual(response.data, {
      ownerUserId: null,
      orgId: org.id,
      siteId: site.id,
      tagCode: item.tagCode,
    });
  });

  test('writes one Activity entry for a repeated request', async () => {
    const { org, item } = await createOrgWithPersonalItem();
    await moveItemIn(org.owner, item, org);

    const response = await moveItemIn(org.owner, item, org);

    assert.equal(response.status, 200);
    assert.deepEqual(await listActivitySentences(org), [
      'Olivia Owner moved Drill into the organization',
    ]);
  });

  test('rejects the item of a Member', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);
    const item = await createItemFixture(server, { owner: member });

    const response = await moveItemIn(member, item, org);

    assert.equal(response.status, 403);
    assert.equal((await fetchItem(member, item)).orgId, null);
  });

  test('rejects an item of another organization', async () => {
    const org = await createOrgFixture(server);
    const otherOrg = await createOrgFixture(server, { owner: org.owner });
    const item = await createItemFixture(server, { org: otherOrg });

    const response = await moveItemIn(org.owner, item, org);

    assert.equal(response.data.error.code, 'ITEM_NOT_PERSONAL');
    assert.equal((await fetchItem(org.owner, item)).orgId, otherOrg.id);
  });

  const SETUP_BY_ERROR_CODE = {
    ORG_PLAN_LAPSED: (org) => lapseOrgPlan(server, org),
    ITEM_LOST: (org, item) => org.owner.client.put(`/api/items/${item.id}/lost`),
    ITEM_LENT: (org, item) => lendItem(org.owner, item),
    ITEM_HAS_PENDING_TRANSFER: (org, item) => requestTransfer(org.owner, item, 'leo@example.com'),
  };

  for (const [expectedCode, setUpState] of Object.entries(SETUP_BY_ERROR_CODE)) {
    test(`keeps the item personal after ${expectedCode}`, async () => {
      const { org, item } = await createOrgWithPersonalItem();
      await setUpState(org, item);

      const response = await moveItemIn(org.owner, item, org);

      assert.equal(response.data.error.code, expectedCode);
      assert.equal((await fetchItem(org.owner, item)).orgId, null);
    });
  }
});
