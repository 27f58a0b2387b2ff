import { createCrewFixture, fetchCheckouts } from '@tapsake/dev/testing/checkoutFixtures';

import { expect, test } from '../support/fixtures.ts';
import { scanItem, waitForCachedItem } from '../support/offlineSteps.ts';

test('a Member who scans a held drill sees its holder, and nothing changes', async ({
  server,
  openPhone,
}) => {
  const { ben, cara, drill } = await createCrewFixture(server);
  // Cara's phone downloads the drill while it is still available.
  const caraPhone = await openPhone({ user: cara });
  await waitForCachedItem(caraPhone, drill);
  const benPhone = await openPhone({ user: ben });
  await scanItem(benPhone, drill);
  await expect(benPhone.getText('Checked out to you')).toBeVisible();
  await expect.poll(() => fetchCheckouts(ben, drill)).toHaveLength(1);

  await scanItem(caraPhone, drill);

  await expect(caraPhone.page.getByRole('heading', { name: 'Held by Ben' })).toBeVisible();
  await expect(caraPhone.getText('Nothing changed')).toBeVisible();
  expect(await fetchCheckouts(cara, drill)).toMatchObject([
    { holderName: 'Ben', returnedAt: null },
  ]);
});
