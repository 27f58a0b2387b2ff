import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from './support/fixtures.ts';

const DESKTOP_OPTIONS = { viewport: { width: 1360, height: 900 }, reducedMotion: 'no-preference' };

test('signs the app in with the test login that the panel selects', async ({
  openBrowser,
  previewUrl,
  seed,
  server,
}) => {
  const page = await openBrowser(`${previewUrl}/?serverUrl=${server.url}`, DESKTOP_OPTIONS);

  await page.getByRole('button', { name: seed.users.pro.email }).click();

  await expect(page.frameLocator('iframe').getByText(seed.items.keys.name)).toBeVisible();
});

test('passes the tag that the panel taps to the open scan', async ({
  openBrowser,
  previewUrl,
  seed,
  server,
}) => {
  const page = await openBrowser(`${previewUrl}/?serverUrl=${server.url}`, DESKTOP_OPTIONS);
  const app = page.frameLocator('iframe');
  await page.getByRole('button', { name: seed.users.pro.email }).click();
  await app.getByRole('button', { name: 'Scan', exact: true }).click();
  await page.waitForFunction(() => window.frames[0].phoneControls.hasOpenNfcSession());

  await page.getByRole('button', { name: seed.items.keys.name }).click();
  await page.getByRole('button', { name: 'Tap on the phone' }).click();

  await expect(app.getByRole('button', { name: 'Mark lost' })).toBeVisible();
});

test('sends no request to the server while the network is off', async ({ openPhone, server }) => {
  const user = await createUserFixture(server);
  const item = await createItemFixture(server, { owner: user });
  const phone = await openPhone({ user });
  await expect(phone.getText(item.name)).toBeVisible();

  await phone.updateSettings({ network: 'offline' });

  const request = phone.page.evaluate((url) => fetch(url), `${server.url}/health`);
  await expect(request).rejects.toThrow('Failed to fetch');
});
