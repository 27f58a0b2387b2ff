import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { threadPageSchema, unreadSummarySchema } from '@tapsake/data/chat/schemas';
import { buildMessage, buildThread, THREAD_ID } from '@tapsake/dev/testing/chatBuilders';

import { buildItem } from '../../../testing/builders';
import { stubMessages, stubThread } from '../../../testing/chatStubs';
import { pressButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();

function stubInbox(...threads) {
  app.api.setResponse('GET', '/api/threads', {
    schema: threadPageSchema,
    body: { threads, nextCursor: null },
  });
}

async function openInbox() {
  await app.render();
  await fireEvent.press(await screen.findByLabelText('Inbox'));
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

  test('includes the status in the accessibility label of a row', async () => {
    stubInbox(buildThread({ blocked: true, blockedBy: ['other'] }));

    await openInbox();

    expect(
      await screen.findByRole('button', { name: /^Green backpack.* · Blocked$/ }),
    ).toBeVisible();
  });

  test('updates the tab’s badge when a message arrives', async () => {
    await app.render();
    await waitFor(() => expect(app.api.socket.connectionCount).toBe(1));
    app.api.setResponse('GET', '/api/unread-messages', {
      schema: unreadSummarySchema,
      body: { unreadCount: 1 },
    });

    app.api.socket.emitEvent({
      type: 'message.new',
      threadId: THREAD_ID,
      message: buildMessage(1),
    });

    expect(await screen.findByLabelText('Inbox, 1 unread')).toBeVisible();
  });
});

describe('Conversations of an item', () => {
  const item = buildItem();
  const itemId = item.id;

  async function openItemThreads() {
    app.stubItems(item);
    await app.render({ route: { name: 'ItemDetail', params: { itemId } } });
    await pressButton('Chat');
  }

  test('opens the only thread without a list', async () => {
    stubInbox(buildThread());
    stubThread(app);
    stubMessages(app, [buildMessage(1)]);

    await openItemThreads();

    expect(await screen.findByTestId('thread-banner')).toBeVisible();
  });

  test('lists several threads, which it requests by itemId', async () => {
    stubInbox(buildThread(), buildThread({ id: generateUuid(), counterpartName: 'Leo' }));

    await openItemThreads();

    expect(await screen.findByRole('button', { name: /^Green backpack · Finder/ })).toBeVisible();
    expect(app.api.getRequests('GET', '/api/threads')[0].query).toEqual({ itemId });
  });

  test('explains an empty list', async () => {
    stubInbox();

    await openItemThreads();

    expect(await screen.findByText('No conversations yet')).toBeVisible();
  });
});
