import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { createSocketClient, followThread } from '@tapsake/chat-client';
import { UNAUTHORIZED_CLOSE_CODE } from '@tapsake/data/chat/socketProtocol';
import {
  createFoundThreadFixture,
  fetchThread,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { createLoanFixture } from '@tapsake/dev/testing/loanFixtures';
import { openTestSocket } from '@tapsake/dev/testing/openTestSocket';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { enqueueJob } from '../jobs/enqueueJob.ts';
import { setUpDeployment } from './support/setUpDeployment.ts';

const PROGRESS_TIMEOUT_MS = 90_000;

const { pool, smtp, startInstance, waitForJobs, dropServerConnections } = await setUpDeployment();
// Both migrate the empty database at the same time.
const [firstInstance, secondInstance] = await Promise.all([startInstance(), startInstance()]);

describe('two instances', () => {
  test('delivers a message to a socket on the other instance', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(firstInstance);
    const ownerSocket = await openTestSocket(secondInstance, owner);

    await postMessage(finder, threadId, 'Found at café');

    assert.equal((await ownerSocket.waitForEvent('message.new')).message.body, 'Found at café');
  });

  test('delivers a read receipt to a socket on the other instance', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(firstInstance);
    await postMessage(finder, threadId);
    const finderSocket = await openTestSocket(secondInstance, finder);

    await owner.client.put(`/api/threads/${threadId}/read`, { sequence: 1 });

    assert.partialDeepStrictEqual(await finderSocket.waitForEvent('message.read'), {
      side: 'owner',
      sequence: 1,
    });
  });

  test('enforces a block on a socket on the other instance', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(firstInstance);
    const finderSocket = await openTestSocket(secondInstance, finder);

    await owner.client.put(`/api/threads/${threadId}/block`);
    await finderSocket.waitForEvent('thread.blocked');
    finderSocket.sendEvent({ type: 'message.send', id: randomUUID(), threadId, body: 'Hello' });

    assert.equal((await finderSocket.waitForEvent('error')).code, 'THREAD_BLOCKED');
  });

  test('closes the socket of a session that the other instance revoked', async () => {
    const user = await createUserFixture(firstInstance);
    const socket = await openTestSocket(secondInstance, user);

    await user.client.delete('/api/sessions/current');

    assert.equal(await socket.waitForCloseCode(), UNAUTHORIZED_CLOSE_CODE);
  });

  test('sends each reminder once when both instances run the reminder job', async () => {
    // The job runs in the lender's daytime, and it is noon in this time zone.
    const hoursBehindUtc = new Date().getUTCHours() - 12;
    const timeZone = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
    const loans = await Array.fromAsync({ length: 5 }, () =>
      createLoanFixture(firstInstance, { dueAt: '2020-01-01', timeZone }),
    );

    await Promise.all(Array.from({ length: 8 }, () => enqueueJob(pool, 'sendLoanReminders', {})));
    await waitForJobs();

    const reminderCounts = loans.map(
      ({ borrower }) =>
        smtp.listEmailsTo(borrower.email).filter(({ subject }) => subject.includes('overdue'))
          .length,
    );
    assert.deepEqual(reminderCounts, [1, 1, 1, 1, 1]);
  });
});

describe('faults during writes', () => {
  /** A thread, the ids of the messages that its finder will send, and its owner's view of it. */
  async function createWorkload(messageCount) {
    const fixture = await createFoundThreadFixture(firstInstance);
    let state = { thread: await fetchThread(fixture.owner, fixture.threadId), messages: [] };
    return {
      ...fixture,
      messageIds: Array.from({ length: messageCount }, () => randomUUID()),
      acknowledgedIds: [],
      ownerStore: { getState: () => state, setState: (nextState) => (state = nextState) },
    };
  }

  function connectOwner(testContext, instance, { owner, ownerStore }) {
    const client = createSocketClient({ serverUrl: instance.url, token: owner.token });
    testContext.after(client.disconnect);
    followThread(client, ownerStore);
    client.connect();
    return client;
  }

  /** Resends each message until it is acknowledged, and never after that. */
  async function sendMessages({ finder, threadId, messageIds, acknowledgedIds }, getInstance) {
    for (const id of messageIds) {
      await waitUntil(async () => {
        finder.client.defaults.baseURL = getInstance().url;
        const response = await postMessage(finder, threadId, 'Hello', { id }).catch(() => null);
        return response?.status === 201;
      });
      acknowledgedIds.push(id);
    }
  }

  /** Socket delivery can lag until every write is done, so it cannot time a fault. */
  function waitForAcknowledgements({ acknowledgedIds }, messageCount) {
    return waitUntil(() => acknowledgedIds.length >= messageCount, PROGRESS_TIMEOUT_MS);
  }

  async function assertStoredAndDeliveredOnce({ threadId, messageIds, ownerStore }) {
    const listDeliveredIds = () => ownerStore.getState().messages.map(({ id }) => id);
    await waitUntil(() => listDeliveredIds().length >= messageIds.length, PROGRESS_TIMEOUT_MS);
    const { rows } = await pool.query(
      'SELECT id FROM messages WHERE thread_id = $1 ORDER BY sequence',
      [threadId],
    );
    assert.deepEqual(
      rows.map(({ id }) => id),
      messageIds,
    );
    assert.deepEqual(listDeliveredIds(), messageIds);
  }

  test('keeps each message once when every database connection is dropped', async (testContext) => {
    const workloads = await Array.fromAsync({ length: 5 }, () => createWorkload(30));
    workloads.forEach((workload) => connectOwner(testContext, secondInstance, workload));

    const writes = workloads.map((workload) => sendMessages(workload, () => firstInstance));
    await waitForAcknowledgements(workloads[0], 5);
    await dropServerConnections();
    await Promise.all(writes);

    await Promise.all(workloads.map(assertStoredAndDeliveredOnce));
  });

  // This test is last because it kills `firstInstance`.
  test('keeps each of 1,000 messages once when an instance is killed', async (testContext) => {
    let instance = firstInstance;
    const workloads = await Array.fromAsync({ length: 10 }, () => createWorkload(100));
    const clients = workloads.map((workload) => connectOwner(testContext, instance, workload));

    const writes = workloads.map((workload) => sendMessages(workload, () => instance));
    await waitForAcknowledgements(workloads[0], 30);
    instance = secondInstance;
    await firstInstance.stop('SIGKILL');
    // They would keep reconnecting to a port that the system can assign to another test.
    clients.forEach((client) => client.disconnect());
    await Promise.all(writes);
    workloads.forEach((workload) => connectOwner(testContext, secondInstance, workload));

    await Promise.all(workloads.map(assertStoredAndDeliveredOnce));
  });
});
