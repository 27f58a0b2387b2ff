// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    OperationQueue: undefined;
  }
}

export const offlineScreens = <></>;
