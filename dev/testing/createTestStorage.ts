import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createTestDatabase, dropDatabase } from '../databases.ts';

/** Creates a database, empty or a clone of `templateName`, and an empty file directory. */
export async function createTestStorage(templateName?: string) {
  const databaseUrl = await createTestDatabase(templateName);
  const fileStorageDirectory = await mkdtemp(path.join(os.tmpdir(), 'tapsake-test-'));

  async function deleteStorage(): Promise<void> {
    await Promise.all([
      dropDatabase(databaseUrl),
      rm(fileStorageDirectory, { recursive: true, force: true }),
    ]);
  }

  return { databaseUrl, fileStorageDirectory, deleteStorage };
}
