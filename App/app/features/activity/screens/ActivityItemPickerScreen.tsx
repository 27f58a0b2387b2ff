import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { NoMatchesState } from '@app/features/items/components/NoMatchesState';
import { useItemListQuery } from '@app/features/items/hooks/useItemListQuery';
import { describeItemIdentity } from '@app/features/tags/describeItemIdentity';
import { useSearchText } from '@app/hooks/useSearchText';
import type { ScreenProps } from '@app/navigation/RootStack';

/** Sets the item filter of the Activity log that opened it. */
export function ActivityItemPickerScreen({ route, navigation }: ScreenProps<'ActivityItemPicker'>) {
  const { orgId } = route.params;
  const [search, setSearchText] = useSearchText();
  const itemsQuery = useItemListQuery({ orgId, search });

  function selectItem(itemId: string) {
    navigation.popTo('ActivityLog', { orgId, itemId }, { merge: true });
  }

  return (
    <ScreenLayout
      title="Choose Item"
      search={{ placeholder: 'Search by name or number', onChangeText: setSearchText }}
      leftAction={{ label: 'Cancel', onPress: () => navigation.goBack() }}
    >
      <PagedList
        query={itemsQuery}
        renderRow={(item) => (
          <ItemRow
            item={item}
            detail={describeItemIdentity(item)}
            trailing={null}
            onPress={() => selectItem(item.id)}
          />
        )}
        emptyState={
          search ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="package-variant"
              tone="neutral"
              title="No items"
              message="This organization has no items yet."
            />
          )
        }
      />
    </ScreenLayout>
  );
}
