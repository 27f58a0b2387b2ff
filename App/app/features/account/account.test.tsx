import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { userSchema } from '@tapsake/data/account/schemas';

import { getLocalTimeZone } from '@app/utils/formatDates';

import appConfig from '../../../app.json';
import { buildOrg, buildUser, TEST_USER_ID } from '../../../testing/builders';
import { buildErrorResponse, fillFields } from '../../../testing/forms';
import { pressButton, pressDialogButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();

function waitForProfileChange(body) {
  return waitFor(() =>
    expect(app.api.getRequests('PATCH', '/api/account')).toContainEqual(
      expect.objectContaining({ body }),
    ),
  );
}

describe('More', () => {
  async function openMoreTab(userFields) {
    await app.render({ user: buildUser(userFields) });
    await fireEvent.press(await screen.findByLabelText('More'));
    await screen.findByRole('button', { name: 'Sign out' });
  }

  test.each([
    ['2 of 3 tags used', { plan: 'free', tagCount: 2 }],
    ['5 tags linked', { plan: 'free', tagCount: 5 }],
    ['1 tag linked', { plan: 'pro', tagCount: 1 }],
    [/Your plan has ended/, { plan: 'pro', planStatus: 'cancelled', isPlanLapsed: true }],
    ['Verify email', { isEmailVerified: false }],
    ['Support queue', { isStaff: true }],
  ])('shows %s for %j', async (expectedText, userFields) => {
    await openMoreTab(userFields);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('shows the version of the app', async () => {
    await openMoreTab();

    expect(screen.getByText(`Tapsake ${appConfig.version}`)).toBeVisible();
  });

  test('hides the staff rows from other users', async () => {
    await openMoreTab({ isStaff: false });

    expect(screen.queryByText(/Support queue|Reports/)).toBeNull();
  });
});

test('sends the time zone of the phone when the account has another', async () => {
  await app.render({ user: buildUser({ timeZone: 'Antarctica/Troll' }) });

  await waitForProfileChange({ timeZone: getLocalTimeZone() });
});

test('Privacy saves "Share my contact details"', async () => {
  app.api.setResponse('PATCH', '/api/account', { schema: userSchema, body: buildUser() });
  await app.render({ route: { name: 'Privacy' } });

  await fireEvent(await screen.findByLabelText('Share my contact details'), 'valueChange', true);

  await waitForProfileChange({ shareContact: true });
});

test('Edit Name keeps the typed name when the save fails', async () => {
  app.api.setResponse('PATCH', '/api/account', 'networkError');
  await app.render({ route: { name: 'NameEdit' } });

  await fillFields({ Name: 'Maya Lin' });
  await pressButton('Save');

  expect(await screen.findByText(/This needs a connection/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Lin');
});

test('Change password names a wrong current password', async () => {
  app.api.setResponse('PUT', '/api/account/password', buildErrorResponse('INCORRECT_PASSWORD'));
  await app.render({ route: { name: 'ChangePassword' } });

  await fillFields({ 'Current password': 'wrong-password', 'New password': 'new-password' });
  await pressButton('Save');

  expect(await screen.findByText('That isn’t your current password.')).toBeVisible();
});

test('Sign out everywhere stays signed in when the server is unreachable', async () => {
  app.api.setResponse('DELETE', '/api/sessions', 'networkError');
  await app.render({ route: { name: 'AccountDetail' } });

  await pressButton('Sign out everywhere');
  await pressDialogButton('Sign out');

  expect(await screen.findByText(/This needs a connection/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

describe('Delete Account', () => {
  async function deleteAccount(response) {
    app.api.setResponse('DELETE', '/api/account', response);
    await app.render({ route: { name: 'DeleteAccount' } });
    await fillFields({ Password: 'long-password' });
    await pressButton('Delete my account');
  }

  test('leads to Sign in', async () => {
    await deleteAccount({ status: 204 });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('removes the drafts of that account from the phone, and no others', async () => {
    const { storage } = app.services;
    const ownKey = `messageDraft.v1.${TEST_USER_ID}.thread`;
    const otherKey = 'messageDraft.v1.other-user.thread';
    await storage.setMany({ [ownKey]: 'My address is', [otherKey]: 'See you' });

    await deleteAccount({ status: 204 });

    await waitFor(async () => expect(await storage.getItem(ownKey)).toBeNull());
    expect(await storage.getItem(otherKey)).toBe('See you');
  });

  test('shows why the server rejected the request', async () => {
    const response = buildErrorResponse('PAYPAL_UNAVAILABLE');

    await deleteAccount(response);

    expect(await screen.findByText(response.error.message)).toBeVisible();
  });

  test('asks the Owner of an organization to hand it over first', async () => {
    app.stubOrgs(buildOrg({ role: 'owner' }));

    await app.render({ route: { name: 'DeleteAccount' } });

    expect(await screen.findByText(/Hand Example Builders over/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  });
});
