import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  messagePageSchema,
  messageSchema,
  threadPageSchema,
  threadSchema,
  unreadSummarySchema,
} from '@tapsake/data/chat/schemas';
import { MAX_MESSAGE_LENGTH, MAX_PDF_BYTES } from '@tapsake/data/limits';
import { buildMessage, buildThread, THREAD_ID } from '@tapsake/dev/testing/chatBuilders';

import { buildItem } from '../../../testing/builders';
import { chooseMenuOption, pressButton, pressDialogButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const THREAD_PATH = `/api/threads/${THREAD_ID}`;
const SERVER_ERROR = { status: 500, error: { code: 'INTERNAL_ERROR', message: 'Server fault.' } };
const PDF_FILE = {
  uri: 'file:///cache/receipt',
  name: 'Receipt.pdf',
  mimeType: 'application/pdf',
  byteCount: 84_000,
};
const PDF_ATTACHMENT = {
  name: PDF_FILE.name,
  mimeType: PDF_FILE.mimeType,
  byteCount: PDF_FILE.byteCount,
  width: null,
  height: null,
  url: `${THREAD_PATH}/attachments/receipt/original`,
  thumbnailUrl: null,
};

function stubInbox(...threads) {
  app.api.setResponse('GET', '/api/threads', {
    schema: threadPageSchema,
    body: { threads, nextCursor: null },
  });
}

function stubMessages(messages) {
  app.api.setResponse('GET', `${THREAD_PATH}/messages`, {
    schema: messagePageSchema,
    body: { messages, nextCursor: null },
  });
}

function stubThread(overrides) {
  app.api.setResponse('GET', THREAD_PATH, { schema: threadSchema, body: buildThread(overrides) });
}

async function openInbox() {
  await app.render();
  await fireEvent.press(await screen.findByLabelText('Inbox'));
}

async function openThread({ thread, messages = [buildMessage(1)], finderToken, user } = {}) {
  stubThread(thread);
  stubMessages(messages);
  const view = await app.render({
    user,
    route: { name: 'Thread', params: { threadId: THREAD_ID, finderToken } },
  });
  await screen.findByTestId('thread-banner');
  await waitForSentEvent('thread.resume');
  return view;
}

const listSentEvents = (type) =>
  app.api.socket.receivedEvents.filter((event) => event.type === type);
const emitEvent = (event) => app.api.socket.emitEvent({ threadId: THREAD_ID, ...event });
const enterMessage = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function waitForSentEvent(type) {
  await waitFor(() => expect(listSentEvents(type)).not.toEqual([]));
  return listSentEvents(type).at(-1);
}

async function sendText(text) {
  await enterMessage(text);
  await pressButton('Send');
  return waitForSentEvent('message.send');
}

async function attachPdf(file = PDF_FILE) {
  app.services.files.pickedDocuments.pdf = file;
  await pressButton('Attach');
  await chooseMenuOption('Choose PDF');
}

describe('Inbox', () => {
  test('explains an empty list', async () => {
    stubInbox();

    await openInbox();

    expect(await screen.findByText('No messages yet')).toBeVisible();
  });

  test('leads a row with the item’s name and shows its unread count', async () => {
    stubInbox(buildThread({ unreadCount: 2, lastMessage: buildMessage(2) }));

    await openInbox();

    expect(
      await screen.findByRole('button', { name: /^Green backpack · Finder · 2 unread/ }),
    ).toBeVisible();
  });

  test('updates the tab’s badge when a message arrives', async () => {
    await app.render();
    await waitFor(() => expect(app.api.socket.connectionCount).toBe(1));
    app.api.setResponse('GET', '/api/unread-messages', {
      schema: unreadSummarySchema,
      body: { unreadCount: 1 },
    });

    emitEvent({ type: 'message.new', message: buildMessage(1) });

    expect(await screen.findByLabelText('Inbox, 1 unread')).toBeVisible();
  });
});

describe('the threads of an item', () => {
  const itemId = buildItem().id;
  const openItemThreads = () =>
    app.render({ route: { name: 'ItemThreadList', params: { itemId } } });

  test('are requested by the id of the item', async () => {
    stubInbox(buildThread());

    await openItemThreads();

    expect(await screen.findByRole('button', { name: /^Green backpack · Finder/ })).toBeVisible();
    expect(app.api.getRequests('GET', '/api/threads')[0].query).toEqual({ itemId });
  });

  test('explain an empty list', async () => {
    stubInbox();

    await openItemThreads();

    expect(await screen.findByText('No conversations yet')).toBeVisible();
  });
});

describe('reading a thread', () => {
  test('names the item in the banner and shows the finder’s pin', async () => {
    const pin = { lat: 52.2, lng: 0.12, accuracyM: 12 };

    await openThread({ messages: [buildMessage(1, { pin })] });

    expect(within(screen.getByTestId('thread-banner')).getByText('Green backpack')).toBeVisible();
    expect(screen.getByTestId('pin-map-view')).toHaveProp('pins', [pin]);
  });

  test('marks the messages on screen as read', async () => {
    await openThread();

    expect(await waitForSentEvent('message.read')).toMatchObject({ sequence: 1 });
  });

  test('marks nothing as read while the app is in the background', async () => {
    AppState.currentState = 'background';
    await openThread();

    await sendText('Sent after any receipt');

    expect(listSentEvents('message.read')).toEqual([]);
  });

  test('shows "Read" when the other side reads a message', async () => {
    await openThread({ messages: [buildMessage(1, { side: 'owner' })] });

    emitEvent({ type: 'message.read', side: 'other', sequence: 1 });

    expect(await screen.findByText(/· Read$/)).toBeVisible();
  });

  test('loads older messages at the end of the list', async () => {
    await openThread({ messages: [buildMessage(2)] });
    stubMessages([buildMessage(1)]);

    await fireEvent(screen.getByLabelText('Messages'), 'endReached');

    expect(await screen.findByText('Message 1')).toBeVisible();
  });

  test('says that a deleted thread is no longer available', async () => {
    await app.render({ route: { name: 'Thread', params: { threadId: THREAD_ID } } });

    expect(await screen.findByText(/^This conversation was deleted/)).toBeVisible();
  });
});

describe('sending', () => {
  test('shows a message once when the server acknowledges it', async () => {
    await openThread();
    const { id, body } = await sendText('On my way');

    emitEvent({ type: 'message.new', message: buildMessage(2, { id, body, side: 'owner' }) });

    expect(await screen.findByText(/· Sent$/)).toBeVisible();
    expect(screen.getAllByText('On my way')).toHaveLength(1);
  });

  test('shows a rejection and keeps the text', async () => {
    await openThread();
    const { id } = await sendText('On my way');

    emitEvent({ type: 'error', code: 'THREAD_BLOCKED', message: 'It is blocked.', messageId: id });

    expect(await screen.findByText('It is blocked.')).toBeVisible();
    expect(screen.getByText('On my way')).toBeVisible();
  });

  test('names the limit of a message that is too long', async () => {
    await openThread();

    await enterMessage('x'.repeat(MAX_MESSAGE_LENGTH + 1));

    expect(screen.getByText('Use at most 4000 characters.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('says "Offline" and disables sending while the socket is unreachable', async () => {
    await openThread();
    await enterMessage('On my way');

    app.api.socket.isAcceptingConnections = false;
    app.api.socket.dropConnections();

    expect(await screen.findByText('Offline')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the draft after a restart', async () => {
    const view = await openThread();
    await enterMessage('Which café');
    await view.unmount();

    await openThread();

    expect(await screen.findByDisplayValue('Which café')).toBeVisible();
  });

  test('keeps an unacknowledged message after a restart', async () => {
    const view = await openThread();
    await sendText('On my way');
    await view.unmount();

    await openThread();

    expect(await screen.findByText('On my way')).toBeVisible();
  });

  test('retries a failed upload under the same id', async () => {
    const uploadPath = `${THREAD_PATH}/attachments`;
    app.api.setResponse('POST', uploadPath, SERVER_ERROR);
    await openThread();
    await attachPdf();
    await screen.findByText('Server fault.');
    const { id } = app.api.getRequests('POST', uploadPath)[0].body;
    const message = buildMessage(2, { id, side: 'owner', body: '', attachment: PDF_ATTACHMENT });
    app.api.setResponse('POST', uploadPath, { schema: messageSchema, body: message });

    await pressButton('Try again');

    expect(await screen.findByText(/· Sent$/)).toBeVisible();
    expect(app.api.getRequests('POST', uploadPath)[1].body.id).toBe(id);
  });

  test('does not upload a file that is over the limit', async () => {
    await openThread();

    await attachPdf({ ...PDF_FILE, byteCount: MAX_PDF_BYTES + 1 });

    expect(await screen.findByText('This file is over the 50 MB limit.')).toBeOnTheScreen();
    expect(app.services.files.uploads).toEqual([]);
  });
});

describe('blocking and reporting', () => {
  test('blocks after a confirmation and then offers Unblock', async () => {
    await openThread();
    app.api.setResponse('PUT', `${THREAD_PATH}/block`, { status: 204 });
    stubThread({ blocked: true, blockedBy: ['owner'] });

    await pressButton('Conversation options');
    await chooseMenuOption('Block');
    await pressDialogButton('Block');

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeVisible();
    expect(app.api.getRequests('PUT', `${THREAD_PATH}/block`)).toHaveLength(1);
  });

  test('offers neither the composer nor Unblock to the blocked side', async () => {
    await openThread();

    emitEvent({ type: 'thread.blocked', blockedBy: ['other'] });

    expect(await screen.findByText(/^This conversation is blocked/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Send|Unblock/ })).toBeNull();
  });

  test('sends a report with its reason', async () => {
    await openThread();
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

describe('as a finder', () => {
  const FINDER_OPTIONS = { thread: { side: 'other' }, finderToken: 'finder-token' };

  test('opens a PDF without an account', async () => {
    await openThread({
      ...FINDER_OPTIONS,
      user: null,
      messages: [buildMessage(1, { attachment: PDF_ATTACHMENT })],
    });

    await pressButton(/Receipt\.pdf/);

    expect(await screen.findByTestId('pdf-view')).toBeVisible();
    expect(app.services.files.downloads[0].headers.Authorization).toBe('Bearer finder-token');
  });

  test('sends the finder token instead of the session token while signed in', async () => {
    await openThread(FINDER_OPTIONS);

    const authorizations = app.api
      .getRequests('GET', THREAD_PATH)
      .map(({ headers }) => headers.authorization);

    expect(authorizations).toEqual(['Bearer finder-token']);
  });

  test('sends no pin when location is denied, and offers Settings', async () => {
    app.services.location.result = { status: 'denied' };
    await openThread(FINDER_OPTIONS);

    await pressButton('Attach');
    await chooseMenuOption('Share my location');
    await pressDialogButton('Open Settings');

    await waitFor(() => expect(app.services.links.settingsOpenCount).toBe(1));
    expect(listSentEvents('message.send')).toEqual([]);
  });
});
