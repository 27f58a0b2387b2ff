import { Pressable, StyleSheet, View } from 'react-native';

import type { Thread } from '@tapsake/data/chat/schemas';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { StatusChip } from '@app/components/StatusChip';
import { describeDueDate } from '@app/features/items/describeItem';
import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { formatDay, formatTimeOrDay } from '@app/utils/formatDates';

import { getThreadStatus } from '../describeThread';
import { ThreadThumbnail } from './ThreadThumbnail';

function describeSubject({ kind, side, item, loan }: Thread): string {
  if (kind === 'support') {
    return side === 'owner' ? 'We reply within one business day' : 'Support request';
  }
  if (!item) return 'Transferred or deleted';
  if (loan?.returnedAt) return `Returned ${formatDay(loan.returnedAt)}`;
  if (loan) return describeDueDate(loan);
  if (side === 'other') return 'You appear as “Finder”';
  return item.lostSince ? `Lost since ${formatTimeOrDay(item.lostSince)}` : item.category;
}

/** The banner does not scroll, so its text is truncated to leave room for the messages. */
function BannerContent({ thread }: { thread: Thread }) {
  const hasLargeText = useHasLargeText();
  const status = getThreadStatus(thread);
  const isOverdue = thread.loan?.returnedAt === null && thread.loan.daysUntilDue < 0;
  return (
    <>
      <ThreadThumbnail thread={thread} />
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          numberOfLines={hasLargeText ? 2 : 1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {thread.subject}
        </AppText>
        {!hasLargeText && (
          <AppText variant="detail" color={isOverdue ? 'error' : 'textSecondary'} numberOfLines={2}>
            {describeSubject(thread)}
          </AppText>
        )}
      </View>
      {status && <StatusChip {...status} />}
    </>
  );
}

/** Names what the thread is about. It opens the item for a manager, and the loan for a borrower. */
export function ThreadBanner({ thread }: { thread: Thread }) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { itemId, loan, side } = thread;
  const isPressable = itemId !== null || (loan !== null && side !== null);
  const style = [styles.banner, { backgroundColor: colors.surface, borderColor: colors.separator }];

  function openSubject() {
    if (itemId) navigation.navigate('ItemDetail', { itemId });
    else if (loan) navigation.navigate('LoanDetail', { loanId: loan.id });
  }

  if (!isPressable) {
    return (
      <View accessible testID="thread-banner" style={style}>
        <BannerContent thread={thread} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID="thread-banner"
      onPress={openSubject}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.highlight }]}
    >
      <BannerContent thread={thread} />
      <View style={styles.chevron}>
        <Glyph name="chevron-right" color={colors.textDisabled} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1, gap: 1 },
  chevron: { marginHorizontal: -6 },
});
