import type { Thread } from '@tapsake/data/chat/schemas';

import { StatusChip } from '@app/components/StatusChip';
import { ItemStatusChip } from '@app/features/items/components/ItemStatusChip';

/** The state of the conversation, or the unresolved state of the item that it is about. */
export function ThreadStatusChip({ thread }: { thread: Thread }) {
  if (thread.isClosed) return <StatusChip label="Closed" tone="neutral" />;
  if (thread.blocked) return <StatusChip label="Blocked" tone="neutral" />;
  if (thread.loan?.returnedAt) return null;
  if (thread.item?.status === 'lost') return <ItemStatusChip status="lost" />;
  return thread.loan && <ItemStatusChip status="lent" />;
}
