import { useState } from 'react';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { FilterChipRow } from '@app/components/FilterChip';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { NoMatchesState } from '@app/features/items/components/NoMatchesState';
import { useItemListQuery } from '@app/features/items/hooks/useItemListQuery';
import { useSearchText } from '@app/hooks/useSearchText';
import type { ScreenProps } from '@app/navigation/RootStack';

import { BatchControls } from '../batch/BatchControls';
import { BatchProgress } from '../batch/BatchProgress';
import { useBatchQueue } from '../batch/useBatchQueue';
import { SiteFilterChip } from '../components/SiteFilterChip';
import { describeItemIdentity } from '../describeItemIdentity';

export function BatchLinkScreen({ route: { params }, navigation }: ScreenProps<'BatchLink'>) {
  const { orgId } = params;
  const [siteId, setSiteId] = useState(params.siteId);
  const [search, setSearchText] = useSearchText();
  const itemQuery = useItemListQuery({ orgId, siteId, search, hasTag: false });
  const { items, selectItem, skipItem, removeItem } = useBatchQueue(itemQuery);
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
      <BatchControls items={items} onTagged={removeItem} onSkip={skipItem} />
    </ScreenLayout>
  );
}
