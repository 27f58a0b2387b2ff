import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PAGE_SIZE } from '@tapsake/data/limits';
import {
  createFinderFixture,
  createFoundThreadFixture,
  createOrgThreadFixture,
  fetchInbox,
  fetchThreadStatusCode,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { countRowsRead, PLAN_CACHE_MODES } from '@tapsake/dev/testing/countRowsRead';
import { createLoanFixture } from '@tapsake/dev/testing/loanFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

import { listThreads } from './listThreads.ts';

const server = await setUpTestServer();

const fetchInboxIds = async (user, params) =>
  (await fetchInbox(user, params)).threads.map(({ id }) => id);

async function createOrgWithThreads(threadCount) {
  const org = await createOrgFixture(server);
  await server.pool.query(
    `INSERT INTO threads (id, kind, subject, org_id, last_sequence)
     SELECT gen_random_uuid(), 'found', 'Drill', $1, 1 FROM generate_series(1, $2)`,
    [org.id, threadCount],
  );
  return org;
}

test('lists an organization’s thread for an Admin who joins later', async () => {
  const { org, finder, threadId } = await createOrgThreadFixture(server);
  await postMessage(finder, threadId);

  const admin = await createMemberFixture(server, org, { role: 'admin' });

  assert.deepEqual(await fetchInboxIds(admin), [threadId]);
  assert.deepEqual((await admin.client.get('/api/unread-messages')).data, { unreadCount: 1 });
});

test('hides an organization’s thread from a Member', async () => {
  const { org, finder, threadId } = await createOrgThreadFixture(server);
  await postMessage(finder, threadId);

  const member = await createMemberFixture(server, org);

  assert.deepEqual(await fetchInboxIds(member), []);
  assert.equal(await fetchThreadStatusCode(member, threadId), 404);
});

test('names the lender and the borrower to each other', async () => {
  const { lender, borrower, loan } = await createLoanFixture(server);

  await postMessage(lender, loan.threadId);

  assert.equal((await fetchInbox(lender)).threads[0].counterpartName, 'Leo Tester');
  assert.equal((await fetchInbox(borrower)).threads[0].counterpartName, 'Maya Example');
});

test('lists a thread without messages only under its item', async () => {
  const { lender, item, loan } = await createLoanFixture(server);

  const itemThreadIds = await fetchInboxIds(lender, { itemId: item.id });

  assert.deepEqual(itemThreadIds, [loan.threadId]);
  assert.deepEqual(await fetchInboxIds(lender), []);
});

test('pages from the latest message to the earliest', async () => {
  const { owner, item } = await createFoundThreadFixture(server);
  const expectedIds = [];
  for (let index = 0; index <= PAGE_SIZE; index++) {
    const { finder, threadId } = await createFinderFixture(server, item);
    server.clock.setTime(new Date(Date.UTC(2027, 0, 1, 0, index)));
    await postMessage(finder, threadId);
    expectedIds.unshift(threadId);
  }

  const { threads, nextCursor } = await fetchInbox(owner);
  const secondPageIds = await fetchInboxIds(owner, { cursor: nextCursor });

  assert.deepEqual([...threads.map(({ id }) => id), ...secondPageIds], expectedIds);
});

for (const planCacheMode of PLAN_CACHE_MODES) {
  test(`reads about one page of a large organization with ${planCacheMode}`, async () => {
    const org = await createOrgWithThreads(1_000);

    const rowCount = await countRowsRead(server.pool, { table: 'threads', planCacheMode }, (pool) =>
      listThreads({ ...server.context, pool }, { userId: org.owner.id }, {}),
    );

    assert.ok(rowCount < 2 * PAGE_SIZE, `Read ${rowCount} rows`);
  });
}
