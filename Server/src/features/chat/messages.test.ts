import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { MAX_MESSAGE_LENGTH, PAGE_SIZE } from '@tapsake/data/limits';
import {
  createFinderFixture,
  createFoundThreadFixture,
  fetchMessages,
  fetchThread,
  PDF_ATTACHMENT,
  postAttachment,
  postMessage,
  putReadPosition,
} from '@tapsake/dev/testing/chatFixtures';
import { exhaustRateLimit } from '@tapsake/dev/testing/exhaustRateLimit';
import { createImageFixture, PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

import { MESSAGE_RATE_LIMIT } from './sendMessage.ts';

const server = await setUpTestServer();

const runConcurrently = (count, operation) => Promise.all(Array.from({ length: count }, operation));
const listSequences = (messages) => messages.map(({ sequence }) => sequence);

describe('sending', () => {
  test('numbers concurrent messages without gaps', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);

    await runConcurrently(6, (_, index) => postMessage(index % 2 ? owner : finder, threadId));

    assert.deepEqual(listSequences(await fetchMessages(owner, threadId)), [1, 2, 3, 4, 5, 6]);
  });

  test('stores a resent message once', async () => {
    const { finder, threadId } = await createFoundThreadFixture(server);
    const id = randomUUID();

    const responses = await runConcurrently(2, () =>
      postMessage(finder, threadId, 'Hello', { id }),
    );

    assert.deepEqual(responses[1].data, responses[0].data);
    assert.equal((await fetchMessages(finder, threadId)).length, 1);
  });

  test('rejects the id of a message in another thread', async () => {
    const { finder, threadId } = await createFoundThreadFixture(server);
    const other = await createFoundThreadFixture(server);
    const { id } = (await postMessage(other.finder, other.threadId)).data;

    const response = await postMessage(finder, threadId, 'Hello', { id });

    assert.equal(response.data.error.code, 'ID_ALREADY_USED');
    assert.equal((await fetchThread(finder, threadId)).lastSequence, 0);
  });

  test('rounds a pin to 5 decimal places', async () => {
    const { finder, threadId } = await createFoundThreadFixture(server);
    const pin = { lat: 52.2012349, lng: 0.1156789, accuracyM: 12 };

    const response = await postMessage(finder, threadId, '', { pin });

    assert.deepEqual(response.data.pin, { lat: 52.20123, lng: 0.11568, accuracyM: 12 });
  });

  test('accepts a pin without an accuracy', async () => {
    const { finder, threadId } = await createFoundThreadFixture(server);

    const response = await postMessage(finder, threadId, '', { pin: { lat: 0, lng: 0 } });

    assert.deepEqual(response.data.pin, { lat: 0, lng: 0, accuracyM: null });
  });

  for (const [description, body, expectedMessage] of [
    ['a blank message', ' \n ', /Write a message/],
    ['a message over the limit', 'x'.repeat(MAX_MESSAGE_LENGTH + 1), /at most 4000 characters/],
  ]) {
    test(`rejects ${description}`, async () => {
      const { finder, threadId } = await createFoundThreadFixture(server);

      const response = await postMessage(finder, threadId, body);

      assert.match(response.data.error.message, expectedMessage);
      assert.deepEqual(await fetchMessages(finder, threadId), []);
    });
  }

  test('rejects a sender who is past the rate limit', async () => {
    const { owner, threadId } = await createFoundThreadFixture(server);
    await exhaustRateLimit(server, MESSAGE_RATE_LIMIT, owner.id);

    const response = await postMessage(owner, threadId);

    assert.equal(response.status, 429);
    assert.deepEqual(await fetchMessages(owner, threadId), []);
  });

  test('pages from the newest messages to the oldest', async () => {
    const { owner, threadId } = await createFoundThreadFixture(server);
    await runConcurrently(PAGE_SIZE + 2, () => postMessage(owner, threadId));
    const path = `/api/threads/${threadId}/messages`;

    const newestPage = (await owner.client.get(path)).data;
    const olderPage = (await owner.client.get(`${path}?cursor=${newestPage.nextCursor}`)).data;

    assert.equal(newestPage.messages.length, PAGE_SIZE);
    assert.deepEqual(listSequences(olderPage.messages), [1, 2]);
    assert.equal(olderPage.nextCursor, null);
  });
});

