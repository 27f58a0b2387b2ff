import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createFoundThreadFixture,
  createOrgThreadFixture,
  createSupportThreadFixture,
  fetchMessages,
  fetchThread,
  fetchThreadStatusCode,
  PDF_ATTACHMENT,
  postAttachment,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createLoanFixture } from '@tapsake/dev/testing/loanFixtures';
import { acquireLock, waitForBlockedStatements } from '@tapsake/dev/testing/lockHelpers';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { deleteOwnerlessThreads } from './threadLifecycle.ts';

const server = await setUpTestServer();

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
  assert.equal(await fetchThreadStatusCode(org.owner, threadId), 404);
});

test('leaves the thread of a deleted organization readable for the finder', async () => {
  const { org, finder, threadId } = await createOrgThreadFixture(server);

  await server.pool.query('DELETE FROM orgs WHERE id = $1', [org.id]);

  assert.partialDeepStrictEqual(await fetchThread(finder, threadId), {
    isClosed: true,
    subject: 'Green backpack',
  });
});

test('shows a deleted lender as "Deleted user"', async () => {
  const { lender, borrower, item, loan } = await createLoanFixture(server);
  await postMessage(lender, loan.threadId, 'Enjoy the trip!');

  await deleteUser(lender);

  assert.partialDeepStrictEqual(await fetchThread(borrower, loan.threadId), {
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
  const { owner, threadId } = await createFoundThreadFixture(server);
  await postAttachment(owner, threadId, PDF_ATTACHMENT);
  await server.runDelayedJobs();
  using lock = await acquireLock(server.pool, 'SELECT FROM threads WHERE id = $1 FOR UPDATE', [
    threadId,
  ]);
  const deletion = deleteUser(owner);
  await waitForBlockedStatements(lock.transaction);

  const { rowCount: unlockedMessageCount } = await server.pool.query(
    'SELECT FROM messages WHERE thread_id = $1 FOR UPDATE SKIP LOCKED',
    [threadId],
  );

  lock.release();
  await deletion;
  assert.equal(unlockedMessageCount, 1);
});

test('deletes a thread with its files when no participant is left', async () => {
  const user = await createUserFixture(server);
  const threadId = await createSupportThreadFixture(server, user);
  const staff = await createUserFixture(server, { isStaff: true });
  await postAttachment(staff, threadId, { content: PDF_FIXTURE, fileName: 'Guide.pdf' });

  await deleteUser(user);

  assert.equal(await fetchThreadStatusCode(staff, threadId), 404);
  assert.equal(await countFiles('Guide.pdf'), 0);
});

test('deletes a thread that only its finder could read for 30 days', async () => {
  const { owner, finder, threadId } = await createFoundThreadFixture(server);
  const open = await createFoundThreadFixture(server);
  await deleteUser(owner);

  await deleteOwnerlessThreads(server.pool, new Date(Date.now() + 31 * 86_400_000));

  assert.equal(await fetchThreadStatusCode(finder, threadId), 401);
  assert.equal(await fetchThreadStatusCode(open.finder, open.threadId), 200);
});
