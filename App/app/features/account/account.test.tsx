import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { userSchema } from '@tapsake/data/account/schemas';

import * as formatDates from '@app/utils/formatDates';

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

  await waitForProfileChange({ timeZone: formatDates.getLocalTimeZone() });
});

test('sends no time zone when that of the phone has no IANA name', async () => {
  const timeZoneSpy = jest.spyOn(formatDates, 'getLocalTimeZone').mockReturnValue('GMT+05:30');

  await app.render().finally(() => timeZoneSpy.mockRestore());

  await screen.findByText('No items yet');
  expect(app.api.getRequests('PATCH', '/api/account')).toEqual([]);
});

test('Privacy saves "Share my contact details"', async () => {
  app.api.setResponse('PATCH', '/api/account', { schema: userSchema, body: buildUser() });
  await app.render({ route: { name: 'Privacy' } });

  await fireEvent.press(await screen.findByLabelText('Share my contact details'));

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

test('Change password shows an error for an incorrect current password', async () => {
  app.api.setResponse('PUT', '/api/account/password', buildErrorResponse('INCORRECT_PASSWORD'));
  await app.render({ route: { name: 'ChangePassword' } });

  await fillFields({ 'Current password': 'wrong-password', 'New password': 'new-password' });
  await pressButton('Save');

  expect(await screen.findByText('That isn’t your current password.')).toBeVisible();
});

describe('Change Email', () => {
  const CODE_PATH = '/api/account/email-change-code';
  const NEW_EMAIL = 'maya.lin@example.com';

  async function requestCode(response = { status: 204 }) {
    app.api.setResponse('POST', CODE_PATH, response);
    await app.render({ route: { name: 'AccountDetail' } });
    await pressButton(/^Change email/);
    await fillFields({ 'New email': NEW_EMAIL, Password: 'long-password' });
    await pressButton('Send code');
  }

  async function submitCode(response) {
    app.api.setResponse('PUT', '/api/account/email', response);
    await fillFields({ Code: '123456' });
    await pressButton('Verify');
  }

  test('submits the code with the new address', async () => {
    await requestCode();

    await submitCode({ schema: userSchema, body: buildUser({ email: NEW_EMAIL }) });

    await screen.findByText('Email changed');
    const [request] = app.api.getRequests('PUT', '/api/account/email');
    expect(request.body).toEqual({ email: NEW_EMAIL, code: '123456' });
  });

  test.each(['INCORRECT_PASSWORD', 'EMAIL_ALREADY_USED'])(
    'shows %s and keeps the typed address',
    async (errorCode) => {
      const response = buildErrorResponse(errorCode);

      await requestCode(response);

      expect(await screen.findByText(response.error.message)).toBeVisible();
      expect(screen.getByLabelText('New email')).toHaveDisplayValue(NEW_EMAIL);
    },
  );

  test('shows an error for an invalid code', async () => {
    const response = buildErrorResponse('INVALID_CODE');
    await requestCode();

    await submitCode(response);

    expect(await screen.findByText(response.error.message)).toBeVisible();
  });

  test('sends a new code without asking for the password again', async () => {
    await requestCode();

    await pressButton('Send a new code');

    await screen.findByText('New code sent');
    const [firstRequest, secondRequest] = app.api.getRequests('POST', CODE_PATH);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('returns from the code to the typed address', async () => {
    await requestCode();

    await pressButton('Use a different email');

    expect(await screen.findByLabelText('New email')).toHaveDisplayValue(NEW_EMAIL);
  });

  test('opens from Verify Email', async () => {
    app.api.setResponse('PUT', '/api/account/verification-code', { status: 204 });
    const user = buildUser({ isEmailVerified: false });
    await app.render({ user, route: { name: 'VerifyEmail' } });

    await pressButton('Use a different email');

    expect(await screen.findByLabelText('New email')).toBeVisible();
  });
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

  test('opens Sign in', async () => {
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
