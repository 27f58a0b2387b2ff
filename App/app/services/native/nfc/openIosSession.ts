import NfcManager, { NfcEvents } from 'react-native-nfc-manager';

import { type NfcSession, NfcSessionError } from '../../NfcReader';
import { getConnectedUid, sendCommand, TECHNOLOGIES, toSessionError } from './nfcManagerCalls';

/** When polling restarts, a tag that is still in the field is detected again within this time. */
const REDETECTION_TIMEOUT_MS = 1000;

/** Keeps one system sheet open, and restarts polling for each further tap or reconnection. */
export function openIosSession(prompt: string, onReleased: () => void): NfcSession {
  let hasStarted = false;
  let isClosed = false;
  let endError: NfcSessionError | null = null;
  let pendingDetection: Promise<string> | null = null;
  let previousUid: string | null = null;

  /** The only report of a session that ends while no request is pending. */
  function handleSessionClosed(error?: Error) {
    endError ??= error ? toSessionError(error) : new NfcSessionError('cancelled');
  }

  async function pollForUid(): Promise<string> {
    if (endError) throw endError;
    const request = hasStarted
      ? NfcManager.restartTechnologyRequestIOS()
      : NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage: prompt });
    hasStarted = true;
    await request;
    // Subscribing earlier could deliver the late event of the previous session.
    NfcManager.setEventListener(NfcEvents.SessionClosed, handleSessionClosed);
    return getConnectedUid();
  }

  /** A reconnection that timed out leaves its request pending, and iOS allows only one. */
  function detectUid(): Promise<string> {
    pendingDetection ??= pollForUid().finally(() => {
      pendingDetection = null;
    });
    return pendingDetection;
  }

  function reconnectTag(uid: string): Promise<boolean> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(false), REDETECTION_TIMEOUT_MS);
      void detectUid()
        .catch(() => null)
        .then((detectedUid) => {
          clearTimeout(timer);
          resolve(detectedUid === uid);
        });
    });
  }

  /** Skips the previous tag for as long as it stays in the field. */
  async function detectNextUid(): Promise<string> {
    for (;;) {
      const startedAt = Date.now();
      const uid = await detectUid();
      if (uid !== previousUid || Date.now() - startedAt > REDETECTION_TIMEOUT_MS) return uid;
    }
  }

  return {
    async waitForTag() {
      try {
        const uid = await detectNextUid();
        previousUid = uid;
        return { uid, transceive: sendCommand, reconnect: () => reconnectTag(uid) };
      } catch (error) {
        throw endError ?? toSessionError(error);
      }
    },

    setPrompt(nextPrompt) {
      // This rejects only after the session has ended, which waitForTag reports.
      NfcManager.setAlertMessageIOS(nextPrompt).catch(() => undefined);
    },

    async close(errorMessage) {
      if (isClosed) return;
      isClosed = true;
      endError ??= new NfcSessionError('cancelled');
      const invalidation = errorMessage
        ? NfcManager.invalidateSessionWithErrorIOS(errorMessage)
        : NfcManager.cancelTechnologyRequest();
      // Invalidation rejects if iOS has already ended the session.
      await invalidation.then(onReleased, onReleased);
    },
  };
}
