import { ApiError, hasErrorCode } from '../../api/ApiError';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether the API itself rejected a request, so that repeating it cannot help. */
export function isPermanentError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  // A proxy's error page has the code INTERNAL_ERROR, whatever its status.
  if (hasErrorCode(error, 'INTERNAL_ERROR')) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
