import { ERROR_DEFINITIONS, type ErrorCode } from '@tapsake/data/errors';

/** Rejects a request. `message` is shown to the user; `cause` is only logged. */
export class RequestError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message?: string, options?: ErrorOptions) {
    super(message ?? ERROR_DEFINITIONS[code].message, options);
    this.code = code;
    this.status = ERROR_DEFINITIONS[code].status;
  }
}
