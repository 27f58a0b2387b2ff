import path from 'node:path';

import sharp from 'sharp';

import { createUntaggedItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';
import { holdRequests } from './holdRequests.ts';
import { LONG_ITEM_NAME } from './longNames.ts';
import { pressControls } from './screenPaths.ts';

const DOG_PICTURE_PATH = path.join(import.meta.dirname, '../../dev/seed/pictures/dog.svg');

test('Link Tag', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server) });
  await phone.getButton('Link your first tag').click();
  const uid = await phone.tapTag({ chip: 'ntag215', removeAfterWriteCount: 3 });
  await phone.getButton('Add photo').click();
  await phone.pickFile(phone.getButton('Choose from library'), {
    name: 'dog.png',
    mimeType: 'image/png',
    buffer: await sharp(DOG_PICTURE_PATH, { density: 216 }).png().toBuffer(),
  });
  await fillFields(phone, {
    Name: 'Biscuit',
    'Public note (optional)':
      'Friendly, but shy around traffic. Please keep him with you and message me.',
  });
  await phone.getButton(/^Category/).click();
  await phone.getText('Pet').click();
  await captureScreen(phone.page, 'tags/link-form');

  await phone.getButton('Save').click();
  await captureWithText(phone, 'Tap the tag again', 'tags/link-second-tap');

  await phone.tapTag({ uid });
  await captureWithText(phone, 'Moved too soon', 'tags/link-interrupted');

  const failRequests = await holdRequests(phone.page, 'POST', '**/api/items');
  await phone.getButton('Try again').click();
  await phone.tapTag({ uid });
  await captureWithText(phone, 'Saving', 'tags/link-pending');

  await failRequests();
  await captureWithText(phone, 'No connection', 'tags/link-failed');

  await disableAutoDismissal(phone.page);
  await phone.getButton('Try again').click();
  await captureWithText(phone, 'Tag linked', 'tags/link-done');
});

test('Link Tag from the URL of a new tag', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const phone = await openPhone({ user: org.owner, initialUrl: `${server.url}/setup` });
  await captureWithText(phone, 'Belongs to', 'tags/link-form-empty');

  await phone.getButton(/^Belongs to/).click();
  await phone.getButton(org.name).click();
  await phone.getButton('Save').click();
  await captureWithText(phone, 'No site', 'tags/link-form-org-invalid');
});

test('QR labels', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro, initialUrl: seed.items.keys.tagUrl });
  await phone.getButton('Print QR label').click();
  await captureWithText(phone, 'Film camera', 'tags/labels');

  await phone.getButton('Select all').click();
  await phone.page.getByRole('searchbox').fill('umbrella');
  await captureWithText(phone, 'No results', 'tags/labels-no-results');

  await phone.getButton(/^Create \d+ labels/).click();
  await expect(phone.page.getByTestId('pdf-view').getByRole('img')).toBeVisible();
  await captureScreen(phone.page, 'tags/labels-pdf');
});

test('batch linking', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const names = ['Angle grinder', LONG_ITEM_NAME, 'Heat gun'];
  for (const [index, name] of names.entries()) {
    await createUntaggedItemFixture(server, {
      org,
      name,
      category: 'Tool',
      assetNumber: `T-${1001 + index}`,
    });
  }
  const phone = await openPhone({ user: org.owner, settings: { nfc: 'disabled' } });
  await phone.openTab('Organization');
  await phone.getButton(/Tag items/).click();
  await captureWithText(phone, 'Next to tag', 'tags/batch');

  await phone.getButton('Start tagging').click();
  await captureWithText(phone, 'Open Settings', 'tags/batch-nfc-off');

  await phone.updateSettings({ nfc: 'available' });
  await phone.getButton('Start tagging').click();
  await phone.tapTag();
  await captureWithText(phone, '1 of 3 tagged', 'tags/batch-scanning');

  await phone.tapTag({ chip: 'ultralight' });
  await captureWithText(phone, 'Unsupported tag', 'tags/batch-rejected');

  await phone.tapTag();
  await phone.tapTag();
  await captureWithText(phone, '3 of 3 tagged', 'tags/batch-done');
});

test('QR labels without tagged items', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: (await createOrgFixture(server)).owner });
  await pressControls(phone, ['Organization', 'Print']);
  await captureWithText(phone, 'No tagged items here', 'tags/labels-empty');
});

test('batch linking of a tag with content', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  await createUntaggedItemFixture(server, { org, name: 'Heat gun', category: 'Tool' });
  const phone = await openPhone({ user: org.owner });
  await pressControls(phone, ['Organization', 'Tag items', 'Start tagging']);
  await phone.tapTag({ text: 'Pantry' });
  await captureWithText(phone, 'Erase this tag?', 'tags/batch-overwrite');
});
