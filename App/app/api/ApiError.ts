import { ERROR_DEFINITIONS, type ErrorCode, errorResponseSchema } from '@tapsake/data/errors';

/** A failed request. `message` is written for the user; `status` is null without a response. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;

  constructor(code: string, status: number | null, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.status = status;
  }
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError(
    'NETWORK_ERROR',
    null,
    'This needs a connection. Check your Wi-Fi or mobile data.',
    { cause },
  );
}

/** A body that is not the API's, such as a proxy's error page, becomes INTERNAL_ERROR. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { code, message } = errorResponseSchema.safeParse(body).data?.error ?? {
    code: 'INTERNAL_ERROR',
    message: ERROR_DEFINITIONS.INTERNAL_ERROR.message,
  };
  return new ApiError(code, status, message);
}

export function hasErrorCode(error: unknown, ...codes: (ErrorCode | 'NETWORK_ERROR')[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
