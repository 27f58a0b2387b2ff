import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { createSocketClient, type SocketClient } from '@tapsake/chat-client';

import { useIsOnline } from '@app/hooks/useIsOnline';
import { useServices } from '@app/services/ServicesContext';

/** A socket for a session token or a finder token, connected while the phone is online. */
export function useSocketClient(token: string | undefined): SocketClient | null {
  const { serverUrl } = useServices();
  const isOnline = useIsOnline();
  const client = useMemo(
    () => (token ? createSocketClient({ serverUrl, token }) : null),
    [serverUrl, token],
  );

  useEffect(() => {
    if (!client || !isOnline) return;
    client.connect();
    // The system can drop the socket of a suspended app without a close event.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') client.connect();
    });
    return () => {
      subscription.remove();
      client.disconnect();
    };
  }, [client, isOnline]);

  useEffect(() => () => client?.close(), [client]);

  return client;
}
