import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { assertPageSizeLimits } from '@tapsake/dev/testing/assertPageSizeLimits';
import { fetchInbox } from '@tapsake/dev/testing/chatFixtures';
import {
  createBlockedWebThreadFixture,
  createBrowserClient,
  createLostItemFixture,
  createWebFinderFixture,
  createWebThreadFixture,
  submitHtmlForm,
} from '@tapsake/dev/testing/finderFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

import { UNKNOWN_CODES_BY_CLIENT } from '../features/finder/rateLimits.ts';

const server = await setUpTestServer();

function fetchPage(path) {
  return createBrowserClient(server).get(path);
}

async function createBrowserAtUnknownCodeLimit() {
  const browser = createBrowserClient(server);
  const { maxCount } = UNKNOWN_CODES_BY_CLIENT;
  await Promise.all(Array.from({ length: maxCount }, () => browser.get('/t/ZZZZZZZZZZZZ')));
  return browser;
}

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

    await assertPageSizeLimits(server, response.data);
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
});

describe('message form', () => {
  test('starts one thread when the form is submitted twice', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const fields = { id: randomUUID() };

    await Promise.all([1, 2].map(() => createWebFinderFixture(server, item, fields)));

    const { threads } = await fetchInbox(owner);
    assert.deepEqual(
      threads.map((thread) => thread.unreadCount),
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

  test('rejects a form from another site', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const browser = createBrowserClient(server);
    browser.defaults.headers['Sec-Fetch-Site'] = 'cross-site';

    const response = await submitHtmlForm(browser, item.tagUrl, { body: 'Hello' });

    assert.equal(response.status, 403);
    assert.deepEqual((await fetchInbox(owner)).threads, []);
  });
});

describe('returning finder', () => {
  test('resumes an open thread', async () => {
    const { browser, item } = await createWebThreadFixture(server);

    const response = await browser.get(item.tagUrl);

    assert.match(response.data, /Found at café<\/p>/);
  });

  test('resumes a blocked thread', async () => {
    const { browser, item } = await createBlockedWebThreadFixture(server);

    const response = await browser.get(item.tagUrl);

    assert.match(response.data, /This conversation is blocked/);
  });

  test('offers a new thread in place of a closed one', async () => {
    const { browser, item, threadId } = await createWebThreadFixture(server);
    await server.pool.query('UPDATE threads SET closed_at = now() WHERE id = $1', [threadId]);

    const response = await browser.get(item.tagUrl);

    assert.match(response.data, /Message owner/);
  });

  test('starts no second thread for a blocked finder', async () => {
    const { browser, item, owner } = await createBlockedWebThreadFixture(server);

    const response = await submitHtmlForm(browser, item.tagUrl, { body: 'Me again' });

    assert.equal(response.status, 403);
    assert.equal((await fetchInbox(owner)).threads.length, 1);
  });
});
