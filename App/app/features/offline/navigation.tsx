import { RootStack } from '@app/navigation/RootStack';

import { OperationQueueScreen } from './screens/OperationQueueScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    OperationQueue: undefined;
  }
}

export const offlineScreens = (
  <RootStack.Screen name="OperationQueue" component={OperationQueueScreen} />
);
