import { createLoanFixture, fetchLoan } from '@tapsake/dev/testing/loanFixtures';

import { expect, test } from '../support/fixtures.ts';

test('makes a lent item active and sets returnedAt on Return', async ({ server, openPhone }) => {
  const { lender, item, loan } = await createLoanFixture(server);
  const phone = await openPhone({ user: lender });
  await phone.getText(item.name).click();

  await phone.getButton('Return').click();

  await expect(phone.getText('Active')).toBeVisible();
  expect((await fetchLoan(lender, loan)).returnedAt).not.toBeNull();
});
