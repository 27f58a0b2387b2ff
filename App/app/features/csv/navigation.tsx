import type { ImportReport } from '@tapsake/data/csv/schemas';

import { RootStack } from '@app/navigation/RootStack';
import type { LocalFile } from '@app/services/FileService';

import { CsvColumnsScreen } from './screens/CsvColumnsScreen';
import { CsvExportScreen } from './screens/CsvExportScreen';
import { CsvImportScreen } from './screens/CsvImportScreen';
import { CsvPreviewScreen } from './screens/CsvPreviewScreen';
import { CsvResultScreen } from './screens/CsvResultScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    CsvImport: { orgId: string };
    CsvColumns: { orgId: string; file: LocalFile; report: ImportReport };
    CsvPreview: { orgId: string; file: LocalFile; report: ImportReport };
    CsvResult: { orgId: string; report: ImportReport };
    CsvExport: { orgId: string };
  }
}

export const csvScreens = (
  <>
    <RootStack.Screen name="CsvImport" component={CsvImportScreen} />
    <RootStack.Screen name="CsvColumns" component={CsvColumnsScreen} />
    <RootStack.Screen name="CsvPreview" component={CsvPreviewScreen} />
    <RootStack.Screen name="CsvResult" component={CsvResultScreen} />
    <RootStack.Screen name="CsvExport" component={CsvExportScreen} />
  </>
);
