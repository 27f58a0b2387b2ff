import { useState } from 'react';

import type { ItemSummary } from '@tapsake/data/items/schemas';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { EmptyState } from '@app/components/EmptyState';
import { FilterChipRow } from '@app/components/FilterChip';
import { Footnote } from '@app/components/Footnote';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ItemLoader } from '@app/features/items/components/ItemLoader';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { NoMatchesState } from '@app/features/items/components/NoMatchesState';
import { useItemListQuery } from '@app/features/items/hooks/useItemListQuery';
import { useSearchText } from '@app/hooks/useSearchText';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { SiteFilterChip } from '../components/SiteFilterChip';
import { describeItemIdentity } from '../describeItemIdentity';
import { CreateLabelsButton } from '../labels/CreateLabelsButton';
import { PaperSizeChip } from '../labels/PaperSizeChip';
import { type PaperSize, SHEET_LAYOUTS } from '../labels/sheetLayouts';
import { useLabelSelection } from '../labels/useLabelSelection';

const TITLE = 'QR Labels';

function NoTagsState({ orgId }: { orgId?: string }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="qrcode"
      title="No tagged items here"
      message="A label opens the same page as an item’s tag, so link a tag first."
    >
      {orgId !== undefined && (
        <AppButton
          label="Tag items"
          variant="tonal"
          onPress={() => navigation.navigate('BatchLink', { orgId })}
        />
      )}
    </EmptyState>
  );
}

function LabelPicker({ orgId, initialItems }: { orgId?: string; initialItems: ItemSummary[] }) {
  const [siteId, setSiteId] = useState<string>();
  const [paperSize, setPaperSize] = useState<PaperSize>('a4');
  const [search, setSearchText] = useSearchText();
  const filter = { orgId, siteId, search, hasTag: true };
  const itemQuery = useItemListQuery(filter);
  const { items, isSelected, toggleItem, selectAllMutation, clearSelection } = useLabelSelection(
    filter,
    initialItems,
  );
  const { labelsPerPage, stockName } = SHEET_LAYOUTS[paperSize];
  const isEveryRowSelected = itemQuery.data?.every(isSelected);
  const selectionAction = isEveryRowSelected
    ? { label: 'Select none', onPress: clearSelection }
    : {
        label: 'Select all',
        isPending: selectAllMutation.isPending,
        onPress: selectAllMutation.mutate,
      };

  return (
    <ScreenLayout
      title={TITLE}
      search={{ placeholder: 'Search tagged items', onChangeText: setSearchText }}
      rightAction={itemQuery.data?.length ? selectionAction : undefined}
    >
      <PagedList
        query={itemQuery}
        header={
          <FilterChipRow>
            <PaperSizeChip paperSize={paperSize} onChange={setPaperSize} />
            {orgId !== undefined && (
              <SiteFilterChip orgId={orgId} siteId={siteId} onChange={setSiteId} />
            )}
          </FilterChipRow>
        }
        renderRow={(item) => (
          <ItemRow
            item={item}
            detail={describeItemIdentity(item)}
            trailing={null}
            selection={{ role: 'checkbox', isSelected: isSelected(item) }}
            onPress={() => toggleItem(item)}
          />
        )}
        emptyState={search ? <NoMatchesState /> : <NoTagsState orgId={orgId} />}
      />
      <BottomBar>
        <CreateLabelsButton items={items} paperSize={paperSize} />
        <Footnote
          icon="printer-outline"
          text={`${labelsPerPage} a page, on plain paper or ${stockName}`}
          isCentered
        />
      </BottomBar>
    </ScreenLayout>
  );
}

/** Opened from an item, it starts with that item selected among its owner's other items. */
export function LabelSheetScreen({ route: { params } }: ScreenProps<'LabelSheet'>) {
  if (!params.itemId) return <LabelPicker orgId={params.orgId} initialItems={[]} />;
  return (
    <ItemLoader itemId={params.itemId} title={TITLE}>
      {(item) => <LabelPicker orgId={item.orgId ?? undefined} initialItems={[item]} />}
    </ItemLoader>
  );
}
