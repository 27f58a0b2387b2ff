import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { itemChangesSchema } from '@tapsake/data/offline/schemas';
import { createBulkItemFixtures } from '@tapsake/dev/testing/auditFixtures';
import { createCheckoutFixture, createCrewFixture } from '@tapsake/dev/testing/checkoutFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createSiteFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

import { decodeCursor, encodeCursor } from '../../database/pagination.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { changeCursorSchema } from './changeCursor.ts';
import { CHANGE_PAGE_SIZE } from './queries.ts';

const server = await setUpTestServer();

/** Returns `fetchChanges`, which fetches the next page of `scope` as `user`. */
function createChangeFetcher(user, scope) {
  const cursorsByScopeId = {};
  return async function fetchChanges() {
    const response = await user.client.post('/api/item-changes', { cursorsByScopeId });
    const changes = itemChangesSchema
      .parse(response.data)
      .scopes.find(({ scopeId }) => scopeId === scope.id);
    cursorsByScopeId[scope.id] = changes?.cursor;
    return changes;
  };
}

/** Cara has downloaded an organization in which Ben holds the drill of one site. */
async function createDownloadedOrg() {
  const crew = await createCrewFixture(server);
  const site = await createSiteFixture(server, crew.org);
  await crew.org.owner.client.patch(`/api/items/${crew.drill.id}`, { siteId: site.id });
  await createCheckoutFixture(crew.ben, crew.drill);
  const fetchChanges = createChangeFetcher(crew.cara, crew.org);
  await fetchChanges();
  return { ...crew, fetchChanges };
}

function renameItem(database, item, name) {
  return database.query('UPDATE items SET name = $2 WHERE id = $1', [item.id, name]);
}

async function insertPageOfItems(org) {
  const site = await createSiteFixture(server, org, { name: 'Depot' });
  await createBulkItemFixtures(server, site, CHANGE_PAGE_SIZE);
}

const listNames = (...pages) => pages.flatMap(({ items }) => items.map(({ name }) => name));

test('starts with the items of the user and their organizations, and no others', async () => {
  const { org, ben, cara } = await createCrewFixture(server);
  await createItemFixture(server, { owner: ben, name: 'Keys' });
  await createItemFixture(server, { owner: cara, name: 'Wallet' });
  await createCrewFixture(server);

  const response = await ben.client.post('/api/item-changes', {});

  assert.deepEqual(
    response.data.scopes.map((scope) => [scope.scopeId, listNames(scope)]),
    [
      [ben.id, ['Keys']],
      [org.id, ['Cordless drill']],
    ],
  );
});

test('sends nothing when nothing changed', async () => {
  const { fetchChanges } = await createDownloadedOrg();

  const { items, removedItemIds, isReset } = await fetchChanges();

  assert.deepEqual(
    { items, removedItemIds, isReset },
    { items: [], removedItemIds: [], isReset: false },
  );
});

describe('sends an item again after', () => {
  const CHANGES = [
    {
      title: 'a rename',
      sql: `UPDATE items SET name = 'Hammer drill' WHERE id = $1`,
      expected: { name: 'Hammer drill' },
    },
    {
      title: 'a return',
      sql: 'UPDATE checkouts SET returned_at = now() WHERE item_id = $1',
      expected: { checkout: null },
    },
    {
      title: 'a tag replacement',
      sql: `UPDATE tags SET uid = '04000000000001' WHERE item_id = $1`,
      expected: { tagUid: '04000000000001' },
    },
    {
      title: 'a new inspection date',
      sql: `INSERT INTO equipment_records (item_id, next_inspection) VALUES ($1, '2027-05-14')`,
      expected: { equipmentRecord: { nextInspection: '2027-05-14' } },
    },
    {
      title: 'a service entry',
      sql: `INSERT INTO service_entries (id, item_id, date, note)
            VALUES (gen_random_uuid(), $1, '2026-05-14', 'New chuck')`,
      expected: { equipmentRecord: { serviceEntryCount: 1 } },
    },
    {
      title: 'a rename of its site',
      sql: `UPDATE sites SET name = 'Yard' WHERE id = (SELECT site_id FROM items WHERE id = $1)`,
      expected: { siteName: 'Yard' },
    },
    {
      title: 'the deletion of its site',
      sql: 'DELETE FROM sites WHERE id = (SELECT site_id FROM items WHERE id = $1)',
      expected: { siteId: null },
    },
    {
      title: 'a rename of its holder',
      sql: `UPDATE users SET display_name = 'Benjamin'
            WHERE id = (SELECT holder_user_id FROM items WHERE id = $1)`,
      expected: { checkout: { holderName: 'Benjamin' } },
    },
  ];

  for (const { title, sql, expected } of CHANGES) {
    test(title, async () => {
      const { drill, fetchChanges } = await createDownloadedOrg();

      await server.pool.query(sql, [drill.id]);

      assert.partialDeepStrictEqual((await fetchChanges()).items, [{ id: drill.id, ...expected }]);
    });
  }
});

test('reports a deleted item as removed', async () => {
  const { org, drill, fetchChanges } = await createDownloadedOrg();

  await org.owner.client.delete(`/api/items/${drill.id}`);

  assert.deepEqual((await fetchChanges()).removedItemIds, [drill.id]);
});

