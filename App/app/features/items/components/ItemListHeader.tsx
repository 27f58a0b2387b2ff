import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { BorrowedItemsCard } from '@app/features/loans/components/BorrowedItemsCard';
import { OverdueLoanCards } from '@app/features/loans/components/OverdueLoanCards';
import { InvitationCards } from '@app/features/orgs/components/InvitationCards';
import { IncomingTransferCards } from '@app/features/transfers/components/IncomingTransferCards';
import { spacing } from '@app/theme/metrics';

import { ItemFilterBar } from './ItemFilterBar';

interface Props extends ComponentProps<typeof ItemFilterBar> {
  isSearching: boolean;
}

/** The filter chips of the Items tab, and the cards that ask for an action. */
export function ItemListHeader({ isSearching, ...filterBarProps }: Props) {
  const { selection, onChange } = filterBarProps;
  return (
    <View style={styles.header}>
      <View style={styles.filterBar}>
        <ItemFilterBar {...filterBarProps} />
      </View>
      {!isSearching && (
        <>
          <InvitationCards />
          <IncomingTransferCards />
          <OverdueLoanCards />
          {selection !== 'borrowed' && <BorrowedItemsCard onPress={() => onChange('borrowed')} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.sm },
  // The touch targets of the chips already add space below them.
  filterBar: { marginBottom: -spacing.sm },
});
