import { buildManualPdf } from '@tapsake/dev/seed/buildManualPdf';
import { getDateFromToday } from '@tapsake/dev/seed/seedHelpers';
import { createCrewFixture } from '@tapsake/dev/testing/checkoutFixtures';

import { expect, test } from './support/fixtures.ts';
import { fillFields } from './support/forms.ts';
import { scanItem } from './support/offlineSteps.ts';

test('a Member who scans a tool sees the record that the Owner entered', async ({
  server,
  openPhone,
}) => {
  const { org, ben, drill } = await createCrewFixture(server);
  const ownerPhone = await openPhone({ user: org.owner, initialUrl: drill.tagUrl });
  await ownerPhone.getButton('Details').click();
  await ownerPhone.getButton(/^Add details/).click();
  await ownerPhone.getButton(/^Next inspection/).click();
  await ownerPhone.pickDate(getDateFromToday(5));
  await ownerPhone.pickFile(ownerPhone.getButton('Add manual'), {
    name: 'Drill guide.pdf',
    mimeType: 'application/pdf',
    buffer: buildManualPdf(),
  });
  await ownerPhone.getButton('Add service entry').click();
  await fillFields(ownerPhone, { 'What was done': 'Replaced the chuck' });
  await ownerPhone.getButton('Save').click();
  await expect(ownerPhone.getButton(/^Manual.*Drill guide/)).toBeVisible();
  const phone = await openPhone({ user: ben });

  await scanItem(phone, drill);

  await expect(phone.getText(/^Inspection due in \d days$/)).toBeVisible();
  await expect(phone.getText('1 entry')).toBeVisible();
  await phone.getButton(/^Manual.*Drill guide/).click();
  await expect(phone.page.getByTestId('pdf-view').getByAltText(/Quick guide/)).toBeVisible();
});
