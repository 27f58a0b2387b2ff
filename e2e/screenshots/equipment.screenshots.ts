import { getDateFromToday } from '@tapsake/dev/seed/seedHelpers';
import { patchEquipmentDates, putServiceEntry } from '@tapsake/dev/testing/equipmentFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';
import { createLongNameFixture } from './createLongNameFixture.ts';

test('inspections, the record and its form', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin });
  await phone.openTab('Organization');
  await phone.getButton(/^Inspections/).click();
  await expect(phone.getButton(/^Cordless drill/)).toBeVisible();
  await captureScreen(phone.page, 'equipment/inspections');

  await phone.getButton(/^Cordless drill/).click();
  await phone.getText('Warranty').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(phone.page, 'equipment/section');

  await phone.getButton('Edit, Equipment record').click();
  await phone.getButton('Clear Warranty ends').click();
  await captureScreen(phone.page, 'equipment/form');

  await phone.pickFile(phone.getButton('Add manual'), {
    name: 'Battery charger safety instructions, second edition.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('Plain text'),
  });
  await phone.getButton('Add service entry').click();
  await phone.getButton('Save').click();
  await phone.getText('Add manual').evaluate((row) => row.scrollIntoView());
  await captureWithText(phone, 'Say what was done.', 'equipment/form-field-error');

  await fillFields(phone, { 'What was done': 'Cleaned the vents and replaced both brushes' });
  await phone.getButton('Save').click();
  await phone.getText(/^Not uploaded/).evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await expect(phone.page.getByRole('alert')).toBeHidden();
  await captureScreen(phone.page, 'equipment/form-failed-save');

  await phone.page.route('**/manuals', () => undefined);
  await phone.getButton('Save').click();
  await captureWithText(phone, /^Uploading/, 'equipment/form-pending');
});

test('the record after a scan', async ({ seed, openPhone }) => {
  const { tagUrl } = seed.items.drill;
  const phone = await openPhone({ user: seed.users.member, initialUrl: tagUrl });
  await expect(phone.getButton(/^Manual/)).toBeVisible();
  await captureScreen(phone.page, 'equipment/sheet');

  await phone.getButton(/^Service history/).click();
  await expect(phone.getText('Replaced the chuck')).toBeVisible();
  await captureScreen(phone.page, 'equipment/service-history');

  await phone.openLink(tagUrl);
  await phone.getButton(/^Manual/).click();
  await expect(phone.page.getByAltText(/Quick guide/)).toBeVisible();
  await captureScreen(phone.page, 'equipment/manual');
});

test('long names', async ({ server, openPhone }) => {
  const { owner, item } = await createLongNameFixture(server);
  await patchEquipmentDates(owner, item, { nextInspection: getDateFromToday(-400) });
  await putServiceEntry(owner, item);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Organization');
  await phone.getButton(/^Inspections/).click();
  await captureWithText(phone, item.name, 'equipment/inspections-long-names');

  await phone.getText(item.name).click();
  await phone.getText('Next inspection').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(phone.page, 'equipment/section-overdue');

  await phone.getButton(/^Service history/).click();
  await phone.getButton('Edit').click();
  await phone.getButton(/^Remove the entry/).click();
  await phone.getButton('Save').click();
  await captureWithText(phone, 'No service entries', 'equipment/service-history-empty');
});

test('empty states', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.openTab('More');
  await phone.getButton('Inspections').click();
  await expect(phone.getText('No inspections due')).toBeVisible();
  await captureScreen(phone.page, 'equipment/inspections-empty');

  await phone.openLink(seed.items.camera.tagUrl);
  await phone.getText('Add details').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(phone.page, 'equipment/section-empty');
});
