import { type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';
import type { TestServer } from '@tapsake/dev/testing/startTestServer';

/** The options of a browser whose user allows location access. */
export const LOCATED_BROWSER = {
  permissions: ['geolocation'],
  geolocation: { latitude: 51.5072178, longitude: -0.1275862, accuracy: 12 },
};

export const PDF_FILE = { name: 'Receipt.pdf', mimeType: 'application/pdf', buffer: PDF_FIXTURE };

export const STATIC_PAGE_PATHS = {
  home: '/',
  'home-error': '/?code=7K3M',
  setup: '/setup',
  privacy: '/privacy',
  'delete-account': '/delete-account',
  'unknown-tag': '/t/ZZZZZZZZZZZZ',
  'open-app': '/open/itemList',
  'not-found': '/missing',
};

export function getWebButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function sendWebMessage(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await getWebButton(page, 'Send').click();
}

/** Goes from a tag's page to a new thread. */
export async function startWebThread(page: Page, { hasPin = false } = {}): Promise<string> {
  await getWebButton(page, 'Message owner').click();
  if (hasPin) await page.getByRole('switch', { name: 'Share my location' }).check();
  await sendWebMessage(page, 'Found at café');
  await expect(page.getByRole('log')).toContainText('Found at café');
  await page.waitForLoadState();
  return page.url().replace(/^.*\/threads\/|#.*$/g, '');
}

/** Inserts a lost item, and starts a thread about it in a new browser. */
export async function openWebThread(
  server: TestServer,
  openBrowser: (url: string, options?: BrowserContextOptions) => Promise<Page>,
  browserOptions?: BrowserContextOptions,
) {
  const { owner, item } = await createLostItemFixture(server);
  const page = await openBrowser(item.tagUrl, browserOptions);
  return { owner, item, page, threadId: await startWebThread(page) };
}
