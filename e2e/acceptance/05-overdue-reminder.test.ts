import dayjs from 'dayjs';

import { createLenderFixture } from '@tapsake/dev/testing/loanFixtures';
import { listPushTitles } from '@tapsake/dev/testing/notificationHelpers';
import { sendLoanReminders } from '@tapsake/server/features/loans/reminders';

import { disableAutoDismissal } from '../screenshots/disableAutoDismissal.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';

test('sends one overdue reminder, and none on a second run that day', async ({
  server,
  openPhone,
}) => {
  // With a fixed server time, both runs are on one day in the lender's time zone, which is UTC.
  const now = dayjs();
  server.clock.setTime(now.toDate());
  const yesterday = now.subtract(24, 'hours').toISOString().slice(0, 'YYYY-MM-DD'.length);
  const { lender, item } = await createLenderFixture(server);
  const phone = await openPhone({ user: lender });
  await phone.getText(item.name).click();
  await phone.getButton('Lend').click();
  await fillFields(phone, { Borrower: 'Leo' });
  await phone.getButton(/^Due date/).click();
  await phone.pickDate(yesterday);
  await disableAutoDismissal(phone.page);
  await phone.getButton('Save').click();
  await expect(phone.getText('1 day overdue')).toBeVisible();

  await sendLoanReminders(server.context, { isDaytimeOnly: false });
  await expect(phone.getText('Film camera is overdue')).toBeVisible();
  await sendLoanReminders(server.context, { isDaytimeOnly: false });

  expect(await listPushTitles(server, lender)).toEqual(['Film camera is overdue']);
  expect(server.smtp.listEmailsTo(lender.email)).toHaveLength(1);
});
