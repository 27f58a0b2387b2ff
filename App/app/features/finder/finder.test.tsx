import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { messagePageSchema, threadSchema } from '@tapsake/data/chat/schemas';
import { finderThreadAccessSchema, publicTagSchema } from '@tapsake/data/finder/schemas';
import { buildThread } from '@tapsake/dev/testing/chatBuilders';

import { buildUser } from '../../../testing/builders';
import { buildErrorResponse } from '../../../testing/forms';
import { pressButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';
import { readFinderThreads, saveFinderThread } from './finderThreadStorage';

const app = setUpApp();
const tagCode = 'ABCDEFGH2345';
const scanId = '22222222-2222-4222-8222-222222222222';
const TAG_PATH = `/api/public/tags/${tagCode}`;
const THREAD = buildThread({ side: 'other', subject: 'Green backpack', counterpartName: 'Owner' });
const ACCESS = { threadId: THREAD.id, finderToken: 'finder-token' };

function stubPublicTag({ threadId = null, ...itemOverrides } = {}) {
  const item = {
    name: 'Green backpack',
    publicNote: 'Notes inside',
    isLost: true,
    photoUrl: null,
    thumbnailUrl: null,
    contact: null,
    ...itemOverrides,
  };
  app.api.setResponse('GET', TAG_PATH, { schema: publicTagSchema, body: { item, threadId } });
}

function openFinderView({ user = null, isPreview = false } = {}) {
  return app.render({
    user,
    route: { name: 'FinderView', params: { tagCode, scanId, isPreview } },
  });
}

async function typeMessage() {
  await pressButton('Message owner');
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Found at café');
}

async function sendAndGetRequest() {
  await pressButton('Send');
  await screen.findByPlaceholderText('Message');
  return app.api.getRequests('POST', `${TAG_PATH}/messages`).at(-1);
}

async function switchOnLocation(result) {
  app.services.location.result = result;
  await fireEvent.press(screen.getByLabelText('Share my location'));
}

beforeEach(() => {
  stubPublicTag();
  app.api.setResponse('POST', `${TAG_PATH}/visits`, { status: 204 });
  app.api.setResponse('POST', `${TAG_PATH}/messages`, {
    schema: finderThreadAccessSchema,
    body: ACCESS,
  });
  app.api.setResponse('GET', '/api/threads/:id', { schema: threadSchema, body: THREAD });
  app.api.setResponse('GET', '/api/threads/:id/messages', {
    schema: messagePageSchema,
    body: { messages: [], nextCursor: null },
  });
});

describe('Finder view', () => {
  test('shows the note to a finder without an account', async () => {
    await openFinderView();

    expect(await screen.findByText('Notes inside')).toBeVisible();
  });

  test('shows the contact details that an owner shares', async () => {
    stubPublicTag({ contact: { displayName: 'Maya', email: 'maya@example.com' } });

    await openFinderView();

    expect(await screen.findByText(/maya@example\.com/)).toBeVisible();
  });

  test('reports the visit under the id of the scan', async () => {
    await openFinderView();

    await screen.findByText('Notes inside');
    await waitFor(() =>
      expect(app.api.getRequests('POST', `${TAG_PATH}/visits`)).toMatchObject([
        { body: { id: scanId } },
      ]),
    );
  });

  test('records nothing in a preview', async () => {
    await openFinderView({ user: buildUser(), isPreview: true });

    expect(await screen.findByRole('button', { name: 'Message owner' })).toBeDisabled();
    expect(app.api.getRequests('POST', `${TAG_PATH}/visits`)).toEqual([]);
  });

  test('explains an unknown code', async () => {
    app.api.setResponse('GET', TAG_PATH, buildErrorResponse('NOT_FOUND'));

    await openFinderView();

    expect(await screen.findByText('This tag isn’t in use')).toBeVisible();
  });

  test('resumes the thread of a stored token', async () => {
    await saveFinderThread(app.services.storage, { ...ACCESS, tagCode });
    stubPublicTag({ threadId: THREAD.id });

    await openFinderView();

    expect(await screen.findByPlaceholderText('Message')).toBeVisible();
  });
});

describe('Composer', () => {
  test('sends the pin with the message', async () => {
    const pin = { lat: 51.5, lng: -0.12, accuracyM: 12 };
    await openFinderView();
    await typeMessage();

    await switchOnLocation({ status: 'granted', pin });
    await screen.findByText('Accurate to about 12 m');

    expect((await sendAndGetRequest()).body).toMatchObject({ body: 'Found at café', scanId, pin });
  });

  test('sends no pin when location is denied', async () => {
    await openFinderView();
    await typeMessage();

    await switchOnLocation({ status: 'denied' });
    await screen.findByRole('button', { name: 'Open Settings' });

    expect((await sendAndGetRequest()).body.pin).toBeNull();
  });

  test('removes the notice of a denied location when the finder opens Settings', async () => {
    await openFinderView();
    await typeMessage();
    await switchOnLocation({ status: 'denied' });

    await pressButton('Open Settings');

    await waitFor(() => expect(screen.queryByText('Location access is off')).toBeNull());
  });

  test('sends no session token for a signed-in finder', async () => {
    await openFinderView({ user: buildUser() });
    await typeMessage();

    const request = await sendAndGetRequest();

    expect(request.headers.authorization).toBeUndefined();
  });

  test('loads the thumbnail without the session token of a signed-in finder', async () => {
    stubPublicTag({ thumbnailUrl: `${TAG_PATH}/thumbnail` });
    await openFinderView({ user: buildUser() });

    await pressButton('Message owner');

    expect((await screen.findByTestId('remote-image-view')).props.source.headers).toEqual({});
  });

  test('keeps the finder token on the phone', async () => {
    await openFinderView();
    await typeMessage();

    await sendAndGetRequest();

    expect(await readFinderThreads(app.services.storage)).toEqual([{ ...ACCESS, tagCode }]);
  });

  test('keeps the text when the request fails', async () => {
    app.api.setResponse('POST', `${TAG_PATH}/messages`, 'networkError');
    await openFinderView();
    await typeMessage();

    await pressButton('Send');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Found at café')).toBeVisible();
  });
});

describe('Thread list', () => {
  beforeEach(() => saveFinderThread(app.services.storage, { ...ACCESS, tagCode }));

  test('loads each thread with its own token', async () => {
    await app.render({ route: { name: 'FinderThreadList' } });

    expect(await screen.findByText('Green backpack')).toBeVisible();
    const [request] = app.api.getRequests('GET', `/api/threads/${THREAD.id}`);
    expect(request.headers.authorization).toBe('Bearer finder-token');
  });

  test('is offered on Sign in, with a note of an unread reply', async () => {
    const body = { ...THREAD, unreadCount: 1 };
    app.api.setResponse('GET', '/api/threads/:id', { schema: threadSchema, body });

    await app.render({ user: null });

    expect(await screen.findByText('An owner replied')).toBeVisible();
  });

  test('omits a deleted thread', async () => {
    app.api.setResponse('GET', '/api/threads/:id', buildErrorResponse('NOT_FOUND'));

    await app.render({ user: null, route: { name: 'FinderThreadList' } });

    expect(await screen.findByText('No conversations')).toBeVisible();
  });
});

test('Sign in offers no thread list before the first message', async () => {
  await app.render({ user: null });

  await screen.findByText('Found something? Scan its tag');

  expect(screen.queryByText('Things you found')).toBeNull();
});
