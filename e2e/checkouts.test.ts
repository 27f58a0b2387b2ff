import {
  createCheckoutFixture,
  createCrewFixture,
  fetchCheckouts,
} from '@tapsake/dev/testing/checkoutFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { disableAutoDismissal } from './screenshots/disableAutoDismissal.ts';
import { expect, test } from './support/fixtures.ts';
import { sendInvitation } from './support/forms.ts';
import { scanItem, waitForCachedItem, waitForStorageKey } from './support/offlineSteps.ts';

/** Cancels the running timers and drops later intervals, such as that of the periodic item sync. */
function stopPeriodicTimers(page) {
  return page.evaluate(() => {
    // Chromium numbers its timers in sequence.
    const lastTimerId = window.setTimeout(() => undefined);
    for (let timerId = 1; timerId <= lastTimerId; timerId += 1) window.clearInterval(timerId);
    Object.assign(window, { setInterval: () => 0 });
  });
}

/** Returns an array that receives each later API request of the phone. */
async function recordRequests(phone) {
  await waitForStorageKey(phone, '/sites');
  await phone.page.waitForLoadState('networkidle');
  // This also drops the response timeout, after which the app would refetch its queries.
  await disableAutoDismissal(phone.page);
  await stopPeriodicTimers(phone.page);
  const requests = [];
  phone.page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/api/')) requests.push(`${request.method()} ${pathname}`);
  });
  return requests;
}

test('an invited user accepts, checks a tool out and returns it', async ({ server, openPhone }) => {
  const { org, drill } = await createCrewFixture(server);
  const dan = await createUserFixture(server, { displayName: 'Dan' });
  const ownerPhone = await openPhone({ user: org.owner });
  await ownerPhone.openTab('Organization');
  await sendInvitation(ownerPhone, dan.email);
  await expect(ownerPhone.getText(dan.email)).toBeVisible();
  const phone = await openPhone({ user: dan });

  await phone.getButton('Accept').click();
  await expect(phone.getButton('Accept')).toBeHidden();
  await scanItem(phone, drill);
  await expect(phone.getText('Checked out to you')).toBeVisible();
  await phone.getButton('Done').click();
  await phone.page.clock.setSystemTime(Date.now() + 60_000);
  await scanItem(phone, drill);

  await expect(phone.getText('Returned')).toBeVisible();
  await expect
    .poll(() => fetchCheckouts(org.owner, drill))
    .toMatchObject([{ holderName: 'Dan', checkoutMethod: 'tag', returnMethod: 'tag' }]);
});

test('checks out a cached tag with one request', async ({ server, openPhone }) => {
  const { ben, drill } = await createCrewFixture(server);
  const phone = await openPhone({ user: ben });
  await waitForCachedItem(phone, drill);
  const requests = await recordRequests(phone);

  await scanItem(phone, drill);

  await expect(phone.getText('Checked out to you')).toBeVisible();
  expect(requests).toEqual([`POST /api/items/${drill.id}/checkouts`]);
});

test('returns a cached tag with one request', async ({ server, openPhone }) => {
  const { ben, drill } = await createCrewFixture(server);
  await createCheckoutFixture(ben, drill);
  const phone = await openPhone({ user: ben });
  await waitForCachedItem(phone, drill);
  const requests = await recordRequests(phone);

  await scanItem(phone, drill);

  await expect(phone.getText('Returned')).toBeVisible();
  expect(requests).toEqual([`POST /api/items/${drill.id}/returns`]);
});
