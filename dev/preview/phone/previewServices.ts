import type { AppServices } from '@app/services/AppServices';

import { createFakeServices } from '../../fakes/devices/createFakeServices.ts';
import { SERVER_URL } from '../serverUrl.ts';
import { browserFiles } from './services/browserFiles.ts';
import { BrowserNotifications } from './services/BrowserNotifications.ts';
import { BrowserShareService } from './services/BrowserShareService.ts';
import { browserStorage } from './services/browserStorage.ts';
import { CameraView } from './views/CameraView.tsx';
import { DatePickerView } from './views/DatePickerView.tsx';
import { PdfView } from './views/PdfView.tsx';
import { PinMapView } from './views/PinMapView.tsx';
import { RemoteImageView } from './views/RemoteImageView.tsx';
import { WebPageView } from './views/WebPageView.tsx';

export const previewServices = {
  ...createFakeServices(SERVER_URL),
  files: browserFiles,
  notifications: new BrowserNotifications(),
  sharing: new BrowserShareService(),
  storage: browserStorage,
  views: { CameraView, DatePickerView, PdfView, PinMapView, RemoteImageView, WebPageView },
} satisfies AppServices;
