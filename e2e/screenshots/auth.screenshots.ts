import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';

test('sign in', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureWithText(phone, 'Sign in', 'auth/sign-in');

  await fillFields(phone, { Email: 'maya@example.com', Password: 'wrong-password' });
  await phone.getButton('Sign in').click();
  await captureWithText(phone, /don’t match/, 'auth/sign-in-rejected');
});

test('revoked session', async ({ server, openPhone }) => {
  const user = await createUserFixture(server);
  await user.client.delete('/api/sessions');
  const phone = await openPhone({ user });
  await captureWithText(phone, 'You’ve been signed out', 'auth/session-revoked');
});

test('sign up', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getButton('Create account').click();
  await captureWithText(phone, 'Create your account', 'auth/sign-up');

  await phone.getButton('Create account').click();
  await captureWithText(phone, 'Enter a name.', 'auth/sign-up-invalid');
});

test('password reset', async ({ openPhone }) => {
  const phone = await openPhone();
  await fillFields(phone, { Email: 'maya@example.com' });
  await phone.getButton('Forgot password?').click();
  await captureWithText(phone, 'Send code', 'auth/forgot-password');

  await phone.getButton('Send code').click();
  await captureWithText(phone, 'Check your email', 'auth/reset-password');

  await fillFields(phone, { Code: '123456', 'New password': 'new-password' });
  await phone.getButton('Reset password').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone.page, 'auth/reset-password-invalid');
});
