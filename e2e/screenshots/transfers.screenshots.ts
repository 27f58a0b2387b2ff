import { createTransferFixture } from '@tapsake/dev/testing/transferFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureScreen } from './captureScreen.ts';

test('transfer', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.getText('House keys').click();
  await phone.getButton('Transfer').click();
  await fillFields(phone, { 'Recipient’s email': 'sam@example.com' });
  await captureScreen(phone.page, 'transfers/recipient');

  await phone.getButton('Next').click();
  await expect(phone.getText('0 loans')).toBeVisible();
  await captureScreen(phone.page, 'transfers/confirmation');

  await phone.getButton('Send transfer request').click();
  await expect(phone.getButton('Cancel transfer')).toBeVisible();
  await captureScreen(phone.page, 'transfers/pending');
});

test('request to an unverified address', async ({ server, openPhone }) => {
  const recipientOptions = { email: 'sam.tester@example.com', isEmailVerified: false };
  const { recipient } = await createTransferFixture(server, recipientOptions);
  const phone = await openPhone({ user: recipient });
  await expect(phone.getButton('Verify email')).toBeVisible();
  await captureScreen(phone.page, 'transfers/unverified-recipient');
});
