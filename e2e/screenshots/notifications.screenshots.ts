import { randomUUID } from 'node:crypto';

import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { enqueueNotification } from '@tapsake/server/features/notifications/enqueueNotification';

import { expect, test } from '../support/fixtures.ts';
import type { Phone } from '../support/Phone.ts';
import { captureWithText } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';

const LOST_ALERT = {
  category: 'lost',
  title: 'Green backpack was scanned',
  body: 'Someone scanned the tag of your lost item.',
  target: { type: 'item', itemId: randomUUID() },
} as const;

async function openSettings(phone: Phone) {
  await phone.openTab('More');
  await phone.getButton('Notifications').click();
}

for (const permission of ['granted', 'denied', 'undetermined'] as const) {
  test(`settings with the permission ${permission}`, async ({ server, openPhone }) => {
    const user = await createUserFixture(server, { email: `maya.${permission}@example.com` });
    await user.client.patch('/api/notification-preferences/lending', { email: false });
    const phone = await openPhone({ user, settings: { notifications: permission } });
    await openSettings(phone);

    await captureWithText(phone, 'Lost item alerts', `notifications/settings-${permission}`);
  });
}

test('banner', async ({ server, seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await expect(phone.getText('Green backpack')).toBeVisible();
  await disableAutoDismissal(phone.page);
  await enqueueNotification(server.pool, { ...LOST_ALERT, userId: seed.users.pro.id });

  await captureWithText(phone, LOST_ALERT.title, 'notifications/banner');
});
