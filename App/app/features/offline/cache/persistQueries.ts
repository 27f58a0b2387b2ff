import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { Query, QueryClient } from '@tanstack/react-query';

import { QUERY_RETENTION_MS } from '@app/api/QueryProvider';
import type { KeyValueStorage } from '@app/services/KeyValueStorage';

import { readStorageEntries, removeKeysWithPrefix } from '../storageBatches';
import { getUserCachePrefix } from './cacheKeys';

/** A query whose key starts with one of these paths is readable after a start without a network. */
const PERSISTED_PATH_PATTERNS = [
  /^\/api\/orgs$/,
  /^\/api\/orgs\/[^/]+\/(audits|members|sites|summary)$/,
  /^\/api\/items\/[^/]+\/service-entries$/,
  /^\/api\/threads/,
];

/** A character takes at most three bytes of UTF-8, which keeps a value under 500 kB. */
const MAX_VALUE_LENGTH = 165_000;

function isPersistedQuery({ queryKey: [path] }: Pick<Query, 'queryKey'>): boolean {
  return typeof path === 'string' && PERSISTED_PATH_PATTERNS.some((pattern) => pattern.test(path));
}

function getQueryPrefix(userId: string): string {
  return `${getUserCachePrefix(userId)}query`;
}

function createPersister(storage: KeyValueStorage, prefix: string, stopSignal: AbortSignal) {
  // A read that ends after sign-out must not restore this user's queries for the next user. The
  // removal of an expired query is not awaited, so that no sign-out can follow this check.
  async function readEntries() {
    const entries = await readStorageEntries(storage, prefix);
    return stopSignal.aborted ? [] : entries;
  }

  return experimental_createQueryPersister({
    prefix,
    maxAge: QUERY_RETENTION_MS,
    storage: {
      getItem: (key) => storage.getItem(key),
      setItem: (key, value) => value.length <= MAX_VALUE_LENGTH && storage.setItem(key, value),
      removeItem: (key) => void storage.removeItem(key),
      entries: readEntries,
    },
  });
}

/** Restores the user's stored queries and stores each change. Returns the function that stops it. */
export function persistQueries(queryClient: QueryClient, storage: KeyValueStorage, userId: string) {
  const stopController = new AbortController();
  const persister = createPersister(storage, getQueryPrefix(userId), stopController.signal);
  const storedDataByQuery = new WeakMap<Query, unknown>();
  const startTime = Date.now();
  const isRestored = ({ state }: Query) => state.dataUpdatedAt < startTime;

  void persister
    .restoreQueries(queryClient)
    .then(() => queryClient.invalidateQueries({ predicate: isRestored, refetchType: 'none' }));

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const query = event.query as Query;
    const isStored = isRestored(query) || storedDataByQuery.get(query) === query.state.data;
    if (isStored || !isPersistedQuery(query)) return;
    storedDataByQuery.set(query, query.state.data);
    void persister.persistQuery(query);
  });

  return () => {
    stopController.abort();
    unsubscribe();
  };
}

/** Deletes the stored queries and the unused ones in memory. Those in use are fetched again. */
export async function resetPersistedQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  await removeKeysWithPrefix(storage, getQueryPrefix(userId));
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries({ predicate: isPersistedQuery });
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
}
