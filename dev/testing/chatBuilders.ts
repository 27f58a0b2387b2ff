import type { Message, Thread } from '@tapsake/data/chat/schemas';

export const THREAD_ID = '22222222-2222-4222-8222-222222222222';
const CREATED_AT = '2025-04-12T09:00:00.000Z';

/** A finder's message. Its default `id` and `body` derive from `sequence`. */
export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `33333333-3333-4333-8333-${String(sequence).padStart(12, '0')}`,
    threadId: THREAD_ID,
    sequence,
    side: 'other',
    body: `Message ${sequence}`,
    pin: null,
    attachment: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** A found thread as its owner sees it. */
export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: THREAD_ID,
    chatSid: THREAD_ID,
    kind: 'found',
    side: 'owner',
    itemId: null,
    ownerId: null,
    otherUserId: null,
    subject: 'Green backpack',
    counterpartName: 'Finder',
    item: { category: 'Bag', status: 'lost', lostSince: CREATED_AT, thumbnailUrl: null },
    loan: null,
    blocked: false,
    blockedBy: [],
    isClosed: false,
    readSequences: { owner: 0, other: 0 },
    unreadCount: 0,
    lastSequence: 0,
    lastMessage: null,
    lastMessageAt: CREATED_AT,
    ...overrides,
  };
}