describe('attachments', () => {
  test('delivers a PDF unchanged to the other side', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await postAttachment(owner, threadId, PDF_ATTACHMENT);
    const [{ attachment }] = await fetchMessages(finder, threadId);

    const download = await finder.client.get(attachment.url, { responseType: 'arraybuffer' });

    assert.equal(attachment.name, 'Receipt.pdf');
    assert.deepEqual(download.data, PDF_FIXTURE);
  });

  test('gives an image its dimensions and a thumbnail', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    const photo = { content: await createImageFixture(64, 48), fileName: 'photo.jpg' };

    const { attachment } = (await postAttachment(finder, threadId, photo)).data;

    assert.partialDeepStrictEqual(attachment, { width: 64, height: 48 });
    assert.equal((await owner.client.get(attachment.thumbnailUrl)).status, 200);
  });

  test('rejects a file that is neither an image nor a PDF', async () => {
    const { finder, threadId } = await createFoundThreadFixture(server);
    const page = { content: Buffer.from('<p>Hello</p>'), fileName: 'Receipt.pdf' };

    const response = await postAttachment(finder, threadId, page);

    assert.equal(response.status, 415);
    assert.deepEqual(await fetchMessages(finder, threadId), []);
  });

  test('stores a retried upload once', async () => {
    const { finder, threadId } = await createFoundThreadFixture(server);
    const upload = { content: PDF_FIXTURE, fileName: 'Retried.pdf', id: randomUUID() };
    const firstResponse = await postAttachment(finder, threadId, upload);

    const retryResponse = await postAttachment(finder, threadId, upload);

    assert.deepEqual(retryResponse.data, firstResponse.data);
    const files = await server.pool.query(`SELECT FROM files WHERE name = 'Retried.pdf'`);
    assert.equal(files.rowCount, 1);
  });

  test('hides an attachment from another finder of the same item', async () => {
    const { owner, item, threadId } = await createFoundThreadFixture(server);
    const { url } = (await postAttachment(owner, threadId, PDF_ATTACHMENT)).data.attachment;
    const other = await createFinderFixture(server, item);

    const directResponse = await other.finder.client.get(url);
    const ownThreadResponse = await other.finder.client.get(url.replace(threadId, other.threadId));

    assert.deepEqual([directResponse.status, ownThreadResponse.status], [404, 404]);
  });
});

describe('reading', () => {
  test('counts only the unread messages of the other side', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    for (const sender of [finder, finder, owner, finder]) await postMessage(sender, threadId);

    await putReadPosition(owner, threadId, 1);

    assert.equal((await fetchThread(owner, threadId)).unreadCount, 2);
    assert.deepEqual((await owner.client.get('/api/unread-messages')).data, { unreadCount: 2 });
  });

  test('counts the unread messages of one item', async () => {
    const { owner, item, finder, threadId } = await createFoundThreadFixture(server);
    const other = await createFinderFixture(server, await createItemFixture(server, { owner }));
    await postMessage(finder, threadId);
    await postMessage(other.finder, other.threadId);

    const response = await owner.client.get(`/api/unread-messages?itemId=${item.id}`);

    assert.deepEqual(response.data, { unreadCount: 1 });
  });

  test('does not mark a message read when it is only fetched', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await postMessage(finder, threadId);

    await fetchMessages(owner, threadId);

    assert.equal((await fetchThread(finder, threadId)).readSequences.owner, 0);
  });

  test('does not move the read position past the last message', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await postMessage(finder, threadId);

    await putReadPosition(owner, threadId, 99);

    assert.equal((await fetchThread(finder, threadId)).readSequences.owner, 1);
  });

  test('does not move the read position back', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);
    await runConcurrently(2, () => postMessage(finder, threadId));
    await putReadPosition(owner, threadId, 2);

    await putReadPosition(owner, threadId, 1);

    assert.equal((await fetchThread(finder, threadId)).readSequences.owner, 2);
  });
});
