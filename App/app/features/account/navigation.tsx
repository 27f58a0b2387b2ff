// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    VerifyEmail: undefined;
  }
}

export const accountScreens = <></>;
