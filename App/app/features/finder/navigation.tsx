// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    FinderView: { tagCode: string; isPreview?: boolean };
    FinderThreadList: undefined;
  }
}

export const finderScreens = <></>;
