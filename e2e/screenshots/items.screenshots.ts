import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './captureScreen.ts';

test('personal items', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await expect(phone.getText('Green backpack')).toBeVisible();
  await captureScreen(phone.page, 'items/list');

  await phone.getButton('Status').click();
  await captureScreen(phone.page, 'items/status-menu');
  await phone.getButton('Any status').click();

  await phone.page.getByRole('searchbox').fill('umbrella');
  await expect(phone.getText('No results')).toBeVisible();
  await captureScreen(phone.page, 'items/no-results');
});

test('item detail and edit', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('Green backpack').click();
  await expect(phone.getButton('Mark found')).toBeVisible();
  await captureScreen(phone.page, 'items/detail-lost');

  await phone.getButton('Delete item').scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'items/detail-bottom');

  await phone.getButton('Edit').click();
  await phone.page.getByLabel('Name', { exact: true }).fill('');
  await phone.getButton('Save').click();
  await captureScreen(phone.page, 'items/edit-error');

  await phone.getButton(/^Category/).click();
  await captureScreen(phone.page, 'items/edit-categories');

  await phone.getButton('Cancel').click();
  await expect(phone.getText('Discard changes?')).toBeVisible();
  await captureScreen(phone.page, 'items/edit-discard');
});

test('no items', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server) });
  await expect(phone.getText('No items yet')).toBeVisible();
  await captureScreen(phone.page, 'items/empty');
});

test('long name without a photo', async ({ server, openPhone }) => {
  const owner = await createUserFixture(server);
  const name = 'Grandfather’s hand-built twelve-string acoustic guitar with the hard travel case';
  await createItemFixture(server, { owner, name, category: 'Instrument' });
  const phone = await openPhone({ user: owner });
  await expect(phone.getText(name)).toBeVisible();
  await captureScreen(phone.page, 'items/list-long-name');

  await phone.getText(name).click();
  await expect(phone.getButton('Mark lost')).toBeVisible();
  await captureScreen(phone.page, 'items/detail-long-name');
});

test('loading and error', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server) });
  const responseGate = Promise.withResolvers<undefined>();
  await phone.page.route('**/api/items', async (route) => {
    await responseGate.promise;
    await route.fulfill({ status: 500 });
  });
  await phone.restartApp();
  await expect(phone.page.getByLabel('Loading')).toBeVisible();
  await captureScreen(phone.page, 'items/loading');

  responseGate.resolve(undefined);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone.page, 'items/error');
});
