import {
  buildAuditEvent,
  createBulkItemFixtures,
  finishAuditFixture,
  startAuditFixture,
  uploadAuditEvents,
} from '@tapsake/dev/testing/auditFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { lapseOrgPlan } from '@tapsake/dev/testing/orgHelpers';

import { openAuditList, openLatestAudit, startSiteAudit } from '../support/auditSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { waitForCachedItem } from '../support/offlineSteps.ts';
import { captureMenu, captureScreen, captureWithText } from './captureScreen.ts';
import { createLongNameFixture } from './createLongNameFixture.ts';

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
  await captureWithText(phone, 'Ready to scan', 'audits/scan-waiting');

  await phone.tapTag(items.generator);
  await captureWithText(phone, 'Undo', 'audits/scan-present');

  await phone.tapTag(items.generator);
  await phone.getText('Scanned').evaluate((title) => title.scrollIntoView());
  await captureWithText(phone, 'Already scanned', 'audits/scan-repeated');

  await phone.getButton('Edit the flag of Angle grinder').click();
  await fillFields(phone, { Note: 'Out for repair until Friday' });
  await captureWithText(phone, 'Remove flag', 'audits/flag');

  await fillFields(phone, { Note: 'The guard is cracked and the cable is worn. '.repeat(5) });
  await phone.getButton('Save').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone.page, 'audits/flag-field-error');
});

test('search, line menu and finish', async ({ seed: { users }, openPhone }) => {
  const phone = await openPhone({ user: users.admin, settings: { nfc: 'unsupported' } });
  await openLatestAudit(phone, 'Warehouse');
  await phone.page.getByRole('searchbox', { name: 'Search audit' }).fill('Xylophone');
  await captureWithText(phone, 'No results', 'audits/no-results');

  await phone.getButton('Clear search').click();
  await captureMenu(phone, () => phone.getButton(/^Generator/).click(), 'audits/line-menu');

  await phone.getButton(/^Generator/).click();
  await phone.getButton('Mark present').click();
  await phone.getButton('Finish').click();
  await captureWithText(phone, 'Finish this audit?', 'audits/finish');

  await phone.getButton('Cancel').click();
  await phone.getButton('Scan tags').click();
  await captureWithText(phone, /NFC/, 'audits/no-nfc');
});

test('audit of 600 items with long names', async ({ server, openPhone }) => {
  const { org, site, owner, member, item } = await createLongNameFixture(server);
  const pallets = await createBulkItemFixtures(server, site, 599);
  const audit = await startAuditFixture({ org, site, owner });
  const note = 'The receiver is missing from its case, and one leg of the tripod no longer locks.';
  const scans = pallets.slice(8).map((pallet) => buildAuditEvent(pallet));
  await uploadAuditEvents(member, audit, ...scans.slice(0, 100));
  await uploadAuditEvents(
    owner,
    audit,
    ...scans.slice(100),
    buildAuditEvent(item, { type: 'flag', note }),
  );
  await finishAuditFixture(owner, audit);
  const phone = await openPhone({ user: owner });
  await openAuditList(phone);
  await captureWithText(phone, '9 missing', 'audits/list-long-name');

  await phone.getText(site.name).click();
  await captureWithText(phone, 'Open PDF', 'audits/result-long-names');

  await phone.getButton('Open PDF').click();
  await expect(phone.page.getByTestId('pdf-view').getByRole('img').first()).toBeVisible({
    timeout: 90_000,
  });
  await captureScreen(phone.page, 'audits/pdf-600-items');
});

test('audits of a new organization', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const phone = await openPhone({ user: org.owner });
  await openAuditList(phone);
  await captureWithText(phone, 'No audits yet', 'audits/list-empty');

  await phone.getButton('New audit').click();
  await captureWithText(phone, 'No sites yet', 'audits/choose-site-empty');

  await phone.getButton('Add your first site').click();
  await fillFields(phone, { Name: 'Main yard' });
  await phone.getButton('Save').click();
  await phone.page.getByRole('radio', { name: 'Main yard' }).click();
  await phone.getButton('Start audit').click();
  await captureWithText(phone, 'Nothing expected here', 'audits/empty-site');

  await lapseOrgPlan(server, org);
  await phone.restartApp();
  await openAuditList(phone);
  await captureWithText(phone, 'Renew Business', 'audits/list-plan-limit');
});

test('audit with large text', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.admin, settings: { textSize: '200%' } });
  await openLatestAudit(phone, 'Warehouse');
  await phone.getButton('Scan tags').click();
  await phone.tapTag(items.generator);
  await captureWithText(phone, 'Undo', 'audits/large-text');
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
  const { org, site, owner, item } = await createLongNameFixture(server);
  const phone = await openPhone({ user: owner });
  await openAuditList(phone);
  await waitForCachedItem(phone, item);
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

test('audits of a Member', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.member });
  await openAuditList(phone);
  await captureWithText(phone, 'In progress', 'audits/member-list');

  await phone.getText('Warehouse').click();
  await captureWithText(phone, 'Still to scan', 'audits/member-in-progress');

  await phone.getButton('Back').click();
  await phone.getText('Van 2').click();
  await captureWithText(phone, 'Laser level', 'audits/member-result');
});

test('no audits for a Member', async ({ server, openPhone }) => {
  const member = await createMemberFixture(server, await createOrgFixture(server));
  const phone = await openPhone({ user: member });
  await openAuditList(phone);
  await captureWithText(phone, 'No audits yet', 'audits/member-list-empty');
});
