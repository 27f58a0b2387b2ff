import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { PAGE_SIZE } from '@tapsake/data/limits';
import { sitePageSchema } from '@tapsake/data/orgs/schemas';
import { createItemFixture, fetchItem } from '@tapsake/dev/testing/itemFixtures';
import { acquireLock, waitForBlockedStatements } from '@tapsake/dev/testing/lockHelpers';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

async function listSites(org, params = {}) {
  const response = await org.owner.client.get(`/api/orgs/${org.id}/sites`, { params });
  return sitePageSchema.parse(response.data).sites;
}

function createSite(user, org, fields = {}) {
  const site = { id: randomUUID(), name: 'Van 2', kind: 'van', ...fields };
  return user.client.post(`/api/orgs/${org.id}/sites`, site);
}

test('stores a repeated request once', async () => {
  const org = await createOrgFixture(server);
  const { data: site } = await createSite(org.owner, org);

  const response = await createSite(org.owner, org, site);

  assert.equal(response.status, 201);
  assert.deepEqual(await listSites(org), [site]);
  assert.deepEqual(await listActivitySentences(org), ['Olivia Owner added Van 2 to the sites']);
});

test('rejects a site from a Member', async () => {
  const org = await createOrgFixture(server);

  const response = await createSite(await createMemberFixture(server, org), org);

  assert.equal(response.status, 403);
  assert.deepEqual(await listSites(org), []);
});

test('rejects a name that differs from another only in case and spacing', async () => {
  const org = await createOrgFixture(server);
  await createSiteFixture(server, org, { name: 'Van 2' });

  const response = await createSite(org.owner, org, { name: ' van  2' });

  assert.equal(response.data.error.code, 'SITE_NAME_ALREADY_USED');
  assert.equal((await listSites(org)).length, 1);
});

test('renames a site to another case of its own name', async () => {
  const org = await createOrgFixture(server);
  const site = await createSiteFixture(server, org, { name: 'yard' });

  await org.owner.client.patch(`/api/orgs/${org.id}/sites/${site.id}`, { name: 'Yard' });

  assert.partialDeepStrictEqual(await listSites(org), [{ ...site, name: 'Yard' }]);
});

test('locks the items before the site when its kind changes', async () => {
  const org = await createOrgFixture(server);
  const site = await createSiteFixture(server, org, { kind: 'warehouse' });
  const item = await createItemFixture(server, { org, site });
  const itemLockSql = 'SELECT FROM items WHERE id = $1 FOR NO KEY UPDATE';
  using lock = await acquireLock(server.pool, itemLockSql, [item.id]);

  const request = org.owner.client.patch(`/api/orgs/${org.id}/sites/${site.id}`, { kind: 'van' });
  await waitForBlockedStatements(lock.transaction);

  const siteLockSql = 'SELECT FROM sites WHERE id = $1 FOR KEY SHARE NOWAIT';
  await assert.doesNotReject(lock.transaction.query(siteLockSql, [site.id]));
  lock.release();
  assert.equal((await request).status, 200);
});

test('cannot store an item with an unknown site', async () => {
  const item = await createItemFixture(server, { org: await createOrgFixture(server) });
  const sql = 'UPDATE items SET site_id = gen_random_uuid() WHERE id = $1';

  await assert.rejects(server.pool.query(sql, [item.id]), /query returned no rows/);
});

test('sorts numbers by value across pages', async () => {
  const org = await createOrgFixture(server);
  const names = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `Van ${index + 1}`);
  await Promise.all(names.map((name) => createSiteFixture(server, org, { name })));

  const { data: firstPage } = await org.owner.client.get(`/api/orgs/${org.id}/sites`);
  const sites = [...firstPage.sites, ...(await listSites(org, { cursor: firstPage.nextCursor }))];

  assert.deepEqual(
    sites.map(({ name }) => name),
    names,
  );
});

test('counts the items of each site on request', async () => {
  const org = await createOrgFixture(server);
  await createItemFixture(server, { org, site: await createSiteFixture(server, org) });

  const sites = await listSites(org, { includeItemCount: true });

  assert.partialDeepStrictEqual(sites, [{ itemCount: 1 }]);
});

test('keeps the items of a deleted site', async () => {
  const org = await createOrgFixture(server);
  const site = await createSiteFixture(server, org);
  const item = await createItemFixture(server, { org, site });

  await org.owner.client.delete(`/api/orgs/${org.id}/sites/${site.id}`);

  assert.deepEqual(await listSites(org), []);
  assert.equal((await fetchItem(org.owner, item)).siteId, null);
});

test('does not delete the site of another organization', async () => {
  const [org, otherOrg] = [await createOrgFixture(server), await createOrgFixture(server)];
  const site = await createSiteFixture(server, otherOrg);

  const response = await org.owner.client.delete(`/api/orgs/${org.id}/sites/${site.id}`);

  assert.equal(response.status, 404);
  assert.equal((await listSites(otherOrg)).length, 1);
});
