import NfcManager, { NfcError, NfcEvents } from 'react-native-nfc-manager';

import { type NfcSession, NfcSessionError } from '../../NfcReader';
import { getConnectedUid, sendCommand, TECHNOLOGIES, toSessionError } from './nfcManagerCalls';

/** When polling restarts, a tag that is still in the field is detected again within this time. */
const REDETECTION_TIMEOUT_MS = 1000;
const START_RETRY_DELAY_MS = 1000;
const MAX_START_RETRY_COUNT = 5;

/** iOS rejects a new session with these errors, for example while the last sheet is closing. */
function isStartError(error: unknown): boolean {
  return error instanceof NfcError.SystemBusy || error instanceof NfcError.Unexpected;
}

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

  async function requestFirstTag(retryCount = 0): Promise<void> {
    try {
      await NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage: prompt });
    } catch (cause) {
      if (!isStartError(cause)) throw cause;
      if (retryCount === MAX_START_RETRY_COUNT) throw new NfcSessionError('failed', { cause });
      await new Promise<void>((resolve) => setTimeout(resolve, START_RETRY_DELAY_MS));
      if (endError) throw endError;
      await requestFirstTag(retryCount + 1);
    }
  }

  async function pollForUid(): Promise<string> {
    if (endError) throw endError;
    const request = hasStarted ? NfcManager.restartTechnologyRequestIOS() : requestFirstTag();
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
      const timer = setTimeout(() => {
        // The tag has left the field, so its next detection is a new tap.
        previousUid = null;
        resolve(false);
      }, REDETECTION_TIMEOUT_MS);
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
