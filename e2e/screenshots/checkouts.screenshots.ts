import type { Route } from '@playwright/test';

import { ERROR_DEFINITIONS } from '@tapsake/data/errors';
import { getDateFromToday } from '@tapsake/dev/seed/seedHelpers';
import { createCrewFixture } from '@tapsake/dev/testing/checkoutFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { lendItem } from '@tapsake/dev/testing/loanFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';

import { expect, test } from '../support/fixtures.ts';
import { scanItem, waitForCachedItem } from '../support/offlineSteps.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';
import { createLongNameFixture } from './createLongNameFixture.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';
import { pressControls } from './screenPaths.ts';

test('checkout sheet', async ({ seed: { users, items }, openPhone }) => {
  const adminPhone = await openPhone({ user: users.admin });
  await scanItem(adminPhone, items.drill);
  await captureWithText(adminPhone, 'Nothing changed', 'checkouts/sheet-held');

  const memberPhone = await openPhone({ user: users.member });
  await scanItem(memberPhone, items.drill);
  await captureWithText(memberPhone, 'Returned', 'checkouts/sheet-returned');

  await adminPhone.openLink(items.drill.tagUrl);
  await captureWithText(adminPhone, 'Available', 'checkouts/sheet-url');
  await adminPhone.getButton('Check out').click();
  await captureWithText(adminPhone, 'Checked out to you', 'checkouts/sheet-checked-out');

  await adminPhone.getButton('Undo').click();
  await captureWithText(adminPhone, 'Checkout undone', 'checkouts/sheet-undone');
});

test('checkout sheet without a change', async ({ server, openPhone }) => {
  const { org, ben, drill } = await createCrewFixture(server);
  const saw = await createItemFixture(server, { org, name: 'Mitre saw', category: 'Tool' });
  const phone = await openPhone({ user: ben });
  await waitForCachedItem(phone, drill);
  await scanItem(phone, drill);
  await expect(phone.getText('Checked out to you')).toBeVisible();
  await phone.openLink(drill.tagUrl);
  await captureWithText(phone, 'Nothing changed', 'checkouts/sheet-repeated');

  await disableAutoDismissal(phone.page);
  await phone.openLink(saw.tagUrl);
  const checkoutRoute = Promise.withResolvers<Route>();
  await phone.page.route('**/checkouts', checkoutRoute.resolve);
  await phone.getButton('Check out').click();
  await captureWithText(phone, 'One moment…', 'checkouts/sheet-pending');

  const { status, message } = ERROR_DEFINITIONS.FORBIDDEN;
  const route = await checkoutRoute.promise;
  await route.fulfill({ status, json: { error: { code: 'FORBIDDEN', message } } });
  await captureWithText(phone, 'Couldn’t finish', 'checkouts/sheet-failed');

  await lendItem(org.owner, saw, { dueAt: getDateFromToday(3) });
  await phone.openLink(saw.tagUrl);
  await captureWithText(phone, 'Lent to Aunt Rosa', 'checkouts/sheet-lent');
});

test('long names and a lost item', async ({ server, openPhone }) => {
  const { owner, item } = await createLongNameFixture(server);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Organization');
  await phone.getButton(/^Who has what/).click();
  await captureWithText(phone, item.name, 'checkouts/holders-long-names');

  await phone.openLink(item.tagUrl);
  await captureWithText(phone, 'Nothing changed', 'checkouts/sheet-long-names');

  await owner.client.put(`/api/items/${item.id}/lost`);
  await phone.openLink(item.tagUrl);
  await captureWithText(phone, 'This item is lost', 'checkouts/sheet-lost');
});

test('an Owner without members', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const saw = await createItemFixture(server, { org, name: 'Mitre saw', category: 'Tool' });
  const phone = await openPhone({ user: org.owner, initialUrl: saw.tagUrl });
  await phone.getButton('Details').click();
  await captureWithText(phone, 'Available', 'checkouts/detail-available');

  await phone.getButton('Check out').click();
  await phone.getButton('Reassign').click();
  await expect(phone.getText('Checked out to you')).toBeHidden();
  await captureWithText(phone, 'No one else is here yet', 'checkouts/reassign-empty');
});

test('checkout sheet with large text, and of a deleted item', async ({
  seed: { users, items },
  openPhone,
}) => {
  const phone = await openPhone({ user: users.member, settings: { textSize: '200%' } });
  await scanItem(phone, items.drill);
  await captureWithText(phone, 'Returned', 'checkouts/sheet-large-text');

  const adminPhone = await openPhone({ user: users.admin });
  await waitForCachedItem(adminPhone, items.generator);
  await users.admin.client.delete(`/api/items/${items.generator.id}`);
  await scanItem(adminPhone, items.generator);
  await captureWithText(adminPhone, 'No longer available', 'checkouts/sheet-deleted');
});

test('item detail, reassignment and history', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.admin, initialUrl: items.drill.tagUrl });
  await phone.getButton('Details').click();
  await captureWithText(phone, 'Reassign', 'checkouts/detail-held');

  await phone.getButton('Reassign').click();
  await phone.page.getByRole('radio').first().click();
  await captureScreen(phone.page, 'checkouts/reassign');

  await phone.getButton('Save').click();
  await phone.getButton('See all, Checkout history').click();
  await expect(phone.getText('Reassigned')).toBeHidden();
  await captureWithText(phone, 'Checkout History', 'checkouts/history');
});

test('who has what', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin });
  await phone.openTab('Organization');
  await phone.getButton(/^Who has what/).click();
  await captureWithText(phone, 'Cordless drill', 'checkouts/holders');
});

test('who has what, empty', async ({ server, openPhone }) => {
  const { ben } = await createCrewFixture(server);
  const phone = await openPhone({ user: ben });
  await phone.openTab('Organization');
  await phone.getButton(/^Who has what/).click();
  await captureWithText(phone, 'Nothing is checked out', 'checkouts/holders-empty');
});

test('return for another member', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin });
  await pressControls(phone, ['Cordless drill', 'Return$']);
  await captureWithText(phone, 'Return it for Ben Okafor?', 'checkouts/return-confirmation');
});
