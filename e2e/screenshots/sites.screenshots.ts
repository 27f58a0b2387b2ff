import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture, createSiteFixture } from '@tapsake/dev/testing/orgFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureMenu, captureScreen, captureWithText } from './captureScreen.ts';
import { createLongNameFixture } from './createLongNameFixture.ts';

test('sites', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin });
  await phone.openTab('Organization');
  await phone.getButton(/^Sites/).click();
  await captureWithText(phone, 'Van 2', 'sites/list');

  await captureMenu(phone, () => phone.getButton('Actions for Van 2').click(), 'sites/menu');

  await phone.getButton('Actions for Van 2').click();
  await phone.getButton('Edit site').click();
  await captureWithText(phone, 'Delete site', 'sites/form');

  await fillFields(phone, { Name: 'Warehouse' });
  await phone.getButton('Save').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone.page, 'sites/form-field-error');
});

test('no sites', async ({ server, openPhone }) => {
  const { owner } = await createOrgFixture(server);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Organization');
  await phone.getButton(/^Sites/).click();
  await captureWithText(phone, 'No sites yet', 'sites/list-empty');

  await phone.getButton('Add your first site').click();
  await fillFields(phone, { Name: 'Main yard' });
  await phone.getButton('Save').click();
  await phone.getButton('Actions for Main yard').click();
  await phone.getButton('Move items').click();
  await captureWithText(phone, 'No items to move', 'sites/move-items-empty');
});

test('moving the items of a site with a long name', async ({ server, openPhone }) => {
  const { org, owner, site } = await createLongNameFixture(server);
  await createItemFixture(server, { org, site, name: 'Cordless drill', category: 'Tool' });
  await createSiteFixture(server, org, { name: 'Van 2', kind: 'van' });
  const phone = await openPhone({ user: owner });
  await phone.openTab('Organization');
  await phone.getButton(/^Sites/).click();
  await captureWithText(phone, site.name, 'sites/list-long-name');

  await phone.getButton(`Actions for ${site.name}`).click();
  await phone.getButton('Move items').click();
  await phone.page.getByRole('checkbox').first().click();
  await captureWithText(phone, 'Move 1 item to…', 'sites/move-items');

  await phone.page.getByRole('searchbox').fill('Welder');
  await captureWithText(phone, 'No results', 'sites/move-items-no-results');

  await captureMenu(
    phone,
    () => phone.getButton('Move 1 item to…').click(),
    'sites/move-items-destination',
  );
});
