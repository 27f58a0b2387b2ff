import { readEmailedCode } from '@tapsake/dev/testing/readEmailedCode';
import { createUserFixture, FIXTURE_PASSWORD } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';

test('sign in, sign up and password reset', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await captureScreen(phone.page, 'auth/sign-in');

  await fillFields(phone, { Email: 'maya@example.com', Password: 'wrong-password' });
  await phone.getButton('Sign in').click();
  await expect(phone.getText(/don’t match/)).toBeVisible();
  await captureScreen(phone.page, 'auth/sign-in-rejected');

  await phone.getButton('Create account').click();
  await captureScreen(phone.page, 'auth/sign-up');
  await phone.getButton('Create account').click();
  await captureScreen(phone.page, 'auth/sign-up-invalid');

  await phone.getButton('Back').click();
  await phone.getButton('Forgot password?').click();
  await captureScreen(phone.page, 'auth/forgot-password');
  await phone.getButton('Send code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  await captureScreen(phone.page, 'auth/reset-password');
});

test('revoked session', async ({ server, openPhone }) => {
  const user = await createUserFixture(server);
  await user.client.delete('/api/sessions');
  const phone = await openPhone({ user });
  await expect(phone.getText('You’ve been signed out')).toBeVisible();

  await captureScreen(phone.page, 'auth/session-revoked');
});

test('More, privacy and account forms', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.free });
  await phone.openTab('More');
  await expect(phone.getText(/[1-3] of 3 tags used/)).toBeVisible();
  await captureScreen(phone.page, 'account/more');

  await phone.getButton(/^Privacy/).click();
  await captureScreen(phone.page, 'account/privacy');
  await phone.getButton('Back').click();

  await phone.getButton(/^Account:/).click();
  await captureScreen(phone.page, 'account/detail');
  const formButtons = { name: /^Name/, password: 'Change password', delete: 'Delete account' };
  for (const [formName, buttonName] of Object.entries(formButtons)) {
    await phone.getButton(buttonName).click();
    await expect(phone.page.getByRole('textbox').first()).toBeVisible();
    await captureScreen(phone.page, `account/${formName}`);
    await phone.getButton('Cancel').click();
  }
});

test('More for unverified staff with a long name and a lapsed plan', async ({
  server,
  openPhone,
}) => {
  const user = await createUserFixture(server, {
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley of the Lost Property Office',
    email: 'maximiliana.featherstonehaugh-cholmondeley@example.com',
    isEmailVerified: false,
    isStaff: true,
    plan: 'pro',
    planStatus: 'cancelled',
  });
  const phone = await openPhone({ user });
  await phone.openTab('More');
  await captureScreen(phone.page, 'account/more-unverified-staff');

  await phone.getButton('Verify email').click();
  await captureScreen(phone.page, 'account/verify-email');
});

test('email change', async ({ server, openPhone }) => {
  const newEmail = 'maya.lin@example.org';
  const user = await createUserFixture(server, { email: 'maya.lin@example.com' });
  const phone = await openPhone({ user });
  await phone.openTab('More');
  await phone.getButton(/^Account:/).click();
  await phone.getButton('Change email').click();
  await captureWithText(phone, 'Enter your new email', 'account/change-email');

  await fillFields(phone, { 'New email': newEmail, Password: FIXTURE_PASSWORD });
  await phone.getButton('Send code').click();
  await captureWithText(phone, 'Check your email', 'account/change-email-code');

  await fillFields(phone, { Code: await readEmailedCode(server, newEmail) });
  await phone.getButton('Verify').click();
  await captureWithText(phone, newEmail, 'account/change-email-done');
});

test('deletion by the Owner of an organization', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.business });
  await phone.openTab('More');
  await phone.getButton(/^Account:/).click();
  await phone.getButton('Delete account').click();
  await expect(phone.getButton('Open Organization')).toBeVisible();

  await captureScreen(phone.page, 'account/delete-org-owner');
});
