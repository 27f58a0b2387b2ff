import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { orgSummarySchema } from '@tapsake/data/orgs/schemas';
import { insertRow } from '@tapsake/dev/seed/seedHelpers';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import {
  createMemberFixture,
  createMembershipFixture,
  createOrgFixture,
} from '@tapsake/dev/testing/orgFixtures';
import {
  createHeldItemFixture,
  fetchOrgs,
  lapseOrgPlan,
  listActivitySentences,
} from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

describe('creating an organization', () => {
  const buildRequest = () => ({ id: randomUUID(), name: 'Acme', timeZone: 'Europe/London' });

  test('makes its creator the Owner', async () => {
    const user = await createUserFixture(server, { plan: 'business' });

    const response = await user.client.post('/api/orgs', buildRequest());

    assert.equal(response.status, 201);
    assert.partialDeepStrictEqual(response.data, { name: 'Acme', role: 'owner', ownerId: user.id });
    assert.deepEqual(await fetchOrgs(user), [response.data]);
  });

  test('requires the Business plan', async () => {
    const user = await createUserFixture(server, { plan: 'pro' });

    const response = await user.client.post('/api/orgs', buildRequest());

    assert.equal(response.data.error.code, 'PLAN_REQUIRED');
    assert.deepEqual(await fetchOrgs(user), []);
  });

  test('stores a repeated request once', async () => {
    const owner = await createUserFixture(server, { plan: 'business', displayName: 'Priya' });
    const request = buildRequest();
    await owner.client.post('/api/orgs', request);

    const response = await owner.client.post('/api/orgs', request);

    assert.equal(response.status, 201);
    assert.deepEqual(await listActivitySentences({ ...request, owner }), ['Priya created Acme']);
  });

  test('grants no access through the id of another organization', async () => {
    const org = await createOrgFixture(server);
    const user = await createUserFixture(server, { plan: 'business' });

    const response = await user.client.post('/api/orgs', { ...buildRequest(), id: org.id });

    assert.equal(response.data.error.code, 'ID_ALREADY_USED');
    assert.deepEqual(await fetchOrgs(user), []);
  });
});

describe('changing an organization', () => {
  test('writes one entry for a new name and time zone', async () => {
    const org = await createOrgFixture(server);
    const changes = { name: 'Acme', timeZone: 'America/New_York' };

    await org.owner.client.patch(`/api/orgs/${org.id}`, changes);

    assert.partialDeepStrictEqual(await fetchOrgs(org.owner), [changes]);
    assert.deepEqual(await listActivitySentences(org), [
      'Olivia Owner renamed the organization to Acme and set its time zone to America/New York',
    ]);
  });

  test('writes no entry when nothing changes', async () => {
    const org = await createOrgFixture(server);

    await org.owner.client.patch(`/api/orgs/${org.id}`, { name: org.name });

    assert.deepEqual(await listActivitySentences(org), []);
  });

  for (const [method, path] of [
    ['PATCH', ''],
    ['DELETE', ''],
    ['PUT', '/owner'],
  ]) {
    test(`rejects ${method} /api/orgs/:orgId${path} from an Admin`, async () => {
      const org = await createOrgFixture(server);
      const admin = await createMemberFixture(server, org, { role: 'admin' });
      const expectedOrgs = await fetchOrgs(org.owner);

      const data = { name: 'Acme', userId: admin.id, allowPlanLapse: true };
      const response = await admin.client({ method, url: `/api/orgs/${org.id}${path}`, data });

      assert.equal(response.status, 403);
      assert.deepEqual(await fetchOrgs(org.owner), expectedOrgs);
    });
  }

  test('reports the lapsed plan of the Owner to a member', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);

    await lapseOrgPlan(server, org);

    assert.partialDeepStrictEqual(await fetchOrgs(member), [{ isPlanLapsed: true }]);
  });

  test('frees the tags of a deleted organization', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);
    const item = await createHeldItemFixture(server, org, member);

    await org.owner.client.delete(`/api/orgs/${org.id}`);

    const response = await member.client.post('/api/tags', { uid: item.tagUid, chip: 'ntag213' });
    assert.equal(response.status, 201);
    assert.deepEqual(await fetchOrgs(member), []);
  });
});

describe('handing over', () => {
  const handOver = (org, request) => org.owner.client.put(`/api/orgs/${org.id}/owner`, request);

  test('makes the member the Owner and the previous Owner an Admin', async () => {
    const org = await createOrgFixture(server);
    const newOwner = await createUserFixture(server, { plan: 'business' });
    await createMembershipFixture(server, org, newOwner, 'member');

    const response = await handOver(org, { userId: newOwner.id });

    assert.partialDeepStrictEqual(response.data, { role: 'admin', ownerId: newOwner.id });
    assert.partialDeepStrictEqual(await fetchOrgs(newOwner), [{ role: 'owner' }]);
  });

  test('rejects a new Owner without Business by default', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);

    const response = await handOver(org, { userId: member.id });

    assert.equal(response.data.error.code, 'HANDOVER_LAPSES_PLAN');
    assert.partialDeepStrictEqual(await fetchOrgs(org.owner), [{ role: 'owner' }]);
  });

  test('lapses the organization with allowPlanLapse', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);

    const response = await handOver(org, { userId: member.id, allowPlanLapse: true });

    assert.partialDeepStrictEqual(response.data, { ownerId: member.id, isPlanLapsed: true });
  });

  test('rejects a new Owner who is not a member', async () => {
    const org = await createOrgFixture(server);
    const otherUser = await createUserFixture(server, { plan: 'business' });

    const response = await handOver(org, { userId: otherUser.id });

    assert.equal(response.data.error.code, 'MEMBER_NOT_FOUND');
    assert.deepEqual(await fetchOrgs(otherUser), []);
  });

  test('accepts one of two concurrent handovers', async () => {
    const org = await createOrgFixture(server);
    const members = await Promise.all([1, 2].map(() => createMemberFixture(server, org)));

    const responses = await Promise.all(
      members.map(({ id }) => handOver(org, { userId: id, allowPlanLapse: true })),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 403]);
  });
});

describe('the summary', () => {
  async function fetchSummary(org) {
    return orgSummarySchema.parse((await org.owner.client.get(`/api/orgs/${org.id}/summary`)).data);
  }

  test('counts items by status, and each holder once', async () => {
    const org = await createOrgFixture(server);
    await createItemFixture(server, { org });
    await createHeldItemFixture(server, org, org.owner);
    await createHeldItemFixture(server, org, org.owner, { isLost: true });

    const summary = await fetchSummary(org);

    const expectedCounts = { itemCount: 3, checkedOutCount: 1, lostCount: 1, holderCount: 1 };
    assert.partialDeepStrictEqual(summary, expectedCounts);
  });

  test('counts inspections from today in the time zone of the organization', async () => {
    const org = await createOrgFixture(server, { timeZone: 'Pacific/Auckland' });
    for (const date of ['2027-05-10', '2027-05-11', '2027-06-10', '2027-06-11']) {
      const item = await createItemFixture(server, { org });
      await insertRow(server, 'equipment_records', { item_id: item.id, next_inspection: date });
    }
    server.clock.setTime(new Date('2027-05-10T20:00:00Z'));

    const summary = await fetchSummary(org);

    assert.equal(summary.overdueInspectionCount, 1);
    assert.equal(summary.dueSoonInspectionCount, 2);
  });
});
