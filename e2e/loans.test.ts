import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';
import { createItemFixtures, fetchItem } from '@tapsake/dev/testing/itemFixtures';
import { createLenderFixture, lendItem } from '@tapsake/dev/testing/loanFixtures';
import { createTransferFixture } from '@tapsake/dev/testing/transferFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { getWebButton, sendWebMessage } from './support/finderPages.ts';
import { expect, test } from './support/fixtures.ts';
import { fillFields } from './support/forms.ts';

test('a borrower without an account returns the item through the shared link', async ({
  server,
  openPhone,
  openBrowser,
}) => {
  const { lender, item } = await createLenderFixture(server);
  const phone = await openPhone({ user: lender });
  await phone.getText(item.name).click();
  await phone.getButton('Lend').click();
  await fillFields(phone, { Borrower: 'Aunt Rosa' });
  await phone.getButton('Save').click();
  await phone.getButton(/^Aunt Rosa/).click();
  await phone.getButton('Share loan link').click();
  const sharedText = (await phone.receiveShare()).content.toString();
  await phone.getButton('Back').click();
  const page = await openBrowser(sharedText.slice(sharedText.indexOf('http')), {
    javaScriptEnabled: false,
  });

  await getWebButton(page, 'Return').click();

  await expect(page.getByText('Thanks for returning it')).toBeVisible();
  await expect(phone.getText('Active')).toBeVisible();
});

test('a message from the borrower’s web page reaches the lender', async ({
  server,
  openPhone,
  openBrowser,
}) => {
  const { lender, item } = await createLenderFixture(server);
  const loan = await lendItem(lender, item);
  const link = await lender.client.post(`/api/loans/${loan.id}/links`);
  const page = await openBrowser(link.data.url);

  await sendWebMessage(page, 'Can I keep it until Friday?');

  const phone = await openPhone({ user: lender });
  await phone.getText(item.name).click();
  await phone.getText('Aunt Rosa').click();
  await phone.getButton('Message Aunt Rosa').click();
  await expect(phone.getText('Can I keep it until Friday?')).toBeVisible();
});

test('a borrower found by email returns the item from Borrowed', async ({ server, openPhone }) => {
  const { lender, item } = await createLenderFixture(server);
  const borrower = await createUserFixture(server, { displayName: 'Leo Tester' });
  const lenderPhone = await openPhone({ user: lender });
  await lenderPhone.getText(item.name).click();
  await lenderPhone.getButton('Lend').click();
  await fillFields(lenderPhone, { Borrower: borrower.email });
  await lenderPhone.getText('Leo Tester').click();
  await lenderPhone.getButton('Save').click();
  await expect(lenderPhone.getText('With Leo Tester')).toBeVisible();
  const borrowerPhone = await openPhone({ user: borrower });
  await borrowerPhone.getButton('Personal').click();
  await borrowerPhone.getButton('Borrowed').click();
  await borrowerPhone.getText(item.name).click();

  await borrowerPhone.getButton('Return').click();

  await expect(borrowerPhone.getText(`To ${lender.displayName}`)).toBeVisible();
  expect((await fetchItem(lender, item)).status).toBe('active');
});

test('a transfer at the tag limit opens the upgrade screen and stays pending', async ({
  server,
  openPhone,
}) => {
  const { recipient } = await createTransferFixture(server);
  await createItemFixtures(server, FREE_TAG_LIMIT, { owner: recipient });
  const phone = await openPhone({ user: recipient });

  await phone.getButton('Accept').click();

  await expect(phone.getText(/^Upgrade to accept this item/)).toBeVisible();
  expect((await recipient.client.get('/api/transfers')).data.transfers).toHaveLength(1);
});
