import {
  createFoundThreadFixture,
  postAttachment,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { createImageFixture } from '@tapsake/dev/testing/fileFixtures';

import { openThread } from '../support/chatSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureWithText } from './captureScreen.ts';
import { holdRequests } from './holdRequests.ts';
import { LONG_ITEM_NAME } from './longNames.ts';
import { pressControls } from './screenPaths.ts';

test('photo viewer', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await openThread(phone, seed.items.backpack.name);
  await phone.getButton('Open photo').click();

  await captureWithText(phone, 'Share', 'files/photo');
});

test('photo that fails to load', async ({ server, openPhone }) => {
  const { owner, item, threadId } = await createFoundThreadFixture(server);
  await postAttachment(owner, threadId, {
    content: await createImageFixture(),
    fileName: 'Bag.jpg',
  });
  const phone = await openPhone({ user: owner });
  const failDownloads = await holdRequests(phone.page, 'GET', '**/attachments/**');
  await openThread(phone, item.name);
  await phone.getButton('Open photo').click();
  await expect(phone.getButton('Share')).toBeVisible();
  await failDownloads();
  await captureWithText(phone, 'Couldn’t load this photo', 'files/photo-error');

  await phone.getButton('Done').click();
  await captureWithText(phone, 'Load photo', 'files/photo-bubble-error');
});

test('PDF viewer', async ({ server, page, openPhone }) => {
  const { owner, item, threadId } = await createFoundThreadFixture(server);
  await page.setContent('<h1>Receipt</h1><p>1 green backpack, paid by card</p>');
  await postAttachment(owner, threadId, { content: await page.pdf(), fileName: 'Receipt.pdf' });
  await postAttachment(owner, threadId, {
    content: Buffer.from('%PDF-1.4 damaged'),
    fileName: `${LONG_ITEM_NAME}.pdf`,
  });
  const phone = await openPhone({ user: owner });
  await openThread(phone, item.name);
  await phone.getText('Receipt.pdf').click();
  await captureWithText(phone, 'Share', 'files/pdf');

  await phone.getButton('Done').click();
  await phone.getText(`${LONG_ITEM_NAME}.pdf`).click();
  await captureWithText(phone, 'Can’t show this PDF', 'files/pdf-error');
});

const EXPECTED_TEXTS_BY_CAMERA_SETTING = [
  ['granted', 'Take photo'],
  ['denied', 'Camera access is off'],
  ['unavailable', 'No camera available'],
] as const;

for (const [camera, expectedText] of EXPECTED_TEXTS_BY_CAMERA_SETTING) {
  test(`camera ${camera}`, async ({ server, openPhone }) => {
    const { owner, item, threadId } = await createFoundThreadFixture(server);
    await postMessage(owner, threadId);
    const phone = await openPhone({ user: owner, settings: { camera } });
    await openThread(phone, item.name);
    await phone.getButton('Attach').click();
    await phone.getButton('Take photo').click();
    await expect(phone.getButton('Choose PDF')).toBeHidden();

    await captureWithText(phone, expectedText, `files/camera-${camera}`);
  });
}

test('failed capture', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await pressControls(phone, ['Biscuit', 'Edit$', 'Change photo', 'Take photo']);
  await phone.page.getByAltText('Viewfinder').waitFor();
  // The preview's camera encodes its photo with this method.
  await phone.page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => Promise.reject(new Error('Encoding failed'));
  });
  await phone.getButton('Take photo').click();
  await captureWithText(phone, /^The photo wasn’t taken/, 'files/camera-failed');
});
