import type { FinderThreadAccess } from '@tapsake/data/finder/schemas';

import type { KeyValueStorage } from '@app/services/KeyValueStorage';

/** The key is not tied to an account, so the threads survive signing in and out. */
const FINDER_THREADS_STORAGE_KEY = 'finderThreads.v1';

export interface StoredFinderThread extends FinderThreadAccess {
  tagCode: string;
}

/** Returns the newest thread first. */
export async function readFinderThreads(storage: KeyValueStorage): Promise<StoredFinderThread[]> {
  const json = await storage.getItem(FINDER_THREADS_STORAGE_KEY);
  return json ? (JSON.parse(json) as StoredFinderThread[]) : [];
}

export async function saveFinderThread(
  storage: KeyValueStorage,
  thread: StoredFinderThread,
): Promise<void> {
  const storedThreads = await readFinderThreads(storage);
  const otherThreads = storedThreads.filter(({ threadId }) => threadId !== thread.threadId);
  await storage.setItem(FINDER_THREADS_STORAGE_KEY, JSON.stringify([thread, ...otherThreads]));
}
