import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { PAGE_SIZE } from '@tapsake/data/limits';
import {
  createFinderFixture,
  createFoundThreadFixture,
  createThreadFixture,
  fetchInbox,
  fetchMessages,
  fetchThread,
  postAttachment,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { countBlockedStatements } from '@tapsake/dev/testing/countBlockedStatements';
import { countRowsRead, PLAN_CACHE_MODES } from '@tapsake/dev/testing/countRowsRead';
import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import { PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { listThreads } from './listThreads.ts';
import { deleteOwnerlessThreads } from './threadLifecycle.ts';

const server = await setUpTestServer();
const RECEIPT = { content: PDF_FIXTURE, fileName: 'Receipt.pdf' };

const fetchThreadStatus = async ({ client }, threadId) =>
  (await client.get(`/api/threads/${threadId}`)).status;
const fetchInboxIds = async (user, params) =>
  (await fetchInbox(user, params)).threads.map(({ id }) => id);
const blockThread = ({ client }, threadId) => client.put(`/api/threads/${threadId}/block`);
const unblockThread = ({ client }, threadId) => client.delete(`/api/threads/${threadId}/block`);
const postReport = ({ client }, threadId, id = randomUUID()) =>
  client.post(`/api/threads/${threadId}/reports`, { id, reason: `Asks for money ${id}` });

async function createLoanThread() {
  const owner = await createUserFixture(server, { displayName: 'Maya Example' });
  const borrower = await createUserFixture(server, { displayName: 'Leo Tester' });
  const item = await createItemFixture(server, { owner });
  const thread = { id: randomUUID(), kind: 'loan', itemId: item.id, borrowerUserId: borrower.id };
  return { owner, borrower, item, threadId: await createThreadFixture(server, thread) };
}

async function createOrgWithThreads(threadCount) {
  const org = await createOrgFixture(server);
  await server.pool.query(
    `INSERT INTO threads (id, kind, subject, org_id, last_sequence)
     SELECT gen_random_uuid(), 'found', 'Drill', $1, 1 FROM generate_series(1, $2)`,
    [org.id, threadCount],
  );
  return org;
}

async function createSupportThread() {
  const user = await createUserFixture(server);
  const thread = { id: randomUUID(), kind: 'support', userId: user.id, subject: 'Question' };
  return { user, threadId: await createThreadFixture(server, thread) };
}

async function createOrgThread() {
  const org = await createOrgFixture(server);
  const { finder, threadId } = await createFinderFixture(
    server,
    await createItemFixture(server, { org }),
  );
  await postMessage(finder, threadId);
  return { org, finder, threadId };
}

describe('access', () => {
  test('returns 404 to a user outside the thread', async () => {
    const { owner, threadId } = await createFoundThreadFixture(server);
    const otherUser = await createUserFixture(server);

    const response = await postMessage(otherUser, threadId);

    assert.deepEqual([response.status, await fetchThreadStatus(otherUser, threadId)], [404, 404]);
    assert.deepEqual(await fetchMessages(owner, threadId), []);
  });

  test('ignores the finder cookie in a request from another origin', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    const headers = { Cookie: `finderToken=${finder.token}`, Origin: 'https://other.example' };

    const response = await createHttpClient(server).put(
      `/api/threads/${threadId}/block`,
      {},
      { headers },
    );

    assert.equal(response.status, 401);
    assert.equal((await fetchThread(owner, threadId)).blocked, false);
  });

  test('lists an organization’s thread for an Admin who joins later', async () => {
    const { org, threadId } = await createOrgThread();

    const admin = await createMemberFixture(server, org, { role: 'admin' });

    assert.deepEqual(await fetchInboxIds(admin), [threadId]);
    assert.deepEqual((await admin.client.get('/api/unread-messages')).data, { unreadCount: 1 });
  });

  test('hides an organization’s thread from a Member', async () => {
    const { org, threadId } = await createOrgThread();

    const member = await createMemberFixture(server, org);

    assert.deepEqual(await fetchInboxIds(member), []);
    assert.equal(await fetchThreadStatus(member, threadId), 404);
  });

  test('hides an unreported thread from staff', async () => {
    const { threadId } = await createFoundThreadFixture(server);

    const staff = await createUserFixture(server, { isStaff: true });

    assert.equal(await fetchThreadStatus(staff, threadId), 404);
  });

  test('lets staff read a reported thread but not write in it', async () => {
    const { owner, threadId } = await createFoundThreadFixture(server);
    const staff = await createUserFixture(server, { isStaff: true });
    await postReport(owner, threadId);

    const response = await postMessage(staff, threadId);

    assert.equal(response.status, 403);
    assert.partialDeepStrictEqual(await fetchThread(staff, threadId), {
      side: null,
      lastSequence: 0,
    });
  });

  test('lets staff answer a support thread as Tapsake Support', async () => {
    const { user, threadId } = await createSupportThread();
    const staff = await createUserFixture(server, { isStaff: true });

    await postMessage(staff, threadId, 'Your new tag is on its way.');

    assert.partialDeepStrictEqual(await fetchThread(user, threadId), {
      counterpartName: 'Tapsake Support',
      unreadCount: 1,
    });
  });
});

describe('inbox', () => {
  test('names the lender and the borrower to each other', async () => {
    const { owner, borrower, threadId } = await createLoanThread();

    await postMessage(owner, threadId);

    assert.equal((await fetchInbox(owner)).threads[0].counterpartName, 'Leo Tester');
    assert.equal((await fetchInbox(borrower)).threads[0].counterpartName, 'Maya Example');
  });

  test('lists a thread without messages only under its item', async () => {
    const { owner, item, threadId } = await createLoanThread();

    const itemThreadIds = await fetchInboxIds(owner, { itemId: item.id });

    assert.deepEqual(itemThreadIds, [threadId]);
    assert.deepEqual(await fetchInboxIds(owner), []);
  });

  test('pages from the latest message to the earliest', async () => {
    const { owner, item } = await createFoundThreadFixture(server);
    const expectedIds = [];
    for (let index = 0; index <= PAGE_SIZE; index++) {
      const { finder, threadId } = await createFinderFixture(server, item);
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

      const rowCount = await countRowsRead(
        server.pool,
        { table: 'threads', planCacheMode },
        (pool) => listThreads({ ...server.context, pool }, { userId: org.owner.id }, {}),
      );

      assert.ok(rowCount < 2 * PAGE_SIZE, `Read ${rowCount} rows`);
    });
  }
});

describe('blocking', () => {
  test('rejects messages and uploads', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await blockThread(owner, threadId);

    const message = await postMessage(finder, threadId);
    const upload = await postAttachment(finder, threadId, RECEIPT);

    assert.equal(message.data.error.code, 'THREAD_BLOCKED');
    assert.equal(upload.data.error.code, 'THREAD_BLOCKED');
    assert.deepEqual(await fetchMessages(owner, threadId), []);
  });

  test('does not let the blocked side unblock', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await blockThread(finder, threadId);

    const response = await unblockThread(owner, threadId);

    assert.equal(response.status, 403);
    assert.deepEqual((await fetchThread(owner, threadId)).blockedBy, ['other']);
  });

  test('keeps the block of one side when the other removes its own', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await blockThread(finder, threadId);
    await blockThread(owner, threadId);

    const response = await unblockThread(finder, threadId);

    assert.deepEqual(response.data.blockedBy, ['owner']);
  });

  test('accepts messages again after unblocking', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await blockThread(owner, threadId);

    await unblockThread(owner, threadId);

    assert.equal((await postMessage(finder, threadId)).status, 201);
  });

  test('does not apply to a support thread', async () => {
    const { user, threadId } = await createSupportThread();

    const response = await blockThread(user, threadId);

    assert.equal(response.status, 403);
    assert.equal((await fetchThread(user, threadId)).blocked, false);
  });
});

