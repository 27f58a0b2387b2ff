import type { ServerEvent, ServerEventOfType } from '@tapsake/data/chat/events';
import type { Message, MessageDraft } from '@tapsake/data/chat/schemas';
import type { ErrorCode } from '@tapsake/data/errors';

import { type ConnectionStatus, createTransport, type SocketOptions } from './createTransport.ts';

export type SocketEvent = ServerEvent | { type: 'connection.changed'; status: ConnectionStatus };

/** The server did not store a message. `message` is written for the user. */
export class MessageRejectedError extends Error {
  readonly code: ErrorCode;

  constructor({ code, message }: ServerEventOfType<'error'>) {
    super(message);
    this.code = code;
  }
}

interface PendingMessage {
  draft: MessageDraft;
  resolve: (message: Message) => void;
  reject: (error: Error) => void;
}

/** The socket of one caller. It stays closed until `connect` is called. */
export function createSocketClient(options: SocketOptions) {
  const listeners = new Set<(event: SocketEvent) => void>();
  const pendingMessagesById = new Map<string, PendingMessage>();

  const transport = createTransport(options, {
    onEvent(event) {
      settlePendingMessage(event);
      emitEvent(event);
    },
    onStatusChange(status) {
      if (status === 'online') pendingMessagesById.forEach(({ draft }) => sendDraft(draft));
      emitEvent({ type: 'connection.changed', status });
    },
  });

  function emitEvent(event: SocketEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function sendDraft(draft: MessageDraft): void {
    transport.sendEvent({ type: 'message.send', ...draft });
  }

  function settlePendingMessage(event: ServerEvent): void {
    if (event.type === 'message.new') {
      pendingMessagesById.get(event.message.id)?.resolve(event.message);
      pendingMessagesById.delete(event.message.id);
    } else if (event.type === 'error' && event.messageId) {
      pendingMessagesById.get(event.messageId)?.reject(new MessageRejectedError(event));
      pendingMessagesById.delete(event.messageId);
    }
  }

  return {
    ...transport,

    /** Returns the unsubscribe function. */
    subscribe: (listener: (event: SocketEvent) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Resends `draft` after each reconnect until the server responds. It stores each id once. */
    sendMessage: (draft: MessageDraft) =>
      new Promise<Message>((resolve, reject) => {
        pendingMessagesById.set(draft.id, { draft, resolve, reject });
        sendDraft(draft);
      }),

    /** Like `disconnect`, and rejects the messages that would be resent after `connect`. */
    close: () => {
      transport.disconnect();
      pendingMessagesById.forEach(({ reject }, id) =>
        reject(new Error(`Socket closed before message ${id} was acknowledged`)),
      );
      pendingMessagesById.clear();
    },
  };
}

export type SocketClient = ReturnType<typeof createSocketClient>;
