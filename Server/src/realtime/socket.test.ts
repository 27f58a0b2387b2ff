import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import * as fc from 'fast-check';

import { createSocketClient, followThread } from '@tapsake/chat-client';
import { UNAUTHORIZED_CLOSE_CODE } from '@tapsake/data/chat/socketProtocol';
import { MAX_MESSAGE_LENGTH } from '@tapsake/data/limits';
import {
  createFoundThreadFixture,
  createOrgThreadFixture,
  fetchMessages,
  fetchThread,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { openTestSocket } from '@tapsake/dev/testing/openTestSocket';
import { createMemberFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { MAX_CONNECTION_COUNT_PER_CALLER } from './ConnectionRegistry.ts';
import { EVENT_CHANNEL } from './publishEvent.ts';

const server = await setUpTestServer();

const buildSendEvent = (threadId, body = 'Hello') => ({
  type: 'message.send',
  id: randomUUID(),
  threadId,
  body,
});

describe('authorization', () => {
  const openWithCookie = ({ token }, origin) =>
    openTestSocket(server, { headers: { Cookie: `finderToken=${token}`, Origin: origin } });

  test('closes a socket with an unknown token', async () => {
    const socket = await openTestSocket(server, { token: 'unknown' });

    assert.equal(await socket.waitForCloseCode(), UNAUTHORIZED_CLOSE_CODE);
  });

  test('accepts the finder cookie from the server’s own origin', async () => {
    const { finder, threadId } = await createFoundThreadFixture(server);
    const socket = await openWithCookie(finder, server.url);

    socket.sendEvent(buildSendEvent(threadId));

    assert.equal((await socket.waitForEvent('message.new')).message.side, 'other');
  });

  test('rejects the finder cookie from another origin', async () => {
    const { finder } = await createFoundThreadFixture(server);

    const socket = await openWithCookie(finder, 'https://other.example');

    assert.equal(await socket.waitForCloseCode(), UNAUTHORIZED_CLOSE_CODE);
  });

  test('closes the socket of a revoked finder token', async () => {
    const { finder } = await createFoundThreadFixture(server);
    const socket = await openTestSocket(server, finder);

    await finder.client.delete('/api/finder-token');

    assert.equal(await socket.waitForCloseCode(), UNAUTHORIZED_CLOSE_CODE);
  });

  test('stops delivering to an Admin who becomes a Member', async () => {
    const { org, finder, threadId } = await createOrgThreadFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin' });
    const ownerSocket = await openTestSocket(server, org.owner);
    const adminSocket = await openTestSocket(server, admin);

    await server.pool.query(`UPDATE memberships SET role = 'member' WHERE user_id = $1`, [
      admin.id,
    ]);
    await postMessage(finder, threadId);
    await ownerSocket.waitForEvent('notification.new');

    assert.deepEqual(adminSocket.events, []);
  });
});

describe('events', () => {
  test('delivers a message to the other side', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    const ownerSocket = await openTestSocket(server, owner);
    const finderSocket = await openTestSocket(server, finder);

    finderSocket.sendEvent(buildSendEvent(threadId, 'Found at café'));

    assert.equal((await ownerSocket.waitForEvent('message.new')).message.body, 'Found at café');
  });

  test('delivers a read receipt to the other side', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await postMessage(finder, threadId);
    const ownerSocket = await openTestSocket(server, owner);
    const finderSocket = await openTestSocket(server, finder);

    ownerSocket.sendEvent({ type: 'message.read', threadId, sequence: 1 });

    assert.partialDeepStrictEqual(await finderSocket.waitForEvent('message.read'), {
      side: 'owner',
      sequence: 1,
    });
  });

  test('answers a send in a blocked thread with an error', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    const socket = await openTestSocket(server, finder);
    await owner.client.put(`/api/threads/${threadId}/block`);
    const event = buildSendEvent(threadId);

    socket.sendEvent(event);

    assert.partialDeepStrictEqual(await socket.waitForEvent('error'), {
      code: 'THREAD_BLOCKED',
      messageId: event.id,
    });
    assert.deepEqual(await fetchMessages(owner, threadId), []);
  });

  test('announces that a thread was closed', async () => {
    const { owner, item, finder, threadId } = await createFoundThreadFixture(server);
    const socket = await openTestSocket(server, finder);

    await owner.client.delete(`/api/items/${item.id}`);

    assert.equal((await socket.waitForEvent('thread.closed')).threadId, threadId);
  });

  test('delivers a message that exceeds NOTIFY’s payload limit, with its notification', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    const socket = await openTestSocket(server, owner);
    const body = '語'.repeat(MAX_MESSAGE_LENGTH);

    await postMessage(finder, threadId, body);

    assert.equal((await socket.waitForEvent('message.new')).message.body, body);
    assert.equal((await socket.waitForEvent('notification.new')).category, 'chat');
  });
});

