import { useSyncExternalStore } from 'react';

function subscribeToStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** A `localStorage` entry as state. It follows the phone page's writes too. */
export function useStoredValue(key: string) {
  const value = useSyncExternalStore(subscribeToStorage, () => localStorage.getItem(key));

  function setValue(nextValue: string | null) {
    if (nextValue === null) localStorage.removeItem(key);
    else localStorage.setItem(key, nextValue);
    // The browser sends this event only to other pages.
    window.dispatchEvent(new StorageEvent('storage', { key }));
  }

  return [value, setValue] as const;
}
