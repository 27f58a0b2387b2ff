import { isMessageRead } from '@tapsake/data/chat/messageRules';

import type { SocketClient } from './createSocketClient.ts';
import { applyEvent, getNewestSequence, type ThreadState } from './threadState.ts';

interface ThreadStore {
  getState: () => ThreadState;
  setState: (state: ThreadState) => void;
}

/**
 * Keeps `store` current: it applies the thread's events, and requests the messages that were missed
 * while disconnected. Returns the function that stops it.
 */
export function followThread(
  client: SocketClient,
  { getState, setState }: ThreadStore,
): () => void {
  const threadId = getState().thread.id;
  let isResuming = false;

  function requestMissedMessages(): void {
    isResuming = true;
    client.sendEvent({
      type: 'thread.resume',
      threadId,
      afterSequence: getNewestSequence(getState()),
    });
  }

  requestMissedMessages();
  return client.subscribe((event) => {
    if (event.type === 'connection.changed' && event.status === 'online') requestMissedMessages();
    if (!('threadId' in event) || event.threadId !== threadId) return;
    if (event.type === 'thread.resumed' || event.type === 'error') isResuming = false;
    if (event.type === 'error') return;

    const state = applyEvent(getState(), event);
    setState(state);
    const hasMissedMessages = getNewestSequence(state) < state.thread.lastSequence;
    if (hasMissedMessages && !isResuming) requestMissedMessages();
  });
}

/** Marks the loaded messages as read. Call it only while the thread is on screen in the foreground. */
export function sendReadReceipt(client: SocketClient, state: ThreadState): void {
  const { thread, messages } = state;
  const hasUnreadMessage = messages.some(
    (message) => message.side !== thread.side && !isMessageRead(thread, message),
  );
  if (thread.side && hasUnreadMessage) {
    client.sendEvent({
      type: 'message.read',
      threadId: thread.id,
      sequence: getNewestSequence(state),
    });
  }
}
