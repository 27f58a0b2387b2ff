import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildMessage, THREAD_ID } from '@tapsake/dev/testing/chatBuilders';

import {
  FINDER_OPTIONS,
  listSentEvents,
  openThread,
  PDF_ATTACHMENT,
  sendText,
  stubMessages,
  stubThread,
  THREAD_PATH,
  waitForSentEvent,
} from '../../../testing/chatStubs';
import { chooseMenuOption, pressButton, pressDialogButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();

describe('reading', () => {
  test('names the item in the banner', async () => {
    await openThread(app);

    expect(within(screen.getByTestId('thread-banner')).getByText('Green backpack')).toBeVisible();
  });

  test('shows the finder’s pin', async () => {
    const pin = { lat: 52.2, lng: 0.12, accuracyM: 12 };

    await openThread(app, { messages: [buildMessage(1, { pin })] });

    expect(screen.getByTestId('pin-map-view')).toHaveProp('pins', [pin]);
  });

  test('names the sender in the accessibility label of each message', async () => {
    await openThread(app, { messages: [buildMessage(1), buildMessage(2, { side: 'owner' })] });

    expect(screen.getByLabelText('Finder: Message 1')).toBeVisible();
    expect(screen.getByLabelText('You: Message 2')).toBeVisible();
  });

  test('marks the messages on screen as read', async () => {
    await openThread(app);

    expect(await waitForSentEvent(app, 'message.read')).toMatchObject({ sequence: 1 });
  });

  test('marks nothing as read while the app is in the background', async () => {
    AppState.currentState = 'background';
    await openThread(app);

    await sendText(app, 'Sent after any receipt');

    expect(listSentEvents(app, 'message.read')).toEqual([]);
  });

  test('shows "Read" when the other side reads a message', async () => {
    await openThread(app, { messages: [buildMessage(1, { side: 'owner' })] });

    app.api.socket.emitEvent({
      type: 'message.read',
      threadId: THREAD_ID,
      side: 'other',
      sequence: 1,
    });

    expect(await screen.findByText(/· Read$/)).toBeVisible();
  });

  test('loads older messages at the end of the list', async () => {
    await openThread(app, { messages: [buildMessage(2)] });
    stubMessages(app, [buildMessage(1)]);

    await fireEvent(screen.getByLabelText('Messages'), 'endReached');

    expect(await screen.findByText('Message 1')).toBeVisible();
  });

  test('says that a deleted thread is no longer available', async () => {
    await app.render({ route: { name: 'Thread', params: { threadId: THREAD_ID } } });

    expect(await screen.findByText(/^This conversation was deleted/)).toBeVisible();
  });

  test('sends the finder token instead of the session token while signed in', async () => {
    await openThread(app, FINDER_OPTIONS);

    const authorizations = app.api
      .getRequests('GET', THREAD_PATH)
      .map(({ headers }) => headers.authorization);

    expect(authorizations).toEqual(['Bearer finder-token']);
  });
});

describe('PDF viewer', () => {
  async function openPdf(options) {
    await openThread(app, {
      ...options,
      messages: [buildMessage(1, { attachment: PDF_ATTACHMENT })],
    });
    await pressButton(/Receipt\.pdf/);
    await screen.findByTestId('pdf-view');
  }

  test('downloads with the token of a finder without an account', async () => {
    await openPdf({ ...FINDER_OPTIONS, user: null });

    expect(app.services.files.downloads[0].headers.Authorization).toBe('Bearer finder-token');
  });

  test('shares a PDF that cannot be rendered', async () => {
    await openPdf();
    await fireEvent(screen.getByTestId('pdf-view'), 'error');
    await screen.findByText('Can’t show this PDF');

    await pressButton('Share');

    await waitFor(() =>
      expect(app.services.sharing.sharedFiles).toMatchObject([{ name: 'Receipt.pdf' }]),
    );
  });
});

describe('blocking and reporting', () => {
  test('blocks after a confirmation and then offers Unblock', async () => {
    await openThread(app);
    app.api.setResponse('PUT', `${THREAD_PATH}/block`, { status: 204 });
    stubThread(app, { blocked: true, blockedBy: ['owner'] });

    await pressButton('Conversation options');
    await chooseMenuOption('Block');
    await pressDialogButton('Block');

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeVisible();
    expect(app.api.getRequests('PUT', `${THREAD_PATH}/block`)).toHaveLength(1);
  });

  test('offers neither the composer nor Unblock to the blocked side', async () => {
    await openThread(app);

    app.api.socket.emitEvent({ type: 'thread.blocked', threadId: THREAD_ID, blockedBy: ['other'] });

    expect(await screen.findByText(/^This conversation is blocked/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Send|Unblock/ })).toBeNull();
  });

  test('sends a report with its reason', async () => {
    await openThread(app);
    app.api.setResponse('POST', `${THREAD_PATH}/reports`, { status: 204 });
    await pressButton('Conversation options');
    await chooseMenuOption('Report');

    await fireEvent.changeText(await screen.findByLabelText('What’s wrong?'), 'Asks for money');
    await pressButton('Submit');

    await screen.findByText('Report sent. Thank you.');
    expect(app.api.getRequests('POST', `${THREAD_PATH}/reports`)[0].body.reason).toBe(
      'Asks for money',
    );
  });
});
