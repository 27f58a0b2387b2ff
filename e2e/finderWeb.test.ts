import { PAGE_SIZE } from '@tapsake/data/limits';
import {
  fetchInbox,
  fetchMessages,
  fetchThread,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { createImageFixture } from '@tapsake/dev/testing/fileFixtures';
import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';

import { getWebButton, openWebThread, PDF_FILE, sendWebMessage } from './support/finderPages.ts';
import { expect, test } from './support/fixtures.ts';

test('reports a visit, and no second one on reload', async ({ server, openBrowser }) => {
  const { owner, item } = await createLostItemFixture(server);
  const fetchScans = async () => (await owner.client.get(`/api/items/${item.id}/scans`)).data.scans;
  const page = await openBrowser(item.tagUrl);
  await expect.poll(fetchScans).toHaveLength(1);

  await page.reload({ waitUntil: 'networkidle' });

  expect(await fetchScans()).toHaveLength(1);
});

test('opens the composer without a script or a second response', async ({
  server,
  openBrowser,
}) => {
  const { item } = await createLostItemFixture(server);
  const page = await openBrowser(item.tagUrl, { javaScriptEnabled: false });
  await page.context().setOffline(true);

  await getWebButton(page, 'Message owner').click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeFocused();
});

test('sends a message without JavaScript', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser, { javaScriptEnabled: false });

  await sendWebMessage(page, 'Behind the counter');

  await expect(page.getByRole('listitem')).toContainText(['Found at café', 'Behind the counter']);
});

test('sends a file without JavaScript', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser, { javaScriptEnabled: false });

  await page.getByLabel('Attach').click();
  await page.getByLabel('Photo or PDF').setInputFiles(PDF_FILE);
  await getWebButton(page, 'Send file').click();

  await expect(page.getByRole('listitem')).toContainText(['Found at café', 'Receipt.pdf']);
});

test('sends no pin when location is denied', async ({ server, openBrowser }) => {
  const { owner, item } = await createLostItemFixture(server);
  const page = await openBrowser(item.tagUrl, { permissions: [] });
  await getWebButton(page, 'Message owner').click();

  await page.getByRole('switch').click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await sendWebMessage(page, 'Found at café');

  await expect(page.getByRole('log')).toBeVisible();
  const [thread] = (await fetchInbox(owner)).threads;
  expect(await fetchMessages(owner, thread.id)).toMatchObject([{ pin: null }]);
});

test('removes a field’s error when the field is edited', async ({ server, openBrowser }) => {
  const { item } = await createLostItemFixture(server);
  const page = await openBrowser(`${item.tagUrl}#message`);
  await sendWebMessage(page, ' ');
  await expect(page.getByText('Write a message to the owner.')).toBeVisible();
  await page.waitForLoadState();

  await page.getByRole('textbox', { name: 'Message' }).fill('Found at café');

  await expect(page.getByText('Write a message to the owner.')).toBeHidden();
});

test('hides the empty state in a thread with a message', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);

  await expect(page.getByText('No messages yet')).toBeHidden();
});

test('marks the owner’s reply as read', async ({ server, openBrowser }) => {
  const { owner, threadId } = await openWebThread(server, openBrowser);

  await postMessage(owner, threadId, 'On my way');

  await expect.poll(async () => (await fetchThread(owner, threadId)).readSequences.other).toBe(2);
});

test('disables Send while offline and keeps the draft', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);
  await page.getByRole('textbox').fill('Behind the counter');

  await page.context().setOffline(true);

  await expect(getWebButton(page, 'Send')).toBeDisabled();
  await expect(page.getByRole('textbox')).toHaveValue('Behind the counter');
});

test('resumes the thread after a reconnection', async ({ server, openBrowser }) => {
  const { owner, page, threadId } = await openWebThread(server, openBrowser);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await postMessage(owner, threadId, 'Where is it?');

  await page.context().setOffline(false);
  await sendWebMessage(page, 'Behind the counter');

  await expect(page.getByRole('listitem')).toContainText([
    'Found at café',
    'Where is it?',
    /Behind the counter.*Sent/s,
  ]);
});

test('retries a failed upload', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);
  await page.route('**/attachments', (route) => route.abort(), { times: 1 });
  await page.locator('#file').setInputFiles(PDF_FILE);

  await getWebButton(page, 'Try again').click();

  await expect(page.getByRole('link', { name: PDF_FILE.name })).toBeVisible();
});

test('offers no retry for an unsupported file', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);

  await page.locator('#file').setInputFiles({ ...PDF_FILE, buffer: Buffer.from('Plain text') });

  await expect(getWebButton(page, 'Delete')).toBeVisible();
  await expect(getWebButton(page, 'Try again')).toBeHidden();
});

test('opens a photo in the viewer', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);
  const photo = { name: 'Counter.jpg', mimeType: 'image/jpeg', buffer: await createImageFixture() };
  await page.locator('#file').setInputFiles(photo);

  await page.getByRole('link', { name: photo.name }).click();

  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 64);
});

test('loads older messages on scroll', async ({ server, openBrowser }) => {
  const { owner, page, threadId } = await openWebThread(server, openBrowser);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => postMessage(owner, threadId)));
  await page.reload();
  await expect(page.getByRole('listitem').last()).toBeInViewport();

  await page.getByRole('link', { name: 'Earlier messages' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('listitem').first()).toContainText('Found at café');
});

test('blocks and unblocks from the menu', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser, { javaScriptEnabled: false });

  await page.getByLabel('More actions').click();
  await getWebButton(page, 'Block').click();
  await expect(page.getByText('You blocked')).toBeVisible();
  await page.getByLabel('More actions').click();
  await getWebButton(page, 'Unblock').click();

  await expect(page.getByText('You blocked')).toBeHidden();
});

test('reports from the menu', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser, { javaScriptEnabled: false });

  await page.getByLabel('More actions').click();
  await page.getByRole('link', { name: 'Report' }).click();
  await page.getByRole('textbox').fill('They asked for my bank details');
  await getWebButton(page, 'Send report').click();

  await expect(page.getByRole('heading')).toHaveText('Report sent');
});
