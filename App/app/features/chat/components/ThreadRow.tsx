import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { isMessageRead } from '@tapsake/data/chat/messageRules';
import type { ThreadSummary } from '@tapsake/data/chat/schemas';

import { AppText } from '@app/components/AppText';
import { CountBadge } from '@app/components/CountBadge';
import { StatusChip } from '@app/components/StatusChip';
import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { formatTimeOrDay } from '@app/utils/formatDates';
import { capitalizeFirstLetter, joinDetails } from '@app/utils/formatText';

import { formatMessagePreview, getThreadStatus } from '../describeThread';
import { FinderTokenProvider } from './FinderTokenProvider';
import { ReadTick } from './ReadTick';
import { ThreadThumbnail } from './ThreadThumbnail';

/** Under this width, or with large text, the status chip would truncate most titles. */
const MIN_WIDTH_FOR_TITLE_CHIP = 360;

interface Props {
  thread: ThreadSummary;
  finderToken?: string;
}

export function ThreadRow({ thread, finderToken }: Props) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TITLE_CHIP;
  const { subject, counterpartName, lastMessage, unreadCount } = thread;
  const [title, subtitle] =
    thread.kind === 'support' ? [counterpartName, subject] : [subject, counterpartName];
  const preview = lastMessage ? formatMessagePreview(lastMessage) : 'No messages yet';
  const time = capitalizeFirstLetter(formatTimeOrDay(thread.lastMessageAt));
  const isUnread = unreadCount > 0;
  const status = getThreadStatus(thread);
  const unreadText = isUnread && `${unreadCount} unread`;

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(title, subtitle, unreadText, time, preview, status?.label)}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id, finderToken })}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.highlight }]}
    >
      <FinderTokenProvider finderToken={finderToken}>
        <ThreadThumbnail thread={thread} />
      </FinderTokenProvider>
      <View style={styles.texts}>
        <View style={!hasLargeText && styles.line}>
          <AppText
            variant="rowTitle"
            numberOfLines={hasLargeText ? 2 : 1}
            style={styles.shrinkable}
          >
            {title}
          </AppText>
          {status && !isNarrow && <StatusChip {...status} />}
          <AppText
            variant="detail"
            color={isUnread ? 'primary' : 'textSecondary'}
            style={!hasLargeText && styles.time}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="detail"
            color="textSecondary"
            numberOfLines={1}
            style={styles.shrinkable}
          >
            {subtitle}
          </AppText>
          {status && isNarrow && <StatusChip {...status} />}
        </View>
        <View style={styles.line}>
          {lastMessage?.side === thread.side && (
            <ReadTick isRead={isMessageRead(thread, lastMessage)} />
          )}
          <AppText
            variant="detail"
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={[styles.preview, isUnread && styles.unreadPreview]}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} color="primary" />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkable: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: 'auto' },
  preview: { flex: 1 },
  unreadPreview: { fontWeight: '500' },
});
