import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  createFoundThreadFixture,
  createOrgThreadFixture,
  fetchMessages,
  postMessage,
  putReadPosition,
} from '@tapsake/dev/testing/chatFixtures';
import { createMemberFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

import { runTransaction } from '../../database/runTransaction.ts';
import { appendMessage } from './sendMessage.ts';

const server = await setUpTestServer();

async function createEmailedThread() {
  const fixture = await createFoundThreadFixture(server);
  await postMessage(fixture.finder, fixture.threadId, 'Found at café');
  await server.waitForJobs();
  return fixture;
}

test('emails the first message of a finder at once', async () => {
  const { owner } = await createEmailedThread();

  const [email] = server.smtp.listEmailsTo(owner.email);

  assert.equal(email.subject, 'A finder wrote about Green backpack');
  assert.match(email.text, /Found at café/);
});

test('pushes each message of an unread burst', async () => {
  const { owner, finder, threadId } = await createEmailedThread();

  await postMessage(finder, threadId);
  await server.waitForJobs();

  assert.equal(server.pushSender.listPushesTo(owner.id).length, 2);
});

test('sends one email for an unread burst', async () => {
  const { owner, finder, threadId } = await createEmailedThread();

  await postMessage(finder, threadId);
  await server.runDelayedJobs();

  assert.equal(server.smtp.listEmailsTo(owner.email).length, 1);
});

test('emails again once the previous burst was read', async () => {
  const { owner, finder, threadId } = await createEmailedThread();
  await putReadPosition(owner, threadId, 1);

  await postMessage(finder, threadId, 'Are you coming?');
  await server.runDelayedJobs();

  assert.match(server.smtp.listEmailsTo(owner.email)[1].text, /Are you coming\?/);
});

test('emails again when a message follows more than an hour later', async () => {
  const { owner, finder, threadId } = await createEmailedThread();
  server.clock.setTime(new Date(Date.now() + 61 * 60_000));

  await postMessage(finder, threadId);
  await server.runDelayedJobs();

  assert.equal(server.smtp.listEmailsTo(owner.email).length, 2);
});

test('sends no email for a message that is read before its email job runs', async () => {
  const { owner, finder, threadId } = await createFoundThreadFixture(server);
  const draft = { id: randomUUID(), threadId, body: 'Hello' };

  // In one transaction, so that the job cannot run between the two steps.
  await runTransaction(server.pool, async (transaction) => {
    await appendMessage(transaction, { finderToken: finder.token }, draft, new Date());
    await transaction.query('UPDATE threads SET owner_read_sequence = 1 WHERE id = $1', [threadId]);
  });
  await server.runDelayedJobs();

  assert.deepEqual(server.smtp.listEmailsTo(owner.email), []);
});

test('stores the message while SMTP is down, and emails it when SMTP returns', async () => {
  server.smtp.setAvailable(false);
  const { owner, threadId } = await createEmailedThread();

  server.smtp.setAvailable(true);
  await server.runDelayedJobs();

  assert.equal((await fetchMessages(owner, threadId)).length, 1);
  assert.equal(server.smtp.listEmailsTo(owner.email).length, 1);
});

test('notifies the managers of an organization and not its members', async () => {
  const { org, finder, threadId } = await createOrgThreadFixture(server);
  const admin = await createMemberFixture(server, org, { role: 'admin' });
  const member = await createMemberFixture(server, org);

  await postMessage(finder, threadId);
  await server.waitForJobs();

  const pushCounts = [org.owner, admin, member].map(
    ({ id }) => server.pushSender.listPushesTo(id).length,
  );
  assert.deepEqual(pushCounts, [1, 1, 0]);
});
