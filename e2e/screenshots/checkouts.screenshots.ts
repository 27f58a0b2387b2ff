import { createCheckoutFixture, createCrewFixture } from '@tapsake/dev/testing/checkoutFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture } from '@tapsake/dev/testing/orgFixtures';

import { expect, test } from '../support/fixtures.ts';
import { scanItem, waitForCachedItem } from '../support/offlineSteps.ts';
import type { Phone } from '../support/Phone.ts';
import { captureScreen } from './captureScreen.ts';

async function captureWithText(phone: Phone, text: string | RegExp, name: string) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone.page, `checkouts/${name}`);
}

test('checkout sheet', async ({ seed: { users, items }, openPhone }) => {
  const adminPhone = await openPhone({ user: users.admin });
  await scanItem(adminPhone, items.drill);
  await captureWithText(adminPhone, 'Nothing changed', 'sheet-held');

  const memberPhone = await openPhone({ user: users.member });
  await scanItem(memberPhone, items.drill);
  await captureWithText(memberPhone, 'Returned', 'sheet-returned');

  await adminPhone.openLink(items.drill.tagUrl);
  await captureWithText(adminPhone, 'Available', 'sheet-url');
  await adminPhone.getButton('Check out').click();
  await captureWithText(adminPhone, 'Checked out to you', 'sheet-checked-out');
});

test('checkout sheet with long names and a lost item', async ({ server, openPhone }) => {
  const { org, ben } = await createCrewFixture(server);
  const name = 'Self-levelling rotary laser with receiver, tripod, staff and hard carrying case';
  const laser = await createItemFixture(server, { org, name, category: 'Equipment' });
  const displayName = 'Maximiliana Featherstonehaugh-Okonkwo';
  await createCheckoutFixture(await createMemberFixture(server, org, { displayName }), laser);
  const phone = await openPhone({ user: ben, initialUrl: laser.tagUrl });
  await captureWithText(phone, 'Nothing changed', 'sheet-long-names');

  await ben.client.put(`/api/items/${laser.id}/lost`);
  await phone.openLink(laser.tagUrl);
  await captureWithText(phone, 'Marked lost', 'sheet-lost');
});

test('item detail, reassignment and history', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.admin, initialUrl: items.drill.tagUrl });
  await phone.getButton('Details').click();
  await captureWithText(phone, 'Reassign', 'detail-held');

  await phone.getButton('Reassign').click();
  await phone.page.getByRole('radio').first().click();
  await captureScreen(phone.page, 'checkouts/reassign');

  await phone.getButton('Save').click();
  await phone.getButton('See all, Checkout history').click();
  await expect(phone.getText('Reassigned')).toBeHidden();
  await captureWithText(phone, 'Checkout History', 'history');
});

test('who has what', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin });
  await phone.openTab('Organization');
  await phone.getButton(/^Who has what/).click();
  await captureWithText(phone, 'Cordless drill', 'holders');
});

test('offline queue', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.member });
  await waitForCachedItem(phone, items.compressor);
  await phone.updateSettings({ network: 'offline' });
  await scanItem(phone, items.compressor);
  await captureWithText(phone, 'Checked out to you', 'sheet-offline');
  await phone.getButton('Done').click();
  await scanItem(phone, items.generator);
  await phone.getButton('Undo').click();
  await phone.getButton('Done').click();
  await captureWithText(phone, 'Offline', 'banner');

  await phone.getButton(/changes waiting/).click();
  await captureWithText(phone, 'Offline Changes', 'queue-waiting');

  await createCheckoutFixture(users.admin, items.compressor);
  await phone.updateSettings({ network: 'online' });
  await phone.getText(/^Checkout of .* not accepted/).click();
  await captureWithText(phone, '1 change not accepted', 'queue-rejected');

  await phone.getButton(/^Dismiss/).click();
  await captureWithText(phone, 'Nothing is waiting', 'queue-empty');
});
