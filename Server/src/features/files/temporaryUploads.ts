import { statSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { ServerContext } from '../../context.ts';

/** No upload request lasts this long: Node ends one whose body takes more than 5 minutes. */
export const MAX_UPLOAD_AGE_MS = 60 * 60 * 1_000;

/** Returns the directory of uploads in progress. It is shared, so any instance can clean it. */
export async function ensureUploadDirectory({ config }: ServerContext): Promise<string> {
  const directory = path.join(config.fileStorageDirectory, 'uploads');
  await mkdir(directory, { recursive: true });
  return directory;
}

/** Deletes the uploads that a killed instance was receiving. */
export async function deleteAbandonedUploads(context: ServerContext): Promise<void> {
  const directory = await ensureUploadDirectory(context);
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    // A request may have deleted its upload since the directory was read.
    const stats = statSync(filePath, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > MAX_UPLOAD_AGE_MS) {
      await rm(filePath, { force: true });
    }
  }
}
