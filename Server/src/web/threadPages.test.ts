import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { MAX_MESSAGE_LENGTH, PAGE_SIZE } from '@tapsake/data/limits';
import { assertPageSizeLimits } from '@tapsake/dev/testing/assertPageSizeLimits';
import { fetchMessages, fetchThread, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { buildUploadForm, PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import {
  createBlockedWebThreadFixture,
  createWebThreadFixture,
  submitHtmlForm,
} from '@tapsake/dev/testing/finderFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

describe('thread page', () => {
  test('returns 404 to the finder of another thread', async () => {
    const { threadPath } = await createWebThreadFixture(server);
    const { browser: otherBrowser } = await createWebThreadFixture(server);

    const response = await otherBrowser.get(threadPath);

    assert.equal(response.status, 404);
  });

  async function createThreadWithTwoPages() {
    const fixture = await createWebThreadFixture(server);
    const { owner, threadId } = fixture;
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => postMessage(owner, threadId)));
    return fixture;
  }

  test('links to the messages before a full page', async () => {
    const { browser, threadPath } = await createThreadWithTwoPages();
    const { data: html } = await browser.get(threadPath);

    const earlierPage = await browser.get(/id="earlier".*href="(.+?)"/.exec(html)[1]);

    assert.match(earlierPage.data, /Found at café<\/p>/);
  });

  test('keeps a full page within the size limits', async () => {
    const { browser, threadPath } = await createThreadWithTwoPages();

    const response = await browser.get(threadPath);

    await assertPageSizeLimits(server, response.data);
  });
});

describe('resubmitted form', () => {
  async function submitFiles(...files) {
    const { browser, owner, threadId, threadPath } = await createWebThreadFixture(server);
    const id = randomUUID();
    for (const { content, name } of files) {
      await browser.post(`${threadPath}/attachments`, buildUploadForm(content, name, { id }));
    }
    const messages = await fetchMessages(owner, threadId);
    return { storedNames: messages.slice(1).map(({ attachment }) => attachment.name) };
  }

  const RECEIPT = { content: PDF_FIXTURE, name: 'Receipt.pdf' };
  const MANUAL = { content: `${PDF_FIXTURE}\n% Manual`, name: 'Manual.pdf' };

  test('stores a different file from a form that Back restored with its used id', async () => {
    const { storedNames } = await submitFiles(RECEIPT, MANUAL);

    assert.deepEqual(storedNames, ['Receipt.pdf', 'Manual.pdf']);
  });

  test('stores a resubmitted file once', async () => {
    const { storedNames } = await submitFiles(RECEIPT, RECEIPT);

    assert.deepEqual(storedNames, ['Receipt.pdf']);
  });

  test('stores new text from a form that Back restored with its used id', async () => {
    const { browser, owner, threadId, threadPath } = await createWebThreadFixture(server);
    const id = randomUUID();
    await submitHtmlForm(browser, `${threadPath}/messages`, { id, body: 'Behind the counter' });

    await submitHtmlForm(browser, `${threadPath}/messages`, { id, body: 'We close at six' });

    assert.equal((await fetchMessages(owner, threadId)).at(-1).body, 'We close at six');
  });

  test('stores a report once for each reason that one form submits', async () => {
    const { browser, threadId, threadPath } = await createWebThreadFixture(server);
    const id = randomUUID();

    for (const reason of ['Spam', 'Spam', 'Threats']) {
      await submitHtmlForm(browser, `${threadPath}/report`, { id, reason });
    }

    const reports = await server.pool.query('SELECT FROM reports WHERE thread_id = $1', [threadId]);
    assert.equal(reports.rowCount, 2);
  });

  test('stores a resubmitted message once', async () => {
    const { browser, owner, threadId, threadPath } = await createWebThreadFixture(server);
    const fields = { id: randomUUID(), body: 'Behind the counter' };

    await submitHtmlForm(browser, `${threadPath}/messages`, fields);
    await submitHtmlForm(browser, `${threadPath}/messages`, fields);

    const messages = await fetchMessages(owner, threadId);
    assert.deepEqual(
      messages.map(({ body }) => body),
      ['Found at café', 'Behind the counter'],
    );
  });
});

describe('message form', () => {
  test('marks the shown messages as read when the form is submitted', async () => {
    const { browser, owner, threadId, threadPath } = await createWebThreadFixture(server);
    await postMessage(owner, threadId);

    await submitHtmlForm(browser, `${threadPath}/messages`, { body: 'Hi', seenSequence: '2' });

    assert.equal((await fetchThread({ client: browser }, threadId)).unreadCount, 0);
  });

  test('keeps a message over the length limit and names the limit', async () => {
    const { browser, threadPath } = await createWebThreadFixture(server);
    const body = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);

    const response = await submitHtmlForm(browser, `${threadPath}/messages`, { body });

    assert.equal(response.status, 400);
    assert.match(response.data, /at most 4000 characters.*>a{4001}<\/textarea>/s);
  });
});

describe('blocked thread', () => {
  test('rejects the message form', async () => {
    const { browser, owner, threadId, threadPath } = await createBlockedWebThreadFixture(server);

    const response = await submitHtmlForm(browser, `${threadPath}/messages`, { body: 'Hello?' });

    assert.equal(response.status, 403);
    assert.match(response.data, /Your message wasn’t sent/);
    assert.equal((await fetchMessages(owner, threadId)).length, 1);
  });

  test('rejects the file form', async () => {
    const { browser, owner, threadId, threadPath } = await createBlockedWebThreadFixture(server);
    const form = buildUploadForm(PDF_FIXTURE, 'Receipt.pdf', { id: randomUUID() });

    const response = await browser.post(`${threadPath}/attachments`, form);

    assert.equal(response.status, 403);
    assert.equal((await fetchMessages(owner, threadId)).length, 1);
  });

  test('does not let the finder lift the owner’s block', async () => {
    const { browser, owner, threadId, threadPath } = await createBlockedWebThreadFixture(server);

    await submitHtmlForm(browser, `${threadPath}/unblock`);

    assert.deepEqual((await fetchThread(owner, threadId)).blockedBy, ['owner']);
  });
});
