import { createCheckoutFixture, createCrewFixture } from '@tapsake/dev/testing/checkoutFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture } from '@tapsake/dev/testing/orgFixtures';

import { expect, test } from '../support/fixtures.ts';
import { scanItem, waitForCachedItem } from '../support/offlineSteps.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';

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
});

test('checkout sheet with long names and a lost item', async ({ server, openPhone }) => {
  const { org, ben } = await createCrewFixture(server);
  const name = 'Self-levelling rotary laser with receiver, tripod, staff and hard carrying case';
  const laser = await createItemFixture(server, { org, name, category: 'Equipment' });
  const displayName = 'Maximiliana Featherstonehaugh-Okonkwo';
  await createCheckoutFixture(await createMemberFixture(server, org, { displayName }), laser);
  const phone = await openPhone({ user: ben, initialUrl: laser.tagUrl });
  await captureWithText(phone, 'Nothing changed', 'checkouts/sheet-long-names');

  await ben.client.put(`/api/items/${laser.id}/lost`);
  await phone.openLink(laser.tagUrl);
  await captureWithText(phone, 'Marked lost', 'checkouts/sheet-lost');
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
