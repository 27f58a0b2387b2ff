import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import {
  createFoundThreadFixture,
  createSupportThreadFixture,
  fetchMessages,
  fetchThread,
  fetchThreadStatusCode,
  PDF_ATTACHMENT,
  postAttachment,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

const blockThread = ({ client }, threadId) => client.put(`/api/threads/${threadId}/block`);
const unblockThread = ({ client }, threadId) => client.delete(`/api/threads/${threadId}/block`);
const postReport = ({ client }, threadId, id = randomUUID()) =>
  client.post(`/api/threads/${threadId}/reports`, { id, reason: `Asks for money ${id}` });

describe('access', () => {
  test('returns 404 to a user outside the thread', async () => {
    const { owner, threadId } = await createFoundThreadFixture(server);
    const otherUser = await createUserFixture(server);

    const response = await postMessage(otherUser, threadId);

    assert.deepEqual(
      [response.status, await fetchThreadStatusCode(otherUser, threadId)],
      [404, 404],
    );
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

  test('hides an unreported thread from staff', async () => {
    const { threadId } = await createFoundThreadFixture(server);

    const staff = await createUserFixture(server, { isStaff: true });

    assert.equal(await fetchThreadStatusCode(staff, threadId), 404);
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
    const user = await createUserFixture(server);
    const threadId = await createSupportThreadFixture(server, user);
    const staff = await createUserFixture(server, { isStaff: true });

    await postMessage(staff, threadId, 'Your new tag is on its way.');

    assert.partialDeepStrictEqual(await fetchThread(user, threadId), {
      counterpartName: 'Tapsake Support',
      unreadCount: 1,
    });
  });
});

describe('blocking', () => {
  const REQUESTS_BY_KIND = {
    'a message': postMessage,
    'an upload': (sender, threadId) => postAttachment(sender, threadId, PDF_ATTACHMENT),
  };
  for (const [kind, sendRequest] of Object.entries(REQUESTS_BY_KIND)) {
    test(`rejects ${kind}`, async () => {
      const { owner, finder, threadId } = await createFoundThreadFixture(server);
      await blockThread(owner, threadId);

      const response = await sendRequest(finder, threadId);

      assert.equal(response.data.error.code, 'THREAD_BLOCKED');
      assert.deepEqual(await fetchMessages(owner, threadId), []);
    });
  }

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
    const user = await createUserFixture(server);
    const threadId = await createSupportThreadFixture(server, user);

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
