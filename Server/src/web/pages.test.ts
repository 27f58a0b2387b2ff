import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { MAX_MESSAGE_LENGTH, PAGE_SIZE } from '@tapsake/data/limits';
import {
  fetchInbox,
  fetchMessages,
  fetchThread,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { buildUploadForm, PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import {
  createBrowserClient,
  createLostItemFixture,
  createWebFinderFixture,
  submitHtmlForm,
} from '@tapsake/dev/testing/finderFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

import { UNKNOWN_CODES_BY_CLIENT } from '../features/finder/rateLimits.ts';

const server = await setUpTestServer();

function fetchPage(path) {
  return createBrowserClient(server).get(path);
}

async function createWebThread() {
  const { owner, item } = await createLostItemFixture(server);
  return { owner, item, ...(await createWebFinderFixture(server, item)) };
}

async function createBlockedWebThread() {
  const fixture = await createWebThread();
  await fixture.owner.client.put(`/api/threads/${fixture.threadId}/block`);
  return fixture;
}

async function createBrowserAtUnknownCodeLimit() {
  const browser = createBrowserClient(server);
  const { maxCount } = UNKNOWN_CODES_BY_CLIENT;
  await Promise.all(Array.from({ length: maxCount }, () => browser.get('/t/ZZZZZZZZZZZZ')));
  return browser;
}

async function assertWithinSizeLimits(html) {
  const script = await fetchPage(/<script type="module" src="(.+?)"/.exec(html)[1]);
  const pageByteCount = gzipSync(html).length;
  const totalByteCount = pageByteCount + gzipSync(script.data).length;
  assert.ok(pageByteCount <= 14_000, `pageByteCount is ${pageByteCount}`);
  assert.ok(totalByteCount <= 30_000, `totalByteCount is ${totalByteCount}`);
}

describe('home page', () => {
  for (const typedCode of [' 7k3m-9qxa 2bio ', 'https://example.com/t/7K3M9QXA2B10']) {
    test(`opens the tag page for the typed code "${typedCode}"`, async () => {
      const response = await fetchPage(`/?code=${encodeURIComponent(typedCode)}`);

      assert.equal(response.headers.location, '/t/7K3M9QXA2B10');
    });
  }

  test('keeps a code of the wrong length and names the right length', async () => {
    const response = await fetchPage('/?code=7K3M');

    assert.equal(response.status, 400);
    assert.match(response.data, /value="7K3M".*12 letters and digits/s);
  });
});

describe('link association', () => {
  test('names the iOS app', async () => {
    const response = await fetchPage('/.well-known/apple-app-site-association');

    assert.deepEqual(response.data.applinks.details[0].appIDs, ['DEVTEAM123.app.tapsake']);
  });

  test('names the Android app and its certificates', async () => {
    const response = await fetchPage('/.well-known/assetlinks.json');

    assert.partialDeepStrictEqual(response.data[0].target, {
      package_name: 'app.tapsake',
      sha256_cert_fingerprints: server.context.config.androidCertFingerprints,
    });
  });
});

describe('tag page', () => {
  test('shows the name, the note and "Message owner" for a code in any case', async () => {
    const { item } = await createLostItemFixture(server, { publicNote: 'Notes inside' });

    const response = await fetchPage(item.tagUrl.toLowerCase());

    assert.match(response.data, /<h1.*Green backpack.*Notes inside.*Message owner/s);
  });

  test('records no scan for a GET', async () => {
    const { owner, item } = await createLostItemFixture(server);

    await fetchPage(item.tagUrl);

    assert.deepEqual((await owner.client.get(`/api/items/${item.id}/scans`)).data.scans, []);
  });

  test('sends noindex, no-referrer and a policy without third parties or inline scripts', async () => {
    const { item } = await createLostItemFixture(server);

    const { headers } = await fetchPage(item.tagUrl);

    assert.equal(headers['x-robots-tag'], 'noindex');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.match(headers['content-security-policy'], /^default-src 'self';/);
    assert.doesNotMatch(headers['content-security-policy'], /unsafe-|https?:|\*/);
  });

  test('takes at most 14 kB gzipped, and 30 kB with its script', async () => {
    const { item } = await createLostItemFixture(server);

    const response = await fetchPage(item.tagUrl);

    await assertWithinSizeLimits(response.data);
  });

  test('shows the same page for a revoked code and an unknown code', async () => {
    const { owner, item } = await createLostItemFixture(server);
    await owner.client.delete(`/api/items/${item.id}`);

    const revokedResponse = await fetchPage(item.tagUrl);
    const unknownResponse = await fetchPage('/t/ZZZZZZZZZZZZ');

    assert.equal(revokedResponse.status, 404);
    assert.equal(revokedResponse.data, unknownResponse.data);
  });

  test('limits the unknown codes that one client can try', async () => {
    const browser = await createBrowserAtUnknownCodeLimit();

    const response = await browser.get('/t/ZZZZZZZZZZZZ');

    assert.equal(response.status, 429);
  });

  test('still shows a known code to a client at that limit', async () => {
    const { item } = await createLostItemFixture(server);
    const browser = await createBrowserAtUnknownCodeLimit();

    const response = await browser.get(item.tagUrl);

    assert.equal(response.status, 200);
  });

  test('starts one thread when the form is submitted twice', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const fields = { id: randomUUID() };

    await Promise.all([1, 2].map(() => createWebFinderFixture(server, item, fields)));

    const { threads } = await fetchInbox(owner);
    assert.deepEqual(
      threads.map((thread) => thread.lastSequence),
      [1],
    );
  });

  test('keeps the typed text when the email address is invalid', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const fields = { body: 'Found at café', email: 'sam@' };

    const response = await submitHtmlForm(createBrowserClient(server), item.tagUrl, fields);

    assert.equal(response.status, 400);
    assert.match(response.data, />Found at café<\/textarea>.*value="sam@".*Enter an email/s);
    assert.deepEqual((await fetchInbox(owner)).threads, []);
  });

  test('resumes an open thread', async () => {
    const { browser, item } = await createWebThread();

    const response = await browser.get(item.tagUrl);

    assert.match(response.data, /Found at café<\/p>/);
  });

  test('resumes a blocked thread', async () => {
    const { browser, item } = await createBlockedWebThread();

    const response = await browser.get(item.tagUrl);

    assert.match(response.data, /This conversation is blocked/);
  });

  test('offers a new thread in place of a closed one', async () => {
    const { browser, item, threadId } = await createWebThread();
    await server.pool.query('UPDATE threads SET closed_at = now() WHERE id = $1', [threadId]);

    const response = await browser.get(item.tagUrl);

    assert.match(response.data, /Message owner/);
  });

  test('starts no second thread for a blocked finder', async () => {
    const { browser, item, owner } = await createBlockedWebThread();

    const response = await submitHtmlForm(browser, item.tagUrl, { body: 'Me again' });

    assert.equal(response.status, 403);
    assert.equal((await fetchInbox(owner)).threads.length, 1);
  });

  test('rejects a form from another site', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const browser = createBrowserClient(server);
    browser.defaults.headers['Sec-Fetch-Site'] = 'cross-site';

    const response = await submitHtmlForm(browser, item.tagUrl, { body: 'Hello' });

    assert.equal(response.status, 403);
    assert.deepEqual((await fetchInbox(owner)).threads, []);
  });
});

