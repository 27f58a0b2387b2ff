import { addMessages, getOlderMessagesCursor, type ThreadState } from '@tapsake/chat-client';
import type { MessagePage } from '@tapsake/data/chat/schemas';

import { setFormError } from './dom.ts';

/** Loads the previous page when "Earlier messages" scrolls into view or is pressed. */
export function setUpEarlierMessages(
  getState: () => ThreadState,
  setState: (state: ThreadState) => void,
): void {
  const link = document.getElementById('earlier');
  if (!link) return;

  const loadPreviousPage = async () => {
    const cursor = String(getOlderMessagesCursor(getState()));
    try {
      const response = await fetch(
        `/api/threads/${getState().thread.id}/messages?cursor=${cursor}`,
      );
      if (!response.ok) throw new Error(`Unexpected status ${response.status}`);
      const { messages, nextCursor } = (await response.json()) as MessagePage;
      setState(addMessages(getState(), messages));
      setFormError(null);
      if (nextCursor === null) link.remove();
    } catch {
      setFormError('Couldn’t load earlier messages.');
    }
  };

  link.addEventListener('click', (event) => {
    event.preventDefault();
    void loadPreviousPage();
  });
  new IntersectionObserver(([entry]) => {
    if (entry?.isIntersecting) void loadPreviousPage();
  }).observe(link);
}
