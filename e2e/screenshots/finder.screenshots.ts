import { fetchInbox, postAttachment, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import {
  createLostItemFixture,
  createWebFinderFixture,
  readEmailedThreadUrl,
} from '@tapsake/dev/testing/finderFixtures';

import {
  getWebButton,
  LOCATED_BROWSER,
  sendWebMessage,
  startWebThread,
  STATIC_PAGE_PATHS,
} from '../support/finderPages.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './captureScreen.ts';

test('web: static pages', async ({ server, openBrowser }) => {
  for (const [name, path] of Object.entries(STATIC_PAGE_PATHS)) {
    await captureScreen(await openBrowser(server.url + path), `web/${name}`);
  }
});

test('web: tag page and composer', async ({ seed, openBrowser }) => {
  const page = await openBrowser(seed.items.backpack.tagUrl, LOCATED_BROWSER);
  await captureScreen(page, 'web/tag');

  await getWebButton(page, 'Message owner').click();
  await page.getByRole('switch').check();
  await page.getByRole('textbox', { name: 'Message' }).fill('Found at café');
  await captureScreen(page, 'web/composer');

  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example');
  await getWebButton(page, 'Send').click();
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await captureScreen(page, 'web/composer-error');
});

test('web: long name, no photo and shared contact', async ({ server, openBrowser }) => {
  const name = 'Grandfather’s brown leather travelling case with the brass corners and two straps';
  const owner = { shareContact: true, email: 'maya.example@example.com' };
  const { item } = await createLostItemFixture(server, { name, isLost: false }, owner);

  await captureScreen(await openBrowser(item.tagUrl), 'web/tag-contact');
});

test('web: unsubscribe', async ({ server, openBrowser }) => {
  const { item } = await createLostItemFixture(server);
  await createWebFinderFixture(server, item, { email: 'sam@example.com' });
  const threadUrl = await readEmailedThreadUrl(server, 'sam@example.com');
  const page = await openBrowser(`${threadUrl}/unsubscribe`);
  await captureScreen(page, 'web/unsubscribe');
  await getWebButton(page, 'Unsubscribe').click();
  await captureScreen(page, 'web/unsubscribed');
});

test('web: thread', async ({ seed, server, openBrowser }) => {
  const owner = seed.users.pro;
  const page = await openBrowser(seed.items.backpack.tagUrl, LOCATED_BROWSER);
  const threadId = await startWebThread(page, { hasPin: true });
  await owner.client.put(`/api/threads/${threadId}/read`, { sequence: 1 });
  await postMessage(owner, threadId, 'Thank you! Here’s the receipt to show it’s mine.');
  await postAttachment(owner, threadId, { content: PDF_FIXTURE, fileName: 'Receipt.pdf' });
  const photo = await page.request.get(
    await page.locator('img.thumbnail').evaluate((image: HTMLImageElement) => image.src),
  );
  await page
    .locator('#file')
    .setInputFiles({ name: 'Bag.jpg', mimeType: 'image/jpeg', buffer: await photo.body() });
  await expect(page.getByRole('link', { name: 'Bag.jpg' })).toBeVisible();
  await captureScreen(page, 'web/thread');

  await page.getByRole('link', { name: 'Bag.jpg' }).click();
  await captureScreen(page, 'web/thread-viewer');
  await getWebButton(page, 'Close').click();

  await page.context().setOffline(true);
  await page.getByLabel('Attach').click();
  await captureScreen(page, 'web/thread-offline');
  await page.context().setOffline(false);

  await owner.client.put(`/api/threads/${threadId}/block`);
  await sendWebMessage(page, 'Are you still coming?');
  await page.getByLabel('More actions').click();
  await expect(getWebButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'web/thread-blocked');

  await page.goto(`${server.url}/threads/${threadId}/report`);
  await captureScreen(page, 'web/report');
});

test('app: finder view, composer and threads', async ({ seed, server, openPhone }) => {
  const phone = await openPhone({
    initialUrl: seed.items.backpack.tagUrl,
    settings: { location: 'denied' },
  });
  await expect(phone.getButton('Message owner')).toBeVisible();
  await captureScreen(phone.page, 'finder/view');

  await phone.getButton('Message owner').click();
  await phone.page.getByRole('switch').click();
  await phone.getButton('Send').click();
  await captureScreen(phone.page, 'finder/composer-denied');

  await phone.updateSettings({ location: 'granted' });
  await phone.page.getByRole('textbox', { name: 'Message' }).fill('Found at café');
  await phone.page.getByRole('switch').click();
  await expect(phone.getText('Location added')).toBeVisible();
  await captureScreen(phone.page, 'finder/composer');

  await phone.getButton('Send').click();
  await expect(phone.page.getByTestId('map-pin')).toBeVisible();
  const [thread] = (await fetchInbox(seed.users.pro)).threads;
  await phone.getButton('Back').click();
  await expect(phone.page.getByTestId('map-pin')).toHaveCount(0);
  await postMessage(seed.users.pro, String(thread?.id), 'Thank you! I’m on my way.');

  await phone.restartApp();
  await expect(phone.getText('An owner replied')).toBeVisible();
  await captureScreen(phone.page, 'finder/sign-in-with-reply');
  await phone.getButton(/Things you found/i).click();
  await expect(phone.getText('Green backpack')).toBeVisible();
  await captureScreen(phone.page, 'finder/threads');

  await phone.restartApp(`${server.url}/t/ZZZZZZZZZZZZ`);
  await expect(phone.getText('This tag isn’t in use')).toBeVisible();
  await captureScreen(phone.page, 'finder/unknown-tag');
});

test('app: preview of the public page', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro, initialUrl: seed.items.backpack.tagUrl });

  await phone.getButton(/public page/i).click();

  await expect(phone.getText('This is what a finder sees')).toBeVisible();
  await captureScreen(phone.page, 'finder/preview');
});
