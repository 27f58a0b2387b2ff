import { randomUUID } from 'node:crypto';

import { createReportedLoanFixture } from '@tapsake/dev/testing/supportFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { test } from '../support/fixtures.ts';
import { captureMenu, captureScreen, captureWithText } from './captureScreen.ts';
import { LONG_ITEM_NAME, LONG_USER_NAME } from './longNames.ts';

test('support with a request', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.openTab('More');
  await phone.getButton('Support').click();
  await captureWithText(phone, 'Tapsake Support', 'support/support');

  await phone.getText('Tapsake Support').click();
  await captureWithText(phone, 'We reply within one business day', 'support/thread');
});

test('first request on Free', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server) });
  await phone.openTab('More');
  await phone.getButton('Support').click();
  await captureWithText(phone, 'No requests yet', 'support/support-empty');

  await phone.getButton(/^Tag replacement/).click();
  await captureWithText(phone, 'Send', 'support/request');

  await phone.getButton('Send').click();
  await captureWithText(phone, 'Write a message.', 'support/request-field-error');
});

test('queue', async ({ server, seed, openPhone }) => {
  const user = await createUserFixture(server, { displayName: LONG_USER_NAME, plan: 'pro' });
  await user.client.post('/api/support-threads', {
    id: randomUUID(),
    topic: 'question',
    body: `Can I put two tags on ${LONG_ITEM_NAME}?`,
  });
  const phone = await openPhone({ user: seed.users.staff });
  await phone.openTab('More');
  await phone.getButton('Support queue').click();
  await captureWithText(phone, 'Business onboarding', 'support/queue');
});

test('reports', async ({ server, seed, openPhone }) => {
  await createReportedLoanFixture(server, {
    itemName: LONG_ITEM_NAME,
    borrowerName: LONG_USER_NAME,
  });
  const phone = await openPhone({ user: seed.users.staff });
  await phone.openTab('More');
  await phone.getButton('Reports').click();
  await captureWithText(phone, seed.items.wallet.name, 'support/reports');

  await phone.getText(seed.items.wallet.name).click();
  await captureWithText(phone, 'Dismiss report', 'support/report');

  await phone.getButton('Read conversation').click();
  await captureWithText(phone, /because it was reported/, 'support/reported-thread');

  await phone.getButton('Back').click();
  await phone.getText('Dismiss report').waitFor();
  await phone.getButton('Back').click();
  await phone.getText(LONG_ITEM_NAME).click();
  await phone.getButton('Suspend account').click();
  await captureWithText(phone, 'Suspend account?', 'support/report-confirmation');

  await phone.getButton('Suspend').click();
  await phone.getText('Account suspended').scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'support/report-resolved');

  await phone.getButton('Back').click();
  await captureMenu(phone, () => phone.getButton('Open').click(), 'support/reports-menu');

  await phone.getButton('Open').click();
  await phone.getButton('Resolved').click();
  await captureWithText(phone, /^Account suspended/, 'support/reports-resolved');
});

test('empty lists', async ({ server, openPhone }) => {
  await server.pool.query('DELETE FROM threads');
  const phone = await openPhone({ user: await createUserFixture(server, { isStaff: true }) });
  await phone.openTab('More');
  await phone.getButton('Support queue').click();
  await captureWithText(phone, 'All caught up', 'support/queue-empty');

  await phone.getButton('Back').click();
  await phone.getButton('Reports').click();
  await captureWithText(phone, 'No open reports', 'support/reports-empty');

  await phone.getButton('Open').click();
  await phone.getButton('Resolved').click();
  await captureWithText(phone, 'No resolved reports', 'support/reports-no-results');
});
