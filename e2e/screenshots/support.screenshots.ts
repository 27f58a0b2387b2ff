import { createReportedLoanFixture } from '@tapsake/dev/testing/supportFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './captureScreen.ts';

test('support and a new request', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.openTab('More');
  await phone.getButton('Support').click();
  await expect(phone.getText('Your requests')).toBeVisible();
  await captureScreen(phone.page, 'support/support');

  await phone.getButton(/^Tag replacement/).click();
  await expect(phone.getButton('Send')).toBeVisible();
  await captureScreen(phone.page, 'support/request');
});

test('queue and reports', async ({ server, seed, openPhone }) => {
  await createReportedLoanFixture(server, {
    itemName: 'Grandfather’s medium-format film camera with the leather case',
    borrowerName: 'Maximilian Featherstonehaugh-Cholmondeley',
  });
  const phone = await openPhone({ user: seed.users.staff });
  await phone.openTab('More');
  await phone.getButton('Support queue').click();
  await expect(phone.getText('Business onboarding')).toBeVisible();
  await captureScreen(phone.page, 'support/queue');

  await phone.getButton('Back').click();
  await phone.getButton('Reports').click();
  await expect(phone.getText(seed.items.wallet.name)).toBeVisible();
  await captureScreen(phone.page, 'support/reports');

  await phone.getText(seed.items.wallet.name).click();
  await expect(phone.getButton('Dismiss report')).toBeVisible();
  await captureScreen(phone.page, 'support/report');

  await phone.getButton('Back').click();
  await phone.getButton(/^Grandfather/).click();
  await phone.getButton('Suspend account').click();
  await phone.getButton('Suspend').click();
  await expect(phone.getText('Account suspended')).toBeVisible();
  await captureScreen(phone.page, 'support/report-resolved');
});

test('empty lists', async ({ server, openPhone }) => {
  await server.pool.query('DELETE FROM threads');
  const phone = await openPhone({ user: await createUserFixture(server, { isStaff: true }) });
  await phone.openTab('More');
  await phone.getButton('Support queue').click();
  await expect(phone.getText('All caught up')).toBeVisible();
  await captureScreen(phone.page, 'support/queue-empty');

  await phone.getButton('Back').click();
  await phone.getButton('Reports').click();
  await expect(phone.getText('No open reports')).toBeVisible();
  await captureScreen(phone.page, 'support/reports-empty');
});
