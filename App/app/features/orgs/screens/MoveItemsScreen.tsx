import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { NoMatchesState } from '@app/features/items/components/NoMatchesState';
import { useItemListQuery } from '@app/features/items/hooks/useItemListQuery';
import { SiteFilterChip } from '@app/features/tags/components/SiteFilterChip';
import { useSearchText } from '@app/hooks/useSearchText';
import type { ScreenProps } from '@app/navigation/RootStack';
import { formatInteger } from '@app/utils/formatCounts';
import { joinDetails } from '@app/utils/formatText';

import { MoveItemsButton } from '../components/MoveItemsButton';

function NoItemsState({ hasSiteFilter }: { hasSiteFilter: boolean }) {
  return (
    <EmptyState
      icon="package-variant"
      tone="neutral"
      title="No items to move"
      message={
        hasSiteFilter
          ? 'This site is empty. Choose another.'
          : 'This organization has no items yet.'
      }
    />
  );
}

/** The selection is kept when the search or the site changes. */
export function MoveItemsScreen({ route, navigation }: ScreenProps<'MoveItems'>) {
  const { orgId, siteId } = route.params;
  const [search, setSearchText] = useSearchText();
  const [selectedIds, setSelectedIds] = useState(() => new Set<string>());
  const itemsQuery = useItemListQuery({ orgId, siteId, search });

  const loadedIds = itemsQuery.data?.map(({ id }) => id) ?? [];
  const areAllSelected = loadedIds.every((id) => selectedIds.has(id));
  const selectAllLabel = itemsQuery.hasNextPage
    ? `Select first ${formatInteger(loadedIds.length)}`
    : 'Select all';

  function toggleItem(itemId: string) {
    const newIds = new Set(selectedIds);
    if (selectedIds.has(itemId)) newIds.delete(itemId);
    else newIds.add(itemId);
    setSelectedIds(newIds);
  }

  function toggleAllItems() {
    setSelectedIds(new Set(areAllSelected ? [] : [...selectedIds, ...loadedIds]));
  }

  const header = (
    <View style={styles.header}>
      <SiteFilterChip
        orgId={orgId}
        siteId={siteId}
        onChange={(newSiteId) => navigation.setParams({ siteId: newSiteId })}
      />
      {loadedIds.length > 0 && (
        <AppButton
          label={areAllSelected ? 'Deselect all' : selectAllLabel}
          variant="text"
          isCompact
          onPress={toggleAllItems}
          style={styles.selectAllButton}
        />
      )}
    </View>
  );

  return (
    <ScreenLayout
      title="Move Items"
      search={{ placeholder: 'Search items to move', onChangeText: setSearchText }}
      leftAction={{ label: 'Cancel', onPress: () => navigation.goBack() }}
    >
      <PagedList
        query={itemsQuery}
        header={header}
        renderRow={(item) => (
          <ItemRow
            item={item}
            detail={joinDetails(item.assetNumber, item.siteName ?? 'No site')}
            trailing={null}
            selection={{ role: 'checkbox', isSelected: selectedIds.has(item.id) }}
            onPress={() => toggleItem(item.id)}
          />
        )}
        emptyState={
          search ? <NoMatchesState /> : <NoItemsState hasSiteFilter={siteId !== undefined} />
        }
      />
      <BottomBar>
        <MoveItemsButton orgId={orgId} itemIds={[...selectedIds]} />
      </BottomBar>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // Aligns the label with the edge of the list.
  selectAllButton: { paddingRight: 0 },
});
