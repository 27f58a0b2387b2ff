import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createUserFixture, FIXTURE_PASSWORD } from '@tapsake/dev/testing/userFixtures';

import { openAccountScreen } from '../support/accountSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';
import { LONG_EMAIL, LONG_USER_NAME } from './longNames.ts';

test('More and Privacy', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.free });
  await phone.openTab('More');
  await captureWithText(phone, /[1-3] of 3 tags used/, 'account/more');

  await phone.getButton('Sign out').click();
  await captureWithText(phone, 'Sign out?', 'account/sign-out');
  await phone.getButton('Cancel').click();

  await phone.getButton(/^Privacy/).click();
  await captureWithText(phone, 'What Tapsake stores', 'account/privacy');
});

test('account forms', async ({ server, openPhone }) => {
  const user = await createUserFixture(server, { email: 'maya.example@example.com', plan: 'pro' });
  const phone = await openPhone({ user });
  await openAccountScreen(phone);
  await captureWithText(phone, 'Security', 'account/detail');

  await phone.getButton('Delete account').click();
  await captureWithText(phone, 'This can’t be undone', 'account/delete');
  await phone.getButton('Cancel').click();

  await phone.getButton('Change password').click();
  await phone.getButton('Save').click();
  await expect(phone.page.getByRole('alert')).toHaveCount(2);
  await captureScreen(phone.page, 'account/password-invalid');
});

test('unverified staff with a long name and a lapsed plan', async ({ server, openPhone }) => {
  const user = await createUserFixture(server, {
    displayName: LONG_USER_NAME,
    email: `staff.${LONG_EMAIL}`,
    isEmailVerified: false,
    isStaff: true,
    plan: 'pro',
    planStatus: 'cancelled',
  });
  const phone = await openPhone({ user });
  await phone.openTab('More');
  await captureWithText(phone, 'Staff', 'account/more-unverified-staff');

  await phone.getButton(/^Account:/).click();
  await captureWithText(phone, 'Security', 'account/detail-long-name');

  await phone.getButton('Verify email').click();
  await captureWithText(phone, 'Check your email', 'account/verify-email');
});

test('email change', async ({ server, openPhone }) => {
  const user = await createUserFixture(server, { email: 'maya.lin@example.com' });
  const phone = await openPhone({ user });
  await openAccountScreen(phone);
  await phone.getButton('Change email').click();
  await captureWithText(phone, 'Enter your new email', 'account/change-email');

  await fillFields(phone, { 'New email': 'maya.lin@example.org', Password: FIXTURE_PASSWORD });
  await phone.getButton('Send code').click();
  await captureWithText(phone, 'Check your email', 'account/change-email-code');
});

test('deletion by the Owner of an organization', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const phone = await openPhone({ user: org.owner });
  await openAccountScreen(phone);
  await phone.getButton('Delete account').click();
  await captureWithText(phone, 'Open Organization', 'account/delete-org-owner');
});
