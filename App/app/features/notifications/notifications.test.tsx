import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import {
  notificationPreferenceSchema,
  preferenceListSchema,
} from '@tapsake/data/notifications/schemas';
import { THREAD_ID } from '@tapsake/dev/testing/chatBuilders';

import { buildItem, TEST_USER_ID } from '../../../testing/builders';
import { openThread } from '../../../testing/chatStubs';
import { pressButton } from '../../../testing/interactions';
import { setOnline } from '../../../testing/offlineStubs';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const PREFERENCES_PATH = '/api/notification-preferences';

describe('Notifications settings', () => {
  const preference = { category: 'lost', push: true, email: true };

  async function openSettings() {
    const body = { preferences: [preference] };
    app.api.setResponse('GET', PREFERENCES_PATH, { schema: preferenceListSchema, body });
    await app.render({ route: { name: 'NotificationSettings' } });
    return { emailSwitch: await screen.findByLabelText('Lost item alerts: Email') };
  }

  test('saves only the switch that changed', async () => {
    const path = `${PREFERENCES_PATH}/lost`;
    app.api.setResponse('PATCH', path, { schema: notificationPreferenceSchema, body: preference });
    const { emailSwitch } = await openSettings();

    await fireEvent.press(emailSwitch);

    await waitFor(() =>
      expect(app.api.getRequests('PATCH', path)[0].body).toEqual({ email: false }),
    );
  });

  test('gives a switch a target of 44 points', async () => {
    const { emailSwitch } = await openSettings();

    expect(emailSwitch).toHaveStyle({ minWidth: 44, minHeight: 44 });
  });

  test('shows the offline banner', async () => {
    await openSettings();

    await setOnline(app, false);

    expect(await screen.findByText('Offline')).toBeVisible();
  });

  test('restores a switch whose save fails', async () => {
    app.api.setResponse('PATCH', `${PREFERENCES_PATH}/lost`, 'networkError');
    const { emailSwitch } = await openSettings();

    await fireEvent.press(emailSwitch);

    await screen.findByText(/This needs a connection/);
    await waitFor(() => expect(emailSwitch).toBeChecked());
  });

  test('leads to the system settings when the permission is denied', async () => {
    app.services.notifications.permission = 'denied';
    await openSettings();

    await pressButton('Open Settings');

    expect(app.services.links.settingsOpenCount).toBe(1);
  });

  test('keeps email on when the user denies the permission', async () => {
    app.services.notifications.permission = 'undetermined';
    app.services.notifications.promptResult = 'denied';
    const { emailSwitch } = await openSettings();

    await pressButton('Allow notifications');

    await screen.findByText('Notifications are blocked');
    expect(emailSwitch).toBeChecked();
    expect(app.api.getRequests('PATCH', `${PREFERENCES_PATH}/lost`)).toEqual([]);
  });
});

describe('A push', () => {
  const item = buildItem();
  const itemTarget = { type: 'item', itemId: item.id };
  const TITLE = 'Green backpack was scanned';
  const BODY = 'Someone scanned the tag.';

  async function receivePush(target = itemTarget) {
    await waitFor(() => expect(app.api.socket.connectionCount).toBe(1));
    const payload = { title: TITLE, body: BODY, target };
    app.api.socket.emitEvent({ type: 'notification.new', category: 'lost', payload });
  }

  async function receivePushInBackground() {
    const { shownNotifications } = app.services.notifications;
    AppState.currentState = 'background';
    await receivePush();
    await waitFor(() => expect(shownNotifications).toHaveLength(1));
    return shownNotifications[0];
  }

  function findItemDetailScreen() {
    return screen.findByRole('button', { name: 'Mark lost' });
  }

  beforeEach(() => app.stubItems(item));

  test('shows a banner that opens its target', async () => {
    await app.render();
    await receivePush();

    await pressButton(new RegExp(TITLE));

    expect(await findItemDetailScreen()).toBeVisible();
  });

  test('refreshes the screen', async () => {
    await app.render();
    await screen.findByText(item.name);
    app.stubItems({ ...item, name: 'Renamed backpack' });

    await receivePush();

    expect(await screen.findByText('Renamed backpack')).toBeVisible();
  });

  test('limits the title of its banner to three lines', async () => {
    await app.render();

    await receivePush();

    expect(await screen.findByText(TITLE)).toHaveProp('numberOfLines', 3);
  });

  test('for the thread on screen is announced without a banner', async () => {
    await openThread(app);

    await receivePush({ type: 'thread', threadId: THREAD_ID });

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        `New message: ${BODY}`,
      ),
    );
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('in the background shows a system notification that opens its target', async () => {
    await app.render();
    const notification = await receivePushInBackground();

    await act(() => app.services.notifications.emitPress(notification.data));

    expect(await findItemDetailScreen()).toBeVisible();
  });

  test('of another account opens nothing', async () => {
    await app.render();
    await screen.findByText(item.name);

    await act(() => app.services.notifications.emitPress({ ...itemTarget, userId: 'other-user' }));

    expect(screen.getByRole('button', { name: 'Scan' })).toBeVisible();
  });

  test('that launches the app opens its target', async () => {
    app.services.notifications.subscribeToPresses = jest
      .fn(() => jest.fn())
      .mockImplementationOnce((listener) => {
        listener({ ...itemTarget, userId: TEST_USER_ID });
        return jest.fn();
      });

    await app.render();

    expect(await findItemDetailScreen()).toBeVisible();
  });
});

test('an email link opens its target in the running app', async () => {
  const item = buildItem();
  app.stubItems(item);
  await app.render();
  await screen.findByText(item.name);

  await act(() => app.services.links.emitUrl(`${app.api.url}/open/item/${item.id}`));

  expect(await screen.findByRole('button', { name: 'Mark lost' })).toBeVisible();
});

test('registers the stored push token of this installation', async () => {
  await app.services.storage.setItem('pushToken.v1', 'stored-token');

  await app.render();

  await waitFor(() =>
    expect(app.api.getRequests('PUT', '/api/account/push-token')[0].body).toEqual({
      pushToken: 'stored-token',
    }),
  );
});
