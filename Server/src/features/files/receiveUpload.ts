import { rm } from 'node:fs/promises';

import multer from 'multer';

import { removeUnstorableCharacters } from '@tapsake/data/fields';
import { formatByteCount, MAX_JSON_BODY_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../../context.ts';
import { type BodyOptions, BodySizeError, parseBody } from '../../http/parseBody.ts';
import { consumeRateLimit, getClientAddress, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { ensureUploadDirectory } from './temporaryUploads.ts';

const MAX_FIELD_COUNT = 10;
const MAX_TOTAL_FIELD_BYTES = MAX_JSON_BODY_BYTES;
const UPLOAD_RATE_LIMIT: RateLimit = { name: 'upload', maxCount: 120, windowSeconds: 600 };

export interface Upload {
  /** A temporary file, deleted when the handler of `receiveUpload` settles. */
  path: string;
  name: string;
  byteCount: number;
}

export function createFileSizeError(maxByteCount: number): RequestError {
  return new RequestError(
    'PAYLOAD_TOO_LARGE',
    `This file is over the ${formatByteCount(maxByteCount)} limit.`,
  );
}

function convertParserError(cause: unknown, maxByteCount: number): RequestError {
  const isFileTooLarge = cause instanceof multer.MulterError && cause.code === 'LIMIT_FILE_SIZE';
  if (isFileTooLarge || cause instanceof BodySizeError) return createFileSizeError(maxByteCount);

  const isFileSystemError = cause instanceof Error && 'syscall' in cause;
  const code = isFileSystemError ? 'STORAGE_UNAVAILABLE' : 'INVALID_REQUEST';
  return new RequestError(code, undefined, { cause });
}

async function parseMultipartBody(
  context: ServerContext,
  { request, response, maxByteCount }: BodyOptions,
): Promise<void> {
  try {
    const parser = multer({
      dest: await ensureUploadDirectory(context),
      defParamCharset: 'utf8',
      limits: {
        fileSize: maxByteCount,
        files: 1,
        fields: MAX_FIELD_COUNT,
        fieldSize: MAX_TOTAL_FIELD_BYTES / MAX_FIELD_COUNT,
      },
    }).single('file');
    await parseBody(parser, {
      request,
      response,
      maxByteCount: maxByteCount + MAX_TOTAL_FIELD_BYTES,
    });
  } catch (cause) {
    throw convertParserError(cause, maxByteCount);
  }
}

/**
 * Reads the multipart field `file` and passes it to `handleUpload`; the other fields are then in
 * `request.body`. Authorize the caller first, so that a rejected upload is never read.
 */
export async function receiveUpload<Result>(
  context: ServerContext,
  options: BodyOptions,
  handleUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const { request } = options;
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, getClientAddress(request));
  await parseMultipartBody(context, options);

  const { file } = request;
  if (!file) throw new RequestError('INVALID_REQUEST', 'Choose a file to send.');
  try {
    return await handleUpload({
      path: file.path,
      name: removeUnstorableCharacters(file.originalname),
      byteCount: file.size,
    });
  } finally {
    await rm(file.path, { force: true });
  }
}
