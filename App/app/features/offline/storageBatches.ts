import type { KeyValueStorage } from '@app/services/KeyValueStorage';

/**
 * AsyncStorage binds one SQLite variable for each key of a read, write or removal, and older
 * Android versions allow 999.
 */
const MAX_KEYS_PER_CALL = 500;

function splitIntoBatches<Element>(elements: Element[]): Element[][] {
  return Array.from({ length: Math.ceil(elements.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    elements.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

export async function listStorageKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The `[key, value]` of every key that starts with `prefix`. */
export async function readStorageEntries(storage: KeyValueStorage, prefix: string) {
  const entries: [string, string][] = [];
  for (const keys of splitIntoBatches(await listStorageKeys(storage, prefix))) {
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

/** Stores each value as JSON, under `prefix` followed by its id. */
export async function writeStoredValues(
  storage: KeyValueStorage,
  prefix: string,
  values: { id: string }[],
): Promise<void> {
  const entries = values.map((value) => [prefix + value.id, JSON.stringify(value)] as const);
  await Promise.all(
    splitIntoBatches(entries).map((batch) => storage.setMany(Object.fromEntries(batch))),
  );
}

export async function removeStorageKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  await Promise.all(splitIntoBatches(keys).map((batch) => storage.removeMany(batch)));
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  await removeStorageKeys(storage, await listStorageKeys(storage, prefix));
}
