import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Pin } from '@tapsake/data/scans/pin';

import type { LocalFile } from '@app/services/FileService';
import { useServices } from '@app/services/ServicesContext';

import { useThreadStorageKey } from './useThreadStorageKey';

export type MessageContent = { body: string; pin?: Pin } | { file: LocalFile };

export interface UnsentMessage {
  id: string;
  content: MessageContent;
  /** Why the last attempt failed. */
  errorMessage?: string;
  /** The file's size or type is not accepted, so a retry would fail too. */
  isFileRejected?: boolean;
}

/** The messages that the server has not acknowledged. They are stored, so they survive a restart. */
export function useUnsentMessages(threadId: string) {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const storageKey = useThreadStorageKey('unsentMessages.v1', threadId);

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
    if (nextMessages.length > 0) void storage.setItem(storageKey, JSON.stringify(nextMessages));
    else void storage.removeItem(storageKey);
  }

  return {
    messages,
    saveMessage: (message: UnsentMessage) => replaceMessage(message.id, [message]),
    removeMessage: (messageId: string) => replaceMessage(messageId, []),
  };
}
