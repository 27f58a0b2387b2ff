// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    InspectionList: { orgId?: string };
  }
}

export const equipmentScreens = <></>;
