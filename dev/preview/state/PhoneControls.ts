import type { SimulatedTagOptions } from '../../fakes/nfc/SimulatedTag.ts';
import type { DeviceSettings } from './deviceSettings.ts';

/** What the app has asked of the system since it started. */
export interface DeviceLog {
  haptics: string[];
  notifications: { title: string; body: string; data: Record<string, string> }[];
  openedUrls: string[];
  settingsOpenCount: number;
  shares: { uri: string; name: string; mimeType: string }[];
}

/** The phone page exposes these controls to the panel and to browser tests. */
export interface PhoneControls {
  updateSettings: (changes: Partial<DeviceSettings>) => void;
  hasOpenNfcSession: () => boolean;
  /** Waits until the app asks for a tag, presents it, and resolves to its UID. */
  tapTag: (options: SimulatedTagOptions) => Promise<string>;
  /** Like `tapTag`, but a write to the tag never completes. */
  tapStallingTag: (options: SimulatedTagOptions) => Promise<void>;
  /** Ends the open reader session with the error `code`. */
  endNfcSession: (code: 'timeout' | 'failed') => void;
  /** Keeps every later location request pending. */
  stallLocationRequests: () => void;
  readTag: (options: SimulatedTagOptions) => SimulatedTagOptions;
  openLink: (url: string) => void;
  pressLatestNotification: () => void;
  getLog: () => DeviceLog;
  listStorageKeys: () => Promise<string[]>;
}

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}
