import {
  createBulkItemFixtures,
  createWarehouseFixture,
  fetchAudits,
  finishAuditFixture,
  startAuditFixture,
} from '@tapsake/dev/testing/auditFixtures';

import {
  extractPageTexts,
  finishOpenAudit,
  openAuditList,
  openLatestAudit,
  scanExpectedItems,
  startSiteAudit,
} from './support/auditSteps.ts';
import { expect, test } from './support/fixtures.ts';
import { submitSignInForm } from './support/forms.ts';
import { waitForCachedItem } from './support/offlineSteps.ts';

test('an offline audit survives four failed uploads, a restart and a 401', async ({
  server,
  openPhone,
}) => {
  const { org, site, owner, ben, drill, ladder, saw } = await createWarehouseFixture(server);
  const phone = await openPhone({ user: owner });

  await test.step('scan 3 of 5 offline and finish', async () => {
    await openAuditList(phone);
    await waitForCachedItem(phone, drill);
    await phone.updateSettings({ network: 'offline' });
    await startSiteAudit(phone, site.name);
    await scanExpectedItems(phone, [drill, ladder, saw]);
    await finishOpenAudit(phone);
  });

  await test.step('fail the upload four times', async () => {
    let failureCount = 0;
    await phone.page.route('**/api/audits/*/events', (route) => {
      failureCount += 1;
      return route.abort();
    });
    await phone.updateSettings({ network: 'online' });
    await expect.poll(() => failureCount).toBeGreaterThanOrEqual(4);
  });

  await test.step('restart, and sign in again after a 401', async () => {
    await phone.updateSettings({ network: 'offline' });
    await phone.restartApp();
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [owner.id]);
    await phone.page.unrouteAll();
    await phone.updateSettings({ network: 'online' });
    await submitSignInForm(phone, owner);
  });

  await expect
    .poll(() => fetchAudits(ben, org))
    .toMatchObject([
      { finishedAt: expect.any(String), tally: { presentCount: 3, missingCount: 2 } },
    ]);
});

test('two phones scan into one audit and see each other’s scans', async ({ server, openPhone }) => {
  const { org, site, owner, ben, drill, saw } = await createWarehouseFixture(server);
  await startAuditFixture({ org, site, owner });
  const ownerPhone = await openPhone({ user: owner });
  const benPhone = await openPhone({ user: ben });
  await openLatestAudit(ownerPhone, site.name);
  await openLatestAudit(benPhone, site.name);

  await scanExpectedItems(ownerPhone, [drill]);
  await scanExpectedItems(benPhone, [saw]);

  await expect(ownerPhone.getText('2 of 5')).toBeVisible();
  await expect(benPhone.getText('2 of 5')).toBeVisible();
});

test('each page of a long uploaded report has its number and the table header', async ({
  server,
  openPhone,
}) => {
  const { org, site, owner } = await createWarehouseFixture(server);
  await createBulkItemFixtures(server, site, 115);
  await finishAuditFixture(owner, await startAuditFixture({ org, site, owner }));
  const phone = await openPhone({ user: owner });
  await openLatestAudit(phone, site.name);

  await phone.getButton('Open PDF').click();

  const fetchPdfUrl = async () => (await fetchAudits(owner, org))[0].pdfUrl;
  await expect.poll(fetchPdfUrl).not.toBeNull();
  const response = await owner.client.get(await fetchPdfUrl(), { responseType: 'arraybuffer' });
  const pageTexts = await extractPageTexts(response.data);
  expect(pageTexts.at(-1)).toContain('120 Welder');
  for (const [index, pageText] of pageTexts.entries()) {
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    expect(pageText).toContain('Serial number');
  }
});
