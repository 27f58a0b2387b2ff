import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import { formatByteCount, MAX_JSON_BODY_BYTES } from '@tapsake/data/limits';

import { RequestError } from './RequestError.ts';

function describeValidationError({ issues: [issue] }: ZodError): string | undefined {
  return issue?.path.length ? `${issue.path.join('.')}: ${issue.message}` : issue?.message;
}

/** Maps any thrown value to the error that the client receives, and logs server faults. */
export function convertToRequestError(error: unknown, logger: Logger): RequestError {
  if (error instanceof ZodError) {
    return new RequestError('INVALID_REQUEST', describeValidationError(error));
  }

  // Express and its body parsers also give their errors a `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  const isClientError = status >= 400 && status < 500;
  if (!isClientError) logger.error({ err: error }, 'Request failed');

  if (error instanceof RequestError) return error;
  if (status === 404) return new RequestError('NOT_FOUND');
  if (status === 413) {
    return new RequestError(
      'PAYLOAD_TOO_LARGE',
      `A request can be at most ${formatByteCount(MAX_JSON_BODY_BYTES)}.`,
    );
  }
  return new RequestError(isClientError ? 'INVALID_REQUEST' : 'INTERNAL_ERROR');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const requestError = convertToRequestError(error, logger);
    if (response.headersSent) {
      // Express closes the connection, so that the client cannot mistake the body as complete.
      next(requestError);
      return;
    }
    const { status, code, message } = requestError;
    // A failed download has already set the type and the cache lifetime of its file.
    response.type('json').set('Cache-Control', 'no-store');
    response.status(status).json({ error: { code, message } });
  };
}
