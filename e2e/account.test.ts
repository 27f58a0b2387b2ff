import { randomUUID } from 'node:crypto';

import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { readEmailedCode } from '@tapsake/dev/testing/readEmailedCode';
import { createUserFixture, FIXTURE_PASSWORD } from '@tapsake/dev/testing/userFixtures';

import { openAccountScreen } from './support/accountSteps.ts';
import { expect, test } from './support/fixtures.ts';
import { fillFields, submitSignInForm } from './support/forms.ts';

test('opens Items after sign-up', async ({ openPhone }) => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone();

  await phone.getButton('Create account').click();
  await fillFields(phone, { Name: 'Maya', Email: email, Password: 'long-password' });
  await phone.getButton('Create account').click();

  await expect(phone.getButton('Link your first tag')).toBeVisible();
});

test('verifies the address with the emailed code', async ({ server, openPhone }) => {
  const user = await createUserFixture(server, { isEmailVerified: false });
  await user.client.put('/api/account/verification-code');
  const code = await readEmailedCode(server, user.email);
  const phone = await openPhone({ user });
  await openAccountScreen(phone);

  await phone.getButton('Verify email').click();
  await fillFields(phone, { Code: code });
  await phone.getButton('Verify').click();

  await expect(phone.getText('Verified email')).toBeVisible();
});

test('resets a password, which signs out the other phone', async ({ server, openPhone }) => {
  const user = await createUserFixture(server);
  const oldPhone = await openPhone({ user });
  const phone = await openPhone();

  await fillFields(phone, { Email: user.email });
  await phone.getButton('Forgot password?').click();
  await phone.getButton('Send code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  const code = await readEmailedCode(server, user.email);
  await fillFields(phone, { Code: code, 'New password': 'new-password' });
  await phone.getButton('Reset password').click();

  await expect(phone.getButton('Link your first tag')).toBeVisible();
  await expect(oldPhone.getText('You’ve been signed out')).toBeVisible();
});

test('shows nothing of the previous account after signing in to another', async ({
  server,
  openPhone,
}) => {
  const firstUser = await createUserFixture(server);
  const secondUser = await createUserFixture(server);
  await createItemFixture(server, { owner: firstUser, name: 'House keys' });
  const phone = await openPhone({ user: firstUser });
  await expect(phone.getText('House keys')).toBeVisible();

  await phone.openTab('More');
  await phone.getButton('Sign out').click();
  await phone.page.getByTestId('confirmation-dialog').getByLabel('Sign out').click();
  await submitSignInForm(phone, secondUser);

  await expect(phone.getButton('Link your first tag')).toBeVisible();
});

test('opens the target of an email link after sign-in', async ({ server, openPhone }) => {
  const user = await createUserFixture(server);
  const item = await createItemFixture(server, { owner: user, isLost: true });
  const phone = await openPhone({ initialUrl: `${server.url}/open/item/${item.id}` });

  await submitSignInForm(phone, user);

  await expect(phone.getButton('Mark found')).toBeVisible();
  await expect(phone.getButton('Back')).toBeVisible();
});

test('opens a screen from each row of More', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server, { isStaff: true }) });
  const titles = [
    'Support queue',
    'Reports',
    'Plans',
    'Notifications',
    'Privacy',
    'Lending tools',
    'Support',
  ];
  await phone.openTab('More');

  for (const title of titles) {
    await phone.getText(title).click();

    await expect(
      phone.page.getByRole('heading', { name: new RegExp(`^${title}$`, 'i') }),
    ).toBeVisible();
    await phone.getButton('Back').click();
  }
});

test('revokes the tag codes of a deleted account', async ({ server, openPhone, openBrowser }) => {
  const user = await createUserFixture(server);
  const item = await createItemFixture(server, { owner: user });
  const phone = await openPhone({ user });

  await openAccountScreen(phone);
  await phone.getButton('Delete account').click();
  await fillFields(phone, { Password: FIXTURE_PASSWORD });
  await phone.getButton('Delete my account').click();

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect(phone.getText('You’ve been signed out')).toBeHidden();
  const finderPage = await openBrowser(item.tagUrl);
  await expect(finderPage.getByRole('heading')).toHaveText('This tag isn’t in use');
});
