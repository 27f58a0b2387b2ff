import { promisify } from 'node:util';

import type { Request, RequestHandler, Response } from 'express';

import { MAX_JSON_BODY_BYTES } from '@tapsake/data/limits';

export class BodySizeError extends Error {
  readonly status = 413;

  constructor(maxByteCount: number) {
    super(`Request body exceeds maxByteCount ${maxByteCount}`);
  }
}

export interface BodyOptions {
  request: Request;
  response: Response;
  maxByteCount: number;
}

function rejectPastByteCount({ request, maxByteCount }: BodyOptions): Promise<never> {
  return new Promise((_resolve, reject) => {
    let byteCount = 0;
    request.on('data', function countBytes(chunk: Buffer) {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) return;
      request.off('data', countBytes);
      // After a response, Node no longer reports a disconnection to the parser, which must clean up.
      request.socket.once('close', () => request.destroy());
      reject(new BodySizeError(maxByteCount));
    });
  });
}

/**
 * Runs `parser`, and throws BodySizeError as soon as the body is known to exceed `maxByteCount`.
 * The parsers stop storing at their own limits, but report that only when the whole body has arrived.
 */
export async function parseBody(parser: RequestHandler, options: BodyOptions): Promise<void> {
  const { request, response, maxByteCount } = options;
  if (Number(request.headers['content-length']) > maxByteCount) {
    throw new BodySizeError(maxByteCount);
  }
  await Promise.race([promisify(parser)(request, response), rejectPastByteCount(options)]);
}

/** Middleware that parses bodies of the media `type` with one of Express's parsers, such as `express.json`. */
export function createBodyParser(
  type: string,
  createParser: (options: { type: string; limit: number }) => RequestHandler,
): RequestHandler {
  const parser = createParser({ type, limit: MAX_JSON_BODY_BYTES });
  return async (request, response, next) => {
    if (request.is(type)) {
      await parseBody(parser, { request, response, maxByteCount: MAX_JSON_BODY_BYTES });
    }
    next();
  };
}
