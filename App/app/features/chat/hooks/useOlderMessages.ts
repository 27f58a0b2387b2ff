import { useMutation } from '@tanstack/react-query';

import { getOlderMessagesCursor, type ThreadState } from '@tapsake/chat-client';
import type { Message, MessagePage } from '@tapsake/data/chat/schemas';

import { useApi } from '@app/api/useApi';

export function useOlderMessages(state: ThreadState, storeMessages: (messages: Message[]) => void) {
  const api = useApi();
  const cursor = getOlderMessagesCursor(state);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => api.get<MessagePage>(`/api/threads/${state.thread.id}/messages`, { cursor }),
    onSuccess: (page) => storeMessages(page.messages),
  });

  function fetchPage(): void {
    if (cursor !== null && !isPending) mutate();
  }

  return { hasPage: cursor !== null, isError, fetchPage };
}

export type OlderMessages = ReturnType<typeof useOlderMessages>;
