import type { KeyValueStorage } from '@app/services/KeyValueStorage';

import { APP_KEY_PREFIX } from '../../state/storageKeys.ts';

function readValue(key: string): string | null {
  return localStorage.getItem(APP_KEY_PREFIX + key);
}

export const browserStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(readValue(key)),
  setItem: (key, value) => browserStorage.setMany({ [key]: value }),
  removeItem: (key) => browserStorage.removeMany([key]),
  getAllKeys() {
    const appKeys = Object.keys(localStorage).filter((key) => key.startsWith(APP_KEY_PREFIX));
    return Promise.resolve(appKeys.map((key) => key.slice(APP_KEY_PREFIX.length)));
  },
  getMany: (keys) => Promise.resolve(Object.fromEntries(keys.map((key) => [key, readValue(key)]))),
  setMany(entries) {
    for (const [key, value] of Object.entries(entries)) {
      localStorage.setItem(APP_KEY_PREFIX + key, value);
    }
    return Promise.resolve();
  },
  removeMany(keys) {
    for (const key of keys) localStorage.removeItem(APP_KEY_PREFIX + key);
    return Promise.resolve();
  },
};
