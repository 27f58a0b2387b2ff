import { MAX_IMAGE_BYTES } from '@tapsake/data/limits';
import { createUntaggedItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureMenu, captureScreen, captureWithText } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';
import { LONG_ITEM_NAME } from './longNames.ts';
import { pressControls } from './screenPaths.ts';

test('personal items', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await expect(phone.getButton('Accept')).toBeVisible();
  await captureWithText(phone, 'Green backpack', 'items/list');

  await captureMenu(phone, () => phone.getButton('Status').click(), 'items/status-menu');

  await phone.getButton('Status').click();
  await phone.getButton('Lost').click();
  await phone.page.getByRole('searchbox').fill('umbrella');
  await captureWithText(phone, 'Clear filters', 'items/no-results');
});

test('organization items as a Member', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.member });
  await captureWithText(phone, 'Cordless drill', 'items/list-org');

  await phone.getText('Air compressor').click();
  await captureWithText(phone, 'Mark lost', 'items/detail-member');
});

test('filtered list', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.business });
  await phone.openTab('Organization');
  await phone.getButton(/^\d+ Checked out/).click();
  await captureWithText(phone, 'Cordless drill', 'items/filtered-list');
});

test('item detail', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('Green backpack').click();
  await captureWithText(phone, 'Finder shared a location', 'items/detail-lost');

  await phone.getButton('Delete item').scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'items/detail-bottom');
});

test('item edit', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('Green backpack').click();
  await phone.getButton('Edit').click();
  await fillFields(phone, { Name: '' });
  await phone.getButton('Save').click();
  await captureWithText(phone, 'Enter a name.', 'items/edit-invalid');

  await fillFields(phone, { Name: 'Green daypack' });
  await phone.getButton(/^Category/).click();
  await captureWithText(phone, 'Luggage', 'items/edit-categories');

  await phone.getButton('Cancel').click();
  await captureWithText(phone, 'Discard changes?', 'items/edit-discard');
});

test('no items', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const phone = await openPhone({ user: org.owner });
  await captureWithText(phone, 'No items yet', 'items/empty');

  await phone.getButton('Personal').click();
  await phone.getButton(org.name).click();
  await captureWithText(phone, 'Import a spreadsheet', 'items/empty-org');
});

test('long name without a photo or a tag', async ({ server, openPhone }) => {
  const owner = await createUserFixture(server);
  await createUntaggedItemFixture(server, { owner, name: LONG_ITEM_NAME, category: 'Instrument' });
  const phone = await openPhone({ user: owner });
  await captureWithText(phone, LONG_ITEM_NAME, 'items/list-long-name');

  await phone.getText(LONG_ITEM_NAME).click();
  await captureWithText(phone, 'No loans yet', 'items/detail-long-name');
});

test('photo over the size limit', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await pressControls(phone, ['Biscuit', 'Edit$', 'Change photo']);
  await disableAutoDismissal(phone.page);
  await phone.pickFile(phone.getButton('Choose from library'), {
    name: 'Panorama.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.alloc(MAX_IMAGE_BYTES + 1),
  });
  await captureWithText(phone, /^This file is over/, 'items/edit-photo-too-large');
});
