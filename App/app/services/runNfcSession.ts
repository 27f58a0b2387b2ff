import type { TagConnection } from '@tapsake/ntag';

import { type NfcReader, type NfcSession, NfcSessionError } from './NfcReader';

interface NfcSessionOptions {
  /** The first text of the iOS system sheet. */
  prompt: string;
  /** Aborting closes the session; a pending `waitForTag` rejects with code `cancelled`. */
  signal: AbortSignal;
  /** Returns the text that the iOS system sheet shows when the task throws `error`. */
  describeError?: (error: unknown) => string;
}

/** Opens a reader session for `task` and always releases it. */
export async function runNfcSession<Result>(
  nfc: NfcReader,
  { prompt, signal, describeError }: NfcSessionOptions,
  task: (session: NfcSession) => Promise<Result>,
): Promise<Result> {
  const availability = await nfc.getAvailability();
  if (availability !== 'available') throw new NfcSessionError(availability);

  const session = await nfc.openSession(prompt);
  const closeSession = () => void session.close();
  signal.addEventListener('abort', closeSession);
  let errorMessage: string | undefined;
  try {
    if (signal.aborted) throw new NfcSessionError('cancelled');
    return await task(session);
  } catch (error) {
    errorMessage = describeError?.(error);
    throw error;
  } finally {
    signal.removeEventListener('abort', closeSession);
    await session.close(errorMessage);
  }
}

/**
 * Calls `handleTag` for each tap, one at a time, and reopens the reader when iOS times it out.
 * `handleTag` returns the next text of the iOS system sheet. Resolves when `signal` aborts or the
 * user dismisses that sheet; rejects with any other `NfcSessionError` or an error of `handleTag`.
 */
export async function scanTagsContinuously(
  nfc: NfcReader,
  options: NfcSessionOptions,
  handleTag: (connection: TagConnection) => Promise<string>,
): Promise<void> {
  let { prompt } = options;
  while (!options.signal.aborted) {
    try {
      await runNfcSession(nfc, { ...options, prompt }, async (session) => {
        for (;;) {
          prompt = await handleTag(await session.waitForTag());
          session.setPrompt(prompt);
        }
      });
    } catch (error) {
      const code = error instanceof NfcSessionError ? error.code : null;
      if (code === 'cancelled') return;
      if (code !== 'timeout') throw error;
    }
  }
}
