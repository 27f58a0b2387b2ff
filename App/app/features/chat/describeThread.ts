import { describeMessage } from '@tapsake/data/chat/messageRules';
import type { MessagePreview, ThreadSummary } from '@tapsake/data/chat/schemas';
import { BORROWED_STATUS } from '@tapsake/data/loans/loanStatus';

import { ITEM_STATUS_STYLES } from '@app/features/items/components/ItemStatusChip';
import type { Tone } from '@app/theme/colors';

/** The state of the conversation, or the unresolved state of the item that it is about. */
export function getThreadStatus(thread: ThreadSummary): { label: string; tone: Tone } | null {
  if (thread.isClosed) return { label: 'Closed', tone: 'neutral' };
  if (thread.blocked) return { label: 'Blocked', tone: 'neutral' };
  if (thread.loan?.returnedAt) return null;
  if (thread.item?.status === 'lost') return ITEM_STATUS_STYLES.lost;
  if (!thread.loan) return null;
  return thread.side === 'other' ? BORROWED_STATUS : ITEM_STATUS_STYLES.lent;
}

/** The text of `message` without line breaks, for a list row. */
export function formatMessagePreview(message: MessagePreview): string {
  return describeMessage(message).replace(/\s+/g, ' ');
}
