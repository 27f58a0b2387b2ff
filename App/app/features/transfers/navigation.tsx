// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    Transfer: { itemId: string };
  }
}

export const transferScreens = <></>;
