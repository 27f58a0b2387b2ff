export type NfcAvailability = 'available' | 'disabled' | 'unsupported';

export interface NfcReader {
  getAvailability: () => Promise<NfcAvailability>;
}
