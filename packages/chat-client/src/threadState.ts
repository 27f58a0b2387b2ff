import type { Message, Thread } from '@tapsake/data/chat/schemas';

import type { SocketEvent } from './createSocketClient.ts';

export interface ThreadState {
  thread: Thread;
  /** Oldest first, with consecutive sequence numbers. */
  messages: Message[];
}

export function getNewestSequence({ messages }: ThreadState): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** The `cursor` of the page before the loaded messages, or null when the first one is loaded. */
export function getOlderMessagesCursor({ messages: [oldest] }: ThreadState): number | null {
  return oldest && oldest.sequence > 1 ? oldest.sequence : null;
}

/** Returns null when the two runs of consecutive messages have a gap between them. */
function joinMessages(preferred: Message[], additional: Message[]): Message[] | null {
  const bySequence = new Map(
    [...additional, ...preferred].map((message) => [message.sequence, message]),
  );
  const messages = [...bySequence.values()].sort((left, right) => left.sequence - right.sequence);
  const firstSequence = messages[0]?.sequence ?? 0;
  return messages.every(({ sequence }, index) => sequence === firstSequence + index)
    ? messages
    : null;
}

/** Adds older or newer messages once. It skips those after a gap, which `followThread` then fills. */
export function addMessages(state: ThreadState, received: Message[]): ThreadState {
  const { thread, messages } = state;
  const lastSequence = Math.max(thread.lastSequence, ...received.map(({ sequence }) => sequence));
  return {
    thread: { ...thread, lastSequence },
    messages: joinMessages(messages, received) ?? messages,
  };
}

function updateThread(state: ThreadState, changes: Partial<Thread>): ThreadState {
  return { ...state, thread: { ...state.thread, ...changes } };
}

/** Responses and events can arrive out of order, and a read position never decreases. */
function advanceReadSequences(
  state: ThreadState,
  { owner = 0, other = 0 }: Partial<Thread['readSequences']>,
): ThreadState {
  const current = state.thread.readSequences;
  return updateThread(state, {
    readSequences: { owner: Math.max(owner, current.owner), other: Math.max(other, current.other) },
  });
}

/** Takes a state from the server. Loaded messages are kept, unless a gap separates them from newer ones. */
export function applySnapshot(state: ThreadState, snapshot: ThreadState): ThreadState {
  const newerState = getNewestSequence(snapshot) > getNewestSequence(state) ? snapshot : state;
  const messages = joinMessages(snapshot.messages, state.messages) ?? newerState.messages;
  const lastSequence = Math.max(state.thread.lastSequence, snapshot.thread.lastSequence);
  return advanceReadSequences(
    { thread: { ...snapshot.thread, lastSequence }, messages },
    state.thread.readSequences,
  );
}

/** Applies an event of this thread. */
export function applyEvent(state: ThreadState, event: SocketEvent): ThreadState {
  switch (event.type) {
    case 'message.new':
      return addMessages(state, [event.message]);
    case 'message.read':
      return advanceReadSequences(state, { [event.side]: event.sequence });
    case 'thread.blocked':
      return updateThread(state, {
        blocked: event.blockedBy.length > 0,
        blockedBy: event.blockedBy,
      });
    case 'thread.closed':
      return updateThread(state, { isClosed: true });
    case 'thread.resumed':
      return applySnapshot(state, event);
    default:
      return state;
  }
}
