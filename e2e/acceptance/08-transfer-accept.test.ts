import { createTransferPartiesFixture } from '@tapsake/dev/testing/transferFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';

test('moves the item, its scans and its loans when the recipient accepts', async ({
  server,
  openPhone,
}) => {
  const { sender, recipient, item } = await createTransferPartiesFixture(server);
  const senderPhone = await openPhone({ user: sender });
  await senderPhone.getText(item.name).click();
  await senderPhone.getButton('Transfer').click();
  await fillFields(senderPhone, { 'Recipient’s email': recipient.email });
  await senderPhone.getButton('Next').click();
  await senderPhone.getButton('Send transfer request').click();
  await expect(senderPhone.getText('Transfer pending')).toBeVisible();
  const recipientPhone = await openPhone({ user: recipient });

  await recipientPhone.getButton('Accept').click();
  await recipientPhone.getText(item.name).click();

  await expect(recipientPhone.getButton('See all, Scan history')).toBeVisible();
  await expect(recipientPhone.getText('Aunt Rosa')).toBeVisible();
  await expect(senderPhone.getText('No longer available')).toBeVisible();
});
