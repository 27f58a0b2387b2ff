import { createFoundThreadFixture, postMessage } from '@tapsake/dev/testing/chatFixtures';
import {
  createCheckoutFixture,
  createCrewFixture,
  fetchCheckouts,
} from '@tapsake/dev/testing/checkoutFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createSiteFixture } from '@tapsake/dev/testing/orgFixtures';

import { expect, test } from './support/fixtures.ts';
import { scanItem, waitForCachedItem, waitForStorageKey } from './support/offlineSteps.ts';

async function restartOffline(phone, cachedItem) {
  await waitForCachedItem(phone, cachedItem);
  await waitForStorageKey(phone, '/sites');
  await phone.updateSettings({ network: 'offline' });
  await phone.restartApp();
}

test('uploads the checkout of a never-opened tag that followed an offline start', async ({
  server,
  openPhone,
}) => {
  const { ben, drill } = await createCrewFixture(server);
  const phone = await openPhone({ user: ben });
  await restartOffline(phone, drill);

  await scanItem(phone, drill);
  await expect(phone.getText('Checked out to you')).toBeVisible();
  await phone.restartApp();
  await expect(phone.getButton('Offline · 1 change waiting')).toBeVisible();
  await phone.updateSettings({ network: 'online' });

  await expect
    .poll(() => fetchCheckouts(ben, drill))
    .toMatchObject([{ holderName: 'Ben', checkoutMethod: 'tag' }]);
  await expect(phone.getButton(/waiting/)).toBeHidden();
});

test('tells an offline Member who holds the tool when another checkout arrived first', async ({
  server,
  openPhone,
}) => {
  const { ben, cara, drill } = await createCrewFixture(server);
  const phone = await openPhone({ user: cara });
  await restartOffline(phone, drill);
  await scanItem(phone, drill);
  await expect(phone.getText('Checked out to you')).toBeVisible();
  await createCheckoutFixture(ben, drill);

  await phone.updateSettings({ network: 'online' });

  await expect(phone.page.getByRole('heading', { name: 'Held by Ben' })).toBeVisible();
  expect(await fetchCheckouts(cara, drill)).toMatchObject([{ holderName: 'Ben' }]);
});

test('filters and searches 10,000 items after an offline start', async ({ server, openPhone }) => {
  const { org, ben } = await createCrewFixture(server);
  const site = await createSiteFixture(server, org, { name: 'Van 2', kind: 'van' });
  await server.pool.query(
    `INSERT INTO items (id, org_id, site_id, name, category)
     SELECT gen_random_uuid(), $1, $2, 'Clamp ' || number, 'Tool'
     FROM generate_series(1, 10000) AS number`,
    [org.id, site.id],
  );
  const saw = await createItemFixture(server, {
    org,
    site,
    name: 'Säbelsäge',
    serialNumber: 'SN-77',
  });
  const phone = await openPhone({ user: ben });
  await restartOffline(phone, saw);

  await phone.getButton('All sites').click();
  await phone.getButton('Van 2').click();
  await phone.page.getByRole('searchbox').fill('sabel');
  await phone.getText('Säbelsäge').click();

  await expect(phone.getText('SN-77')).toBeVisible();
});

test('shows a recently opened thread after an offline start', async ({ server, openPhone }) => {
  const { owner, finder, threadId } = await createFoundThreadFixture(server);
  await postMessage(finder, threadId, 'Found at café');
  await postMessage(finder, threadId, 'Ask at the counter');
  const phone = await openPhone({ user: owner });
  await phone.openTab('Inbox');
  await phone.getText(/Ask at the counter/).click();
  await waitForStorageKey(phone, threadId);

  await phone.updateSettings({ network: 'offline' });
  await phone.restartApp();
  await phone.openTab('Inbox');
  await phone.getText(/Ask at the counter/).click();

  await expect(phone.getText('Found at café')).toBeVisible();
});
