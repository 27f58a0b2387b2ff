import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { threadPageSchema, threadSchema } from '@tapsake/data/chat/schemas';
import { MAX_MESSAGE_LENGTH, PAGE_SIZE } from '@tapsake/data/limits';
import { supportQueuePageSchema } from '@tapsake/data/support/schemas';
import {
  createFoundThreadFixture,
  createSupportThreadFixture,
  fetchMessages,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { SUPPORT_THREAD_RATE_LIMIT } from './supportThreads.ts';

const server = await setUpTestServer();
const staff = await createUserFixture(server, { isStaff: true });

function postRequest(user, fields = {}) {
  const request = {
    id: randomUUID(),
    topic: 'tag_replacement',
    body: 'My tag cracked.',
    ...fields,
  };
  return user.client.post('/api/support-threads', request);
}

async function createRequest(userOptions = {}, sentAt = '2027-01-05T10:00:00Z') {
  const user = await createUserFixture(server, userOptions);
  server.clock.setTime(sentAt);
  return { user, threadId: (await postRequest(user)).data.id };
}

async function fetchSupportThreadIds(user) {
  const { threads } = threadPageSchema.parse((await user.client.get('/api/support-threads')).data);
  return threads.map(({ id }) => id);
}

async function fetchQueue(params = {}) {
  const response = await staff.client.get('/api/support-queue', { params });
  return supportQueuePageSchema.parse(response.data);
}

const fetchQueuedIds = async () => (await fetchQueue()).entries.map(({ id }) => id);

function removeFromQueue(user, threadId, lastSeenSequence) {
  return user.client.delete(`/api/support-queue/${threadId}`, { data: { lastSeenSequence } });
}

describe('starting a support thread', () => {
  test('stores the topic and the first message', async () => {
    const user = await createUserFixture(server);

    const response = await postRequest(user);

    assert.partialDeepStrictEqual(threadSchema.parse(response.data), {
      kind: 'support',
      subject: 'Tag replacement',
      lastMessage: { side: 'owner', body: 'My tag cracked.' },
    });
  });

  test('stores and emails a resent request once', async () => {
    const user = await createUserFixture(server);
    const newStaff = await createUserFixture(server, { isStaff: true });
    const id = randomUUID();

    const responses = await Promise.all([postRequest(user, { id }), postRequest(user, { id })]);
    await server.waitForJobs();

    assert.deepEqual(
      responses.map(({ status }) => status),
      [201, 201],
    );
    assert.equal((await fetchMessages(user, id)).length, 1);
    assert.deepEqual(
      server.smtp.listEmailsTo(newStaff.email).map(({ subject }) => subject),
      ['New support request: Tag replacement'],
    );
  });

  test('returns 409 for the id of another user’s thread, also to staff', async () => {
    const { user, threadId } = await createRequest();

    const response = await postRequest(staff, { id: threadId });

    assert.equal(response.status, 409);
    assert.equal((await fetchMessages(user, threadId)).length, 1);
  });

  for (const [description, fields] of Object.entries({
    'a blank message': { body: ' \n ' },
    'an oversized message': { body: 'x'.repeat(MAX_MESSAGE_LENGTH + 1) },
    'an unknown topic': { topic: 'refund' },
  })) {
    test(`returns 400 for ${description}`, async () => {
      const user = await createUserFixture(server);

      const response = await postRequest(user, fields);

      assert.equal(response.status, 400);
      assert.deepEqual(await fetchSupportThreadIds(user), []);
    });
  }

  test('is rate-limited for each user', async () => {
    const user = await createUserFixture(server);
    const { maxCount } = SUPPORT_THREAD_RATE_LIMIT;
    await Promise.all(Array.from({ length: maxCount }, () => postRequest(user)));

    const response = await postRequest(user);

    assert.equal(response.status, 429);
    assert.equal((await fetchSupportThreadIds(user)).length, maxCount);
  });
});

test('lists only the support threads that the user started', async () => {
  const { owner } = await createFoundThreadFixture(server);
  await createRequest();

  const response = await postRequest(owner);

  assert.deepEqual(await fetchSupportThreadIds(owner), [response.data.id]);
});

describe('the support queue', () => {
  beforeEach(() => server.pool.query('UPDATE threads SET awaiting_reply_since = NULL'));

  test('lists paid plans first, then the longest wait', async () => {
    const free = await createRequest({ plan: 'free' }, '2027-01-05T08:00:00Z');
    const business = await createRequest({ plan: 'business' }, '2027-01-05T10:00:00Z');
    const pro = await createRequest({ plan: 'pro' }, '2027-01-05T09:00:00Z');

    assert.deepEqual(await fetchQueuedIds(), [pro.threadId, business.threadId, free.threadId]);
  });

  test('gives a cancelled plan priority only until it lapses', async () => {
    const cancelledPlan = { plan: 'pro', planStatus: 'cancelled' };
    const lapsed = await createRequest({ ...cancelledPlan, paidUntil: '2027-01-01T00:00:00Z' });
    const paid = await createRequest({ ...cancelledPlan, paidUntil: '2027-02-01T00:00:00Z' });

    assert.partialDeepStrictEqual((await fetchQueue()).entries, [
      { id: paid.threadId, plan: 'pro' },
      { id: lapsed.threadId, plan: 'free' },
    ]);
  });

  test('keeps the deadline of the oldest unanswered message', async () => {
    const { user, threadId } = await createRequest({}, '2027-01-05T10:00:00Z');
    server.clock.setTime('2027-01-06T09:00:00Z');

    await postMessage(user, threadId, 'Any news?');

    assert.partialDeepStrictEqual((await fetchQueue()).entries, [
      { replyDueAt: '2027-01-06T10:00:00.000Z', lastMessage: { body: 'Any news?' } },
    ]);
  });

  test('omits a thread after a staff reply', async () => {
    const { threadId } = await createRequest();

    await postMessage(staff, threadId);

    assert.deepEqual(await fetchQueuedIds(), []);
  });

  test('sets a new deadline when the user writes after a reply', async () => {
    const { user, threadId } = await createRequest();
    await postMessage(staff, threadId);
    server.clock.setTime('2027-01-12T15:00:00Z');

    await postMessage(user, threadId);

    assert.equal((await fetchQueue()).entries[0].replyDueAt, '2027-01-13T15:00:00.000Z');
  });

  test('omits a finder’s thread', async () => {
    const { owner, threadId } = await createFoundThreadFixture(server);

    await postMessage(owner, threadId);

    assert.deepEqual(await fetchQueuedIds(), []);
  });

  test('omits the staff user’s own request', async () => {
    await postRequest(staff);

    assert.deepEqual(await fetchQueuedIds(), []);
  });

  test('lets staff remove a thread that needs no reply', async () => {
    const { threadId } = await createRequest();

    await removeFromQueue(staff, threadId, 1);

    assert.deepEqual(await fetchQueuedIds(), []);
  });

  test('keeps a thread whose last message the staff user has not seen', async () => {
    const { user, threadId } = await createRequest();
    await postMessage(user, threadId, 'One more question.');

    const response = await removeFromQueue(staff, threadId, 1);

    assert.equal(response.status, 409);
    assert.deepEqual(await fetchQueuedIds(), [threadId]);
  });

  test('continues from paid to free plans on the next page', async () => {
    const free = await createRequest({}, '2027-01-04T10:00:00Z');
    const { user } = await createRequest({ plan: 'pro' });
    for (let index = 1; index < PAGE_SIZE; index += 1) {
      await postMessage(user, await createSupportThreadFixture(server, user));
    }

    const secondPage = await fetchQueue({ cursor: (await fetchQueue()).nextCursor });

    assert.deepEqual(
      secondPage.entries.map(({ id }) => id),
      [free.threadId],
    );
  });

  test('returns 403 to a user who is not staff', async () => {
    const user = await createUserFixture(server);

    const response = await user.client.get('/api/support-queue');

    assert.equal(response.status, 403);
  });

  test('rejects a removal by a user who is not staff', async () => {
    const { user, threadId } = await createRequest();

    const response = await removeFromQueue(user, threadId, 1);

    assert.equal(response.status, 403);
    assert.deepEqual(await fetchQueuedIds(), [threadId]);
  });
});
