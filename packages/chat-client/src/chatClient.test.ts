import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, mock, test } from 'node:test';

import { UNAUTHORIZED_CLOSE_CODE } from '@tapsake/data/chat/socketProtocol';
import { buildMessage, buildThread, THREAD_ID } from '@tapsake/dev/testing/chatBuilders';

import { applySnapshot, createSocketClient, followThread } from './index.ts';

const DRAFT = { id: buildMessage(1).id, threadId: THREAD_ID, body: 'Hello' };
let sockets;

class FakeWebSocket {
  sentEvents = [];
  close = mock.fn();

  constructor() {
    sockets.push(this);
  }

  send(frame) {
    this.sentEvents.push(JSON.parse(frame));
  }

  receiveEvent(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }
}

beforeEach(() => {
  sockets = [];
  mock.property(globalThis, 'WebSocket', FakeWebSocket);
  mock.method(Math, 'random', () => 1);
  mock.timers.enable({ apis: ['setTimeout', 'Date'] });
});
afterEach(() => mock.reset());

function createOnlineClient() {
  const client = createSocketClient({ serverUrl: 'https://tapsake.example', token: 'token' });
  client.connect();
  sockets[0].onopen();
  return client;
}

/** Drops the newest socket and returns the time until the client opens the next. */
function measureRetryDelayMs() {
  const startTime = Date.now();
  const socketCount = sockets.length;
  sockets.at(-1).onclose({ code: 1006 });
  while (sockets.length === socketCount) mock.timers.tick(100);
  return Date.now() - startTime;
}

const buildState = (sequences, threadOverrides = {}) => ({
  thread: buildThread({ lastSequence: sequences.at(-1), ...threadOverrides }),
  messages: sequences.map((sequence) => buildMessage(sequence)),
});
const buildNewMessageEvent = (sequence) => ({
  type: 'message.new',
  threadId: THREAD_ID,
  message: buildMessage(sequence),
});
const listSequences = ({ messages }) => messages.map(({ sequence }) => sequence);

describe('connection', () => {
  test('doubles the retry delay up to 15 seconds', () => {
    createOnlineClient();

    const delaysMs = Array.from({ length: 7 }, measureRetryDelayMs);

    assert.deepEqual(delaysMs, [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]);
  });

  test('goes offline when a heartbeat gets no response', () => {
    const client = createOnlineClient();

    mock.timers.tick(20_000);
    mock.timers.tick(10_000);

    assert.deepEqual(sockets[0].sentEvents, [{ type: 'ping' }]);
    assert.equal(client.getStatus(), 'offline');
  });

  test('stays online when a heartbeat gets a response', () => {
    const client = createOnlineClient();
    mock.timers.tick(20_000);

    sockets[0].receiveEvent({ type: 'pong' });
    mock.timers.tick(10_000);

    assert.equal(client.getStatus(), 'online');
  });

  test('closes a socket whose handshake finishes after a disconnect', () => {
    const client = createSocketClient({ serverUrl: 'https://tapsake.example' });
    client.connect();
    client.disconnect();
    sockets[0].close.mock.resetCalls();

    sockets[0].onopen();

    assert.equal(sockets[0].close.mock.callCount(), 1);
  });

  test('does not reconnect with a revoked token', () => {
    const client = createOnlineClient();

    sockets[0].onclose({ code: UNAUTHORIZED_CLOSE_CODE });
    mock.timers.tick(60_000);

    assert.equal(client.getStatus(), 'unauthorized');
    assert.equal(sockets.length, 1);
  });
});

describe('sendMessage', () => {
  test('resends an unacknowledged message under the same id', async () => {
    const client = createOnlineClient();
    const delivery = client.sendMessage(DRAFT);

    client.disconnect();
    client.connect();
    sockets[1].onopen();
    sockets[1].receiveEvent(buildNewMessageEvent(1));

    assert.deepEqual(sockets[1].sentEvents, [{ type: 'message.send', ...DRAFT }]);
    assert.equal((await delivery).sequence, 1);
  });

  test('rejects with the server’s error', async () => {
    const delivery = createOnlineClient().sendMessage(DRAFT);

    sockets[0].receiveEvent({
      type: 'error',
      code: 'THREAD_BLOCKED',
      message: 'Blocked',
      messageId: DRAFT.id,
    });

    await assert.rejects(delivery, { code: 'THREAD_BLOCKED', message: 'Blocked' });
  });

  test('rejects when the client is closed', async () => {
    const client = createOnlineClient();
    const delivery = client.sendMessage(DRAFT);

    client.close();

    await assert.rejects(delivery, /Socket closed/);
  });
});

describe('followThread', () => {
  function createFollowedStore(initialState) {
    let state = initialState;
    const store = { getState: () => state, setState: (nextState) => (state = nextState) };
    followThread(createOnlineClient(), store);
    sockets[0].receiveEvent({
      type: 'thread.resumed',
      threadId: THREAD_ID,
      thread: state.thread,
      messages: [],
    });
    sockets[0].sentEvents = [];
    return store;
  }

  test('adds a message that arrives twice once', () => {
    const { getState } = createFollowedStore(buildState([1]));

    sockets[0].receiveEvent(buildNewMessageEvent(2));
    sockets[0].receiveEvent(buildNewMessageEvent(2));

    assert.deepEqual(listSequences(getState()), [1, 2]);
  });

  test('resumes from the last consecutive message when one is skipped', () => {
    createFollowedStore(buildState([1]));

    sockets[0].receiveEvent(buildNewMessageEvent(3));

    assert.deepEqual(sockets[0].sentEvents, [
      { type: 'thread.resume', threadId: THREAD_ID, afterSequence: 1 },
    ]);
  });

  test('ignores the events of another thread', () => {
    const { getState } = createFollowedStore(buildState([1]));

    sockets[0].receiveEvent({ type: 'thread.closed', threadId: 'another-thread' });

    assert.equal(getState().thread.isClosed, false);
  });
});

describe('applySnapshot', () => {
  test('keeps the older messages that adjoin the snapshot', () => {
    const state = applySnapshot(buildState([1, 2]), buildState([2, 3]));

    assert.deepEqual(listSequences(state), [1, 2, 3]);
  });

  test('keeps the newer messages when a gap separates them from the others', () => {
    const older = buildState([1, 2]);
    const newer = buildState([8, 9]);

    assert.deepEqual(listSequences(applySnapshot(older, newer)), [8, 9]);
    assert.deepEqual(listSequences(applySnapshot(newer, older)), [8, 9]);
  });

  test('does not move a read position back', () => {
    const readSequences = { owner: 1, other: 1 };

    const state = applySnapshot(buildState([1], { readSequences }), buildState([1]));

    assert.deepEqual(state.thread.readSequences, readSequences);
  });
});
