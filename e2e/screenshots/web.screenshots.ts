import { exhaustRateLimit } from '@tapsake/dev/testing/exhaustRateLimit';
import {
  createLostItemFixture,
  createWebFinderFixture,
  readEmailedThreadUrl,
} from '@tapsake/dev/testing/finderFixtures';
import {
  THREADS_BY_ITEM,
  UNKNOWN_CODES_BY_CLIENT,
} from '@tapsake/server/features/finder/rateLimits';
import { BORROWER_LINK_PATH } from '@tapsake/server/features/loans/createBorrowerLink';

import {
  getWebButton,
  LOCATED_BROWSER,
  sendWebMessage,
  STATIC_PAGE_PATHS,
} from '../support/finderPages.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';
import { LONG_ITEM_NAME } from './longNames.ts';

const PAGE_PATHS = {
  ...STATIC_PAGE_PATHS,
  'unknown-thread': '/threads/unknown',
  'unknown-email-link': '/replies/unknown',
  'unknown-borrower-link': `${BORROWER_LINK_PATH}/unknown`,
  'billing-approved': '/api/billing/approved',
  'billing-cancelled': '/api/billing/cancelled',
};

for (const [name, path] of Object.entries(PAGE_PATHS)) {
  test(`static page: ${name}`, async ({ server, openBrowser }) => {
    await captureScreen(await openBrowser(server.url + path), `web/${name}`);
  });
}

test('error page', async ({ server, openBrowser }) => {
  const page = await openBrowser(server.url + STATIC_PAGE_PATHS['unknown-tag']);
  await Promise.all(
    Array.from({ length: UNKNOWN_CODES_BY_CLIENT.maxCount }, () => page.request.get(page.url())),
  );
  await page.reload();

  await expect(page.getByRole('link', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'web/error');
});

test('tag page and composer', async ({ seed, openBrowser }) => {
  const page = await openBrowser(seed.items.backpack.tagUrl, LOCATED_BROWSER);
  await captureScreen(page, 'web/tag');

  await getWebButton(page, 'Message owner').click();
  await page.getByRole('switch').check();
  await page.getByRole('textbox', { name: 'Message' }).fill('Found at café');
  await expect(page.getByText('Location added')).toBeVisible();
  await captureScreen(page, 'web/composer');

  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example');
  await sendWebMessage(page, ' ');
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await captureScreen(page, 'web/composer-field-errors');

  // After status 204 the browser stays on the page, as it does while a response is pending.
  await page.route('**/t/*', (route) => route.fulfill({ status: 204 }));
  await disableAutoDismissal(page);
  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example.com');
  await sendWebMessage(page, 'Found at café');
  await captureScreen(page, 'web/composer-pending');
});

test('long name, no photo and shared contact', async ({ server, openBrowser }) => {
  const { item } = await createLostItemFixture(
    server,
    { name: LONG_ITEM_NAME, isLost: false, publicNote: 'Please keep it out of the rain.' },
    { shareContact: true, email: 'maya.example@example.com' },
  );
  const page = await openBrowser(item.tagUrl, { permissions: [] });
  await captureScreen(page, 'web/tag-long-name');

  await getWebButton(page, 'Message owner').click();
  await page.getByRole('switch').click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen(page, 'web/composer-location-denied');

  await page.context().setOffline(true);
  await sendWebMessage(page, 'Found at café');
  await captureScreen(page, 'web/composer-offline');

  await page.context().setOffline(false);
  await exhaustRateLimit(server, THREADS_BY_ITEM, item.id);
  await getWebButton(page, 'Send').click();
  await expect(page.getByRole('alert')).not.toContainText('offline');
  await captureScreen(page, 'web/composer-rate-limited');
});

test('unsubscribe', async ({ server, openBrowser }) => {
  const { item } = await createLostItemFixture(server);
  await createWebFinderFixture(server, item, { email: 'unsubscriber@example.com' });
  const threadUrl = await readEmailedThreadUrl(server, 'unsubscriber@example.com');
  const page = await openBrowser(`${threadUrl}/unsubscribe`);
  await captureScreen(page, 'web/unsubscribe');

  await getWebButton(page, 'Unsubscribe').click();
  await expect(page.getByRole('heading')).toHaveText('You’re unsubscribed');
  await captureScreen(page, 'web/unsubscribed');
});

test('location pending and unavailable', async ({ seed, openBrowser }) => {
  const page = await openBrowser(seed.items.backpack.tagUrl);
  await getWebButton(page, 'Message owner').click();
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (_onPosition, onError) => {
      const error = { code: GeolocationPositionError.TIMEOUT } as GeolocationPositionError;
      window.addEventListener('locationtimeout', () => onError?.(error));
    };
  });
  await page.getByRole('switch').click();
  await expect(page.getByText('Finding your location')).toBeVisible();
  await captureScreen(page, 'web/composer-locating');

  await page.evaluate(() => window.dispatchEvent(new Event('locationtimeout')));
  await expect(page.getByText('Couldn’t find your location')).toBeVisible();
  await captureScreen(page, 'web/composer-no-location');
});
