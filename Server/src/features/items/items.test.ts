import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { itemPageSchema } from '@tapsake/data/items/schemas';
import { PAGE_SIZE } from '@tapsake/data/limits';
import { countRowsRead, PLAN_CACHE_MODES } from '@tapsake/dev/testing/countRowsRead';
import {
  createItemFixture,
  createUntaggedItemFixture,
  fetchItem,
} from '@tapsake/dev/testing/itemFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { listItems, MAX_CANDIDATE_COUNT } from './listItems.ts';

const server = await setUpTestServer();

async function listItemNames(user, params = {}) {
  const response = await user.client.get('/api/items', { params });
  return itemPageSchema.parse(response.data).items.map((item) => item.name);
}

async function createOwnerWithItems(...itemOptions) {
  const owner = await createUserFixture(server);
  const items = await Promise.all(
    itemOptions.map((options) => createItemFixture(server, { owner, ...options })),
  );
  return { owner, item: items[0] };
}

/** Inserts "Drill 0001" and onwards. */
async function createOrgWithDrills(itemCount) {
  const org = await createOrgFixture(server);
  await server.pool.query(
    `INSERT INTO items (id, org_id, name, category)
     SELECT gen_random_uuid(), $1, 'Drill ' || to_char(number, 'FM0000'), 'Tool'
     FROM generate_series(1, $2) AS number`,
    [org.id, itemCount],
  );
  return org;
}

describe('listing items', () => {
  test('sorts by name, ignoring case and accents', async () => {
    const { owner } = await createOwnerWithItems(
      { name: 'Flask' },
      { name: 'Étui' },
      { name: 'bike' },
    );

    assert.deepEqual(await listItemNames(owner), ['bike', 'Étui', 'Flask']);
  });

  test('returns each item once across pages when names are equal', async () => {
    const { owner } = await createOwnerWithItems(...Array(PAGE_SIZE + 5).fill({ name: 'Échelle' }));

    const { data: firstPage } = await owner.client.get('/api/items');
    const { data: lastPage } = await owner.client.get('/api/items', {
      params: { cursor: firstPage.nextCursor },
    });

    const itemIds = [...firstPage.items, ...lastPage.items].map((item) => item.id);
    assert.equal(itemIds.length, PAGE_SIZE + 5);
    assert.equal(new Set(itemIds).size, PAGE_SIZE + 5);
    assert.equal(lastPage.nextCursor, null);
  });

  for (const planCacheMode of PLAN_CACHE_MODES) {
    test(`reads about one page of a large organization with ${planCacheMode}`, async () => {
      const org = await createOrgWithDrills(1_000);

      for (const filter of [{}, { status: 'lost' }, { hasTag: true }, { search: 'drill' }]) {
        const rowCount = await countRowsRead(
          server.pool,
          { table: 'items', planCacheMode },
          (pool) =>
            listItems({ ...server.context, pool }, org.owner.id, { orgId: org.id, ...filter }),
        );

        assert.ok(rowCount < 2 * PAGE_SIZE, `${JSON.stringify(filter)} read ${rowCount} rows`);
      }
    });
  }

  test('returns 400 for a malformed cursor', async () => {
    const owner = await createUserFixture(server);

    const response = await owner.client.get('/api/items?cursor=malformed');

    assert.equal(response.status, 400);
  });

  for (const [search, expectedName] of [
    ['CAFE', 'Café keys'],
    ['  café   keys ', 'Café keys'],
    ['ДРЕЛЬ', 'Дрель'],
    ['n-99', 'Saw'],
    ['a007', 'Level'],
    ['%', '100% wool'],
    ["leo's", 'Leo’s bag'],
  ]) {
    test(`search "${search}" finds only "${expectedName}"`, async () => {
      const { owner } = await createOwnerWithItems(
        { name: 'Café keys' },
        { name: 'Дрель' },
        { name: 'Saw', serialNumber: 'SN-991' },
        { name: 'Level', assetNumber: 'A0071' },
        { name: '100% wool' },
        { name: 'Leo’s bag' },
      );

      assert.deepEqual(await listItemNames(owner, { search }), [expectedName]);
    });
  }

  test('continues a search on the next page', async () => {
    const org = await createOrgWithDrills(PAGE_SIZE + 1);
    const params = { orgId: org.id, search: 'drill' };
    const { data: firstPage } = await org.owner.client.get('/api/items', { params });

    const names = await listItemNames(org.owner, { ...params, cursor: firstPage.nextCursor });

    assert.deepEqual(names, ['Drill 0051']);
  });

  test('finds matches both among and after the first MAX_CANDIDATE_COUNT items', async () => {
    const org = await createOrgWithDrills(MAX_CANDIDATE_COUNT);
    await createItemFixture(server, { org, name: 'Table saw' });
    await createItemFixture(server, { org, name: 'Band saw' });

    const names = await listItemNames(org.owner, { orgId: org.id, search: 'saw' });

    assert.deepEqual(names, ['Band saw', 'Table saw']);
  });

  test('filters by site', async () => {
    const org = await createOrgWithDrills(1);
    const site = await createSiteFixture(server, org);
    await createItemFixture(server, { org, site, name: 'Saw' });

    assert.deepEqual(await listItemNames(org.owner, { orgId: org.id, siteId: site.id }), ['Saw']);
  });

  test('lists nothing for a site of another organization', async () => {
    const org = await createOrgFixture(server);
    const otherOrg = await createOrgFixture(server);
    const site = await createSiteFixture(server, otherOrg);
    await createItemFixture(server, { org: otherOrg, site });

    assert.deepEqual(await listItemNames(org.owner, { orgId: org.id, siteId: site.id }), []);
    assert.deepEqual(await listItemNames(org.owner, { siteId: site.id }), []);
  });

  test('filters by status', async () => {
    const { owner } = await createOwnerWithItems({ name: 'Keys', isLost: true }, { name: 'Bike' });

    assert.deepEqual(await listItemNames(owner, { status: 'lost' }), ['Keys']);
  });

  test('filters by kind of site', async () => {
    const org = await createOrgFixture(server);
    const van = await createSiteFixture(server, org, { name: 'Van 2', kind: 'van' });
    await createItemFixture(server, { org, site: van, name: 'Drill' });
    await createItemFixture(server, { org, site: await createSiteFixture(server, org) });

    assert.deepEqual(await listItemNames(org.owner, { orgId: org.id, siteKind: 'van' }), ['Drill']);
  });

  test('filters items without a tag', async () => {
    const org = await createOrgFixture(server);
    await createUntaggedItemFixture(server, { org, name: 'Drill' });
    await createItemFixture(server, { org });

    assert.deepEqual(await listItemNames(org.owner, { orgId: org.id, hasTag: false }), ['Drill']);
  });
});

