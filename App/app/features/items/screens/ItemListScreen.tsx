import { StyleSheet, View } from 'react-native';

import type { ItemFilter } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { PagedList } from '@app/components/PagedList';
import { ScanButton } from '@app/components/ScanButton';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { BorrowedLoanList } from '@app/features/loans/components/BorrowedLoanList';
import { useOrgsQuery } from '@app/features/orgs/hooks/useOrgsQuery';
import { useScanSheet } from '@app/features/scans/hooks/useScanSheet';
import { useSearchText } from '@app/hooks/useSearchText';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { EmptyItemList } from '../components/EmptyItemList';
import { ItemListHeader } from '../components/ItemListHeader';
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
    <ItemListHeader
      orgs={orgs ?? []}
      selection={selection}
      hasNoItems={hasNoItems}
      isSearching={search !== undefined}
      onChange={changeSelection}
    />
  );
  const footer = <View style={styles.scanButtonSpacer} />;

  return (
    <ScreenLayout
      title="Items"
      hasLargeTitle
      search={hasNoItems ? undefined : { placeholder: 'Search items', onChangeText: setSearchText }}
      rightAction={moveAction}
    >
      {selection === 'borrowed' ? (
        <BorrowedLoanList header={header} footer={footer} search={search} />
      ) : (
        <PagedList
          query={itemsQuery}
          header={header}
          renderRow={(item) => <ItemRow item={item} />}
          footer={footer}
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
  scanButtonSpacer: { height: 48 },
});
