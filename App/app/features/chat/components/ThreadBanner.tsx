import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Thread } from '@tapsake/data/chat/schemas';

import { AppText } from '@app/components/AppText';
import { ListRow } from '@app/components/ListRow';
import { describeDueDate } from '@app/features/items/describeItem';
import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';
import { formatDay, formatTimeOrDay } from '@app/utils/formatDates';

import { ThreadStatusChip } from './ThreadStatusChip';
import { ThreadThumbnail } from './ThreadThumbnail';

function renderLoanDetail(loan: NonNullable<Thread['loan']>): ReactNode {
  if (loan.returnedAt) return `Returned ${formatDay(loan.returnedAt)}`;
  return (
    <AppText variant="detail" color={loan.daysUntilDue < 0 ? 'error' : 'textSecondary'}>
      {describeDueDate(loan)}
    </AppText>
  );
}

function renderDetail({ kind, side, item, loan }: Thread): ReactNode {
  if (kind === 'support') {
    return side === 'owner' ? 'We reply within one business day' : 'Support request';
  }
  if (!item) return 'Transferred or deleted';
  if (loan) return renderLoanDetail(loan);
  if (item.lostSince) return `Lost since ${formatTimeOrDay(item.lostSince)}`;
  return side === 'other' ? 'The owner sees you only as “Finder”' : item.category;
}

/** Names what the thread is about. It opens the item for a manager, and the loan for a borrower. */
export function ThreadBanner({ thread }: { thread: Thread }) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  function getPressHandler() {
    const { itemId, loan, side } = thread;
    if (itemId) return () => navigation.navigate('ItemDetail', { itemId });
    if (loan && side) return () => navigation.navigate('LoanDetail', { loanId: loan.id });
    return undefined;
  }

  return (
    <View
      testID="thread-banner"
      style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <ListRow
        title={thread.subject}
        detail={!hasLargeText && renderDetail(thread)}
        leading={<ThreadThumbnail thread={thread} />}
        trailing={<ThreadStatusChip thread={thread} />}
        onPress={getPressHandler()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderTopWidth: StyleSheet.hairlineWidth, borderBottomWidth: StyleSheet.hairlineWidth },
});
