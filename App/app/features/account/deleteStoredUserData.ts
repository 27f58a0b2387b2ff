import { removeStorageKeys } from '@app/features/offline/storageBatches';
import type { KeyValueStorage } from '@app/services/KeyValueStorage';

/** Deletes what a sign-out keeps for the next sign-in: drafts, unsent messages and the queue. */
export async function deleteStoredUserData(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const userKeys = (await storage.getAllKeys()).filter((key) => key.includes(userId));
  await removeStorageKeys(storage, userKeys);
}
