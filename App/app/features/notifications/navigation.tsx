import { RootStack } from '@app/navigation/RootStack';

import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    NotificationSettings: undefined;
  }
}

export const notificationScreens = (
  <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
);
