import { createWarehouseFixture } from '@tapsake/dev/testing/auditFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { lapseOrgPlan } from '@tapsake/dev/testing/orgHelpers';

import { openAuditList, openLatestAudit, startSiteAudit } from '../support/auditSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { waitForCachedItem } from '../support/offlineSteps.ts';
import type { Phone } from '../support/Phone.ts';
import { captureScreen } from './captureScreen.ts';

async function captureState(phone: Phone, name: string, expectedText: string | RegExp) {
  await expect(phone.getText(expectedText).first()).toBeVisible();
  await captureScreen(phone.page, `audits/${name}`);
}

test('audit in progress', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.admin });
  await openAuditList(phone);
  await captureState(phone, 'list', 'In progress');

  await phone.getButton('New audit').click();
  await phone.page.getByRole('radio', { name: 'Warehouse' }).click();
  await captureState(phone, 'choose-site', 'Continue audit');

  await phone.getButton('Continue audit').click();
  await captureState(phone, 'in-progress', 'Still to scan');

  await phone.getButton('Scan tags').click();
  await phone.tapTag(items.generator);
  await captureState(phone, 'scan-present', '2 of 5');

  await phone.getButton('Edit the flag of Angle grinder').click();
  await fillFields(phone, { Note: 'Out for repair until Friday' });
  await captureState(phone, 'flag', 'Remove flag');
});

test('audit result', async ({ seed: { users }, openPhone }) => {
  const phone = await openPhone({ user: users.admin });
  await openLatestAudit(phone, 'Van 2');
  await captureState(phone, 'result', 'Open PDF');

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
  await captureState(phone, 'list-empty', 'No audits yet');

  await waitForCachedItem(phone, laser);
  await phone.updateSettings({ network: 'offline' });
  await startSiteAudit(phone, site.name);
  await phone.getButton('Scan tags').click();
  await phone.tapTag();
  await captureState(phone, 'offline-unexpected', 'Undo');

  await phone.getButton('Pause scanning').click();
  await lapseOrgPlan(server, org);
  await phone.updateSettings({ network: 'online', nfc: 'disabled' });
  await phone.getButton('Scan tags').click();
  await captureState(phone, 'rejected-and-nfc-off', 'Only on this phone');
});
