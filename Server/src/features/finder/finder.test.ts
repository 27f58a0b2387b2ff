import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { finderThreadAccessSchema, publicTagSchema } from '@tapsake/data/finder/schemas';
import { fetchInbox, fetchMessages, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import { buildUploadForm, createImageFixture } from '@tapsake/dev/testing/fileFixtures';
import {
  createBrowserClient,
  createLostItemFixture,
  readEmailedThreadUrl,
} from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { THREADS_BY_CLIENT, THREADS_BY_ITEM } from './rateLimits.ts';

const server = await setUpTestServer();
const PIN = { lat: 51.5072178, lng: -0.1275862, accuracyM: 12 };

async function fetchPublicTag(item, token) {
  const response = await createHttpClient(server, token).get(`/api/public/tags/${item.tagCode}`);
  return publicTagSchema.strict().parse(response.data);
}

function reportVisit(item, id = randomUUID()) {
  return createHttpClient(server).post(`/api/public/tags/${item.tagCode}/visits`, { id });
}

function messageOwner(item, fields = {}, client = createHttpClient(server)) {
  const request = { id: randomUUID(), body: 'Found at café', ...fields };
  return client.post(`/api/public/tags/${item.tagCode}/messages`, request);
}

async function fetchScans(owner, item) {
  return (await owner.client.get(`/api/items/${item.id}/scans`)).data.scans;
}

async function uploadPhoto(owner, item) {
  const form = buildUploadForm(await createImageFixture(), 'Maya at home.jpg');
  await owner.client.put(`/api/items/${item.id}/photo`, form);
  return (await fetchPublicTag(item)).item.photoUrl;
}

describe('public item', () => {
  test('has no contact by default', async () => {
    const { item } = await createLostItemFixture(server);

    const tag = await fetchPublicTag(item);

    assert.equal(tag.item.contact, null);
  });

  test('has the name and email of an owner with shareContact', async () => {
    const { owner, item } = await createLostItemFixture(server, {}, { shareContact: true });

    const tag = await fetchPublicTag(item);

    assert.deepEqual(tag.item.contact, { displayName: owner.displayName, email: owner.email });
  });

  test('has no contact for an organization whose Owner has shareContact', async () => {
    const owner = await createUserFixture(server, { plan: 'business', shareContact: true });
    const item = await createItemFixture(server, {
      org: await createOrgFixture(server, { owner }),
    });

    const tag = await fetchPublicTag(item);

    assert.equal(tag.item.contact, null);
  });

  test('serves the current photo without its uploaded file name', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const photoUrl = await uploadPhoto(owner, item);

    const { headers } = await createHttpClient(server).get(photoUrl);

    assert.equal(headers['content-type'], 'image/jpeg');
    assert.doesNotMatch(headers['content-disposition'], /Maya/);
  });

  test('returns 404 for a replaced photo', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const replacedPhotoUrl = await uploadPhoto(owner, item);
    await uploadPhoto(owner, item);

    const response = await createHttpClient(server).get(replacedPhotoUrl);

    assert.equal(response.status, 404);
  });

  test('names the thread that a finder token resumes', async () => {
    const { item } = await createLostItemFixture(server);
    const { threadId, finderToken } = finderThreadAccessSchema.parse(
      (await messageOwner(item)).data,
    );

    const tag = await fetchPublicTag(item, finderToken);

    assert.equal(tag.threadId, threadId);
  });
});

