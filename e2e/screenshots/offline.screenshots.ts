import { createCheckoutFixture } from '@tapsake/dev/testing/checkoutFixtures';

import { test } from '../support/fixtures.ts';
import { scanItem, waitForCachedItem } from '../support/offlineSteps.ts';
import { captureWithText } from './captureScreen.ts';

test('offline queue', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.member });
  await waitForCachedItem(phone, items.compressor);
  await phone.updateSettings({ network: 'offline' });
  await scanItem(phone, items.compressor);
  await captureWithText(phone, 'Checked out to you', 'offline/sheet-offline');
  await phone.getButton('Done').click();
  await scanItem(phone, items.generator);
  await phone.getButton('Undo').click();
  await phone.getButton('Done').click();
  await captureWithText(phone, 'Offline', 'offline/banner');

  await phone.getButton(/changes waiting/).click();
  await captureWithText(phone, 'Offline Changes', 'offline/queue-waiting');

  await createCheckoutFixture(users.admin, items.compressor);
  await createCheckoutFixture(users.admin, items.generator);
  await phone.updateSettings({ network: 'online' });
  await phone.getText(/^Checkout of .* not accepted/).click();
  await captureWithText(phone, '3 changes not accepted', 'offline/queue-rejected');

  await phone.getButton('Dismiss all').click();
  await captureWithText(phone, 'Nothing is waiting', 'offline/queue-empty');
});
