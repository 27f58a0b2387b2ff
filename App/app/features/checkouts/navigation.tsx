// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    HolderList: { orgId: string };
  }
}

export const checkoutScreens = <></>;
