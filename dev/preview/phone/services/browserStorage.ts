import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { CACHE_KEY_PREFIX } from '@app/features/offline/cache/cacheKeys';
import type { KeyValueStorage } from '@app/services/KeyValueStorage';

import { APP_KEY_PREFIX } from '../../state/storageKeys.ts';

// The offline cache outgrows the 5 MB of `localStorage`, so its keys are in IndexedDB. The others
// are in `localStorage`, where the panel and browser tests set the session.
const cacheStorage = createAsyncStorage('tapsake-cache');

const isCacheKey = (key: string) => key.startsWith(CACHE_KEY_PREFIX);

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await browserStorage.getMany([key]))[key] ?? null,
  setItem: (key, value) => browserStorage.setMany({ [key]: value }),
  removeItem: (key) => browserStorage.removeMany([key]),
  async getAllKeys() {
    const localKeys = Object.keys(localStorage)
      .filter((key) => key.startsWith(APP_KEY_PREFIX))
      .map((key) => key.slice(APP_KEY_PREFIX.length));
    return [...localKeys, ...(await cacheStorage.getAllKeys())];
  },
  async getMany(keys) {
    const cacheValues = keys.some(isCacheKey) ? await cacheStorage.getMany(keys) : {};
    return Object.fromEntries(
      keys.map((key) => [key, cacheValues[key] ?? localStorage.getItem(APP_KEY_PREFIX + key)]),
    );
  },
  async setMany(entries) {
    const cacheEntries = Object.entries(entries).filter(([key]) => isCacheKey(key));
    for (const [key, value] of Object.entries(entries)) {
      if (!isCacheKey(key)) localStorage.setItem(APP_KEY_PREFIX + key, value);
    }
    if (cacheEntries.length > 0) await cacheStorage.setMany(Object.fromEntries(cacheEntries));
  },
  removeMany(keys) {
    for (const key of keys) localStorage.removeItem(APP_KEY_PREFIX + key);
    return cacheStorage.removeMany(keys);
  },
};
