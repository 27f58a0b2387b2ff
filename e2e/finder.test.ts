import { AxeBuilder } from '@axe-core/playwright';

import { PAGE_SIZE } from '@tapsake/data/limits';
import { fetchInbox, fetchThread, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { createImageFixture, PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import {
  createLostItemFixture,
  createWebFinderFixture,
  readEmailedThreadUrl,
} from '@tapsake/dev/testing/finderFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import {
  getWebButton,
  LOCATED_BROWSER,
  sendWebMessage,
  startWebThread,
  STATIC_PAGE_PATHS,
} from './support/finderPages.ts';
import { expect, test } from './support/fixtures.ts';

async function openWebThread(server, openBrowser, browserOptions = {}) {
  const { owner, item } = await createLostItemFixture(server);
  const page = await openBrowser(item.tagUrl, browserOptions);
  return { owner, page, threadId: await startWebThread(page) };
}

async function expectNoAxeViolations(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect(violations, `${page.url()} in ${colorScheme}`).toEqual([]);
  }
}

test.describe('web', () => {
  test('reports a visit, and no second one on reload', async ({ server, openBrowser }) => {
    const { owner, item } = await createLostItemFixture(server);
    const fetchScans = async () =>
      (await owner.client.get(`/api/items/${item.id}/scans`)).data.scans;
    const page = await openBrowser(item.tagUrl);
    await expect.poll(fetchScans).toHaveLength(1);

    await page.reload({ waitUntil: 'networkidle' });

    expect(await fetchScans()).toHaveLength(1);
  });

  test('opens the composer without a script or a second response', async ({
    server,
    openBrowser,
  }) => {
    const { item } = await createLostItemFixture(server);
    const page = await openBrowser(item.tagUrl, { javaScriptEnabled: false });
    await page.context().setOffline(true);

    await getWebButton(page, 'Message owner').click();

    await expect(page.getByRole('textbox', { name: 'Message' })).toBeFocused();
  });

  test('sends messages and files without JavaScript', async ({ server, openBrowser }) => {
    const { page } = await openWebThread(server, openBrowser, { javaScriptEnabled: false });
    const file = { name: 'Receipt.pdf', mimeType: 'application/pdf', buffer: PDF_FIXTURE };

    await sendWebMessage(page, 'Behind the counter');
    await page.getByLabel('Attach').click();
    await page.getByLabel('Photo or PDF').setInputFiles(file);
    await getWebButton(page, 'Send file').click();

    await expect(page.getByRole('listitem')).toContainText([
      'Found at café',
      'Behind the counter',
      'Receipt.pdf',
    ]);
  });

  test('sends no pin when location is denied', async ({ server, openBrowser }) => {
    const { owner, item } = await createLostItemFixture(server);
    const page = await openBrowser(item.tagUrl, { permissions: [] });
    await getWebButton(page, 'Message owner').click();

    await page.getByRole('switch').click();
    await expect(page.getByText('Location access is off')).toBeVisible();
    await sendWebMessage(page, 'Found at café');

    await expect(page.getByRole('log')).toBeVisible();
    expect((await fetchInbox(owner)).threads[0].lastMessage.pin).toBeNull();
  });

  test('hides the empty state in a thread with a message', async ({ server, openBrowser }) => {
    const { page } = await openWebThread(server, openBrowser);

    await expect(page.getByText('No messages yet')).toBeHidden();
  });

  test('exchanges read receipts', async ({ server, openBrowser }) => {
    const { owner, page, threadId } = await openWebThread(server, openBrowser);

    await owner.client.put(`/api/threads/${threadId}/read`, { sequence: 1 });
    await postMessage(owner, threadId, 'On my way');

    await expect(page.getByText('· Read')).toBeVisible();
    await expect.poll(async () => (await fetchThread(owner, threadId)).readSequences.other).toBe(2);
  });

  test('keeps the draft while offline, then catches up', async ({ server, openBrowser }) => {
    const { owner, page, threadId } = await openWebThread(server, openBrowser);
    await page.getByRole('textbox').fill('Behind the counter');

    await page.context().setOffline(true);
    await expect(page.getByText('Offline')).toBeVisible();
    await expect(getWebButton(page, 'Send')).toBeDisabled();
    await postMessage(owner, threadId, 'Where is it?');
    await page.context().setOffline(false);
    await getWebButton(page, 'Send').click();

    await expect(page.getByRole('listitem')).toContainText([
      'Found at café',
      'Where is it?',
      /Behind the counter.*Sent/s,
    ]);
  });

  test('retries a failed photo and opens it in the viewer', async ({ server, openBrowser }) => {
    const { page } = await openWebThread(server, openBrowser);
    const file = {
      name: 'Counter.jpg',
      mimeType: 'image/jpeg',
      buffer: await createImageFixture(),
    };
    await page.route('**/attachments', (route) => route.abort(), { times: 1 });
    await page.locator('#file').setInputFiles(file);

    await getWebButton(page, 'Try again').click();
    await page.getByRole('link', { name: 'Counter.jpg' }).click();

    await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 64);
  });

  test('loads older messages on scroll', async ({ server, openBrowser }) => {
    const { owner, page, threadId } = await openWebThread(server, openBrowser);
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => postMessage(owner, threadId)));
    await page.reload();
    await expect(page.getByRole('listitem').last()).toBeInViewport();

    await page.getByRole('link', { name: 'Earlier messages' }).scrollIntoViewIfNeeded();

    await expect(page.getByRole('listitem').first()).toContainText('Found at café');
  });

  test('blocks and unblocks from the menu', async ({ server, openBrowser }) => {
    const { page } = await openWebThread(server, openBrowser, { javaScriptEnabled: false });

    await page.getByLabel('More actions').click();
    await getWebButton(page, 'Block').click();
    await expect(page.getByText('You blocked')).toBeVisible();
    await page.getByLabel('More actions').click();
    await getWebButton(page, 'Unblock').click();

    await expect(page.getByText('You blocked')).toBeHidden();
  });

  test('reports from the menu', async ({ server, openBrowser }) => {
    const { page } = await openWebThread(server, openBrowser, { javaScriptEnabled: false });

    await page.getByLabel('More actions').click();
    await page.getByRole('link', { name: 'Report' }).click();
    await page.getByRole('textbox').fill('They asked for my bank details');
    await getWebButton(page, 'Send report').click();

    await expect(page.getByRole('heading')).toHaveText('Report sent');
  });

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
    await postMessage(owner, threadId);
    await page.getByLabel('Attach').click();
    await expectNoAxeViolations(page);
  });
});

