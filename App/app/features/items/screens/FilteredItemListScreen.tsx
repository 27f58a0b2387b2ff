import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useSearchText } from '@app/hooks/useSearchText';
import type { ScreenProps } from '@app/navigation/RootStack';

import { ItemRow } from '../components/ItemRow';
import { NoMatchesState } from '../components/NoMatchesState';
import { useItemListQuery } from '../hooks/useItemListQuery';

/** The items that a count includes, such as those of one site or one holder. */
export function FilteredItemListScreen({ route }: ScreenProps<'FilteredItemList'>) {
  const { title, filter } = route.params;
  const [search, setSearchText] = useSearchText();
  const itemsQuery = useItemListQuery({ ...filter, search });

  return (
    <ScreenLayout
      title={title}
      search={{ placeholder: 'Search these items', onChangeText: setSearchText }}
    >
      <PagedList
        query={itemsQuery}
        renderRow={(item) => <ItemRow item={item} />}
        emptyState={
          search ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="tag-multiple-outline"
              title="No items"
              message="There’s nothing in this list right now."
            />
          )
        }
      />
    </ScreenLayout>
  );
}