describe('scans', () => {
  test('alerts the owner when a visit to a lost item is reported', async () => {
    const { owner, item } = await createLostItemFixture(server);

    await reportVisit(item);

    await server.waitForJobs();
    assert.deepEqual(
      server.pushSender.listPushesTo(owner.id).map(({ category }) => category),
      ['lost'],
    );
  });

  test('adds the rounded pin of a message to the reported visit', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const scanId = randomUUID();
    await reportVisit(item, scanId);

    await messageOwner(item, { scanId, pin: PIN });

    const scans = await fetchScans(owner, item);
    assert.deepEqual(
      scans.map(({ id, lat, lng }) => [id, lat, lng]),
      [[scanId, 51.50722, -0.12759]],
    );
  });

  test('keeps the first pin in the history when the finder sends another', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const { threadId, finderToken } = (await messageOwner(item, { pin: PIN })).data;
    const finder = { client: createHttpClient(server, finderToken) };

    await postMessage(finder, threadId, '', { pin: { ...PIN, lat: 52 } });

    const latitudes = (await fetchScans(owner, item)).map(({ lat }) => lat);
    assert.deepEqual(latitudes, [52, 51.50722]);
  });

  test('records a scan for a message without a reported visit', async () => {
    const { owner, item } = await createLostItemFixture(server);

    await messageOwner(item);

    assert.equal((await fetchScans(owner, item)).length, 1);
  });

  test('keeps the pin in the thread only, when the item is not lost', async () => {
    const { owner, item } = await createLostItemFixture(server, { isLost: false });

    const response = await messageOwner(item, { pin: PIN });

    assert.equal((await fetchMessages(owner, response.data.threadId))[0].pin.lat, 51.50722);
    assert.equal((await fetchScans(owner, item))[0].lat, null);
  });
});

describe('new threads', () => {
  test('are limited by client address', async () => {
    const { owner, item } = await createLostItemFixture(server);
    const client = createHttpClient(server);
    await Promise.all(
      Array.from({ length: THREADS_BY_CLIENT.maxCount }, () => messageOwner(item, {}, client)),
    );

    const response = await messageOwner(item, {}, client);

    assert.equal(response.status, 429);
    assert.equal((await fetchInbox(owner)).threads.length, THREADS_BY_CLIENT.maxCount);
  });

  test('are limited by item', async () => {
    const { owner, item } = await createLostItemFixture(server);
    await Promise.all(Array.from({ length: THREADS_BY_ITEM.maxCount }, () => messageOwner(item)));

    const response = await messageOwner(item);

    assert.equal(response.status, 429);
    assert.equal((await fetchInbox(owner)).threads.length, THREADS_BY_ITEM.maxCount);
  });
});

describe('reply emails', () => {
  async function createSubscribedFinder() {
    const { owner, item } = await createLostItemFixture(server);
    const email = `${randomUUID()}@example.com`;
    const { threadId } = (await messageOwner(item, { email: ` ${email.toUpperCase()}` })).data;
    const threadUrl = await readEmailedThreadUrl(server, email);
    return { owner, threadId, email, threadUrl, browser: createBrowserClient(server) };
  }

  /** Returns the emails that follow the finder's first one. */
  async function replyAsOwner({ owner, threadId, email }) {
    await postMessage(owner, threadId, 'On my way');
    await server.runDelayedJobs();
    return server.smtp.listEmailsTo(email).slice(1);
  }

  test('the emailed link opens the thread in another browser', async () => {
    const { browser, threadUrl } = await createSubscribedFinder();

    const redirect = await browser.get(threadUrl);

    assert.match((await browser.get(redirect.headers.location)).data, /Found at café/);
  });

  test('no reply is emailed before the link is opened', async () => {
    const finder = await createSubscribedFinder();

    const replyEmails = await replyAsOwner(finder);

    assert.deepEqual(replyEmails, []);
  });

  test('a reply is emailed with an unsubscribe link after the link is opened', async () => {
    const finder = await createSubscribedFinder();
    await finder.browser.get(finder.threadUrl);

    const [replyEmail] = await replyAsOwner(finder);

    assert.match(replyEmail.text, /On my way.*\/unsubscribe/s);
  });

  test('a GET of the unsubscribe link changes nothing', async () => {
    const finder = await createSubscribedFinder();
    await finder.browser.get(finder.threadUrl);

    await finder.browser.get(`${finder.threadUrl}/unsubscribe`);

    assert.equal((await replyAsOwner(finder)).length, 1);
  });

  test('opening the link does not undo unsubscribing', async () => {
    const finder = await createSubscribedFinder();
    await createHttpClient(server).post(`${finder.threadUrl}/unsubscribe`);

    await finder.browser.get(finder.threadUrl);

    assert.deepEqual(await replyAsOwner(finder), []);
  });
});
