import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { TransferScreen } from './screens/TransferScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    Transfer: { itemId: string };
  }
}

export const transferScreens = (
  <RootStack.Screen name="Transfer" component={TransferScreen} options={MODAL_OPTIONS} />
);
