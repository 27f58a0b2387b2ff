import dayjs from 'dayjs';

import { createLenderFixture } from '@tapsake/dev/testing/loanFixtures';
import { listPushTitles } from '@tapsake/dev/testing/notificationHelpers';
import { sendLoanReminders } from '@tapsake/server/features/loans/reminders';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';

test('sends one overdue reminder, and none on a second run that day', async ({
  server,
  openPhone,
}) => {
  const { lender, item } = await createLenderFixture(server);
  const phone = await openPhone({ user: lender });
  const phoneDate = await phone.page.evaluate(() => new Date().toLocaleDateString('sv'));
  await phone.getText(item.name).click();
  await phone.getButton('Lend').click();
  await fillFields(phone, { Borrower: 'Leo' });
  await phone.getButton(/^Due date/).click();
  await phone.pickDate(dayjs(phoneDate).subtract(1, 'day').format('YYYY-MM-DD'));
  await phone.getButton('Save').click();
  await expect(phone.getText('1 day overdue')).toBeVisible();

  await sendLoanReminders(server.context, { isDaytimeOnly: false });
  await expect(phone.getText('Film camera is overdue')).toBeVisible();
  await sendLoanReminders(server.context, { isDaytimeOnly: false });

  expect(await listPushTitles(server, lender)).toEqual(['Film camera is overdue']);
  expect(server.smtp.listEmailsTo(lender.email)).toHaveLength(1);
});
