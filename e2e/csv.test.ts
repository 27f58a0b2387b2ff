import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';

import { openCsvScreen, pickCsvFile } from './support/csvFixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('shares an export that imports back unchanged', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  await createItemFixture(server, { org, name: '=Säge, 12"', assetNumber: '0042' });
  const phone = await openPhone({ user: org.owner });
  await openCsvScreen(phone, 'Export');
  await phone.getButton(/^All items/).click();
  const { content } = await phone.receiveShare();

  await phone.getButton('Back').click();
  await openCsvScreen(phone, 'Import');
  await pickCsvFile(phone, [content.toString()]);
  await phone.getButton('Show preview').click();

  await expect(phone.getText('1 item is already up to date.')).toBeVisible();
});
