// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    ActivityLog: { orgId: string; userId?: string; itemId?: string };
  }
}

export const activityScreens = <></>;
