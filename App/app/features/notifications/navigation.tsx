// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    NotificationSettings: undefined;
  }
}

export const notificationScreens = <></>;
