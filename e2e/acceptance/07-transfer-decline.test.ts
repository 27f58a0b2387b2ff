import { fetchItem } from '@tapsake/dev/testing/itemFixtures';
import { createTransferFixture } from '@tapsake/dev/testing/transferFixtures';

import { expect, test } from '../support/fixtures.ts';

test('leaves the item with its owner when the recipient declines', async ({
  server,
  openPhone,
}) => {
  const { sender, recipient, item } = await createTransferFixture(server);
  const phone = await openPhone({ user: recipient });

  await phone.getButton('Decline').click();

  await expect(phone.getButton('Accept')).toBeHidden();
  await expect(phone.getText('No items yet')).toBeVisible();
  expect((await fetchItem(sender, item)).ownerUserId).toBe(sender.id);
});
