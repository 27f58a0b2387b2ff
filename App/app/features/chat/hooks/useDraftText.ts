import { useEffect, useState } from 'react';

import { useSession } from '@app/api/useSession';
import { useServices } from '@app/services/ServicesContext';

/** The composer's text, which is stored on the phone until it is sent. */
export function useDraftText(threadId: string) {
  const { storage } = useServices();
  const { session } = useSession();
  const storageKey = `messageDraft.v1.${session?.user.id ?? 'anonymous'}.${threadId}`;
  const [text, setText] = useState('');

  useEffect(() => {
    void storage.getItem(storageKey).then((storedText) => {
      if (storedText) setText((typedText) => typedText || storedText);
    });
  }, [storage, storageKey]);

  function changeText(nextText: string): void {
    setText(nextText);
    void (nextText ? storage.setItem(storageKey, nextText) : storage.removeItem(storageKey));
  }

  return [text, changeText] as const;
}
