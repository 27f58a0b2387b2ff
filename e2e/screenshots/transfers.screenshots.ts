import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createTransferFixture, requestTransfer } from '@tapsake/dev/testing/transferFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureWithText } from './captureScreen.ts';
import { LONG_EMAIL, LONG_ITEM_NAME, LONG_USER_NAME } from './longNames.ts';

const EMAIL_LABEL = 'Recipient’s email';

test('transfer', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('House keys').click();
  await phone.getButton('Transfer').click();
  await fillFields(phone, { [EMAIL_LABEL]: 'sam@' });
  await phone.getButton('Next').click();
  await captureWithText(phone, /^Enter an email address/, 'transfers/recipient-invalid');

  await fillFields(phone, { [EMAIL_LABEL]: 'sam@example.com' });
  await phone.getButton('Next').click();
  await captureWithText(phone, '0 loans', 'transfers/confirmation');

  await phone.getButton('Send transfer request').click();
  await captureWithText(phone, 'Cancel transfer', 'transfers/pending');
});

test('long names', async ({ server, openPhone }) => {
  const owner = await createUserFixture(server, { displayName: LONG_USER_NAME });
  const recipient = await createUserFixture(server, { email: LONG_EMAIL });
  const item = await createItemFixture(server, {
    owner,
    name: LONG_ITEM_NAME,
    category: 'Instrument',
  });
  const phone = await openPhone({ user: owner, initialUrl: item.tagUrl });
  await phone.getButton('Transfer').click();
  await fillFields(phone, { [EMAIL_LABEL]: LONG_EMAIL });
  await phone.getButton('Next').click();
  await captureWithText(phone, '0 loans', 'transfers/confirmation-long-name');

  await requestTransfer(owner, item, LONG_EMAIL);
  const recipientPhone = await openPhone({ user: recipient });
  await captureWithText(recipientPhone, 'Accept', 'transfers/incoming-long-name');
});

test('request to an unverified address', async ({ server, openPhone }) => {
  const recipientOptions = { email: 'sam.tester@example.com', isEmailVerified: false };
  const { recipient } = await createTransferFixture(server, recipientOptions);
  const phone = await openPhone({ user: recipient });
  await captureWithText(phone, 'Verify email', 'transfers/unverified-recipient');
});
