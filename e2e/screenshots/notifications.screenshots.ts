import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { TestServer } from '@tapsake/dev/testing/startTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { enqueueEmail } from '@tapsake/server/features/notifications/enqueueEmail';
import { enqueueNotification } from '@tapsake/server/features/notifications/enqueueNotification';

import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';

const LOST_ALERT = {
  category: 'lost',
  title: 'Green backpack was scanned',
  body: 'Someone scanned the tag of your lost item.',
  target: { type: 'item', itemId: randomUUID() },
} as const;

const FINDER_MESSAGE = {
  category: 'chat',
  title: 'A finder wrote about Green backpack',
  body: 'Found at café.\nI left it with the barista.',
  pin: { lat: 51.50722, lng: -0.1275, accuracyM: 12 },
  target: { type: 'thread', threadId: randomUUID() },
} as const;

async function captureLatestEmail(server: TestServer, page: Page, address: string, name: string) {
  await server.waitForJobs();
  const html = server.smtp.listEmailsTo(address).at(-1)?.html;
  if (!html) throw new Error(`No HTML email was sent to address ${address}`);
  await page.setContent(html);
  await captureScreen(page, `emails/${name}`);
}

for (const permission of ['granted', 'denied', 'undetermined'] as const) {
  test(`settings with the permission ${permission}`, async ({ server, openPhone }) => {
    const user = await createUserFixture(server, { email: `maya.${permission}@example.com` });
    await user.client.patch('/api/notification-preferences/lending', { email: false });
    const phone = await openPhone({ user, settings: { notifications: permission } });
    await phone.openTab('More');
    await phone.getButton('Notifications').click();
    await expect(phone.getText('Lost item alerts')).toBeVisible();

    await captureScreen(phone.page, `notifications/settings-${permission}`);
  });
}

test('banner', async ({ server, seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await expect(phone.getText('Green backpack')).toBeVisible();
  await disableAutoDismissal(phone.page);
  await enqueueNotification(server.pool, { ...LOST_ALERT, userId: seed.users.pro.id });
  await expect(phone.getText(LOST_ALERT.title)).toBeVisible();

  await captureScreen(phone.page, 'notifications/banner');
});

test('emails to an unverified address', async ({ server, page }) => {
  const { id, email, client } = await createUserFixture(server, { isEmailVerified: false });

  await client.post('/api/account/verification-code');
  await captureLatestEmail(server, page, email, 'verification-code');

  await client.post('/api/password-reset-codes', { email });
  await captureLatestEmail(server, page, email, 'reset-code');

  await enqueueNotification(server.pool, { ...FINDER_MESSAGE, userId: id });
  await captureLatestEmail(server, page, email, 'message-unverified');
});

test('emails to a verified address', async ({ server, page }) => {
  const { id, email } = await createUserFixture(server);

  await enqueueNotification(server.pool, { ...LOST_ALERT, userId: id });
  await captureLatestEmail(server, page, email, 'lost-alert');

  await enqueueNotification(server.pool, { ...FINDER_MESSAGE, userId: id });
  await captureLatestEmail(server, page, email, 'message');

  await enqueueEmail(server.pool, {
    to: email,
    subject: 'The owner of Green backpack replied',
    quote: 'Thank you! I’ll be there in ten minutes.',
    paragraphs: [],
    button: { label: 'Open conversation', url: server.url },
    footer: 'You asked for replies by email.',
    unsubscribeUrl: server.url,
  });
  await captureLatestEmail(server, page, email, 'button-and-unsubscribe');
});
