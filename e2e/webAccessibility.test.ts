import { AxeBuilder } from '@axe-core/playwright';

import { postMessage } from '@tapsake/dev/testing/chatFixtures';
import {
  createLostItemFixture,
  createWebFinderFixture,
  readEmailedThreadUrl,
} from '@tapsake/dev/testing/finderFixtures';
import { createLenderFixture, lendItem, openBorrowerLink } from '@tapsake/dev/testing/loanFixtures';

import {
  getWebButton,
  LOCATED_BROWSER,
  openWebThread,
  startWebThread,
  STATIC_PAGE_PATHS,
} from './support/finderPages.ts';
import { expect, test } from './support/fixtures.ts';

async function expectNoAxeViolations(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect(violations, `${page.url()} in ${colorScheme}`).toEqual([]);
  }
}

test('has no axe violation on the static pages', async ({ server, openBrowser }) => {
  const page = await openBrowser('about:blank');

  for (const path of Object.values(STATIC_PAGE_PATHS)) {
    await page.goto(server.url + path);
    await expectNoAxeViolations(page);
  }
});

test('has no axe violation on the unsubscribe pages', async ({ server, openBrowser }) => {
  const { item } = await createLostItemFixture(server);
  await createWebFinderFixture(server, item, { email: 'unsubscriber@example.com' });
  const threadUrl = await readEmailedThreadUrl(server, 'unsubscriber@example.com');
  const page = await openBrowser(`${threadUrl}/unsubscribe`);
  await expectNoAxeViolations(page);

  await getWebButton(page, 'Unsubscribe').click();

  await expect(page.getByRole('heading')).toHaveText('You’re unsubscribed');
  await expectNoAxeViolations(page);
});

test('has no axe violation on the report pages', async ({ server, openBrowser }) => {
  const { page, threadId } = await openWebThread(server, openBrowser);
  await page.goto(`${server.url}/threads/${threadId}/report`);
  await page.getByRole('textbox').fill(' ');
  await getWebButton(page, 'Send report').click();
  await expect(page.getByText('Say what is wrong.')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('textbox').fill('They asked for my bank details');
  await getWebButton(page, 'Send report').click();
  await expect(page.getByRole('heading')).toHaveText('Report sent');
  await expectNoAxeViolations(page);
});

test('has no axe violation on the tag and thread pages', async ({ server, openBrowser }) => {
  const { owner, item } = await createLostItemFixture(server, { publicNote: 'Thank you!' });
  const page = await openBrowser(`${item.tagUrl}#message`, LOCATED_BROWSER);
  await expectNoAxeViolations(page);

  await page.goto(item.tagUrl);
  await expectNoAxeViolations(page);

  const threadId = await startWebThread(page, { hasPin: true });
  await postMessage(owner, threadId, 'On my way');
  await expect(page.getByText('On my way')).toBeVisible();
  await page.getByLabel('Attach').click();
  await expectNoAxeViolations(page);
});

test('has no axe violation on the borrower’s page', async ({ server, openBrowser }) => {
  const { lender, item } = await createLenderFixture(server);
  const { url } = await openBorrowerLink(server, lender, await lendItem(lender, item));

  await expectNoAxeViolations(await openBrowser(url));
});
