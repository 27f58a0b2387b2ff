import type { Item } from '@tapsake/data/items/schemas';

import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { CheckoutHistoryScreen } from './screens/CheckoutHistoryScreen';
import { HolderListScreen } from './screens/HolderListScreen';
import { ReassignScreen } from './screens/ReassignScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    CheckoutHistory: { itemId: string };
    HolderList: { orgId: string };
    Reassign: { orgId: string; itemId: string; checkout: NonNullable<Item['checkout']> };
  }
}

export const checkoutScreens = (
  <>
    <RootStack.Screen name="CheckoutHistory" component={CheckoutHistoryScreen} />
    <RootStack.Screen name="HolderList" component={HolderListScreen} />
    <RootStack.Screen name="Reassign" component={ReassignScreen} options={MODAL_OPTIONS} />
  </>
);
