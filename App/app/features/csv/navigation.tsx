// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    CsvImport: { orgId: string };
    CsvExport: { orgId: string };
  }
}

export const csvScreens = <></>;
