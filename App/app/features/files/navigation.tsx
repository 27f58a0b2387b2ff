import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';
import type { LocalFile } from '@app/services/FileService';

import { PdfViewerScreen } from './screens/PdfViewerScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    PdfViewer: { file: LocalFile } | { path: string; fileName: string; finderToken?: string };
  }
}

export const fileScreens = (
  <RootStack.Screen name="PdfViewer" component={PdfViewerScreen} options={MODAL_OPTIONS} />
);
