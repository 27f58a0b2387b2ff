import { fetchThread } from '@tapsake/dev/testing/chatFixtures';
import { createReportedLoanFixture } from '@tapsake/dev/testing/supportFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { getComposer } from './support/chatSteps.ts';
import { expect, test } from './support/fixtures.ts';
import { fillFields } from './support/forms.ts';

test('a request reaches the open queue, and the reply reaches the user', async ({
  server,
  openPhone,
}) => {
  const staffPhone = await openPhone({ user: await createUserFixture(server, { isStaff: true }) });
  await staffPhone.openTab('More');
  await staffPhone.getButton('Support queue').click();
  const user = await createUserFixture(server, { displayName: 'Nora Quinn', plan: 'pro' });
  const userPhone = await openPhone({ user });

  await userPhone.openTab('More');
  await userPhone.getButton('Support').click();
  await userPhone.getButton(/^Tag replacement/).click();
  await fillFields(userPhone, { 'Your message': 'My tag cracked.' });
  await userPhone.getButton('Send').click();
  await expect(userPhone.page.getByTestId('thread-banner')).toBeVisible();

  await staffPhone.getButton(/^Nora Quinn · Pro · Tag replacement · Reply by/).click();
  await getComposer(staffPhone).fill('Your new tag is on its way.');
  await staffPhone.getButton('Send').click();

  await expect(userPhone.getText('Your new tag is on its way.')).toBeVisible();
});

test('staff read a reported thread and suspend the reported account', async ({
  server,
  openPhone,
}) => {
  const { lender, borrower, threadId } = await createReportedLoanFixture(server, {
    itemName: 'Telescope',
  });
  const borrowerPhone = await openPhone({ user: borrower });
  const staffPhone = await openPhone({ user: await createUserFixture(server, { isStaff: true }) });

  await staffPhone.openTab('More');
  await staffPhone.getButton('Reports').click();
  await staffPhone.getButton(/^Telescope/).click();
  await staffPhone.getButton('Read conversation').click();
  await expect(staffPhone.getText('Pay me or I keep it.')).toBeVisible();
  await staffPhone.getButton('Back').click();
  await staffPhone.getButton('Suspend account').click();
  await staffPhone.getButton('Suspend').click();

  await expect(staffPhone.getText('Account suspended')).toBeVisible();
  await expect(borrowerPhone.getButton('Sign in')).toBeVisible();
  expect(await fetchThread(lender, threadId)).toMatchObject({ isClosed: true });
});
