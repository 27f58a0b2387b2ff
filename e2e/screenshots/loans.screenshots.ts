import { getDateFromToday } from '@tapsake/dev/seed/seedHelpers';
import { lendItem, openBorrowerLink } from '@tapsake/dev/testing/loanFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureScreen } from './captureScreen.ts';

test('lend', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('House keys').click();
  await phone.getButton('Lend').click();
  await fillFields(phone, { Borrower: 'Leo' });
  await phone.getText('Leo Martin').click();
  await captureScreen(phone.page, 'loans/lend');
});

test('overdue loan', async ({ seed, openPhone }) => {
  await lendItem(seed.users.pro, seed.items.keys, { dueAt: getDateFromToday(-2) });
  const phone = await openPhone({ user: seed.users.pro });
  await expect(phone.getButton('View loan')).toBeVisible();
  await captureScreen(phone.page, 'loans/overdue-card');

  await phone.getButton('View loan').click();
  await expect(phone.getButton('Share loan link')).toBeVisible();
  await captureScreen(phone.page, 'loans/detail');

  await phone.getText('House keys').click();
  await expect(phone.getButton('Mark lost')).toBeVisible();
  await captureScreen(phone.page, 'loans/item-overdue');
});

test('lending history', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('Film camera').click();
  await phone.getButton('See all, Lending').click();
  await expect(phone.getText('Lending History')).toBeVisible();
  await captureScreen(phone.page, 'loans/history');
});

test('lending tools', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.openTab('More');
  await phone.getButton(/^Lending tools/).click();
  await expect(phone.getText('Aunt Rosa')).toBeVisible();
  await captureScreen(phone.page, 'loans/tools');

  await phone.getButton('Add, Loan templates').click();
  await phone.getButton('Save').click();
  await captureScreen(phone.page, 'loans/new-template-error');
});

test('borrower on Free', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.free });
  await phone.getButton('Personal').click();
  await phone.getButton('Borrowed').click();
  await expect(phone.getText('Film camera')).toBeVisible();
  await captureScreen(phone.page, 'loans/borrowed');

  await phone.openTab('More');
  await phone.getButton(/^Lending tools/).click();
  await captureScreen(phone.page, 'loans/tools-offer');
});

test('borrower’s web page', async ({ seed, server, openBrowser }) => {
  const loan = await lendItem(seed.users.pro, seed.items.keys, { dueAt: getDateFromToday(7) });
  const { url } = await openBorrowerLink(server, seed.users.pro, loan);
  await captureScreen(await openBrowser(url), 'loans/web-page');
});
