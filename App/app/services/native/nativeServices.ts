import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Image } from 'react-native';

import appConfig from '../../../app.json';
import type { AppServices } from '../AppServices';
import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';
import { createNativeNotifications } from './createNativeNotifications';
import { nativeFileService } from './files/nativeFileService';
import { nativeHaptics } from './nativeHaptics';
import { nativeLinkService } from './nativeLinkService';
import { nativeLocationService } from './nativeLocationService';
import { nativeNfcReader } from './nativeNfcReader';
import { nativeShareService } from './nativeShareService';
import { createPinMapView } from './views/createPinMapView';
import { NativeCameraView } from './views/NativeCameraView';
import { NativeDatePickerView } from './views/NativeDatePickerView';
import { NativePdfView } from './views/NativePdfView';
import { NativeWebPageView } from './views/NativeWebPageView';

const serverUrl = __DEV__ ? appConfig.serverUrl.debug : appConfig.serverUrl.release;
const storage = createAsyncStorage('tapsake');

export const nativeServices: AppServices = {
  serverUrl,
  files: nativeFileService,
  haptics: nativeHaptics,
  links: nativeLinkService,
  location: nativeLocationService,
  network: createNativeNetworkMonitor(serverUrl),
  nfc: nativeNfcReader,
  notifications: createNativeNotifications(storage),
  sharing: nativeShareService,
  storage,
  views: {
    CameraView: NativeCameraView,
    DatePickerView: NativeDatePickerView,
    PdfView: NativePdfView,
    PinMapView: createPinMapView(appConfig.mapboxAccessToken),
    RemoteImageView: Image,
    WebPageView: NativeWebPageView,
  },
};
