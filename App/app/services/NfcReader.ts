import type { TagConnection } from '@tapsake/ntag';

export type NfcAvailability = 'available' | 'disabled' | 'unsupported';

/**
 * - `cancelled`: the user dismissed the system sheet, or `close` was called.
 * - `timeout`: iOS ended the session, which it does after about 60 seconds.
 * - `failed`: any other error of the reader.
 */
export type NfcSessionErrorCode =
  Exclude<NfcAvailability, 'available'> | 'cancelled' | 'timeout' | 'failed';

export class NfcSessionError extends Error {
  readonly code: NfcSessionErrorCode;

  constructor(code: NfcSessionErrorCode, options?: { cause: unknown }) {
    super(`NFC session ended with code "${code}"`, options);
    this.name = 'NfcSessionError';
    this.code = code;
  }
}

export interface NfcSession {
  /** Releases the previous tag and waits for the next tap. Rejects with `NfcSessionError`. */
  waitForTag: () => Promise<TagConnection>;
  /** Replaces the text of the iOS system sheet. */
  setPrompt: (prompt: string) => void;
  /** Idempotent. The iOS system sheet shows `errorMessage` in place of its check mark. */
  close: (errorMessage?: string) => Promise<void>;
}

export interface NfcReader {
  getAvailability: () => Promise<NfcAvailability>;
  /** Opens Android's NFC settings. NFC cannot be disabled on iOS. */
  openSettings: () => Promise<void>;
  /** Resolves once the previous session is released. Call it through `runNfcSession`. */
  openSession: (prompt: string) => Promise<NfcSession>;
}
