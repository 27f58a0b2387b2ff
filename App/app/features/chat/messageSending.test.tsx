import { act, screen, waitFor } from '@testing-library/react-native';

import { messageSchema } from '@tapsake/data/chat/schemas';
import { MAX_MESSAGE_LENGTH, MAX_PDF_BYTES } from '@tapsake/data/limits';
import { buildLocalFile } from '@tapsake/dev/fakes/devices/FakeFileService';
import { DEVICE_PIN } from '@tapsake/dev/fakes/devices/FakeLocationService';
import { buildMessage, THREAD_ID } from '@tapsake/dev/testing/chatBuilders';

import {
  enterMessage,
  FINDER_OPTIONS,
  listSentEvents,
  openThread,
  PDF_ATTACHMENT,
  sendText,
  THREAD_PATH,
  waitForSentEvent,
} from '../../../testing/chatStubs';
import { buildErrorResponse } from '../../../testing/forms';
import { chooseMenuOption, pressButton, pressDialogButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();

describe('text', () => {
  test('shows a message once when the server acknowledges it', async () => {
    await openThread(app);
    const { id, body } = await sendText(app, 'On my way');

    app.api.socket.emitEvent({
      type: 'message.new',
      threadId: THREAD_ID,
      message: buildMessage(2, { id, body, side: 'owner' }),
    });

    expect(await screen.findByText(/· Sent$/)).toBeVisible();
    expect(screen.getAllByText('On my way')).toHaveLength(1);
  });

  test('shows a rejection and keeps the text', async () => {
    await openThread(app);
    const { id } = await sendText(app, 'On my way');

    app.api.socket.emitEvent({
      type: 'error',
      threadId: THREAD_ID,
      code: 'THREAD_BLOCKED',
      message: 'It is blocked.',
      messageId: id,
    });

    expect(await screen.findByText('It is blocked.')).toBeVisible();
    expect(screen.getByText('On my way')).toBeVisible();
  });

  test('names the limit of a message that is too long', async () => {
    await openThread(app);

    await enterMessage('x'.repeat(MAX_MESSAGE_LENGTH + 1));

    expect(screen.getByText('Use at most 4000 characters.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('says "Offline" and disables sending while the socket is unreachable', async () => {
    await openThread(app);
    await enterMessage('On my way');

    app.api.socket.isAcceptingConnections = false;
    app.api.socket.dropConnections();

    expect(await screen.findByText('Offline')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the draft after a restart', async () => {
    const view = await openThread(app);
    await enterMessage('Which café');
    await view.unmount();

    await openThread(app);

    expect(await screen.findByDisplayValue('Which café')).toBeVisible();
  });

  test('keeps an unacknowledged message after a restart', async () => {
    const view = await openThread(app);
    await sendText(app, 'On my way');
    await view.unmount();

    await openThread(app);

    expect(await screen.findByText('On my way')).toBeVisible();
  });
});

describe('attachment', () => {
  const PDF_FILE = buildLocalFile('Receipt.pdf', 'application/pdf');

  async function attachPdf(file = PDF_FILE) {
    app.services.files.pickedDocuments.pdf = file;
    await pressButton('Attach');
    await chooseMenuOption('Choose PDF');
  }

  test('retries a failed upload under the same id', async () => {
    const uploadPath = `${THREAD_PATH}/attachments`;
    app.api.setResponse('POST', uploadPath, buildErrorResponse('INTERNAL_ERROR'));
    await openThread(app);
    await attachPdf();
    await screen.findByRole('button', { name: 'Try again' });
    const { id } = app.api.getRequests('POST', uploadPath)[0].body;
    const message = buildMessage(2, { id, side: 'owner', body: '', attachment: PDF_ATTACHMENT });
    app.api.setResponse('POST', uploadPath, { schema: messageSchema, body: message });

    await pressButton('Try again');

    expect(await screen.findByText(/· Sent$/)).toBeVisible();
    expect(app.api.getRequests('POST', uploadPath)[1].body.id).toBe(id);
  });

  test('offers no retry for an unsupported file', async () => {
    app.api.setResponse(
      'POST',
      `${THREAD_PATH}/attachments`,
      buildErrorResponse('UNSUPPORTED_FILE'),
    );
    await openThread(app);

    await attachPdf();

    await screen.findByRole('button', { name: 'Delete' });
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('does not upload a file that is over the limit', async () => {
    await openThread(app);

    await attachPdf({ ...PDF_FILE, byteCount: MAX_PDF_BYTES + 1 });

    expect(await screen.findByText('This file is over the 50 MB limit.')).toBeOnTheScreen();
    expect(app.services.files.uploads).toEqual([]);
  });
});

describe('pin', () => {
  async function shareLocation() {
    await openThread(app, FINDER_OPTIONS);
    await pressButton('Attach');
    await chooseMenuOption('Share my location');
  }

  test('sends the phone’s position', async () => {
    await shareLocation();

    expect(await waitForSentEvent(app, 'message.send')).toMatchObject({ pin: DEVICE_PIN });
  });

  test('offers Settings instead of sending when location is denied', async () => {
    app.services.location.result = { status: 'denied' };
    await shareLocation();

    await pressDialogButton('Open Settings');

    await waitFor(() => expect(app.services.links.settingsOpenCount).toBe(1));
    expect(listSentEvents(app, 'message.send')).toEqual([]);
  });

  test('discards a position that arrives after the composer has unmounted', async () => {
    const location = Promise.withResolvers();
    app.services.location.requestPin = () => location.promise;
    await shareLocation();
    app.api.socket.emitEvent({ type: 'thread.blocked', threadId: THREAD_ID, blockedBy: ['owner'] });
    await screen.findByText(/^This conversation is blocked/);

    await act(() => location.resolve({ status: 'granted', pin: DEVICE_PIN }));

    app.api.socket.emitEvent({ type: 'thread.blocked', threadId: THREAD_ID, blockedBy: [] });
    await screen.findByLabelText('Message');
    await sendText(app, 'Sent after any pin');
    expect(listSentEvents(app, 'message.send')).toMatchObject([{ body: 'Sent after any pin' }]);
  });
});
