import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sessionSchema } from '@tapsake/data/auth/schemas';
import { ERROR_DEFINITIONS } from '@tapsake/data/errors';

import { SESSION_STORAGE_KEY } from '@app/api/SessionProvider';
import * as formatDates from '@app/utils/formatDates';

import { buildUser } from '../../../testing/builders';
import { buildErrorResponse, fillFields } from '../../../testing/forms';
import { pressButton, pressDialogButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const CREDENTIALS = { Email: 'maya@example.com', Password: 'long-password' };
const SESSION_RESPONSE = {
  status: 201,
  schema: sessionSchema,
  body: { token: 'new-token', user: buildUser() },
};

function findItemsScreen() {
  return screen.findByRole('button', { name: 'Link your first tag' });
}

describe('Sign in', () => {
  async function signIn(response, fields = CREDENTIALS) {
    app.api.setResponse('POST', '/api/sessions', response);
    await app.render({ user: null });
    await fillFields(fields);
    await pressButton('Sign in');
  }

  test('opens Items', async () => {
    await signIn(SESSION_RESPONSE);

    expect(await findItemsScreen()).toBeVisible();
  });

  test('stores the session', async () => {
    await signIn(SESSION_RESPONSE);

    await waitFor(async () =>
      expect(await app.services.storage.getItem(SESSION_STORAGE_KEY)).toContain('new-token'),
    );
  });

  test('submits from the return key of the last field', async () => {
    app.api.setResponse('POST', '/api/sessions', SESSION_RESPONSE);
    await app.render({ user: null });
    await fillFields(CREDENTIALS);

    await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(await findItemsScreen()).toBeVisible();
  });

  test('shows a rejection and keeps what was typed', async () => {
    await signIn(buildErrorResponse('INVALID_CREDENTIALS'));

    expect(await screen.findByText('That email and password don’t match.')).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.Email);
  });

  test('rejects a malformed email without a request', async () => {
    await signIn(SESSION_RESPONSE, { ...CREDENTIALS, Email: 'maya' });

    expect(await screen.findByText(/Enter an email address/)).toBeVisible();
    expect(app.api.getRequests('POST', '/api/sessions')).toEqual([]);
  });

  test('succeeds on a retry after a network error', async () => {
    await signIn('networkError');
    await screen.findByText(/This needs a connection/);

    app.api.setResponse('POST', '/api/sessions', SESSION_RESPONSE);
    await fireEvent.press(await screen.findByRole('button', { name: 'Sign in', busy: false }));

    expect(await findItemsScreen()).toBeVisible();
  });

  test('follows a 401, with an explanation', async () => {
    app.api.setResponse('GET', '/api/items', buildErrorResponse('UNAUTHENTICATED'));

    await app.render();

    expect(await screen.findByText('You’ve been signed out')).toBeVisible();
  });
});

describe('Sign up', () => {
  async function signUp(response) {
    app.api.setResponse('POST', '/api/users', response);
    await app.render({ user: null, route: { name: 'SignUp', params: { email: '' } } });
    await fillFields({ Name: 'Maya', ...CREDENTIALS });
    await pressButton('Create account');
  }

  test('sends the time zone of the phone', async () => {
    await signUp(SESSION_RESPONSE);

    await findItemsScreen();
    expect(app.api.getRequests('POST', '/api/users')[0].body.timeZone).toBe(
      formatDates.getLocalTimeZone(),
    );
  });

  test('sends UTC for a phone whose time zone has no IANA name', async () => {
    const timeZoneSpy = jest.spyOn(formatDates, 'getLocalTimeZone').mockReturnValue('GMT+05:30');

    await signUp(SESSION_RESPONSE).finally(() => timeZoneSpy.mockRestore());

    await findItemsScreen();
    expect(app.api.getRequests('POST', '/api/users')[0].body.timeZone).toBe('UTC');
  });

  test('says that the email already has an account', async () => {
    await signUp(buildErrorResponse('EMAIL_ALREADY_USED'));

    expect(await screen.findByText('An account with this email already exists.')).toBeVisible();
  });
});

test('Reset password keeps the new password when the code is wrong', async () => {
  app.api.setResponse('POST', '/api/password-resets', buildErrorResponse('INVALID_CODE'));
  const route = { name: 'ResetPassword', params: { email: CREDENTIALS.Email } };
  await app.render({ user: null, route });

  await fillFields({ Code: '123456', 'New password': 'new-password' });
  await pressButton('Reset password');

  expect(await screen.findByText(ERROR_DEFINITIONS.INVALID_CODE.message)).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new-password');
});

describe('Sign out', () => {
  async function signOut() {
    await fireEvent.press(await screen.findByLabelText('More'));
    await pressButton('Sign out');
    await pressDialogButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
  }

  test('revokes the session on the server', async () => {
    await app.render();

    await signOut();

    await waitFor(() =>
      expect(app.api.getRequests('DELETE', '/api/sessions/current')).toHaveLength(1),
    );
  });

  test('removes the stored session while offline', async () => {
    app.api.setResponse('DELETE', '/api/sessions/current', 'networkError');
    await app.render();
    await act(() => app.services.network.setOnline(false));

    await signOut();

    expect(await app.services.storage.getItem(SESSION_STORAGE_KEY)).toBeNull();
  });

  test('shows no notice of a revoked session', async () => {
    app.api.setResponse('DELETE', '/api/sessions/current', buildErrorResponse('UNAUTHENTICATED'));
    await app.render();

    await signOut();

    expect(screen.queryByText('You’ve been signed out')).toBeNull();
  });
});
