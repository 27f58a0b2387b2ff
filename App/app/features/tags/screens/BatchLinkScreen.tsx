import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { EmptyState } from '@app/components/EmptyState';
import { FilterChipRow } from '@app/components/FilterChip';
import { NoticeCard } from '@app/components/NoticeCard';
import { PagedList } from '@app/components/PagedList';
import { ScanButton } from '@app/components/ScanButton';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { NoMatchesState } from '@app/features/items/components/NoMatchesState';
import { useItemListQuery } from '@app/features/items/hooks/useItemListQuery';
import { useSearchText } from '@app/hooks/useSearchText';
import type { ScreenProps } from '@app/navigation/RootStack';
import { spacing } from '@app/theme/metrics';

import { BatchProgress } from '../batch/BatchProgress';
import { NextItemCard } from '../batch/NextItemCard';
import { useBatchLinking } from '../batch/useBatchLinking';
import { useBatchQueue } from '../batch/useBatchQueue';
import { SiteFilterChip } from '../components/SiteFilterChip';
import { describeItemIdentity } from '../describeItemIdentity';

export function BatchLinkScreen({ route: { params }, navigation }: ScreenProps<'BatchLink'>) {
  const { orgId } = params;
  const [siteId, setSiteId] = useState(params.siteId);
  const [search, setSearchText] = useSearchText();
  const itemQuery = useItemListQuery({ orgId, siteId, search, hasTag: false });
  const { items, selectItem, skipItem, removeItem } = useBatchQueue(itemQuery);
  const { isScanning, setIsScanning, lastResult } = useBatchLinking(items, removeItem);
  const [nextItem] = items;

  const finishedState = (
    <EmptyState
      icon="check"
      tone="success"
      title="Everything is tagged"
      message="QR labels let finders without NFC reach you too."
    >
      <AppButton
        label="Print QR labels"
        variant="tonal"
        onPress={() => navigation.navigate('LabelSheet', { orgId })}
      />
    </EmptyState>
  );

  return (
    <ScreenLayout
      title="Tag Items"
      search={{ placeholder: 'Search untagged items', onChangeText: setSearchText }}
    >
      <PagedList
        query={{ ...itemQuery, data: itemQuery.data && items }}
        header={
          <>
            <FilterChipRow>
              <SiteFilterChip orgId={orgId} siteId={siteId} onChange={setSiteId} />
            </FilterChipRow>
            <BatchProgress orgId={orgId} siteId={siteId} />
          </>
        }
        renderRow={(item) => (
          <ItemRow
            item={item}
            detail={describeItemIdentity(item)}
            trailing={null}
            selection={{ role: 'radio', isSelected: item.id === nextItem?.id }}
            onPress={() => selectItem(item.id)}
          />
        )}
        emptyState={search ? <NoMatchesState /> : finishedState}
      />
      <BottomBar>
        {lastResult && <NoticeCard {...lastResult} />}
        {nextItem && (
          <>
            <NextItemCard item={nextItem} isScanning={isScanning} />
            <View style={styles.buttons}>
              <AppButton label="Skip" variant="tonal" onPress={() => skipItem(nextItem.id)} />
              {isScanning ? (
                <AppButton
                  label="Pause"
                  variant="tonal"
                  onPress={() => setIsScanning(false)}
                  style={styles.mainButton}
                />
              ) : (
                <ScanButton
                  label="Start tagging"
                  onPress={() => setIsScanning(true)}
                  style={styles.mainButton}
                />
              )}
            </View>
          </>
        )}
      </BottomBar>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