describe('changing an item', () => {
  test('keeps the fields that a PATCH omits', async () => {
    const { owner, item } = await createOwnerWithItems({
      publicNote: 'Thanks!',
      serialNumber: 'S1',
    });
    const original = await fetchItem(owner, item);

    await owner.client.patch(`/api/items/${item.id}`, { name: 'Daypack' });

    assert.deepEqual(await fetchItem(owner, item), { ...original, name: 'Daypack' });
  });

  test('rejects a public note over the limit and names the limit', async () => {
    const { owner, item } = await createOwnerWithItems({ publicNote: 'Thanks!' });

    const response = await owner.client.patch(`/api/items/${item.id}`, {
      publicNote: 'x'.repeat(201),
    });

    assert.equal(response.data.error.message, 'publicNote: Use at most 200 characters.');
    assert.equal((await fetchItem(owner, item)).publicNote, 'Thanks!');
  });

  test('rejects a site of another organization', async () => {
    const org = await createOrgFixture(server);
    const item = await createItemFixture(server, { org });
    const foreignSite = await createSiteFixture(server, await createOrgFixture(server));

    const response = await org.owner.client.patch(`/api/items/${item.id}`, {
      siteId: foreignSite.id,
    });

    assert.equal(response.data.error.code, 'SITE_NOT_FOUND');
    assert.equal((await fetchItem(org.owner, item)).siteId, null);
  });

  test('keeps lostSince when an item is marked lost twice', async () => {
    const { owner, item } = await createOwnerWithItems({});
    server.clock.setTime('2027-05-01T10:00:00.000Z');
    await owner.client.put(`/api/items/${item.id}/lost`);

    server.clock.setTime('2027-05-02T10:00:00.000Z');
    const response = await owner.client.put(`/api/items/${item.id}/lost`);

    assert.equal(response.data.lostSince, '2027-05-01T10:00:00.000Z');
  });

  test('lets a Member mark an item of the organization found', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);
    const item = await createItemFixture(server, { org, isLost: true });

    const response = await member.client.delete(`/api/items/${item.id}/lost`);

    assert.equal(response.data.status, 'active');
  });

  test('frees the tag UID when the item is deleted', async () => {
    const { owner, item } = await createOwnerWithItems({});

    await owner.client.delete(`/api/items/${item.id}`);

    const { rowCount } = await server.pool.query('SELECT FROM tags WHERE uid = $1', [item.tagUid]);
    assert.equal(rowCount, 0);
  });
});
