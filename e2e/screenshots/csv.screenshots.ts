import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { buildToolLines, openCsvScreen, pickCsvFile } from '../support/csvFixtures.ts';
import { test } from '../support/fixtures.ts';
import { captureMenu, captureScreen, captureWithText } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';
import { refetchQueries } from './refetchQueries.ts';

const FILE_LINES = [
  ...buildToolLines(1_796),
  ',Tool,Van 7,T-3,,',
  'Tile cutter,Tool,Van 7,T-4,Spring 2024,',
  'Generator,Equipment,North warehouse,T-1,03/04/2025,',
];

test('import', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const item = await createItemFixture(server, {
    org,
    name: 'Generator',
    category: 'Equipment',
    assetNumber: 'T-1',
  });
  const phone = await openPhone({ user: org.owner });
  await openCsvScreen(phone, 'Import');
  await captureScreen(phone.page, 'csv/import');

  await pickCsvFile(phone, FILE_LINES.slice(0, 1));
  await phone.getText('Couldn’t read the file').waitFor();
  await captureScreen(phone.page, 'csv/import-error');

  await pickCsvFile(phone, FILE_LINES);
  await phone.getButton('Show preview').waitFor();
  await captureScreen(phone.page, 'csv/columns');

  await phone.getButton('Show preview').click();
  await captureScreen(phone.page, 'csv/preview-date-question');

  await phone.page.getByRole('radio', { name: '3 April 2025' }).click();
  await phone.getText('Answer the date question first.').waitFor({ state: 'hidden' });
  await phone.getText(/^Nothing in these columns/).scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'csv/preview-changes');

  // The row lock pauses the import before its last batch.
  const lockHolder = await server.pool.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM items WHERE id = $1 FOR UPDATE', [item.id]);
  await phone.getButton('Import 1,797 items').click();
  await phone.getText('1,796 of 1,797 saved').waitFor();
  await captureScreen(phone.page, 'csv/progress');
  lockHolder.release(true);

  await phone.getButton('Tag items').waitFor();
  await captureScreen(phone.page, 'csv/result');
});

test('a file without a name column or a change', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const phone = await openPhone({ user: org.owner });
  const header = 'Manufacturer’s description of the tool, as it is printed on the purchase invoice';
  await openCsvScreen(phone, 'Import');
  await pickCsvFile(phone, [`"${header}",Name`, 'Self-levelling rotary laser with receiver,']);
  await phone.getButton('Show preview').click();
  await captureWithText(phone, 'Nothing to import', 'csv/preview-nothing-to-import');

  await phone.getButton('Back').click();
  await captureMenu(phone, () => phone.getButton(/^Name/).click(), 'csv/column-menu');

  await phone.getButton(/^Name/).click();
  await phone.getButton('Ignore this column').click();
  await captureWithText(phone, 'Choose a column for Name first.', 'csv/columns-without-name');
});

test('export', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const phone = await openPhone({ user: org.owner });
  await openCsvScreen(phone, 'Export');
  await captureScreen(phone.page, 'csv/export');

  await disableAutoDismissal(phone.page);
  await phone.page.route('**/exports/activity', () => undefined);
  await phone.page.route('**/exports/items', (route) => route.abort());
  await phone.getButton(/^Activity log/).click();
  await phone.getButton(/^All items/).click();
  await captureWithText(phone, /^This needs a connection/, 'csv/export-pending-and-failed');
});

test('lapsed plan', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server, { owner: await createUserFixture(server) });
  const phone = await openPhone({ user: org.owner });
  await openCsvScreen(phone, 'Import');
  await captureScreen(phone.page, 'csv/plan-lapsed');
});

test('import after the loss of the Admin role', async ({ seed: { users, org }, openPhone }) => {
  const phone = await openPhone({ user: users.admin });
  await openCsvScreen(phone, 'Import');
  await users.business.client.patch(`/api/orgs/${org.id}/members/${users.admin.id}`, {
    role: 'member',
  });
  await refetchQueries(phone);
  await captureWithText(phone, 'For the Owner and Admins', 'csv/role-limit');
});
