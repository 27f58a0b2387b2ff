import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { MessageRejectedError, type SocketClient, type ThreadState } from '@tapsake/chat-client';
import type { Message } from '@tapsake/data/chat/schemas';

import { getErrorMessage, hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';

import { type MessageContent, type UnsentMessage, useUnsentMessages } from './useUnsentMessages';

export interface OutboxEntry extends UnsentMessage {
  isSending: boolean;
  uploadedFraction: number;
}

function describeSendError(error: Error): string {
  if (error instanceof MessageRejectedError) return error.message;
  if (hasErrorCode(error, 'NETWORK_ERROR')) return 'Not sent. Check your connection.';
  return getErrorMessage(error);
}

/** Sends messages and attachments, and keeps each one until the server has stored it. */
export function useOutbox(
  client: SocketClient,
  state: ThreadState,
  storeMessages: (messages: Message[]) => void,
) {
  const threadId = state.thread.id;
  const api = useApi();
  const { messages: unsentMessages, saveMessage, removeMessage } = useUnsentMessages(threadId);
  const [uploadedFractions, setUploadedFractions] = useState<Record<string, number>>({});

  function transmitMessage({ id, content }: UnsentMessage): Promise<Message> {
    if ('body' in content) return client.sendMessage({ id, threadId, ...content });
    return api.uploadFile(`/api/threads/${threadId}/attachments`, {
      method: 'POST',
      file: content.file,
      fields: { id },
      onProgress: (fraction) => setUploadedFractions((current) => ({ ...current, [id]: fraction })),
    });
  }

  const mutationKey = ['sendMessage', threadId];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: transmitMessage,
    onMutate: saveMessage,
    onSuccess(message) {
      storeMessages([message]);
      removeMessage(message.id);
    },
    onError: (error, message) =>
      saveMessage({
        ...message,
        errorMessage: describeSendError(error),
        isFileRejected: hasErrorCode(error, 'PAYLOAD_TOO_LARGE', 'UNSUPPORTED_FILE'),
      }),
  });
  const sendingIds = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => (mutation.state.variables as UnsentMessage).id,
  });

  // The server may have stored a message whose acknowledgement never arrived.
  const isDelivered = ({ id }: UnsentMessage) =>
    state.messages.some((message) => message.id === id);
  useEffect(() => unsentMessages.filter(isDelivered).forEach(({ id }) => removeMessage(id)));

  const entries: OutboxEntry[] = unsentMessages
    .filter((message) => !isDelivered(message))
    .map((message) => ({
      ...message,
      isSending: sendingIds.includes(message.id),
      uploadedFraction: uploadedFractions[message.id] ?? 0,
    }));

  return {
    entries,
    sendContent: (content: MessageContent) => mutate({ id: generateUuid(), content }),
    retryEntry: ({ id, content }: OutboxEntry) => mutate({ id, content }),
    deleteEntry: ({ id }: OutboxEntry) => removeMessage(id),
  };
}

export type Outbox = ReturnType<typeof useOutbox>;
