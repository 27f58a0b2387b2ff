import { Appearance } from 'react-native';

import { DEVICE_PIN } from '../../fakes/devices/FakeLocationService.ts';
import { loadDeviceSettings, saveDeviceSettings } from '../state/deviceSettings.ts';
import { PersistentTag } from '../state/PersistentTag.ts';
import type { PhoneControls } from '../state/PhoneControls.ts';
import { StallingTag } from '../state/StallingTag.ts';
import { installFontScaling } from './installFontScaling.ts';
import { previewServices } from './previewServices.ts';
import { blockTrafficWhileOffline } from './services/blockTrafficWhileOffline.ts';

const { haptics, links, location, network, nfc, notifications, sharing } = previewServices;
const initialTextSize = loadDeviceSettings().textSize;

const phoneControls: PhoneControls = {
  updateSettings(changes) {
    saveDeviceSettings(changes);
    applyDeviceSettings();
  },
  hasOpenNfcSession: () => nfc.hasOpenSession,
  async tapTag(options) {
    const tag = new PersistentTag(options);
    await nfc.tapTag(tag);
    return tag.uid;
  },
  tapStallingTag: (options) => nfc.tapTag(new StallingTag(options)),
  endNfcSession: (code) => nfc.endSession(code),
  stallLocationRequests() {
    location.requestPin = () => new Promise(() => undefined);
  },
  readTag: (options) => new PersistentTag(options).toJSON(),
  openLink: (url) => links.emitUrl(url),
  pressLatestNotification: () => notifications.pressLatestNotification(),
  listStorageKeys: () => previewServices.storage.getAllKeys(),
  getLog: () => ({
    haptics: haptics.triggeredKinds,
    notifications: notifications.shownNotifications,
    openedUrls: links.openedUrls,
    settingsOpenCount: links.settingsOpenCount,
    shares: sharing.shares,
  }),
};

export function installPhoneControls(): void {
  window.phoneControls = phoneControls;
  links.initialUrl = new URLSearchParams(window.location.search).get('initialUrl');
  blockTrafficWhileOffline(network);
  installFontScaling(Number.parseInt(initialTextSize) / 100);
  applyDeviceSettings();
  // The panel saves settings from the parent page.
  window.addEventListener('storage', applyDeviceSettings);
}

function applyDeviceSettings(): void {
  const settings = loadDeviceSettings();
  nfc.setAvailability(settings.nfc);
  network.setOnline(settings.network === 'online');
  notifications.permission = settings.notifications;
  location.result =
    settings.location === 'granted'
      ? { status: 'granted', pin: DEVICE_PIN }
      : { status: settings.location };
  Appearance.setColorScheme(settings.appearance);
  // Android also restarts an app when the font size changes.
  if (settings.textSize !== initialTextSize) window.location.reload();
}
