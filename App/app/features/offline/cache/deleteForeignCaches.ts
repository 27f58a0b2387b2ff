import type { AppServices } from '@app/services/AppServices';

import { listStorageKeys, removeStorageKeys } from '../storageBatches';
import { CACHE_KEY_PREFIX, getUserCachePrefix } from './cacheKeys';

/**
 * Deletes the cached data and files of everyone but `userId`, who is undefined while signed out.
 * Queues stay. It runs at each launch too, which completes an interrupted sign-out.
 */
export async function deleteForeignCaches(
  { storage, files }: AppServices,
  userId: string | undefined,
): Promise<void> {
  const cacheKeys = await listStorageKeys(storage, CACHE_KEY_PREFIX);
  const foreignKeys = cacheKeys.filter(
    (key) => !userId || !key.startsWith(getUserCachePrefix(userId)),
  );
  await removeStorageKeys(storage, foreignKeys);
  if (!userId || foreignKeys.length > 0) await files.deleteCachedFiles();
}
