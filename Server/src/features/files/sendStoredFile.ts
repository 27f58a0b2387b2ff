import type { Response } from 'express';

import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import { type FileVariant, getRelativeFilePath } from './filePaths.ts';
import { findFile } from './queries.ts';

/** Sends a file that the route has already authorized. A file's content never changes. */
export async function sendStoredFile(
  { config, pool }: ServerContext,
  response: Response,
  fileId: string,
  variant: FileVariant = 'original',
): Promise<void> {
  const file = await findFile(pool, fileId);
  if (!file) throw new RequestError('NOT_FOUND');
  response.download(getRelativeFilePath(fileId, variant), file.name, {
    root: config.fileStorageDirectory,
    headers: {
      'Content-Type': file.mimeType,
      'Cache-Control': 'private, max-age=604800, immutable',
    },
  });
}
