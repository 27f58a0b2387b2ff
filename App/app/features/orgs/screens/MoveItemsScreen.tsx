import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { EmptyState } from '@app/components/EmptyState';
import { FilterChip } from '@app/components/FilterChip';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { useItemListQuery } from '@app/features/items/hooks/useItemListQuery';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { useSearchText } from '@app/hooks/useSearchText';
import type { ScreenProps } from '@app/navigation/RootStack';
import { formatInteger } from '@app/utils/formatCounts';
import { joinDetails } from '@app/utils/formatText';

import { MoveItemsButton } from '../components/MoveItemsButton';
import { useSitesQuery } from '../hooks/useSitesQuery';

interface SourceSiteProps {
  orgId: string;
  siteId: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

function SourceSiteChip({ orgId, siteId, onChange }: SourceSiteProps) {
  const showMenu = useOptionMenu();
  const { data: sites = [] } = useSitesQuery(orgId);
  const options = [
    { label: 'All sites', onPress: () => onChange(undefined) },
    ...sites.map(({ id, name }) => ({ label: name, onPress: () => onChange(id) })),
  ];
  return (
    <FilterChip
      label={siteId ? (sites.find(({ id }) => id === siteId)?.name ?? 'Site') : 'All sites'}
      isActive={siteId !== undefined}
      onPress={() => showMenu('Show items at', options)}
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
    if (!newIds.delete(itemId)) newIds.add(itemId);
    setSelectedIds(newIds);
  }

  function toggleAllItems() {
    setSelectedIds(new Set(areAllSelected ? [] : [...selectedIds, ...loadedIds]));
  }

  const header = (
    <View style={styles.header}>
      <SourceSiteChip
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
            detail={joinDetails(item.siteName ?? 'No site', item.assetNumber)}
            trailing={null}
            selection={{ role: 'checkbox', isSelected: selectedIds.has(item.id) }}
            onPress={() => toggleItem(item.id)}
          />
        )}
        emptyState={
          <EmptyState icon="magnify" title="No items" message="Try another site or search." />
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
});
