import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import { type FileVariant, getRelativeFilePath } from './filePaths.ts';

function getFilePath({ config }: ServerContext, fileId: string, variant: FileVariant): string {
  return path.join(config.fileStorageDirectory, getRelativeFilePath(fileId, variant));
}

export async function writeFileContent(
  context: ServerContext,
  fileId: string,
  variant: FileVariant,
  content: Buffer | Readable,
): Promise<void> {
  const filePath = getFilePath(context, fileId, variant);
  try {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content, { flush: true });
  } catch (cause) {
    throw new RequestError('STORAGE_UNAVAILABLE', undefined, { cause });
  }
}

export async function deleteFileContent(context: ServerContext, fileId: string): Promise<void> {
  await rm(getFilePath(context, fileId, 'original'), { force: true });
  await rm(getFilePath(context, fileId, 'thumbnail'), { force: true });
}
