import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';
import { createSubscriberFixture, listPayPalStatuses } from '@tapsake/dev/testing/billingFixtures';
import { createItemFixture, createItemFixtures } from '@tapsake/dev/testing/itemFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { getPayPalButton, openPlans, selectPlan } from './support/billing.ts';
import { expect, test } from './support/fixtures.ts';
import { fillFields } from './support/forms.ts';

async function createFreeUser(server, tagCount) {
  const owner = await createUserFixture(server);
  await createItemFixtures(server, tagCount, { owner });
  return owner;
}

async function purchasePro(phone) {
  await phone.getButton('Get Pro with PayPal').click();
  await getPayPalButton(phone, 'Agree and subscribe').click();
}

test.afterEach(({ server }) => {
  server.payPal.webhooks.isPaused = false;
});

test('a user at the Free limit buys Pro, links a fourth tag and cancels', async ({
  server,
  openPhone,
}) => {
  const user = await createFreeUser(server, FREE_TAG_LIMIT);
  const phone = await openPhone({ user });
  await phone.getButton('Scan').click();
  const uid = await phone.tapTag({ chip: 'ntag216' });
  await expect(phone.getText('You’ve used all 3 free tags')).toBeVisible();

  await test.step('buy Pro', async () => {
    await purchasePro(phone);
    await expect(phone.getText('NTAG216')).toBeVisible();
  });

  await test.step('link the tag that was already scanned', async () => {
    await fillFields(phone, { Name: 'Umbrella' });
    await phone.getButton('Save').click();
    await phone.tapTag({ uid });
    await expect(phone.getButton('Mark lost')).toBeVisible();
  });

  await test.step('cancel', async () => {
    await phone.getButton('Back').click();
    await openPlans(phone);
    await phone.getButton('Cancel subscription').click();
    await phone.getButton('Cancel Pro').click();
    await expect(phone.getText(/^Pro ends on/)).toBeVisible();
    expect(listPayPalStatuses(server, user)).toEqual(['CANCELLED']);
  });
});

test('an upgrade from the Link Tag form continues with what was typed', async ({
  server,
  openPhone,
}) => {
  const user = await createFreeUser(server, FREE_TAG_LIMIT - 1);
  const phone = await openPhone({ user });
  await phone.getButton('Scan').click();
  const uid = await phone.tapTag();
  await fillFields(phone, { Name: 'Umbrella' });
  await createItemFixture(server, { owner: user });

  await phone.getButton('Save').click();
  await purchasePro(phone);
  await phone.tapTag({ uid });

  await expect(phone.page.getByRole('heading', { name: 'Umbrella' })).toBeVisible();
});

test('"Check now" confirms a purchase whose webhook is late', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server) });
  await openPlans(phone);
  server.payPal.webhooks.isPaused = true;
  await purchasePro(phone);

  await phone.getButton('Check now').click();

  await expect(phone.getText('Pro is active')).toBeVisible();
});

test('a downgrade shows when Business ends', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createSubscriberFixture(server, 'business') });
  await openPlans(phone);
  await selectPlan(phone, 'Pro');

  await phone.getButton('Switch to Pro').click();
  await getPayPalButton(phone, 'Agree and subscribe').click();

  await expect(phone.getText(/^Business until/)).toBeVisible();
});
