// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    BatchLink: { orgId: string; siteId?: string };
    LabelSheet: { orgId?: string; itemId?: string };
  }
}

export const tagScreens = <></>;
