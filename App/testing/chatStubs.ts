import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { User } from '@tapsake/data/account/schemas';
import type { ClientEvent } from '@tapsake/data/chat/events';
import {
  type Message,
  messagePageSchema,
  type Thread,
  threadSchema,
} from '@tapsake/data/chat/schemas';
import { buildMessage, buildThread, THREAD_ID } from '@tapsake/dev/testing/chatBuilders';

import { pressButton } from './interactions';
import type { AppHarness } from './setUpApp';

export const THREAD_PATH = `/api/threads/${THREAD_ID}`;

export const PDF_ATTACHMENT = {
  name: 'Receipt.pdf',
  mimeType: 'application/pdf',
  byteCount: 84_000,
  width: null,
  height: null,
  url: `${THREAD_PATH}/attachments/receipt/original`,
  thumbnailUrl: null,
};

interface ThreadOptions {
  thread?: Partial<Thread>;
  messages?: Message[];
  finderToken?: string;
  user?: User | null;
}

export const FINDER_OPTIONS: ThreadOptions = {
  thread: { side: 'other' },
  finderToken: 'finder-token',
};

export function stubThread({ api }: AppHarness, overrides?: Partial<Thread>): void {
  api.setResponse('GET', THREAD_PATH, { schema: threadSchema, body: buildThread(overrides) });
}

export function stubMessages({ api }: AppHarness, messages: Message[]): void {
  api.setResponse('GET', `${THREAD_PATH}/messages`, {
    schema: messagePageSchema,
    body: { messages, nextCursor: null },
  });
}

export function listSentEvents({ api }: AppHarness, type: ClientEvent['type']) {
  const events = api.socket.receivedEvents as ClientEvent[];
  return events.filter((event) => event.type === type);
}

export async function waitForSentEvent(app: AppHarness, type: ClientEvent['type']) {
  await waitFor(() => expect(listSentEvents(app, type)).not.toEqual([]));
  return listSentEvents(app, type).at(-1);
}

/** Renders the Thread screen and waits until its socket is connected. */
export async function openThread(
  app: AppHarness,
  { thread, messages = [buildMessage(1)], finderToken, user }: ThreadOptions = {},
) {
  stubThread(app, thread);
  stubMessages(app, messages);
  const view = await app.render({
    user,
    route: { name: 'Thread', params: { threadId: THREAD_ID, finderToken } },
  });
  await screen.findByTestId('thread-banner');
  await waitForSentEvent(app, 'thread.resume');
  return view;
}

export async function enterMessage(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
}

/** Resolves to the `message.send` event. */
export async function sendText(app: AppHarness, text: string) {
  await enterMessage(text);
  await pressButton('Send');
  return waitForSentEvent(app, 'message.send');
}
