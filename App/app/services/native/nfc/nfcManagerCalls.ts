import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';

import { NfcSessionError } from '../../NfcReader';

/**
 * Alternatives, in order of preference. NTAG chips connect as NfcA; the rest make the reader
 * report other chips, so that they can be rejected. On iOS, Ndef matches every tag.
 */
export const TECHNOLOGIES = [NfcTech.NfcA, NfcTech.Ndef, NfcTech.NfcB, NfcTech.NfcF, NfcTech.NfcV];

/** Resolves to an empty string for a tag that has no UID or has already left the field. */
export async function getConnectedUid(): Promise<string> {
  const tag = await NfcManager.getTag({ readNdef: false });
  return tag?.id ?? '';
}

export function sendCommand(command: number[]): Promise<number[]> {
  return NfcManager.nfcAHandler.transceive(command);
}

export function toSessionError(cause: unknown): NfcSessionError {
  if (cause instanceof NfcSessionError) return cause;
  if (cause instanceof NfcError.UserCancel) return new NfcSessionError('cancelled', { cause });
  if (cause instanceof NfcError.Timeout || cause instanceof NfcError.Unexpected) {
    return new NfcSessionError('timeout', { cause });
  }
  return new NfcSessionError('failed', { cause });
}
