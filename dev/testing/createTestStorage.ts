import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { buildDatabaseUrl, createDatabaseIfAbsent, dropDatabase } from '../databases.ts';

/** Creates an empty database and an empty file directory. */
export async function createTestStorage() {
  const databaseUrl = buildDatabaseUrl(`tapsake_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfAbsent(databaseUrl);
  const fileStorageDirectory = await mkdtemp(path.join(os.tmpdir(), 'tapsake-test-'));

  async function deleteStorage(): Promise<void> {
    await Promise.all([
      dropDatabase(databaseUrl),
      rm(fileStorageDirectory, { recursive: true, force: true }),
    ]);
  }

  return { databaseUrl, fileStorageDirectory, deleteStorage };
}
