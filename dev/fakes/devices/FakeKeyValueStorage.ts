import type { KeyValueStorage } from '@app/services/KeyValueStorage';

/** The limit on bound variables of the SQLite in Android 11 and earlier. */
const MAX_KEY_COUNT = 999;

function checkKeyCount({ length }: string[]): void {
  if (length > MAX_KEY_COUNT)
    throw new Error(`${length} keys exceed MAX_KEY_COUNT ${MAX_KEY_COUNT}`);
}

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  getItem = (key: string) => Promise.resolve(this.entries.get(key) ?? null);

  setItem = (key: string, value: string) => this.setMany({ [key]: value });

  removeItem = (key: string) => this.removeMany([key]);

  getAllKeys = () => Promise.resolve([...this.entries.keys()]);

  getMany = (keys: string[]) => {
    checkKeyCount(keys);
    return Promise.resolve(
      Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null])),
    );
  };

  setMany = (entries: Record<string, string>) => {
    checkKeyCount(Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
    return Promise.resolve();
  };

  removeMany = (keys: string[]) => {
    checkKeyCount(keys);
    keys.forEach((key) => this.entries.delete(key));
    return Promise.resolve();
  };
}
