import { Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';

import { type NfcReader, NfcSessionError } from '../NfcReader';
import { openAndroidSession } from './nfc/openAndroidSession';
import { openIosSession } from './nfc/openIosSession';

/** The library holds one registration, so each session waits for the release of the last. */
let lastRelease = Promise.resolve();

export const nativeNfcReader: NfcReader = {
  async getAvailability() {
    if (!(await NfcManager.isSupported())) return 'unsupported';
    return (await NfcManager.isEnabled()) ? 'available' : 'disabled';
  },

  async openSettings() {
    await NfcManager.goToNfcSetting();
  },

  async openSession(prompt) {
    const previousRelease = lastRelease;
    let onReleased!: () => void;
    lastRelease = new Promise((resolve) => {
      onReleased = resolve;
    });
    await previousRelease;

    try {
      await NfcManager.start();
      return Platform.OS === 'ios'
        ? openIosSession(prompt, onReleased)
        : await openAndroidSession(onReleased);
    } catch (cause) {
      onReleased();
      throw new NfcSessionError('failed', { cause });
    }
  },
};
