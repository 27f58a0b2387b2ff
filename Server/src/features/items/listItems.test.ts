import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import * as fc from 'fast-check';

import { itemPageSchema } from '@tapsake/data/items/schemas';
import { PAGE_SIZE } from '@tapsake/data/limits';
import { countRowsRead, PLAN_CACHE_MODES } from '@tapsake/dev/testing/countRowsRead';
import { createItemFixture, createUntaggedItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture, createSiteFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { listItems } from './listItems.ts';
import { MAX_CANDIDATE_COUNT } from './searchItems.ts';

const server = await setUpTestServer();
// Query plans must not depend on when autovacuum happens to analyze the table.
await server.pool.query('ALTER TABLE items SET (autovacuum_enabled = false)');

async function listItemNames(user, params = {}) {
  const response = await user.client.get('/api/items', { params });
  return itemPageSchema.parse(response.data).items.map((item) => item.name);
}

async function createOwnerWithItems(...itemOptions) {
  const owner = await createUserFixture(server);
  await Promise.all(itemOptions.map((options) => createItemFixture(server, { owner, ...options })));
  return owner;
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

function countItemsRead(org, filter, planCacheMode) {
  return countRowsRead(server.pool, { table: 'items', planCacheMode }, (pool) =>
    listItems({ ...server.context, pool }, org.owner.id, { orgId: org.id, ...filter }),
  );
}

/** Inserts an organization with a drill in a van and a saw in a warehouse. */
async function createOrgWithSites() {
  const org = await createOrgFixture(server);
  const van = await createSiteFixture(server, org, { name: 'Van 2', kind: 'van' });
  const warehouse = await createSiteFixture(server, org);
  await createItemFixture(server, { org, site: van, name: 'Drill' });
  const saw = await createItemFixture(server, { org, site: warehouse, name: 'Saw' });
  const listNamesInVans = () => listItemNames(org.owner, { orgId: org.id, siteKind: 'van' });
  return { org, van, warehouse, saw, listNamesInVans };
}

describe('order and pages', () => {
  test('sorts by name, ignoring case and accents', async () => {
    const owner = await createOwnerWithItems({ name: 'Flask' }, { name: 'Étui' }, { name: 'bike' });

    assert.deepEqual(await listItemNames(owner), ['bike', 'Étui', 'Flask']);
  });

  test('returns each item once across pages when names are equal', async () => {
    const owner = await createOwnerWithItems(...Array(PAGE_SIZE + 5).fill({ name: 'Échelle' }));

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

      for (const filter of [
        {},
        { status: 'lost' },
        { hasTag: true },
        { siteKind: 'van' },
        { search: 'drill' },
      ]) {
        const rowCount = await countItemsRead(org, filter, planCacheMode);

        assert.ok(rowCount < 2 * PAGE_SIZE, `${JSON.stringify(filter)} read ${rowCount} rows`);
      }
    });
  }

  test('returns 400 for a malformed cursor', async () => {
    const owner = await createUserFixture(server);

    const response = await owner.client.get('/api/items?cursor=malformed');

    assert.equal(response.status, 400);
  });
});

describe('search', () => {
  for (const [search, expectedName] of [
    ['CAFE', 'Café keys'],
    ['  café   keys ', 'Café keys'],
    ['ДРЕЛЬ', 'Дрель'],
    ['ΠΕΝΣ', 'Πένσα'],
    ['n-99', 'Saw'],
    ['a007', 'Level'],
    ['%', '100% wool'],
    ["leo's", 'Leo’s bag'],
  ]) {
    test(`search "${search}" finds only "${expectedName}"`, async () => {
      const owner = await createOwnerWithItems(
        { name: 'Café keys' },
        { name: 'Дрель' },
        { name: 'Πένσα' },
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

  test('sorts the names that start with the search text among the other matches', async () => {
    const org = await createOrgWithDrills(MAX_CANDIDATE_COUNT);
    const expectedNames = ['Jigsaw', 'Sawhorse', 'Table saw'];
    for (const name of [...expectedNames, 'Scraper'])
      await createItemFixture(server, { org, name });

    const names = await listItemNames(org.owner, { orgId: org.id, search: 'sa' });

    assert.deepEqual(names, expectedNames);
  });

  test('applies a filter to the matches from the search index', async () => {
    const org = await createOrgWithDrills(MAX_CANDIDATE_COUNT);
    await createItemFixture(server, { org, name: 'Jigsaw' });
    await createItemFixture(server, { org, name: 'Saw', isLost: true });
    await createItemFixture(server, { org, name: 'Table saw', isLost: true });

    const names = await listItemNames(org.owner, {
      orgId: org.id,
      search: 'saw',
      status: 'active',
    });

    assert.deepEqual(names, ['Jigsaw']);
  });

  test('finds with the search index what testing every item finds', async () => {
    const org = await createOrgWithDrills(MAX_CANDIDATE_COUNT);
    const unit = fc.constantFrom(..."xyZéß電🔧\u0301  '\\%_:*!&");
    const sampleTexts = (maxLength, numRuns) =>
      fc.sample(fc.string({ unit, minLength: 1, maxLength }), { numRuns, seed: maxLength });
    await server.pool.query(
      `INSERT INTO items (id, org_id, name, serial_number, category)
       SELECT gen_random_uuid(), $1, name, reverse(name), 'Tool' FROM unnest($2::text[]) AS name`,
      [org.id, await sampleTexts(8, 500)],
    );

    for (const search of await sampleTexts(4, 150)) {
      const { items } = await listItems(server.context, org.owner.id, { orgId: org.id, search });

      const { rows: expectedRows } = await server.pool.query(
        `SELECT id FROM items WHERE org_id = $1 AND search_text LIKE build_search_pattern($2)
         ORDER BY sort_name, id LIMIT $3`,
        [org.id, search, PAGE_SIZE],
      );
      const rows = items.map(({ id }) => ({ id }));
      assert.deepEqual(rows, expectedRows, `search: ${JSON.stringify(search)}`);
    }
  });

  for (const planCacheMode of PLAN_CACHE_MODES) {
    test(`reads a bounded number of items for one letter that sorts last with ${planCacheMode}`, async () => {
      const org = await createOrgWithDrills(2 * MAX_CANDIDATE_COUNT);
      await createItemFixture(server, { org, name: 'Saw' });

      const rowCount = await countItemsRead(org, { search: 'w' }, planCacheMode);

      assert.ok(rowCount < 2 * MAX_CANDIDATE_COUNT + PAGE_SIZE, `Read ${rowCount} rows`);
    });
  }
});

describe('filters', () => {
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
    const owner = await createOwnerWithItems({ name: 'Keys', isLost: true }, { name: 'Bike' });

    assert.deepEqual(await listItemNames(owner, { status: 'lost' }), ['Keys']);
  });

  test('filters by kind of site', async () => {
    const { listNamesInVans } = await createOrgWithSites();

    assert.deepEqual(await listNamesInVans(), ['Drill']);
  });

  test('lists a moved item under the kind of its new site', async () => {
    const { org, van, saw, listNamesInVans } = await createOrgWithSites();

    await org.owner.client.patch(`/api/items/${saw.id}`, { siteId: van.id });

    assert.deepEqual(await listNamesInVans(), ['Drill', 'Saw']);
  });

  test('lists an item under the new kind of its site', async () => {
    const { org, warehouse, listNamesInVans } = await createOrgWithSites();

    await org.owner.client.patch(`/api/orgs/${org.id}/sites/${warehouse.id}`, { kind: 'van' });

    assert.deepEqual(await listNamesInVans(), ['Drill', 'Saw']);
  });

  test('lists the item of a deleted site under no kind', async () => {
    const { org, van, listNamesInVans } = await createOrgWithSites();

    await org.owner.client.delete(`/api/orgs/${org.id}/sites/${van.id}`);

    assert.deepEqual(await listNamesInVans(), []);
  });

  test('filters items without a tag', async () => {
    const org = await createOrgFixture(server);
    await createUntaggedItemFixture(server, { org, name: 'Drill' });
    await createItemFixture(server, { org });

    assert.deepEqual(await listItemNames(org.owner, { orgId: org.id, hasTag: false }), ['Drill']);
  });
});
