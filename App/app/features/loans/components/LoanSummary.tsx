import { StyleSheet, View } from 'react-native';

import type { Loan } from '@tapsake/data/loans/schemas';

import { AppButton } from '@app/components/AppButton';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';
import { formatDayAndTime } from '@app/utils/formatDates';

import { describeCounterpart } from '../describeCounterpart';
import { useReopenMutation } from '../hooks/useReopenMutation';
import { DueStatusCard } from './DueStatusCard';
import { ReturnButton } from './ReturnButton';

/** The loan's item, and its state with the action that changes it. */
export function LoanSummary({ loan }: { loan: Loan }) {
  const navigation = useAppNavigation();
  const reopenMutation = useReopenMutation(loan.id);
  const openItem = () => navigation.navigate('ItemDetail', { itemId: loan.itemId }, { pop: true });

  return (
    <View style={styles.summary}>
      <ListSection>
        <ListRow
          title={loan.item.name}
          detail={loan.item.category}
          leading={<ItemThumbnail item={loan.item} size={64} />}
          onPress={loan.side === 'borrower' ? undefined : openItem}
        />
      </ListSection>
      {loan.returnedAt ? (
        <StatusCard
          leading={<ToneIcon icon="check" tone="success" />}
          title={`Returned ${formatDayAndTime(loan.returnedAt)}`}
          detail={loan.side === 'borrower' ? `To ${loan.lenderName}` : `By ${loan.borrowerName}`}
        >
          {loan.canReopen && (
            <AppButton
              label="Reopen loan"
              variant="tonal"
              isPending={reopenMutation.isPending}
              onPress={reopenMutation.mutate}
            />
          )}
        </StatusCard>
      ) : (
        <DueStatusCard loan={loan} counterpartText={describeCounterpart(loan)}>
          {loan.side && <ReturnButton loanId={loan.id} />}
        </DueStatusCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
