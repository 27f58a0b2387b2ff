import { fetchInbox, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';

import { getComposer } from '../support/chatSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';
import { holdRequests } from './holdRequests.ts';
import { LONG_ITEM_NAME } from './longNames.ts';
import { pressControls } from './screenPaths.ts';

test('finder view, composer and threads', async ({ seed, server, openPhone }) => {
  const phone = await openPhone({ initialUrl: seed.items.backpack.tagUrl });
  await captureWithText(phone, 'Message owner', 'finder/view');

  await phone.getButton('Message owner').click();
  await getComposer(phone).fill('Found at café');
  await phone.page.getByRole('switch').click();
  await captureWithText(phone, 'Location added', 'finder/composer');

  await phone.getButton('Send').click();
  await captureWithText(phone, /· Sent$/, 'finder/thread');

  await phone.updateSettings({ location: 'denied' });
  await phone.getButton('Attach').click();
  await phone.getButton('Share my location').click();
  await captureWithText(phone, 'Location access is off', 'finder/thread-location-denied');

  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();
  await expect(phone.page.getByTestId('thread-banner')).toHaveCount(0);
  const [thread] = (await fetchInbox(seed.users.pro)).threads;
  await postMessage(seed.users.pro, String(thread?.id), 'Thank you! I’m on my way.');
  await phone.restartApp();
  await captureWithText(phone, 'An owner replied', 'finder/sign-in-with-reply');

  await phone.getButton(/Things you found/).click();
  await captureWithText(phone, 'Green backpack', 'finder/threads');

  await server.pool.query('DELETE FROM threads WHERE id = $1', [thread?.id]);
  await phone.getText('Green backpack').click();
  await captureWithText(phone, 'No longer available', 'finder/thread-deleted');

  await phone.getButton('Back').click();
  await captureWithText(phone, 'No conversations', 'finder/threads-empty');

  const failure = Promise.withResolvers<undefined>();
  await phone.page.route('**/api/threads/*', (route) => failure.promise.then(() => route.abort()));
  await phone.restartApp();
  await phone.getButton(/Things you found/).click();
  await captureWithText(phone, 'Things You Found', 'finder/threads-loading');

  failure.resolve(undefined);
  await captureWithText(phone, 'Try again', 'finder/threads-error');
});

test('long name and failures', async ({ server, openPhone }) => {
  const { item } = await createLostItemFixture(
    server,
    { name: LONG_ITEM_NAME, publicNote: 'Please keep it out of the rain.' },
    { shareContact: true, email: 'maya.contact@example.com' },
  );
  const phone = await openPhone({ initialUrl: item.tagUrl, settings: { location: 'denied' } });
  await captureWithText(phone, 'Message owner', 'finder/view-long-name');

  await phone.getButton('Message owner').click();
  await phone.page.getByRole('switch').click();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await phone.getButton('Send').click();
  await captureWithText(phone, 'Write a message to the owner.', 'finder/composer-errors');

  const failRequest = await holdRequests(phone.page, 'POST', '**/messages');
  await getComposer(phone).fill('Found at café');
  await phone.getButton('Send').click();
  await captureScreen(phone.page, 'finder/composer-pending');

  await disableAutoDismissal(phone.page);
  await failRequest();
  await captureWithText(phone, /needs a connection/, 'finder/composer-failed');
});

test('unknown tag', async ({ server, openPhone }) => {
  const phone = await openPhone({ initialUrl: `${server.url}/t/ZZZZZZZZZZZZ` });

  await captureWithText(phone, 'This tag isn’t in use', 'finder/unknown-tag');
});

test('preview of the public page', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro, initialUrl: seed.items.backpack.tagUrl });
  await phone.getButton(/public page/i).click();

  await captureWithText(phone, 'This is what a finder sees', 'finder/preview');
});

test('location unavailable and pending', async ({ seed, openPhone }) => {
  const phone = await openPhone({
    initialUrl: seed.items.backpack.tagUrl,
    settings: { location: 'unavailable' },
  });
  await pressControls(phone, ['Message owner', 'Share my location']);
  await captureWithText(phone, 'Couldn’t find your location', 'finder/composer-no-location');

  await phone.page.evaluate(() => window.phoneControls.stallLocationRequests());
  await pressControls(phone, ['Share my location']);
  await captureWithText(phone, 'Finding your location…', 'finder/composer-locating');
});

test('location pending and unavailable in a thread', async ({ seed, openPhone }) => {
  const phone = await openPhone({
    initialUrl: seed.items.backpack.tagUrl,
    settings: { location: 'unavailable' },
  });
  await phone.getButton('Message owner').click();
  await getComposer(phone).fill('Found at café');
  await pressControls(phone, ['Send', 'Attach']);
  await disableAutoDismissal(phone.page);
  await phone.getButton('Share my location').click();
  await captureWithText(phone, /^Couldn’t find your location/, 'finder/thread-no-location');

  await phone.getText(/^Couldn’t find your location/).click();
  await phone.page.evaluate(() => window.phoneControls.stallLocationRequests());
  await pressControls(phone, ['Attach', 'Share my location']);
  await phone.page.getByRole('progressbar').waitFor();
  await captureScreen(phone.page, 'finder/thread-locating');
});