describe('limits', () => {
  test('answers each malformed frame with a client error', async () => {
    const { finder, threadId } = await createFoundThreadFixture(server);
    const { socket, events } = await openTestSocket(server, finder);
    const invalidNumber = fc.constantFrom(-1, 0.5, 2 ** 31, '1', null);
    const invalidEvent = fc.record({
      type: fc.constantFrom('message.send', 'message.read', 'thread.resume'),
      threadId: fc.oneof(fc.constant(threadId), fc.jsonValue()),
      id: fc.jsonValue(),
      sequence: invalidNumber,
      afterSequence: invalidNumber,
    });
    const frame = fc.oneof(
      fc.uint8Array(),
      fc.json(),
      invalidEvent.map((event) => JSON.stringify(event)),
    );
    const frames = await fc.sample(frame, { seed: 1, numRuns: 300 });

    frames.forEach((content) => socket.send(content));
    await waitUntil(() => events.length === frames.length);

    assert.deepEqual(new Set(events.map(({ code }) => code)), new Set(['INVALID_REQUEST']));
  });

  test('closes a socket that sends too many frames', async () => {
    const socket = await openTestSocket(server, await createUserFixture(server));

    for (let index = 0; index < 5_000; index++) socket.sendEvent({ type: 'ping' });

    assert.equal(await socket.waitForCloseCode(), 1008);
  });

  test('closes a socket past the limit of its caller', async () => {
    const user = await createUserFixture(server);
    await Array.fromAsync({ length: MAX_CONNECTION_COUNT_PER_CALLER }, () =>
      openTestSocket(server, user),
    );

    const socket = await openTestSocket(server, user);

    assert.equal(await socket.waitForCloseCode(), 1013);
  });
});

describe('with the chat client', () => {
  function connectClient(testContext, { token }) {
    const client = createSocketClient({ serverUrl: server.url, token });
    testContext.after(client.disconnect);
    client.connect();
    return client;
  }

  function createFollowedStore(client, thread) {
    let state = { thread, messages: [] };
    const store = { getState: () => state, setState: (nextState) => (state = nextState) };
    followThread(client, store);
    return store;
  }

  test('catches up on more messages than one batch holds', async (testContext) => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    const emptyThread = await fetchThread(finder, threadId);
    for (let index = 0; index < 45; index++) await postMessage(owner, threadId);

    const { getState } = createFollowedStore(connectClient(testContext, finder), emptyThread);
    await waitUntil(() => getState().messages.length === 45);

    assert.deepEqual(getState().messages, await fetchMessages(finder, threadId));
  });

  test('receives a message that was published while the event listener was disconnected', async (testContext) => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    const { getState } = createFollowedStore(
      connectClient(testContext, finder),
      await fetchThread(finder, threadId),
    );
    await postMessage(owner, threadId);
    await waitUntil(() => getState().messages[0]);

    const { rowCount } = await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [EVENT_CHANNEL],
    );
    await postMessage(owner, threadId, 'During the outage');

    assert.equal(rowCount, 1);
    assert.equal((await waitUntil(() => getState().messages[1])).body, 'During the outage');
  });
});
