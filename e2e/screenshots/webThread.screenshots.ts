import { getDateFromToday } from '@tapsake/dev/seed/seedHelpers';
import { postAttachment, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { lendItem, openBorrowerLink } from '@tapsake/dev/testing/loanFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import {
  getWebButton,
  LOCATED_BROWSER,
  openWebThread,
  PDF_FILE,
  sendWebMessage,
  startWebThread,
} from '../support/finderPages.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './captureScreen.ts';
import { holdRequests } from './holdRequests.ts';
import { LONG_ITEM_NAME, LONG_USER_NAME } from './longNames.ts';

test('messages and attachments', async ({ seed, openBrowser }) => {
  const owner = seed.users.pro;
  const page = await openBrowser(seed.items.backpack.tagUrl, LOCATED_BROWSER);
  const threadId = await startWebThread(page, { hasPin: true });
  await captureScreen(page, 'web-thread/first-message');

  await owner.client.put(`/api/threads/${threadId}/read`, { sequence: 1 });
  await postMessage(owner, threadId, 'Thank you! Here’s the receipt to show it’s mine.');
  await postAttachment(owner, threadId, { content: PDF_FIXTURE, fileName: 'Receipt.pdf' });
  const photoUrl = await page
    .locator('img.thumbnail')
    .evaluate((image: HTMLImageElement) => image.src);
  const buffer = await (await page.request.get(photoUrl)).body();
  await page.locator('#file').setInputFiles({ name: 'Bag.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('link', { name: 'Bag.jpg' })).toBeVisible();
  await captureScreen(page, 'web-thread/messages');

  await page.getByRole('link', { name: 'Bag.jpg' }).click();
  await captureScreen(page, 'web-thread/photo');
  await getWebButton(page, 'Close').click();

  await page.getByLabel('Attach').click();
  await captureScreen(page, 'web-thread/attach-menu');

  await page.getByRole('switch').click();
  await expect(page.getByText('Location added')).toBeVisible();
  await captureScreen(page, 'web-thread/location-added');
});

test('failures', async ({ server, openBrowser }) => {
  const { owner, item, page, threadId } = await openWebThread(server, openBrowser);
  const failUpload = await holdRequests(page, 'POST', '**/attachments');
  await page.locator('#file').setInputFiles(PDF_FILE);
  await captureScreen(page, 'web-thread/uploading');

  await failUpload();
  await page.context().setOffline(true);
  await expect(getWebButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'web-thread/offline');

  await getWebButton(page, 'Delete').click();
  await page.context().setOffline(false);
  await owner.client.put(`/api/threads/${threadId}/block`);
  await sendWebMessage(page, 'Are you still coming?');
  await expect(getWebButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'web-thread/blocked');

  await getWebButton(page, 'Delete').click();
  await owner.client.delete(`/api/items/${item.id}`);
  await expect(page.getByText('This conversation is closed.')).toBeVisible();
  await captureScreen(page, 'web-thread/closed');
});

test('without JavaScript', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);
  await page.route('**/assets/*.js', (route) => route.abort());
  await page.reload();
  await page.getByLabel('Attach').click();
  await captureScreen(page, 'web-thread/no-script-attach-menu');

  await page.getByLabel('Photo or PDF').setInputFiles({ ...PDF_FILE, buffer: Buffer.from('Text') });
  await getWebButton(page, 'Send file').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-thread/no-script-file-error');
});

test('report', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);
  await page.getByLabel('More actions').click();
  await captureScreen(page, 'web-thread/menu');

  await page.getByRole('link', { name: 'Report' }).click();
  await expect(getWebButton(page, 'Send report')).toBeVisible();
  await captureScreen(page, 'web-thread/report');

  await page.getByRole('textbox').fill(' ');
  await getWebButton(page, 'Send report').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-thread/report-field-error');

  await page.getByRole('textbox').fill('They asked for my bank details');
  await getWebButton(page, 'Send report').click();
  await expect(page.getByRole('heading')).toHaveText('Report sent');
  await captureScreen(page, 'web-thread/report-sent');
});

test('borrower', async ({ seed, server, openBrowser }) => {
  const loan = await lendItem(seed.users.pro, seed.items.keys, { dueAt: getDateFromToday(7) });
  const { url } = await openBorrowerLink(server, seed.users.pro, loan);
  const page = await openBrowser(url);
  await captureScreen(page, 'web-thread/borrower');

  await getWebButton(page, 'Return').click();
  await expect(page.getByText('Thanks for returning it')).toBeVisible();
  await captureScreen(page, 'web-thread/borrower-returned');
});

test('overdue borrower with long names', async ({ server, openBrowser }) => {
  const lender = await createUserFixture(server, { displayName: LONG_USER_NAME });
  const item = await createItemFixture(server, { owner: lender, name: LONG_ITEM_NAME });
  const loan = await lendItem(lender, item, { dueAt: getDateFromToday(-12) });
  const { url, threadPath } = await openBorrowerLink(server, lender, loan);
  const threadId = threadPath.replace('/borrowed/', '');
  await postMessage(lender, threadId, 'Could you bring it back before Saturday’s concert?');
  await postAttachment(lender, threadId, {
    content: PDF_FIXTURE,
    fileName: `${LONG_ITEM_NAME}.pdf`,
  });

  await captureScreen(await openBrowser(url), 'web-thread/borrower-overdue');
});

test('upload progress', async ({ server, openBrowser }) => {
  const { page } = await openWebThread(server, openBrowser);
  // An intercepted request reports no progress.
  await page.evaluate(() => {
    XMLHttpRequest.prototype.send = function reportProgress(this: XMLHttpRequest) {
      this.upload.dispatchEvent(new ProgressEvent('progress', { loaded: 3, total: 5 }));
    };
  });
  await page.locator('#file').setInputFiles(PDF_FILE);
  await captureScreen(page, 'web-thread/upload-progress');
});
