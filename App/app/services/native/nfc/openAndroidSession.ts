import NfcManager, { NfcAdapter } from 'react-native-nfc-manager';

import { type NfcSession, NfcSessionError } from '../../NfcReader';
import { getConnectedUid, sendCommand, TECHNOLOGIES, toSessionError } from './nfcManagerCalls';

const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_F |
  NfcAdapter.FLAG_READER_NFC_V;

/** Android opens the URL of a tag that is still in the field when reader mode ends. */
const UNREGISTER_DELAY_MS = 1000;

async function reconnectTag(uid: string): Promise<boolean> {
  try {
    await NfcManager.close();
    // This connects to the tag that was discovered last, which can be a different one.
    await NfcManager.connect(TECHNOLOGIES);
    return (await getConnectedUid()) === uid;
  } catch {
    return false;
  }
}

/** Keeps reader mode on for the whole session, with one technology request for each tap. */
export async function openAndroidSession(onReleased: () => void): Promise<NfcSession> {
  await NfcManager.registerTagEvent({
    isReaderModeEnabled: true,
    readerModeFlags: READER_MODE_FLAGS,
  });
  let isClosed = false;

  async function disableReaderMode() {
    // requestTechnology reaches the native module asynchronously, so a request can outlive close().
    await NfcManager.cancelTechnologyRequest();
    await NfcManager.unregisterTagEvent();
  }

  return {
    async waitForTag() {
      try {
        await NfcManager.cancelTechnologyRequest();
        if (isClosed) throw new NfcSessionError('cancelled');
        await NfcManager.requestTechnology(TECHNOLOGIES);
        const uid = await getConnectedUid();
        return { uid, transceive: sendCommand, reconnect: () => reconnectTag(uid) };
      } catch (error) {
        throw toSessionError(error);
      }
    },

    setPrompt() {
      // Android has no system sheet.
    },

    async close() {
      if (isClosed) return;
      isClosed = true;
      await NfcManager.cancelTechnologyRequest();
      setTimeout(() => void disableReaderMode().then(onReleased, onReleased), UNREGISTER_DELAY_MS);
    },
  };
}
