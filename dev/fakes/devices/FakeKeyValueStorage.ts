import type { KeyValueStorage } from '@app/services/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  getItem = (key: string) => Promise.resolve(this.entries.get(key) ?? null);

  setItem = (key: string, value: string) => this.setMany({ [key]: value });

  removeItem = (key: string) => this.removeMany([key]);

  getAllKeys = () => Promise.resolve([...this.entries.keys()]);

  getMany = (keys: string[]) =>
    Promise.resolve(Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null])));

  setMany = (entries: Record<string, string>) => {
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
    return Promise.resolve();
  };

  removeMany = (keys: string[]) => {
    keys.forEach((key) => this.entries.delete(key));
    return Promise.resolve();
  };
}
