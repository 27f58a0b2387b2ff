// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    MoveItems: { orgId: string; siteId?: string };
  }
}

export const orgScreens = <></>;