test('moves a transferred item from the feed of one owner to that of the next', async () => {
  const { ben, cara } = await createCrewFixture(server);
  const keys = await createItemFixture(server, { owner: ben, name: 'Keys' });
  const [fetchBenChanges, fetchCaraChanges] = [
    createChangeFetcher(ben, ben),
    createChangeFetcher(cara, cara),
  ];
  await Promise.all([fetchBenChanges(), fetchCaraChanges()]);

  await server.pool.query('UPDATE items SET owner_user_id = $2 WHERE id = $1', [keys.id, cara.id]);

  assert.deepEqual((await fetchBenChanges()).removedItemIds, [keys.id]);
  assert.deepEqual(listNames(await fetchCaraChanges()), ['Keys']);
});

test('starts the organization over after a role change', async () => {
  const { cara, fetchChanges } = await createDownloadedOrg();

  await server.pool.query(`UPDATE memberships SET role = 'admin' WHERE user_id = $1`, [cara.id]);

  assert.partialDeepStrictEqual(await fetchChanges(), {
    isReset: true,
    items: [{ role: 'admin' }],
  });
});

test('starts the organization over after its rename', async () => {
  const { org, fetchChanges } = await createDownloadedOrg();

  await org.owner.client.patch(`/api/orgs/${org.id}`, { name: 'Example Roofing' });

  assert.partialDeepStrictEqual(await fetchChanges(), {
    isReset: true,
    items: [{ orgName: 'Example Roofing' }],
  });
});

test('omits the organization of a removed member', async () => {
  const { cara, fetchChanges } = await createDownloadedOrg();

  await server.pool.query('DELETE FROM memberships WHERE user_id = $1', [cara.id]);

  assert.equal(await fetchChanges(), undefined);
});

test('sends a change that commits after a later one was sent', async () => {
  const { org, drill, fetchChanges } = await createDownloadedOrg();

  const changesBeforeCommit = await runTransaction(server.pool, async (transaction) => {
    await renameItem(transaction, drill, 'Hammer drill');
    await createItemFixture(server, { org, name: 'Saw' });
    return fetchChanges();
  });

  assert.deepEqual(listNames(changesBeforeCommit), ['Saw']);
  assert.deepEqual(listNames(await fetchChanges()), ['Hammer drill']);
});

test('splits the changes of one transaction into pages without a gap', async () => {
  const { org, cara } = await createCrewFixture(server);
  await insertPageOfItems(org);
  const fetchChanges = createChangeFetcher(cara, org);

  const pages = [await fetchChanges(), await fetchChanges()];

  assert.deepEqual(
    pages.map(({ hasMore }) => hasMore),
    [true, false],
  );
  assert.equal(new Set(listNames(...pages)).size, CHANGE_PAGE_SIZE + 1);
});

test('sends an earlier change that commits between two pages', async () => {
  const { org, drill, fetchChanges } = await createDownloadedOrg();

  await runTransaction(server.pool, async (transaction) => {
    await renameItem(transaction, drill, 'Hammer drill');
    await insertPageOfItems(org);
    await fetchChanges();
  });

  assert.deepEqual(listNames(await fetchChanges(), await fetchChanges()), ['Hammer drill']);
});

test('keeps no changes of a deleted organization', async () => {
  const { org } = await createDownloadedOrg();

  await server.pool.query('DELETE FROM orgs WHERE id = $1', [org.id]);

  const { rowCount } = await server.pool.query('SELECT FROM item_changes WHERE scope_id = $1', [
    org.id,
  ]);
  assert.equal(rowCount, 0);
});

describe('after a restore of the database', () => {
  const TRANSACTION_ID_OFFSET = 1_000_000_000;

  /** As a restore into a new cluster does: a new table, whose transaction ids are yet to come. */
  function simulateDumpRestore() {
    return server.pool.query(`
      CREATE TABLE restored_changes (LIKE item_changes INCLUDING ALL);
      INSERT INTO restored_changes
      SELECT scope_id, transaction_id + ${TRANSACTION_ID_OFFSET}, item_id FROM item_changes;
      DROP TABLE item_changes;
      ALTER TABLE restored_changes RENAME TO item_changes`);
  }

  test('starts over with the items of the dump', async () => {
    const { drill, fetchChanges } = await createDownloadedOrg();

    await simulateDumpRestore();

    assert.partialDeepStrictEqual(await fetchChanges(), {
      isReset: true,
      items: [{ id: drill.id }],
    });
  });

  test('sends a change whose transaction id is below those of the dump', async () => {
    const { drill, fetchChanges } = await createDownloadedOrg();
    await simulateDumpRestore();
    await fetchChanges();

    await renameItem(server.pool, drill, 'Hammer drill');

    assert.partialDeepStrictEqual(await fetchChanges(), {
      isReset: false,
      items: [{ name: 'Hammer drill' }],
    });
  });

  test('starts over from a cursor that is ahead of the database', async () => {
    const { ben } = await createCrewFixture(server);
    const fetchChanges = createChangeFetcher(ben, ben);
    const cursor = decodeCursor((await fetchChanges()).cursor, changeCursorSchema);
    cursor.horizon.nextId += TRANSACTION_ID_OFFSET;

    const response = await ben.client.post('/api/item-changes', {
      cursorsByScopeId: { [ben.id]: encodeCursor(cursor) },
    });

    assert.equal(response.data.scopes[0].isReset, true);
  });
});

test('returns 400 for a malformed cursor', async () => {
  const { org, ben } = await createCrewFixture(server);

  const response = await ben.client.post('/api/item-changes', {
    cursorsByScopeId: { [org.id]: 'abc' },
  });

  assert.equal(response.status, 400);
});
