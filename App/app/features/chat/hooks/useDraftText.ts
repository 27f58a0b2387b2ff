import { useEffect, useState } from 'react';

import { useServices } from '@app/services/ServicesContext';

import { useThreadStorageKey } from './useThreadStorageKey';

/** The composer's text, which is stored on the phone until it is sent. */
export function useDraftText(threadId: string) {
  const { storage } = useServices();
  const storageKey = useThreadStorageKey('messageDraft.v1', threadId);
  const [text, setText] = useState('');

  useEffect(() => {
    void storage.getItem(storageKey).then((storedText) => {
      if (storedText) setText((typedText) => typedText || storedText);
    });
  }, [storage, storageKey]);

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText) void storage.setItem(storageKey, nextText);
    else void storage.removeItem(storageKey);
  }

  return [text, changeText] as const;
}
