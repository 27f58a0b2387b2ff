import { useEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import type { ThreadState } from '@tapsake/chat-client';
import { getReadOnlyReason } from '@tapsake/data/chat/messageRules';

import { AppButton } from '@app/components/AppButton';
import { AppText } from '@app/components/AppText';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import type { OlderMessages } from '../hooks/useOlderMessages';
import type { Outbox, OutboxEntry } from '../hooks/useOutbox';
import { layOutMessages, type MessageLayout } from '../layOutMessages';
import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';

/** A new message scrolls into view only for a reader who is within this distance of the end. */
const AUTOSCROLL_THRESHOLD = 80;

interface Props {
  state: ThreadState;
  olderMessages: OlderMessages;
  outbox: Outbox;
  canSend: boolean;
}

function OlderMessagesIndicator({ hasPage, isError, fetchPage }: OlderMessages) {
  const { colors } = useTheme();
  if (!hasPage) return null;
  return isError ? (
    <AppButton label="Load older messages" variant="text" onPress={fetchPage} />
  ) : (
    <ActivityIndicator aria-label="Loading older messages" color={colors.textSecondary} />
  );
}

/** A finder gets no push, so until the first reply this says where to look for it. */
function FinderReplyHint({ thread, messages }: ThreadState) {
  const isFinder = thread.kind === 'found' && thread.side === 'other';
  const hasReply = messages.some(({ side }) => side === 'owner');
  if (!isFinder || hasReply || getReadOnlyReason(thread)) return null;
  return (
    <AppText variant="detail" color="textSecondary" isCentered style={styles.hint}>
      The owner’s reply will appear here. To come back, open “Things you found”.
    </AppText>
  );
}

/** The list is inverted, so the newest message stays above the composer when the keyboard opens. */
export function MessageList({ state, olderMessages, outbox, canSend }: Props) {
  const listRef = useRef<FlatList<MessageLayout | OutboxEntry>>(null);
  const layouts = useMemo(() => layOutMessages(state), [state]);

  const isSending = outbox.entries.some((entry) => entry.isSending);
  useEffect(() => {
    if (isSending) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isSending]);

  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label="Messages"
      data={[...layouts, ...outbox.entries].reverse()}
      keyExtractor={(row) => ('message' in row ? row.message.id : row.id)}
      renderItem={({ item: row }) =>
        'message' in row ? (
          <MessageRow {...row} />
        ) : (
          <OutboxRow
            entry={row}
            canRetry={canSend}
            onRetry={outbox.retryEntry}
            onDelete={outbox.deleteEntry}
          />
        )
      }
      ListHeaderComponent={<FinderReplyHint {...state} />}
      ListFooterComponent={<OlderMessagesIndicator {...olderMessages} />}
      onEndReached={olderMessages.fetchPage}
      onEndReachedThreshold={0.5}
      initialNumToRender={20}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  hint: { alignSelf: 'center', maxWidth: 280, paddingVertical: spacing.md },
});
