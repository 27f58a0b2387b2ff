import type { MessagePreview, Thread, ThreadSide, ThreadSummary } from './schemas.ts';

export function getOppositeSide(side: ThreadSide): ThreadSide {
  return side === 'owner' ? 'other' : 'owner';
}

/** Whether the recipient of `message` has read it. */
export function isMessageRead(thread: ThreadSummary, message: MessagePreview): boolean {
  return message.sequence <= thread.readSequences[getOppositeSide(message.side)];
}

/** The text that represents a message in a list row or a notification. */
export function describeMessage({ body, attachment }: MessagePreview): string {
  if (body) return body;
  if (!attachment) return 'Shared location';
  return attachment.mimeType === 'application/pdf' ? attachment.name : 'Photo';
}

/** Why the caller cannot write in the thread, or null when they can. */
export function getReadOnlyReason({ side, isClosed, blockedBy }: Thread): string | null {
  if (isClosed) return 'This conversation is closed.';
  if (!side) return 'You can read this conversation because it was reported.';
  if (blockedBy.includes(side)) return 'You blocked this conversation.';
  return blockedBy.length > 0 ? 'This conversation is blocked. You can’t send messages.' : null;
}
