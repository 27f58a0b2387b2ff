import { createUntaggedItemFixture } from '@tapsake/dev/testing/itemFixtures';

import { expect, test } from '../support/fixtures.ts';
import type { Phone } from '../support/Phone.ts';
import { captureScreen } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';

async function captureWithText(phone: Phone, text: string | RegExp, name: string) {
  await expect(phone.getText(text).first()).toBeInViewport();
  await captureScreen(phone.page, `tags/${name}`);
}

test('scan sheet', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getButton('Scan').click();
  await captureWithText(phone, 'Ready to scan', 'sheet-waiting');
  await phone.tapTag({ chip: 'ultralight' });
  await captureWithText(phone, 'Unsupported tag', 'sheet-unsupported');
  await phone.getButton('Scan another tag').click();
  await phone.tapTag({ uid: seed.items.wallet.tagUid });
  await captureWithText(phone, 'Tag already in use', 'sheet-in-use');
  await phone.getButton('Scan another tag').click();
  await phone.tapTag({ text: 'Pantry' });
  await captureWithText(phone, 'Erase this tag?', 'sheet-overwrite');
});

test('scan sheet without NFC', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro, settings: { nfc: 'disabled' } });
  await phone.getButton('Scan').click();
  await captureWithText(phone, 'NFC is turned off', 'sheet-nfc-off');
  await phone.getButton('Cancel').click();
  await phone.updateSettings({ nfc: 'unsupported' });
  await phone.getButton('Scan').click();
  await captureWithText(phone, 'This phone has no NFC', 'sheet-no-nfc');
});

test('Link Tag', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.business });
  await phone.getButton(/^(Scan|Link your first tag)$/).click();
  const uid = await phone.tapTag({ chip: 'ntag215', removeAfterWriteCount: 3 });
  await phone.page.getByLabel('Name', { exact: true }).fill('Biscuit');
  await phone.page.getByLabel('Public note (optional)').fill('Friendly, but shy around traffic.');
  await expect(phone.page.getByTestId('scan-sheet')).toBeHidden();
  await captureWithText(phone, 'Link Tag', 'link-form');
  await phone.getButton('Save').click();
  await phone.tapTag({ uid });
  await captureWithText(phone, 'Moved too soon', 'sheet-interrupted');
});

test('repair', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getButton('Scan').click();
  const uid = await phone.tapTag({ uid: seed.items.keys.tagUid, text: 'Pantry' });
  await captureWithText(phone, 'This tag needs a repair', 'sheet-repair');
  await disableAutoDismissal(phone.page);
  await phone.getButton('Repair tag').click();
  await phone.tapTag({ uid });
  await captureWithText(phone, 'Tag repaired', 'sheet-done');
});

test('scan history and tag section', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('Green backpack').click();
  await captureWithText(phone, 'Finder shared a location', 'item-history');
  await phone.getButton(/^Replace tag/).scrollIntoViewIfNeeded();
  await captureWithText(phone, 'Replace tag', 'item-tag');
  await phone.getButton('See all, Scan history').click();
  await captureWithText(phone, /^Finders stay anonymous/, 'history');
  await phone.getButton('Open map of scan locations').click();
  await captureWithText(phone, 'Open in Maps', 'map');
});

test('QR labels', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro, initialUrl: seed.items.keys.tagUrl });
  await phone.getButton('Print QR label').click();
  await captureWithText(phone, 'Film camera', 'labels');
  await phone.getButton('Select all').click();
  await phone.getButton(/^Create \d+ labels/).click();
  await expect(phone.page.getByTestId('pdf-view').getByRole('img')).toBeVisible();
  await captureScreen(phone.page, 'tags/labels-pdf');
});

test('batch linking', async ({ server, seed, openPhone }) => {
  const names = ['Angle grinder', 'Cable reel', 'Cable reel', 'Dust extractor', 'Heat gun'];
  for (const [index, name] of names.entries()) {
    await createUntaggedItemFixture(server, {
      org: seed.org,
      name,
      category: 'Tool',
      assetNumber: `T-${1001 + index}`,
    });
  }
  const phone = await openPhone({ user: seed.users.business });
  await phone.openTab('Organization');
  await phone.getButton(/Tag items/).click();
  await captureWithText(phone, 'Next to tag', 'batch');
  await phone.getButton('Start tagging').click();
  await phone.tapTag();
  await captureWithText(phone, /is tagged$/, 'batch-scanning');
});
