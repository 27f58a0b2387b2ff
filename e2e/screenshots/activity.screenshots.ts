import { createCrewFixture } from '@tapsake/dev/testing/checkoutFixtures';

import { test } from '../support/fixtures.ts';
import { captureWithText } from './captureScreen.ts';
import { createLongNameFixture } from './createLongNameFixture.ts';

test('activity', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin });
  await phone.openTab('Organization');
  await phone.getButton('Activity').click();
  await captureWithText(phone, /checked out Cordless drill/, 'activity/log');

  await phone.getButton('All items').click();
  await captureWithText(phone, 'Air compressor', 'activity/item-picker');

  await phone.page.getByRole('searchbox').fill('Xylophone');
  await captureWithText(phone, 'No results', 'activity/item-picker-no-results');
});

test('filters with long names', async ({ server, openPhone }) => {
  const { owner, item } = await createLongNameFixture(server);
  const phone = await openPhone({ user: owner, initialUrl: item.tagUrl });
  await phone.getButton('Details').click();
  await phone.getButton(/^Activity/).click();
  await captureWithText(phone, /checked out Self-levelling/, 'activity/log-long-names');

  await phone.getButton('Everyone').click();
  await phone.getButton('Olivia Owner').click();
  await captureWithText(phone, 'No results', 'activity/log-no-results');
});

test('a Member without activity', async ({ server, openPhone }) => {
  const { ben } = await createCrewFixture(server);
  const phone = await openPhone({ user: ben });
  await phone.openTab('Organization');
  await phone.getButton('Activity').click();
  await captureWithText(phone, 'No activity yet', 'activity/log-empty');
});
