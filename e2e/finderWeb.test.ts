import { PAGE_SIZE } from '@tapsake/data/limits';
import { fetchInbox, fetchThread, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { createImageFixture, PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';

import { getWebButton, openWebThread, sendWebMessage } from './support/finderPages.ts';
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
  const file = { name: 'Receipt.pdf', mimeType: 'application/pdf', buffer: PDF_FIXTURE };

  await page.getByLabel('Attach').click();
  await page.getByLabel('Photo or PDF').setInputFiles(file);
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
  expect((await fetchInbox(owner)).threads[0].lastMessage.pin).toBeNull();
});

test('hides the empty state in a thread with a message', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);

  await expect(page.getByText('No messages yet')).toBeHidden();
});

test('exchanges read receipts', async ({ server, openBrowser }) => {
  const { owner, page, threadId } = await openWebThread(server, openBrowser);

  await owner.client.put(`/api/threads/${threadId}/read`, { sequence: 1 });
  await postMessage(owner, threadId, 'On my way');

  await expect(page.getByText('· Read')).toBeVisible();
  await expect.poll(async () => (await fetchThread(owner, threadId)).readSequences.other).toBe(2);
});

test('keeps the draft while offline, then catches up', async ({ server, openBrowser }) => {
  const { owner, page, threadId } = await openWebThread(server, openBrowser);
  await page.getByRole('textbox').fill('Behind the counter');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await expect(getWebButton(page, 'Send')).toBeDisabled();
  await postMessage(owner, threadId, 'Where is it?');
  await page.context().setOffline(false);
  await getWebButton(page, 'Send').click();

  await expect(page.getByRole('listitem')).toContainText([
    'Found at café',
    'Where is it?',
    /Behind the counter.*Sent/s,
  ]);
});

test('retries a failed photo and opens it in the viewer', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);
  const file = {
    name: 'Counter.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImageFixture(),
  };
  await page.route('**/attachments', (route) => route.abort(), { times: 1 });
  await page.locator('#file').setInputFiles(file);

  await getWebButton(page, 'Try again').click();
  await page.getByRole('link', { name: 'Counter.jpg' }).click();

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
