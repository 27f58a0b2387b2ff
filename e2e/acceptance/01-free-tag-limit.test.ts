import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';

test('a fourth tag on Free shows the upgrade screen and is not written', async ({
  server,
  openPhone,
}) => {
  const owner = await createUserFixture(server, { plan: 'free' });
  for (const name of ['Keys', 'Wallet', 'Bike']) await createItemFixture(server, { owner, name });
  const phone = await openPhone({ user: owner });
  const fourthTag = new SimulatedTag().toJSON();

  await phone.getButton('Scan').click();
  await phone.tapTag(fourthTag);

  await expect(phone.getText('You’ve used all 3 free tags')).toBeVisible();
  expect((await phone.readTag({ uid: fourthTag.uid })).memory).toEqual(fourthTag.memory);
  expect((await owner.client.get('/api/items')).data.items).toHaveLength(3);
});
