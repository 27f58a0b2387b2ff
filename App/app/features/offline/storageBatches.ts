import type { KeyValueStorage } from '@app/services/KeyValueStorage';

/** AsyncStorage binds one SQLite variable for each key, and older Android versions allow 999. */
const MAX_KEYS_PER_CALL = 500;

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

export async function listStorageKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The `[key, value]` of every key that starts with `prefix`. */
export async function readStorageEntries(storage: KeyValueStorage, prefix: string) {
  const entries: [string, string][] = [];
  for (const keys of splitKeys(await listStorageKeys(storage, prefix))) {
    for (const [key, value] of Object.entries(await storage.getMany(keys))) {
      if (value !== null) entries.push([key, value]);
    }
  }
  return entries;
}

/** Parses the JSON value of every key that starts with `prefix`. */
export async function readStoredValues<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Value[]> {
  return (await readStorageEntries(storage, prefix)).map(([, json]) => JSON.parse(json) as Value);
}

export async function removeStorageKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  await Promise.all(splitKeys(keys).map((batch) => storage.removeMany(batch)));
}
