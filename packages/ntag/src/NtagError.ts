/**
 * - `unsupported`: the chip is not an NTAG213, NTAG215 or NTAG216.
 * - `locked`: lock bits or a password prevent the operation.
 * - `interrupted`: the tag left the field, or its memory differs from what was written.
 */
export type NtagErrorCode = 'unsupported' | 'locked' | 'interrupted';

export class NtagError extends Error {
  readonly code: NtagErrorCode;

  constructor(code: NtagErrorCode, message: string) {
    super(message);
    this.name = 'NtagError';
    this.code = code;
  }
}
