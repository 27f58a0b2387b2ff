import { getDateFromToday } from '@tapsake/dev/seed/seedHelpers';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { lendItem } from '@tapsake/dev/testing/loanFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import type { Phone } from '../support/Phone.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';
import { LONG_ITEM_NAME, LONG_USER_NAME } from './longNames.ts';
import { refetchQueries } from './refetchQueries.ts';
import { pressControls } from './screenPaths.ts';

async function openLendingTools(phone: Phone) {
  await phone.openTab('More');
  await phone.getButton(/^Lending tools/).click();
}

test('lend', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('House keys').click();
  await phone.getButton('Lend').click();
  await fillFields(phone, { Borrower: 'Leo' });
  await phone.getText('Leo Martin').click();
  await captureScreen(phone.page, 'loans/lend');

  await fillFields(phone, { Borrower: 'rosa@example.com' });
  await phone.getButton('Save').click();
  await captureWithText(phone, 'No account found', 'loans/lend-no-account');
});

test('long names on Free', async ({ server, openPhone }) => {
  const owner = await createUserFixture(server);
  await createItemFixture(server, { owner, name: LONG_ITEM_NAME, category: 'Instrument' });
  const phone = await openPhone({ user: owner });
  await phone.getText(LONG_ITEM_NAME).click();
  await phone.getButton('Lend').click();
  await fillFields(phone, { Borrower: LONG_USER_NAME });
  await captureWithText(phone, 'Pro', 'loans/lend-long-name');

  await disableAutoDismissal(phone.page);
  await phone.getButton('Save').click();
  await captureWithText(phone, 'Return', 'loans/item-lent-long-name');
});

test('overdue loans', async ({ seed, openPhone }) => {
  const { keys, dog, laptop } = seed.items;
  for (const [index, item] of [dog, laptop, keys].entries()) {
    await lendItem(seed.users.pro, item, { dueAt: getDateFromToday(-1 - index) });
  }
  const phone = await openPhone({ user: seed.users.pro });
  await captureWithText(phone, 'All overdue loans', 'loans/overdue-cards');

  await phone.getButton('All overdue loans').click();
  await captureWithText(phone, 'Overdue Loans', 'loans/overdue-list');

  await phone.getText('House keys').click();
  await captureWithText(phone, 'Share loan link', 'loans/detail');

  await phone.getButton(/^Due date/).click();
  await captureWithText(phone, 'Due back', 'loans/due-date');
  await phone.getButton('Cancel').click();

  await phone.getText('House keys').click();
  await captureWithText(phone, 'Overdue', 'loans/item-overdue');
});

test('lending history', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('Film camera').click();
  await phone.getButton('See all, Lending').click();
  await captureWithText(phone, 'Lending History', 'loans/history');

  await phone.getText('Aunt Rosa').click();
  await captureWithText(phone, 'By Aunt Rosa', 'loans/detail-returned');
});

test('lending tools', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await openLendingTools(phone);
  await captureWithText(phone, 'Aunt Rosa', 'loans/tools');

  await phone.getButton('Add, Loan templates').click();
  await phone.getButton('Save').click();
  await captureWithText(phone, 'Enter a name.', 'loans/new-template-invalid');
});

test('no loans or templates', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const phone = await openPhone({ user: org.owner });
  await phone.getButton('Personal').click();
  await phone.getButton('Borrowed').click();
  await captureWithText(phone, 'Nothing borrowed', 'loans/borrowed-empty');

  await openLendingTools(phone);
  await captureWithText(phone, 'No loan templates yet', 'loans/tools-empty');
});

test('borrower on Free', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.free });
  await captureWithText(phone, 'You’re borrowing', 'loans/borrowed-card');

  await phone.getText('You’re borrowing').click();
  await captureWithText(phone, 'Film camera', 'loans/borrowed');

  await phone.getText('Film camera').click();
  await captureWithText(phone, 'Return', 'loans/detail-borrower');
  await phone.getButton('Back').click();

  await openLendingTools(phone);
  await captureWithText(phone, 'Get Pro', 'loans/tools-offer');

  await phone.getButton('Get Pro').click();
  await captureWithText(phone, '$0', 'billing/upgrade-lending-tools');
});

test('empty lending history', async ({ server, seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await pressControls(phone, ['Film camera', 'See all, Lending']);
  await server.pool.query('DELETE FROM loans');
  await refetchQueries(phone);
  await captureWithText(phone, 'No loans yet', 'loans/history-empty');
});

test('empty overdue list', async ({ server, seed: { users, items }, openPhone }) => {
  for (const item of [items.keys, items.dog, items.laptop]) {
    await lendItem(users.pro, item, { dueAt: getDateFromToday(-2) });
  }
  const phone = await openPhone({ user: users.pro });
  await phone.getButton('All overdue loans').click();
  await server.pool.query('DELETE FROM loans');
  await refetchQueries(phone);
  await captureWithText(phone, 'Nothing overdue', 'loans/overdue-empty');
});

test('toast after a return', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('Film camera').click();
  await disableAutoDismissal(phone.page);
  await phone.getButton('Return').click();
  await captureWithText(phone, 'Undo', 'loans/returned-toast');
});
