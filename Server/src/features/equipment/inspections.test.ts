import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { inspectionPageSchema } from '@tapsake/data/equipment/schemas';
import { PAGE_SIZE } from '@tapsake/data/limits';
import { patchEquipmentDates } from '@tapsake/dev/testing/equipmentFixtures';
import { createUntaggedItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();
// It is 1 May in UTC and already 2 May in Auckland.
beforeEach(() => server.clock.setTime('2026-05-01T20:00:00Z'));

/** `scope` is `{ org }` or `{ owner }`. */
async function createInspectionFixture(scope, nextInspection) {
  const item = await createUntaggedItemFixture(server, scope);
  await patchEquipmentDates(scope.owner ?? scope.org.owner, item, { nextInspection });
  return item.id;
}

async function fetchInspections(user, params) {
  const response = await user.client.get('/api/inspections', { params });
  return inspectionPageSchema.parse(response.data);
}

test('lists what is overdue or due within 30 days, earliest first', async () => {
  const org = await createOrgFixture(server);
  const member = await createMemberFixture(server, org);
  for (const date of ['2026-05-31', '2026-06-01', '2026-04-26', '2026-05-01', null]) {
    await createInspectionFixture({ org }, date);
  }

  const { items } = await fetchInspections(member, { orgId: org.id });

  assert.deepEqual(
    items.map((item) => item.daysUntilInspection),
    [-5, 0, 30],
  );
});

test('counts days in the time zone of the organization', async () => {
  const org = await createOrgFixture(server, { timeZone: 'Pacific/Auckland' });
  await createInspectionFixture({ org }, '2026-05-01');

  const { items } = await fetchInspections(org.owner, { orgId: org.id });

  assert.equal(items[0].daysUntilInspection, -1);
});

test('counts days for a personal item in the time zone of its owner', async () => {
  const owner = await createUserFixture(server, { timeZone: 'Pacific/Auckland' });
  await createInspectionFixture({ owner }, '2026-05-01');

  const { items } = await fetchInspections(owner);

  assert.equal(items[0].daysUntilInspection, -1);
});

test('lists only personal items without orgId', async () => {
  const org = await createOrgFixture(server);
  await createInspectionFixture({ org }, '2026-05-01');
  const personalItemId = await createInspectionFixture({ owner: org.owner }, '2026-05-01');

  const { items } = await fetchInspections(org.owner);

  assert.deepEqual(
    items.map(({ id }) => id),
    [personalItemId],
  );
});

test('lists an inspection only for the new owner after the item changes owner', async () => {
  const org = await createOrgFixture(server);
  const newOwner = await createUserFixture(server);
  const itemId = await createInspectionFixture({ org }, '2026-05-01');

  await server.pool.query('UPDATE items SET org_id = NULL, owner_user_id = $2 WHERE id = $1', [
    itemId,
    newOwner.id,
  ]);

  assert.equal((await fetchInspections(newOwner)).items[0].id, itemId);
  assert.deepEqual((await fetchInspections(org.owner, { orgId: org.id })).items, []);
});

test('returns 404 to a user outside the organization', async () => {
  const org = await createOrgFixture(server);
  const otherUser = await createUserFixture(server);

  const response = await otherUser.client.get('/api/inspections', { params: { orgId: org.id } });

  assert.equal(response.status, 404);
});

test('pages through inspections of one date without a gap or a repeat', async () => {
  const owner = await createUserFixture(server);
  const itemIds = await Promise.all(
    Array.from({ length: PAGE_SIZE + 2 }, () => createInspectionFixture({ owner }, '2026-05-01')),
  );

  const firstPage = await fetchInspections(owner);
  const lastPage = await fetchInspections(owner, { cursor: firstPage.nextCursor });

  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  assert.deepEqual(listedIds, itemIds.toSorted());
});
