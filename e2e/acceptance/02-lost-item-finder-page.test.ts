import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';

test('the web page of a lost item shows its name and "Message owner", and no email', async ({
  server,
  openPhone,
  openBrowser,
}) => {
  const owner = await createUserFixture(server);
  const item = await createItemFixture(server, { owner });
  const phone = await openPhone({ user: owner });
  await phone.getText(item.name).click();
  await phone.getButton('Mark lost').click();
  await expect(phone.getButton('Mark found')).toBeVisible();

  const page = await openBrowser(item.tagUrl);

  await expect(page.getByRole('heading', { name: item.name })).toBeVisible();
  await expect(page.getByText('The owner is looking for this.')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Message owner']);
  expect(await page.content()).not.toContain(owner.email);
});
