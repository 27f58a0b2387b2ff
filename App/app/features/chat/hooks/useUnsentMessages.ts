import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Pin } from '@tapsake/data/scans/pin';

import { useSession } from '@app/api/useSession';
import type { LocalFile } from '@app/services/FileService';
import { useServices } from '@app/services/ServicesContext';

export type MessageContent = { body: string; pin?: Pin } | { file: LocalFile };

export interface UnsentMessage {
  id: string;
  content: MessageContent;
  /** Why the last attempt failed. */
  errorMessage?: string;
}

/** The messages that the server has not acknowledged. They are stored, so they survive a restart. */
export function useUnsentMessages(threadId: string) {
  const { storage } = useServices();
  const { session } = useSession();
  const queryClient = useQueryClient();
  const storageKey = `unsentMessages.v1.${session?.user.id ?? 'anonymous'}.${threadId}`;

  // The query cache shares the list with an upload that outlives its screen.
  const { data: messages = [] } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => JSON.parse((await storage.getItem(storageKey)) ?? '[]') as UnsentMessage[],
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });

  function replaceMessage(messageId: string, replacements: UnsentMessage[]): void {
    const currentMessages = queryClient.getQueryData<UnsentMessage[]>([storageKey]);
    // Sign-out clears the cache, and the stored list then stays as it is.
    if (!currentMessages) return;

    const nextMessages = [...currentMessages.filter(({ id }) => id !== messageId), ...replacements];
    queryClient.setQueryData([storageKey], nextMessages);
    void (nextMessages.length > 0
      ? storage.setItem(storageKey, JSON.stringify(nextMessages))
      : storage.removeItem(storageKey));
  }

  return {
    messages,
    saveMessage: (message: UnsentMessage) => replaceMessage(message.id, [message]),
    removeMessage: (messageId: string) => replaceMessage(messageId, []),
  };
}
