import { createWarehouseFixture } from '@tapsake/dev/testing/auditFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { lapseOrgPlan } from '@tapsake/dev/testing/orgHelpers';

import { openAuditList, openLatestAudit, startSiteAudit } from '../support/auditSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { waitForCachedItem } from '../support/offlineSteps.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';

test('audit in progress', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.admin });
  await openAuditList(phone);
  await captureWithText(phone, 'In progress', 'audits/list');

  await phone.getButton('New audit').click();
  await phone.page.getByRole('radio', { name: 'Warehouse' }).click();
  await captureWithText(phone, 'Continue audit', 'audits/choose-site');

  await phone.getButton('Continue audit').click();
  await captureWithText(phone, 'Still to scan', 'audits/in-progress');

  await phone.getButton('Scan tags').click();
  await phone.tapTag(items.generator);
  await captureWithText(phone, '2 of 5', 'audits/scan-present');

  await phone.getButton('Edit the flag of Angle grinder').click();
  await fillFields(phone, { Note: 'Out for repair until Friday' });
  await captureWithText(phone, 'Remove flag', 'audits/flag');
});

test('audit with large text', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.admin, settings: { textSize: '200%' } });
  await openLatestAudit(phone, 'Warehouse');
  await phone.getButton('Scan tags').click();
  await phone.tapTag(items.generator);
  await captureWithText(phone, '2 of 5', 'audits/large-text');
});

test('audit result', async ({ seed: { users }, openPhone }) => {
  const phone = await openPhone({ user: users.admin });
  await openLatestAudit(phone, 'Van 2');
  await captureWithText(phone, 'Open PDF', 'audits/result');

  await phone.getButton('Open PDF').click();
  await expect(phone.page.getByTestId('pdf-view').getByRole('img')).toBeVisible();
  await captureScreen(phone.page, 'audits/pdf');
});

test('audit without a network', async ({ server, openPhone }) => {
  const { org, site, owner } = await createWarehouseFixture(server);
  const name = 'Automatic rotary laser with receiver, tripod, staff and hard carrying case';
  const laser = await createItemFixture(server, { org, site, name, assetNumber: 'EQ-20417' });
  const phone = await openPhone({ user: owner });
  await openAuditList(phone);
  await captureWithText(phone, 'No audits yet', 'audits/list-empty');

  await waitForCachedItem(phone, laser);
  await phone.updateSettings({ network: 'offline' });
  await startSiteAudit(phone, site.name);
  await phone.getButton('Scan tags').click();
  await phone.tapTag();
  await captureWithText(phone, 'Undo', 'audits/offline-unexpected');

  await phone.getButton('Pause scanning').click();
  await lapseOrgPlan(server, org);
  await phone.updateSettings({ network: 'online', nfc: 'disabled' });
  await phone.getText(/^Start of .* not accepted/).click();
  await phone.getButton('Scan tags').click();
  await captureWithText(phone, 'Only on this phone', 'audits/rejected-and-nfc-off');

  await phone.getButton('Discard audit').click();
  await captureWithText(phone, 'Discard this audit?', 'audits/discard');
});
