import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { threadPageSchema, unreadSummarySchema } from '@tapsake/data/chat/schemas';
import { buildMessage, buildThread, THREAD_ID } from '@tapsake/dev/testing/chatBuilders';

import { buildItem } from '../../../testing/builders';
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
  const itemId = buildItem().id;
  const openItemThreads = () =>
    app.render({ route: { name: 'ItemThreadList', params: { itemId } } });

  test('requests the threads by itemId', async () => {
    stubInbox(buildThread());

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
