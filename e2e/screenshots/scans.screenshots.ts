import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { test } from '../support/fixtures.ts';
import { scanItem, waitForCachedItem } from '../support/offlineSteps.ts';
import { captureWithText } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';
import { LONG_ITEM_NAME } from './longNames.ts';

test('scan sheet', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getButton('Scan').click();
  await captureWithText(phone, 'Ready to scan', 'scans/waiting');

  await phone.tapTag({ chip: 'ultralight' });
  await captureWithText(phone, 'Unsupported tag', 'scans/unsupported');

  await phone.getButton('Scan another tag').click();
  await phone.tapTag({ isReadOnly: true });
  await captureWithText(phone, 'This tag is locked', 'scans/locked');

  await phone.getButton('Scan another tag').click();
  await phone.tapTag({ uid: seed.items.wallet.tagUid });
  await captureWithText(phone, 'Tag already in use', 'scans/in-use');

  await phone.getButton('Scan another tag').click();
  await phone.tapTag({ text: 'Pantry' });
  await captureWithText(phone, 'Erase this tag?', 'scans/overwrite');
});

test('NFC off', async ({ openPhone }) => {
  const phone = await openPhone({ settings: { nfc: 'disabled' } });
  await phone.getButton(/^Found something/).click();
  await captureWithText(phone, 'NFC is turned off', 'scans/nfc-off');
});

test('no NFC', async ({ openPhone }) => {
  const phone = await openPhone({ settings: { nfc: 'unsupported' } });
  await phone.getButton(/^Found something/).click();
  await captureWithText(phone, 'This phone has no NFC', 'scans/no-nfc');
});

test('unlinked tag without an account', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getButton(/^Found something/).click();
  await phone.tapTag();
  await captureWithText(phone, 'This tag isn’t linked', 'scans/unlinked');
});

test('repair', async ({ server, openPhone }) => {
  const owner = await createUserFixture(server);
  const item = await createItemFixture(server, { owner, name: LONG_ITEM_NAME });
  const phone = await openPhone({ user: owner });
  await phone.getButton('Scan').click();
  await phone.tapTag({ uid: item.tagUid, text: 'Pantry' });
  await captureWithText(phone, 'This tag needs a repair', 'scans/repair-long-name');
});

test('scan history', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('Green backpack').click();
  await phone.getButton('See all, Scan history').click();
  await captureWithText(phone, /^Finders stay anonymous/, 'scans/history');

  await phone.getButton('Open map of scan locations').click();
  await captureWithText(phone, 'Open in Maps', 'scans/map');
});

test('tag replacement', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.pro, initialUrl: items.keys.tagUrl });
  await phone.getButton(/^Replace tag/).click();
  await captureWithText(phone, 'Scan the new tag', 'scans/replace');

  const uid = await phone.tapTag();
  await phone.getText('Tap the tag again').waitFor();
  await phone.tapTag();
  await captureWithText(phone, 'That’s a different tag', 'scans/different-tag');

  await disableAutoDismissal(phone.page);
  await phone.getButton('Try again').click();
  await phone.tapTag({ uid });
  await captureWithText(phone, 'Tag replaced', 'scans/replaced');
});

test('scan queued offline', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.free });
  await waitForCachedItem(phone, items.wallet);
  await phone.updateSettings({ network: 'offline' });
  await scanItem(phone, items.backpack);
  await captureWithText(phone, /^Your scan is saved/, 'scans/queued-offline');
});

for (const [code, expectedText] of [
  ['timeout', 'No tag found'],
  ['failed', 'Couldn’t start scanning'],
] as const) {
  test(`reader error ${code}`, async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.getButton(/^Found something/).click();
    await phone.page.waitForFunction(() => window.phoneControls.hasOpenNfcSession());
    await phone.page.evaluate((value) => window.phoneControls.endNfcSession(value), code);
    await captureWithText(phone, expectedText, `scans/reader-${code}`);
  });
}

test('write in progress', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.pro, initialUrl: items.keys.tagUrl });
  await phone.getButton(/^Repair tag/).click();
  await captureWithText(phone, 'Ready to repair', 'scans/repair-waiting');

  await phone.page.evaluate(
    (uid) => window.phoneControls.tapStallingTag({ uid }),
    items.keys.tagUid,
  );
  await captureWithText(phone, 'Writing to the tag', 'scans/writing');
});
