import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { ActivityItemPickerScreen } from './screens/ActivityItemPickerScreen';
import { ActivityLogScreen } from './screens/ActivityLogScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    ActivityItemPicker: { orgId: string };
    ActivityLog: { orgId: string; userId?: string; itemId?: string };
  }
}

export const activityScreens = (
  <>
    <RootStack.Screen name="ActivityLog" component={ActivityLogScreen} />
    <RootStack.Screen
      name="ActivityItemPicker"
      component={ActivityItemPickerScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
