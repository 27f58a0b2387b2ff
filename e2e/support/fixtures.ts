import type { AddressInfo } from 'node:net';

import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { preview } from 'vite';

import type { DeviceSettings } from '@tapsake/dev/preview/state/deviceSettings';
import { DEVICE_SETTINGS_KEY, SESSION_KEY } from '@tapsake/dev/preview/state/storageKeys';
import type { Seed } from '@tapsake/dev/seed/seedCoreRecords';
import { seedDatabase } from '@tapsake/dev/seed/seedDatabase';
import { generateClientAddress } from '@tapsake/dev/testing/createHttpClient';
import { startTestServer, type TestServer } from '@tapsake/dev/testing/startTestServer';
import type { UserFixture } from '@tapsake/dev/testing/userFixtures';

import { PREVIEW_CONFIG } from './buildPreview.ts';
import { collectPageProblems } from './collectPageProblems.ts';
import { Phone } from './Phone.ts';

interface PhoneOptions {
  /** The app starts signed out without a user. */
  user?: Pick<UserFixture, 'session'>;
  settings?: Partial<DeviceSettings>;
  /** The link that launches the app. */
  initialUrl?: string;
  contextOptions?: BrowserContextOptions;
}

interface TestFixtures {
  /** Opens the app on a new phone, which has its own storage. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Opens `url` in a new browser, which has its own cookies. */
  openBrowser: (url: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Replaces the content of the worker's database with the development seed. */
  seed: Seed;
}

interface WorkerFixtures {
  server: TestServer;
  previewUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, use) => {
      const previewServer = await preview({
        ...PREVIEW_CONFIG,
        // The header keeps Vite from compressing the bundle again for each phone.
        preview: { host: '127.0.0.1', port: 0, headers: { 'Content-Encoding': 'identity' } },
      });
      await use(`http://localhost:${(previewServer.httpServer.address() as AddressInfo).port}`);
      await previewServer.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  seed: async ({ server }, use) => {
    await server.waitForJobs();
    await server.pool.query('TRUNCATE users, rate_limits CASCADE');
    await use(await seedDatabase(server));
  },

  openBrowser: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await use(async (url, options) => {
      const extraHTTPHeaders = { 'X-Forwarded-For': generateClientAddress() };
      const context = await browser.newContext({ extraHTTPHeaders, ...options });
      contexts.push(context);
      collectPageProblems(context, problems);
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    server.clock.resetTime();
    expect(problems, 'page errors and console warnings').toEqual([]);
  },

  openPhone: async ({ openBrowser, previewUrl, server }, use) => {
    await use(async ({ user, settings = {}, initialUrl, contextOptions } = {}) => {
      // Any document of the preview's origin can fill the app's storage before the app starts.
      const page = await openBrowser(`${previewUrl}/logo.svg`, contextOptions);
      await page.localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
      if (user) await page.localStorage.setItem(SESSION_KEY, JSON.stringify(user.session));

      const phone = new Phone(page, `${previewUrl}/phone.html?serverUrl=${server.url}`);
      await phone.restartApp(initialUrl);
      return phone;
    });
  },
});

export { expect };
