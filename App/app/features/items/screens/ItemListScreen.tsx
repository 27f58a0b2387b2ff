import { StyleSheet, View } from 'react-native';

import type { ItemFilter } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { PagedList } from '@app/components/PagedList';
import { ScanButton } from '@app/components/ScanButton';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { BorrowedLoanList } from '@app/features/loans/components/BorrowedLoanList';
import { OverdueLoanCards } from '@app/features/loans/components/OverdueLoanCards';
import { InvitationCards } from '@app/features/orgs/components/InvitationCards';
import { useOrgsQuery } from '@app/features/orgs/hooks/useOrgsQuery';
import { useScanSheet } from '@app/features/scans/hooks/useScanSheet';
import { IncomingTransferCards } from '@app/features/transfers/components/IncomingTransferCards';
import { useSearchText } from '@app/hooks/useSearchText';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { EmptyItemList } from '../components/EmptyItemList';
import { ItemFilterBar } from '../components/ItemFilterBar';
import { ItemRow } from '../components/ItemRow';
import { useItemListQuery } from '../hooks/useItemListQuery';
import { useItemSelection } from '../hooks/useItemSelection';
import { hasChipFilter } from '../itemSelection';

export function ItemListScreen() {
  const navigation = useAppNavigation();
  const { startScan } = useScanSheet();
  const { data: orgs } = useOrgsQuery();
  const { selection, org, changeSelection } = useItemSelection(orgs);
  const [search, setSearchText] = useSearchText();
  const filter: ItemFilter = selection === 'borrowed' ? {} : { ...selection, search };
  const itemsQuery = useItemListQuery(filter);

  const canManageItems = !org || hasPermission(org.role, 'manageItems');
  const hasNoItems =
    selection !== 'borrowed' && itemsQuery.data?.length === 0 && !search && !hasChipFilter(filter);
  const moveAction =
    org && canManageItems && !hasNoItems
      ? {
          label: 'Move',
          onPress: () => navigation.navigate('MoveItems', { orgId: org.id, siteId: filter.siteId }),
        }
      : undefined;

  const header = (
    <>
      <ItemFilterBar orgs={orgs ?? []} selection={selection} onChange={changeSelection} />
      {!search && (
        <>
          <InvitationCards />
          <IncomingTransferCards />
          <OverdueLoanCards />
        </>
      )}
    </>
  );

  return (
    <ScreenLayout
      title="Items"
      hasLargeTitle
      search={{ placeholder: 'Search items', onChangeText: setSearchText }}
      rightAction={moveAction}
    >
      {selection === 'borrowed' ? (
        <BorrowedLoanList
          header={header}
          footer={<View style={styles.scanButtonSpace} />}
          search={search}
        />
      ) : (
        <PagedList
          query={itemsQuery}
          header={header}
          renderRow={(item) => <ItemRow item={item} />}
          footer={<View style={styles.scanButtonSpace} />}
          emptyState={
            <EmptyItemList
              org={org}
              filter={filter}
              onClearFilters={() => changeSelection({ orgId: org?.id })}
            />
          }
        />
      )}
      {/* For a manager, the empty state has a scan button of its own. */}
      {!(hasNoItems && canManageItems) && (
        <ScanButton
          label="Scan"
          onPress={() => startScan({ orgId: filter.orgId, siteId: filter.siteId })}
          style={styles.scanButton}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  scanButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
  scanButtonSpace: { height: 48 },
});