test.describe('app', () => {
  async function createAnsweredThread(server, openPhone, user) {
    const { owner, item } = await createLostItemFixture(server);
    const phone = await openPhone({ user, initialUrl: item.tagUrl });
    await phone.getButton('Message owner').click();
    await phone.page.getByRole('textbox', { name: 'Message' }).fill('Found at café');
    await phone.page.getByRole('switch', { name: 'Share my location' }).click();
    await phone.getButton('Send').click();
    await expect(phone.page.getByTestId('map-pin')).toBeVisible();
    await phone.getButton('Back').click();
    await expect(phone.page.getByTestId('map-pin')).toHaveCount(0);
    await postMessage(owner, (await fetchInbox(owner)).threads[0].id, 'On my way');
    return { phone, owner, item };
  }

  test('opens the Finder view from Sign in and alerts the owner', async ({ server, openPhone }) => {
    const { owner, item } = await createLostItemFixture(server);
    const phone = await openPhone();

    await phone.getButton(/Found something/).click();
    await phone.tapTag(item);

    await expect(phone.getButton('Message owner')).toBeVisible();
    await expect.poll(() => server.pushSender.listPushesTo(owner.id)).toHaveLength(1);
  });

  test('shows a reply in the Inbox of a signed-in finder until they read it', async ({
    server,
    openPhone,
  }) => {
    const { phone } = await createAnsweredThread(
      server,
      openPhone,
      await createUserFixture(server),
    );
    await phone.openTab('Inbox');
    await phone.getButton(/Things you found.*An owner replied/).click();

    await phone.getButton(/1 unread/).click();
    await expect(phone.getText('On my way')).toBeVisible();
    await expect(phone.page.getByTestId('map-pin')).toBeVisible();
    await phone.getButton('Back').click();

    await expect(phone.getButton(/^Green backpack · Owner · [\d:]+ · On my way/)).toBeVisible();
  });

  test('resumes the thread when the tag is opened again', async ({ server, openPhone }) => {
    const { phone, item } = await createAnsweredThread(server, openPhone);

    await phone.restartApp(item.tagUrl);

    await expect(phone.getText('On my way')).toBeVisible();
  });

  test('lists the newest message after going back from a thread', async ({ server, openPhone }) => {
    const { phone, owner } = await createAnsweredThread(server, openPhone);
    await phone.restartApp();
    await phone.getButton(/Things you found/).click();

    await phone.getButton(/On my way/).click();
    await phone.page.getByRole('textbox', { name: 'Message' }).fill('See you');
    await phone.getButton('Send').click();
    await expect.poll(async () => (await fetchInbox(owner)).threads[0].lastSequence).toBe(3);
    await phone.getButton('Back').click();

    await expect(phone.getButton(/Green backpack.*See you/)).toBeVisible();
  });
});
