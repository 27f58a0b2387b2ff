import { createWarehouseFixture, fetchAudits } from '@tapsake/dev/testing/auditFixtures';

import {
  extractPageTexts,
  finishOpenAudit,
  openAuditList,
  scanExpectedItems,
  startSiteAudit,
} from '../support/auditSteps.ts';
import { expect, test } from '../support/fixtures.ts';

test('scanning 3 of 5 items gives 3 present and 2 missing, on screen and in the PDF', async ({
  server,
  openPhone,
}) => {
  const { org, site, owner, drill, ladder, saw } = await createWarehouseFixture(server);
  const phone = await openPhone({ user: owner });
  await openAuditList(phone);
  await startSiteAudit(phone, site.name);

  await scanExpectedItems(phone, [drill, ladder, saw]);
  await finishOpenAudit(phone);

  await expect(phone.page.getByLabel('3 Present')).toBeVisible();
  await expect(phone.page.getByLabel('2 Missing', { exact: true })).toBeVisible();
  await phone.getButton('Open PDF').click();
  await expect(phone.page.getByTestId('pdf-view').getByRole('img')).toBeVisible();
  await phone.getButton('Share').click();
  const pageTexts = await extractPageTexts((await phone.receiveShare()).content);
  expect(pageTexts[0]).toContain('5 expected 3 present 2 missing');
  await expect.poll(() => fetchAudits(owner, org)).toMatchObject([{ pdfUrl: expect.any(String) }]);
});
