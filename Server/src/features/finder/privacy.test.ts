import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { PDF_ATTACHMENT, postAttachment, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import {
  buildUploadForm,
  createImageFixture,
  PDF_FIXTURE,
} from '@tapsake/dev/testing/fileFixtures';
import {
  createBrowserClient,
  createLostItemFixture,
  createWebFinderFixture,
  readEmailedThreadUrl,
  submitHtmlForm,
} from '@tapsake/dev/testing/finderFixtures';
import { openTestSocket } from '@tapsake/dev/testing/openTestSocket';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

/** Returns an array that collects the headers and body of each later response. */
function recordResponses(...clients) {
  const responses = [];
  for (const client of clients) {
    client.interceptors.response.use((response) => {
      assert.notEqual(response.status, 404, response.config.url);
      responses.push([response.headers, response.data]);
      return response;
    });
  }
  return responses;
}

async function fetchThreadResources(client, threadId) {
  const { data: thread } = await client.get(`/api/threads/${threadId}`);
  await client.get(thread.item.thumbnailUrl);
  await client.get(thread.lastMessage.attachment.url);
  await client.get(`/api/threads/${threadId}/messages`);
  await client.get('/api/threads');
}

/** Runs a whole conversation with a signed-in finder, and returns all that each side received. */
async function recordConversation() {
  const { owner, item } = await createLostItemFixture(server, {}, { displayName: 'Ottoline' });
  const finder = await createUserFixture(server, { displayName: 'Fitzgerald' });
  const photoForm = buildUploadForm(await createImageFixture(), 'Ottoline.jpg');
  await owner.client.put(`/api/items/${item.id}/photo`, photoForm);
  const browser = createBrowserClient(server);
  const ownerResponses = recordResponses(owner.client);
  const finderResponses = recordResponses(finder.client, browser);
  const ownerSocket = await openTestSocket(server, owner);

  const tagPath = `/api/public/tags/${item.tagCode}`;
  await browser.get(item.tagUrl);
  await finder.client.post('/api/scans', { id: randomUUID(), tagCode: item.tagCode });
  await finder.client.post(`${tagPath}/visits`, { id: randomUUID() });
  await finder.client.get((await finder.client.get(tagPath)).data.item.photoUrl);
  const firstMessage = { id: randomUUID(), body: 'Found at café', email: finder.email };
  const { threadId, finderToken } = (await finder.client.post(`${tagPath}/messages`, firstMessage))
    .data;
  const finderSocket = await openTestSocket(server, { token: finderToken });
  await browser.get(await readEmailedThreadUrl(server, finder.email));

  await owner.client.put(`/api/threads/${threadId}/read`, { sequence: 1 });
  await postMessage(owner, threadId, 'On my way');
  await postAttachment(owner, threadId, PDF_ATTACHMENT);
  await server.runDelayedJobs();
  await owner.client.put(`/api/threads/${threadId}/block`);

  await browser.get(`/threads/${threadId}`);
  await submitHtmlForm(browser, `/threads/${threadId}/messages`, { body: 'Hello?' });
  await browser.put(`/api/threads/${threadId}/block`);
  await browser.post(`/api/threads/${threadId}/reports`, { id: randomUUID(), reason: 'Rude' });
  await fetchThreadResources(browser, threadId);
  await fetchThreadResources(owner.client, threadId);
  await owner.client.get(`/api/items/${item.id}`);
  await owner.client.get(`/api/items/${item.id}/scans`);
  for (const socket of [ownerSocket, finderSocket]) {
    socket.sendEvent({ type: 'thread.resume', threadId, afterSequence: 0 });
    await socket.waitForEvent('thread.resumed');
  }
  await server.waitForJobs();

  const { listEmailsTo } = server.smtp;
  return {
    owner,
    finder,
    ownerTranscript: JSON.stringify([
      ownerResponses,
      ownerSocket.events,
      listEmailsTo(owner.email),
    ]),
    finderTranscript: JSON.stringify([
      finderResponses,
      finderSocket.events,
      listEmailsTo(finder.email),
    ]),
  };
}

function listRevealedFields(transcript, user) {
  return ['id', 'email', 'displayName'].filter((field) => transcript.includes(user[field]));
}

test('no response, socket event or email of a finder identifies the owner', async () => {
  const { owner, finderTranscript } = await recordConversation();

  assert.match(finderTranscript, /The owner of Green backpack replied/);
  assert.deepEqual(listRevealedFields(finderTranscript, owner), []);
});

test('no response, socket event or email of an owner identifies a signed-in finder', async () => {
  const { finder, ownerTranscript } = await recordConversation();

  assert.match(ownerTranscript, /Found at café/);
  assert.deepEqual(listRevealedFields(ownerTranscript, finder), []);
});

test('markup in a name, note, message or file name stays text on pages and in emails', async () => {
  const markup = `'><marquee>`;
  const email = `${randomUUID()}@example.com`;
  const { owner, item } = await createLostItemFixture(
    server,
    { name: markup, publicNote: markup },
    { displayName: markup, shareContact: true },
  );
  const { browser, threadId, threadPath } = await createWebFinderFixture(server, item, {
    body: markup,
    email,
  });
  await browser.get(await readEmailedThreadUrl(server, email));
  await postMessage(owner, threadId, markup);
  await postAttachment(owner, threadId, { content: PDF_FIXTURE, fileName: markup });
  await postAttachment(owner, threadId, { content: await createImageFixture(), fileName: markup });
  await server.runDelayedJobs();

  const invalidFields = { id: markup, body: markup, email: markup, pin: markup, reason: markup };
  const responses = await Promise.all([
    createHttpClient(server).get(item.tagUrl),
    browser.get(threadPath),
    browser.get('/', { params: { code: markup } }),
    submitHtmlForm(browser, item.tagUrl, invalidFields),
    submitHtmlForm(browser, `${threadPath}/messages`, invalidFields),
    submitHtmlForm(browser, `${threadPath}/report`, invalidFields),
  ]);
  const emails = [email, owner.email].flatMap(server.smtp.listEmailsTo);

  assert.equal(emails.length, 4);
  for (const html of [...responses.map(({ data }) => data), ...emails.map(({ html }) => html)]) {
    assert.match(html, /&lt;marquee&gt;/);
    assert.doesNotMatch(html, /<marquee/);
  }
});
