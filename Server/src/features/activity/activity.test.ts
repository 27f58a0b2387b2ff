import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PAGE_SIZE } from '@tapsake/data/limits';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { recordActivity } from './recordActivity.ts';

const server = await setUpTestServer();

async function createOrgWithActivity() {
  const org = await createOrgFixture(server);
  const member = await createMemberFixture(server, org, { displayName: 'Ben' });
  const drill = await createItemFixture(server, { org, name: 'Drill' });
  const saw = await createItemFixture(server, { org, name: 'Saw' });
  await member.client.put(`/api/items/${drill.id}/lost`);
  await org.owner.client.put(`/api/items/${saw.id}/lost`);
  return { org, member, drill, saw };
}

function recordOwnerActivity(org, fields) {
  return recordActivity(server.pool, { orgId: org.id, userId: org.owner.id, ...fields });
}

function requestActivity(user, org, params = {}) {
  return user.client.get(`/api/orgs/${org.id}/activity`, { params });
}

test('shows the Owner every entry, newest first', async () => {
  const { org } = await createOrgWithActivity();

  const sentences = await listActivitySentences(org);

  assert.deepEqual(sentences, ['Olivia Owner marked Saw lost', 'Ben marked Drill lost']);
});

test('shows a Member only their own entries', async () => {
  const { org, member } = await createOrgWithActivity();

  const response = await requestActivity(member, org);

  assert.deepEqual(
    response.data.activities.map(({ userId }) => userId),
    [member.id],
  );
});

test('returns 403 when a Member filters by another user', async () => {
  const { org, member } = await createOrgWithActivity();

  const response = await requestActivity(member, org, { userId: org.owner.id });

  assert.equal(response.status, 403);
});

test('filters by user', async () => {
  const { org, member } = await createOrgWithActivity();

  const sentences = await listActivitySentences(org, { userId: member.id });

  assert.deepEqual(sentences, ['Ben marked Drill lost']);
});

test('filters by item, including a change to several items', async () => {
  const { org, drill, saw } = await createOrgWithActivity();
  await recordOwnerActivity(org, {
    action: 'items.moved',
    batchItemIds: [drill.id, saw.id],
    details: { itemCount: 2, siteName: 'Van 2' },
  });

  const sentences = await listActivitySentences(org, { itemId: drill.id });

  assert.deepEqual(sentences, ['Olivia Owner moved 2 items to Van 2', 'Ben marked Drill lost']);
});

test('returns each entry once across pages when times are equal', async () => {
  const org = await createOrgFixture(server);
  const entry = { action: 'items.exported', at: '2026-05-01T08:00:00.000Z' };
  await Promise.all(Array.from({ length: PAGE_SIZE + 5 }, () => recordOwnerActivity(org, entry)));

  const { data: firstPage } = await requestActivity(org.owner, org);
  const { data: lastPage } = await requestActivity(org.owner, org, {
    cursor: firstPage.nextCursor,
  });

  const ids = [...firstPage.activities, ...lastPage.activities].map(({ id }) => id);
  assert.equal(ids.length, PAGE_SIZE + 5);
  assert.equal(new Set(ids).size, ids.length);
});

test('keeps the name of a deleted item', async () => {
  const { org, member, drill } = await createOrgWithActivity();
  await org.owner.client.delete(`/api/items/${drill.id}`);

  const response = await requestActivity(member, org);

  const expectedEntry = { description: 'marked Drill lost', itemId: null };
  assert.partialDeepStrictEqual(response.data.activities, [expectedEntry]);
});

test('shows neither the name nor the address of a deleted account', async () => {
  const { org, member } = await createOrgWithActivity();
  const details = { email: member.email, role: 'member' };
  await recordOwnerActivity(org, { action: 'invitation.sent', details });

  await server.pool.query('DELETE FROM users WHERE id = $1', [member.id]);

  assert.deepEqual(await listActivitySentences(org), [
    'Olivia Owner invited Deleted user as a Member',
    'Olivia Owner marked Saw lost',
    'Deleted user marked Drill lost',
  ]);
});

test('shows no former address of a deleted account', async () => {
  const org = await createOrgFixture(server);
  const { id, email } = await createUserFixture(server);
  await recordOwnerActivity(org, { action: 'invitation.sent', details: { email } });
  await server.pool.query('UPDATE users SET email = $2 WHERE id = $1', [id, `new.${email}`]);

  await server.pool.query('DELETE FROM users WHERE id = $1', [id]);

  assert.deepEqual(await listActivitySentences(org), [
    'Olivia Owner invited Deleted user as a Member',
  ]);
});
