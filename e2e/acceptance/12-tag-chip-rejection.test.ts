import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';

for (const chip of ['mifareClassic', 'ultralight']) {
  test(`scanning a ${chip} chip on Link Tag shows "Unsupported tag"`, async ({
    server,
    openPhone,
  }) => {
    const user = await createUserFixture(server);
    const phone = await openPhone({ user, initialUrl: `${server.url}/setup` });

    await phone.getButton('Scan the tag').click();
    await phone.tapTag({ chip });

    await expect(phone.getText('Unsupported tag')).toBeVisible();
  });
}
