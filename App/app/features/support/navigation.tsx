// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    Support: undefined;
    SupportQueue: undefined;
    ReportList: undefined;
  }
}

export const supportScreens = <></>;
