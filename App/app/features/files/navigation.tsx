import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';
import type { LocalFile } from '@app/services/FileService';

import { PdfViewerScreen } from './screens/PdfViewerScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

interface RemoteFileParams {
  path: string;
  fileName: string;
  /** Authorizes the download in place of the session token. */
  finderToken?: string;
}

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    PdfViewer: { file: LocalFile } | RemoteFileParams;
    PhotoViewer: RemoteFileParams;
  }
}

export const fileScreens = (
  <>
    <RootStack.Screen name="PdfViewer" component={PdfViewerScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ presentation: 'fullScreenModal' }}
    />
  </>
);
