import type { FileService } from './FileService';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkService } from './LinkService';
import type { LocationService } from './LocationService';
import type { NativeViews } from './NativeViews';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NfcReader } from './NfcReader';
import type { ShareService } from './ShareService';
import type { SystemNotifications } from './SystemNotifications';

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export interface AppServices {
  /** Origin of the API and of tag URLs, without a trailing slash. */
  serverUrl: string;
  files: FileService;
  haptics: Haptics;
  links: LinkService;
  location: LocationService;
  network: NetworkMonitor;
  nfc: NfcReader;
  notifications: SystemNotifications;
  sharing: ShareService;
  storage: KeyValueStorage;
  views: NativeViews;
}
