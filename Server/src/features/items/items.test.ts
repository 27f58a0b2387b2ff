import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createItemFixture, fetchItem } from '@tapsake/dev/testing/itemFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

async function createOwnerWithItem(itemOptions = {}) {
  const owner = await createUserFixture(server);
  return { owner, item: await createItemFixture(server, { owner, ...itemOptions }) };
}

test('keeps the fields that a PATCH omits', async () => {
  const { owner, item } = await createOwnerWithItem({
    publicNote: 'Thanks!',
    serialNumber: 'S1',
  });
  const original = await fetchItem(owner, item);

  await owner.client.patch(`/api/items/${item.id}`, { name: 'Daypack' });

  assert.deepEqual(await fetchItem(owner, item), { ...original, name: 'Daypack' });
});

test('writes one Activity entry when a PATCH is repeated', async () => {
  const org = await createOrgFixture(server);
  const item = await createItemFixture(server, { org });
  await org.owner.client.patch(`/api/items/${item.id}`, { name: 'Daypack' });

  await org.owner.client.patch(`/api/items/${item.id}`, { name: 'Daypack' });

  assert.deepEqual(await listActivitySentences(org), ['Olivia Owner edited Daypack']);
});

test('rejects a public note over the limit and names the limit', async () => {
  const { owner, item } = await createOwnerWithItem({ publicNote: 'Thanks!' });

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
  const { owner, item } = await createOwnerWithItem();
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
  const { owner, item } = await createOwnerWithItem();

  await owner.client.delete(`/api/items/${item.id}`);

  const { rowCount } = await server.pool.query('SELECT FROM tags WHERE uid = $1', [item.tagUid]);
  assert.equal(rowCount, 0);
});