test('emails moderation once for a resent report', async () => {
  const { finder, threadId } = await createFoundThreadFixture(server);
  const reportId = randomUUID();

  await postReport(finder, threadId, reportId);
  await postReport(finder, threadId, reportId);
  await server.waitForJobs();

  const emails = server.smtp.listEmailsTo(server.context.config.moderationEmail);
  assert.equal(emails.filter(({ text }) => text.includes(reportId)).length, 1);
});

describe('closing', () => {
  const deleteUser = ({ id }) => server.pool.query('DELETE FROM users WHERE id = $1', [id]);
  const countFiles = async (name) =>
    (await server.pool.query('SELECT FROM files WHERE name = $1', [name])).rowCount;

  test('leaves the thread of a deleted item read-only, with the item’s name', async () => {
    const { owner, item, finder, threadId } = await createFoundThreadFixture(server);
    await postMessage(finder, threadId);

    await owner.client.delete(`/api/items/${item.id}`);

    assert.equal((await postMessage(finder, threadId)).data.error.code, 'THREAD_CLOSED');
    assert.partialDeepStrictEqual(await fetchThread(owner, threadId), {
      subject: item.name,
      lastSequence: 1,
    });
  });

  test('keeps the threads with the previous owner when the item’s owner changes', async () => {
    const { owner, item, threadId } = await createFoundThreadFixture(server);
    const org = await createOrgFixture(server);

    await server.pool.query('UPDATE items SET owner_user_id = NULL, org_id = $2 WHERE id = $1', [
      item.id,
      org.id,
    ]);

    assert.partialDeepStrictEqual(await fetchThread(owner, threadId), {
      isClosed: true,
      item: null,
    });
    assert.equal(await fetchThreadStatus(org.owner, threadId), 404);
  });

  test('leaves the thread of a deleted organization readable for the finder', async () => {
    const { org, finder, threadId } = await createOrgThread();

    await server.pool.query('DELETE FROM orgs WHERE id = $1', [org.id]);

    assert.partialDeepStrictEqual(await fetchThread(finder, threadId), {
      isClosed: true,
      subject: 'Green backpack',
    });
  });

  test('shows a deleted lender as "Deleted user"', async () => {
    const { owner, borrower, item, threadId } = await createLoanThread();
    await postMessage(owner, threadId, 'Enjoy the trip!');

    await deleteUser(owner);

    assert.partialDeepStrictEqual(await fetchThread(borrower, threadId), {
      counterpartName: 'Deleted user',
      subject: item.name,
      isClosed: true,
      lastMessage: { body: 'Enjoy the trip!' },
    });
  });

  test('deletes the attachments of a deleted account', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await postAttachment(owner, threadId, { content: PDF_FIXTURE, fileName: 'Personal.pdf' });

    await deleteUser(owner);

    assert.equal((await fetchMessages(finder, threadId))[0].body, 'This attachment was deleted.');
    assert.equal(await countFiles('Personal.pdf'), 0);
  });

  test('locks the threads of a deleted account before their messages', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await postAttachment(owner, threadId, { content: PDF_FIXTURE, fileName: 'Receipt.pdf' });
    await server.waitForJobs();
    const lockHolder = await server.pool.connect();
    await lockHolder.query('BEGIN');
    await lockHolder.query('SELECT FROM threads WHERE id = $1 FOR UPDATE', [threadId]);

    const deletion = deleteUser(owner);
    await waitUntil(() => countBlockedStatements(server));
    await lockHolder.query('UPDATE messages SET is_emailed = true WHERE thread_id = $1', [
      threadId,
    ]);
    await lockHolder.query('COMMIT');
    lockHolder.release();
    await deletion;

    assert.equal((await fetchThread(finder, threadId)).isClosed, true);
  });

  test('deletes a thread with its files when no participant is left', async () => {
    const { user, threadId } = await createSupportThread();
    const staff = await createUserFixture(server, { isStaff: true });
    await postAttachment(staff, threadId, { content: PDF_FIXTURE, fileName: 'Guide.pdf' });

    await deleteUser(user);

    assert.equal(await fetchThreadStatus(staff, threadId), 404);
    assert.equal(await countFiles('Guide.pdf'), 0);
  });

  test('deletes a thread that only its finder could read for 30 days', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    const open = await createFoundThreadFixture(server);
    await deleteUser(owner);

    await deleteOwnerlessThreads(server.pool, new Date(Date.now() + 31 * 86_400_000));

    assert.equal(await fetchThreadStatus(finder, threadId), 401);
    assert.equal(await fetchThreadStatus(open.finder, open.threadId), 200);
  });
});
