import { findOnlyThreadId } from '@app/features/chat/findOnlyThreadId';
import { useThreadListQuery } from '@app/features/chat/hooks/useThreadListQuery';
import { useUnreadCount } from '@app/features/chat/hooks/useUnreadCount';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { ActionTile } from './ActionTile';

/** Opens the item's only thread, or else the list of its threads. */
export function ChatTile({ itemId }: { itemId: string }) {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount(itemId);
  const threadId = findOnlyThreadId(useThreadListQuery(itemId).data);

  function openChat() {
    if (threadId) navigation.navigate('Thread', { threadId });
    else navigation.navigate('ItemThreadList', { itemId });
  }

  return (
    <ActionTile
      icon="message-text-outline"
      label="Chat"
      badgeCount={unreadCount}
      onPress={openChat}
    />
  );
}
