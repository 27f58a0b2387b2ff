import { createContext, type ReactNode, useEffect } from 'react';

import type { SocketClient } from '@tapsake/chat-client';

import { useSession } from './useSession';
import { useSocketClient } from './useSocketClient';

/** The socket of the session, and null while signed out. */
export const SocketContext = createContext<SocketClient | null>(null);

export function SocketProvider({ children }: { children: ReactNode }) {
  const { session, api } = useSession();
  const client = useSocketClient(session?.token);

  useEffect(
    () =>
      client?.subscribe((event) => {
        if (event.type !== 'connection.changed' || event.status !== 'unauthorized') return;
        // The API client ends the session when this request returns 401.
        api.get('/api/account').catch(() => undefined);
      }),
    [client, api],
  );

  return <SocketContext value={client}>{children}</SocketContext>;
}
