import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';

import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import type { PoolClient } from 'pg';

import { MAX_IMAGE_BYTES, MAX_NAME_LENGTH } from '@tapsake/data/limits';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { encodeImage } from './encodeImage.ts';
import { writeFileContent } from './fileContent.ts';
import { insertFile, type StoredFile } from './queries.ts';
import { createFileSizeError, type Upload } from './receiveUpload.ts';
import { MAX_UPLOAD_AGE_MS } from './temporaryUploads.ts';

/** Some formats are decoded whole, which takes hundreds of megabytes at MAX_IMAGE_PIXELS. */
const limitConcurrentDecoding = pLimit(1);

const FILE_KINDS = {
  image: {
    description: 'a JPEG, PNG, WebP or GIF image',
    mimeTypes: ['image/jpeg', 'image/png', 'image/apng', 'image/webp', 'image/gif', 'image/avif'],
    writeContent: writeImage,
  },
  pdf: { description: 'a PDF', mimeTypes: ['application/pdf'], writeContent: writePdf },
};
type FileKind = keyof typeof FILE_KINDS;

/** The uploaded name, with the extension of the stored content. */
function buildFileName(upload: Upload, extension: string): string {
  const stem = path.parse(upload.name).name.slice(0, MAX_NAME_LENGTH).toWellFormed();
  return `${stem || 'File'}.${extension}`;
}

async function writeImage(context: ServerContext, id: string, upload: Upload): Promise<StoredFile> {
  if (upload.byteCount > MAX_IMAGE_BYTES) throw createFileSizeError(MAX_IMAGE_BYTES);
  const { original, thumbnail, width, height } = await limitConcurrentDecoding(() =>
    encodeImage(upload.path),
  );
  await writeFileContent(context, id, 'original', original);
  await writeFileContent(context, id, 'thumbnail', thumbnail);
  const name = buildFileName(upload, 'jpg');
  return { id, name, mimeType: 'image/jpeg', byteCount: original.length, width, height };
}

async function writePdf(context: ServerContext, id: string, upload: Upload): Promise<StoredFile> {
  await using content = createReadStream(upload.path);
  await writeFileContent(context, id, 'original', content);
  const name = buildFileName(upload, 'pdf');
  return {
    id,
    name,
    mimeType: 'application/pdf',
    byteCount: upload.byteCount,
    width: null,
    height: null,
  };
}

/**
 * Stores `upload` if its content is of an accepted kind, then runs `referenceFile` in the
 * transaction that inserts the file's row. On failure, neither the row nor the content remains.
 */
export async function storeUpload<Result>(
  context: ServerContext,
  upload: Upload,
  acceptedKinds: FileKind[],
  referenceFile: (transaction: PoolClient, file: StoredFile) => Promise<Result>,
): Promise<Result> {
  const fileType = await fileTypeFromFile(upload.path);
  const candidates = acceptedKinds.map((kindName) => FILE_KINDS[kindName]);
  const kind = candidates.find(({ mimeTypes }) => fileType && mimeTypes.includes(fileType.mime));
  if (!kind) {
    const expectedKinds = candidates.map(({ description }) => description).join(', or ');
    throw new RequestError(
      'UNSUPPORTED_FILE',
      `This kind of file isn’t supported. Choose ${expectedKinds}.`,
    );
  }

  const fileId = randomUUID();
  // A killed process never reaches the catch block. The job keeps content that has a row.
  const runAt = new Date(Date.now() + MAX_UPLOAD_AGE_MS);
  await enqueueJob(context.pool, 'deleteFileContent', { fileId }, { runAt });
  try {
    const file = await kind.writeContent(context, fileId, upload);
    return await runTransaction(context.pool, async (transaction) => {
      await insertFile(transaction, file);
      return referenceFile(transaction, file);
    });
  } catch (error) {
    await enqueueJob(context.pool, 'deleteFileContent', { fileId });
    throw error;
  }
}
