import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { removeUnstorableCharacters } from '@tapsake/data/fields';
import { formatByteCount, MAX_JSON_BODY_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../../context.ts';
import { consumeRateLimit, getClientAddress, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { ensureUploadDirectory } from './temporaryUploads.ts';

const MAX_FIELD_COUNT = 10;
const UPLOAD_RATE_LIMIT: RateLimit = { name: 'upload', maxCount: 120, windowSeconds: 600 };

export interface Upload {
  /** A temporary file, deleted when the handler of `receiveUpload` settles. */
  path: string;
  name: string;
  byteCount: number;
}

interface UploadOptions {
  request: Request;
  response: Response;
  maxByteCount: number;
}

export function createFileSizeError(maxByteCount: number): RequestError {
  return new RequestError(
    'PAYLOAD_TOO_LARGE',
    `This file is over the ${formatByteCount(maxByteCount)} limit.`,
  );
}

async function parseMultipartBody(
  context: ServerContext,
  { request, response, maxByteCount }: UploadOptions,
): Promise<void> {
  try {
    const middleware = multer({
      dest: await ensureUploadDirectory(context),
      defParamCharset: 'utf8',
      limits: {
        fileSize: maxByteCount,
        files: 1,
        fields: MAX_FIELD_COUNT,
        fieldSize: MAX_JSON_BODY_BYTES / MAX_FIELD_COUNT,
      },
    }).single('file');
    await promisify(middleware)(request, response);
  } catch (cause) {
    if (cause instanceof multer.MulterError && cause.code === 'LIMIT_FILE_SIZE') {
      throw createFileSizeError(maxByteCount);
    }
    const isFileSystemError = cause instanceof Error && 'syscall' in cause;
    throw new RequestError(
      isFileSystemError ? 'STORAGE_UNAVAILABLE' : 'INVALID_REQUEST',
      undefined,
      { cause },
    );
  }
}

/**
 * Reads the multipart field `file` and passes it to `handleUpload`; the other fields are then in
 * `request.body`. Authorize the caller first, so that a rejected upload is never read.
 */
export async function receiveUpload<Result>(
  context: ServerContext,
  options: UploadOptions,
  handleUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const { request, maxByteCount } = options;
  if (Number(request.headers['content-length']) > maxByteCount + MAX_JSON_BODY_BYTES) {
    throw createFileSizeError(maxByteCount);
  }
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