describe('thread page', () => {
  test('returns 404 to the finder of another thread', async () => {
    const { threadPath } = await createWebThread();
    const { browser: otherBrowser } = await createWebThread();

    const response = await otherBrowser.get(threadPath);

    assert.equal(response.status, 404);
  });

  async function createThreadWithTwoPages() {
    const fixture = await createWebThread();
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

    await assertWithinSizeLimits(response.data);
  });

  test('stores new text from a form that Back restored with its used id', async () => {
    const { browser, owner, threadId, threadPath } = await createWebThread();
    const id = randomUUID();
    await submitHtmlForm(browser, `${threadPath}/messages`, { id, body: 'Behind the counter' });

    await submitHtmlForm(browser, `${threadPath}/messages`, { id, body: 'We close at six' });

    assert.equal((await fetchMessages(owner, threadId)).at(-1).body, 'We close at six');
  });

  test('stores a report once for each reason that one form submits', async () => {
    const { browser, threadId, threadPath } = await createWebThread();
    const id = randomUUID();

    for (const reason of ['Spam', 'Spam', 'Threats']) {
      await submitHtmlForm(browser, `${threadPath}/report`, { id, reason });
    }

    const reports = await server.pool.query('SELECT FROM reports WHERE thread_id = $1', [threadId]);
    assert.equal(reports.rowCount, 2);
  });

  test('stores a resubmitted message once', async () => {
    const { browser, owner, threadId, threadPath } = await createWebThread();
    const fields = { id: randomUUID(), body: 'Behind the counter' };

    await submitHtmlForm(browser, `${threadPath}/messages`, fields);
    await submitHtmlForm(browser, `${threadPath}/messages`, fields);

    const messages = await fetchMessages(owner, threadId);
    assert.deepEqual(
      messages.map(({ body }) => body),
      ['Found at café', 'Behind the counter'],
    );
  });

  test('marks the shown messages as read when the form is submitted', async () => {
    const { browser, owner, threadId, threadPath } = await createWebThread();
    await postMessage(owner, threadId);

    await submitHtmlForm(browser, `${threadPath}/messages`, { body: 'Hi', seenSequence: '2' });

    assert.equal((await fetchThread({ client: browser }, threadId)).unreadCount, 0);
  });

  test('keeps a message over the length limit and names the limit', async () => {
    const { browser, threadPath } = await createWebThread();
    const body = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);

    const response = await submitHtmlForm(browser, `${threadPath}/messages`, { body });

    assert.equal(response.status, 400);
    assert.match(response.data, /at most 4000 characters.*>a{4001}<\/textarea>/s);
  });

  test('rejects the message form in a blocked thread', async () => {
    const { browser, owner, threadId, threadPath } = await createBlockedWebThread();

    const response = await submitHtmlForm(browser, `${threadPath}/messages`, { body: 'Hello?' });

    assert.equal(response.status, 403);
    assert.match(response.data, /Your message wasn’t sent/);
    assert.equal((await fetchMessages(owner, threadId)).length, 1);
  });

  test('rejects the file form in a blocked thread', async () => {
    const { browser, owner, threadId, threadPath } = await createBlockedWebThread();
    const form = buildUploadForm(PDF_FIXTURE, 'Receipt.pdf', { id: randomUUID() });

    const response = await browser.post(`${threadPath}/attachments`, form);

    assert.equal(response.status, 403);
    assert.equal((await fetchMessages(owner, threadId)).length, 1);
  });

  test('does not let the finder lift the owner’s block', async () => {
    const { browser, owner, threadId, threadPath } = await createBlockedWebThread();

    await submitHtmlForm(browser, `${threadPath}/unblock`);

    assert.deepEqual((await fetchThread(owner, threadId)).blockedBy, ['owner']);
  });
});
