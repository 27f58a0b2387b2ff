import type { ItemFilter } from '@tapsake/data/items/schemas';

import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { FilteredItemListScreen } from './screens/FilteredItemListScreen';
import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { ItemEditScreen } from './screens/ItemEditScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    FilteredItemList: { title: string; filter: ItemFilter };
    ItemDetail: { itemId: string };
    ItemEdit: { itemId: string };
  }
}

export const itemScreens = (
  <>
    <RootStack.Screen name="FilteredItemList" component={FilteredItemListScreen} />
    <RootStack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <RootStack.Screen name="ItemEdit" component={ItemEditScreen} options={MODAL_OPTIONS} />
  </>
);
