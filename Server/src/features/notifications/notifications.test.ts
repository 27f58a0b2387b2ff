import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture, type UserFixture } from '@tapsake/dev/testing/userFixtures';

import { enqueueEmail } from './enqueueEmail.ts';
import { enqueueNotification } from './enqueueNotification.ts';

const server = await setUpTestServer();

async function notifyOfMessage(user: UserFixture, overrides = {}) {
  await enqueueNotification(server.pool, {
    userId: user.id,
    category: 'chat',
    title: 'Green backpack',
    body: 'Found at café',
    target: { type: 'thread', threadId: randomUUID() },
    pin: { lat: 51.50722, lng: -0.1275, accuracyM: 12 },
    ...overrides,
  });
  await server.waitForJobs();
}

function countDeliveries(user: UserFixture) {
  return {
    push: server.pushSender.listPushesTo(user.id).length,
    email: server.smtp.listEmailsTo(user.email).length,
  };
}

function getFirstEmail(address: string) {
  const [email] = server.smtp.listEmailsTo(address);
  assert.ok(email);
  return { ...email, html: String(email.html), text: String(email.text) };
}

async function deliverEmail(overrides = {}) {
  const to = `${randomUUID()}@example.com`;
  await enqueueEmail(server.pool, { to, subject: 'Hello', paragraphs: [], ...overrides });
  await server.waitForJobs();
  return getFirstEmail(to);
}

describe('preferences', () => {
  test('default to on for push and email in each category', async () => {
    const user = await createUserFixture(server);

    const response = await user.client.get('/api/notification-preferences');

    assert.deepEqual(response.data.preferences, [
      { category: 'lost', push: true, email: true },
      { category: 'lending', push: true, email: true },
      { category: 'transfer', push: true, email: true },
      { category: 'chat', push: true, email: true },
    ]);
  });

  test('keep the channel that a change does not name', async () => {
    const user = await createUserFixture(server);
    await user.client.patch('/api/notification-preferences/lost', { email: false });

    await user.client.patch('/api/notification-preferences/lost', { push: false });

    const response = await user.client.get('/api/notification-preferences');
    assert.deepEqual(response.data.preferences[0], { category: 'lost', push: false, email: false });
  });
});

describe('a notification', () => {
  test('is still emailed when push is off', async () => {
    const user = await createUserFixture(server);
    await user.client.patch('/api/notification-preferences/chat', { push: false });

    await notifyOfMessage(user);

    assert.deepEqual(countDeliveries(user), { push: 0, email: 1 });
  });

  test('is still pushed when email is off', async () => {
    const user = await createUserFixture(server);
    await user.client.patch('/api/notification-preferences/chat', { email: false });

    await notifyOfMessage(user);

    assert.deepEqual(countDeliveries(user), { push: 1, email: 0 });
  });

  test('ignores the preferences of other categories', async () => {
    const user = await createUserFixture(server);
    await user.client.patch('/api/notification-preferences/lost', { push: false, email: false });

    await notifyOfMessage(user);

    assert.deepEqual(countDeliveries(user), { push: 1, email: 1 });
  });

  test('is pushed once and emailed once across an SMTP outage', async () => {
    const user = await createUserFixture(server);
    server.smtp.setAvailable(false);
    await notifyOfMessage(user);
    const countsDuringOutage = countDeliveries(user);

    server.smtp.setAvailable(true);
    await server.runDelayedJobs();

    assert.deepEqual(countsDuringOutage, { push: 1, email: 0 });
    assert.deepEqual(countDeliveries(user), { push: 1, email: 1 });
  });

  test('shows the message text and pin to a verified address', async () => {
    const user = await createUserFixture(server);

    await notifyOfMessage(user);

    assert.match(getFirstEmail(user.email).text, /Found at café.*51\.50722, -0\.12750/s);
  });

  test('omits the message text and pin for an unverified address', async () => {
    const user = await createUserFixture(server, { isEmailVerified: false });

    await notifyOfMessage(user);

    const { text, html } = getFirstEmail(user.email);
    assert.doesNotMatch(text + html, /Found at|51\.507/);
  });

  test('links its email to the target in the app', async () => {
    const user = await createUserFixture(server);
    const threadId = randomUUID();

    await notifyOfMessage(user, { target: { type: 'thread', threadId } });

    assert.ok(getFirstEmail(user.email).html.includes(`${server.url}/open/thread/${threadId}`));
  });

  test('fits the longest message into a push under 8,000 bytes', async () => {
    const user = await createUserFixture(server);

    await notifyOfMessage(user, { body: '🎒'.repeat(2_000) });

    const [push] = server.pushSender.listPushesTo(user.id);
    assert.match(String(push?.payload.body), /^🎒+…$/u);
    assert.ok(Buffer.byteLength(JSON.stringify(push)) < 8_000);
  });
});

describe('an email', () => {
  test('keeps markup as text', async () => {
    const markup = '<script>alert(1)</script>';

    const email = await deliverEmail({ subject: markup, quote: markup, paragraphs: [markup] });

    assert.doesNotMatch(email.html, /<script/);
    assert.match(email.html, /&lt;script&gt;/);
  });

  test('keeps a line break in the subject from starting a header', async () => {
    const email = await deliverEmail({ subject: 'Keys\r\nBcc: other@example.com' });

    assert.equal(email.subject, 'Keys Bcc: other@example.com');
  });

  test('embeds the mark and references no remote resource', async () => {
    const email = await deliverEmail();

    assert.equal(email.attachments[0]?.contentDisposition, 'inline');
    assert.doesNotMatch(email.html, /https?:/);
  });

  test('offers the unsubscribe link in both parts and in a header', async () => {
    const unsubscribeUrl = `${server.url}/unsubscribe/token`;

    const email = await deliverEmail({ unsubscribeUrl });

    const header = email.headerLines.find(({ key }) => key === 'list-unsubscribe');
    for (const part of [email.html, email.text, header?.line]) {
      assert.ok(part?.includes(unsubscribeUrl));
    }
  });
});

test('registers a push token with the push sender', async () => {
  const user = await createUserFixture(server);

  const response = await user.client.put('/api/account/push-token', { pushToken: 'phone-1' });

  assert.equal(response.status, 204);
  assert.deepEqual(server.pushSender.registeredTokens, ['phone-1']);
});
