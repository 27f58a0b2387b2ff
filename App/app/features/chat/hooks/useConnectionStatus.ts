import { useSyncExternalStore } from 'react';

import type { ConnectionStatus, SocketClient } from '@tapsake/chat-client';

import { useIsOnline } from '@app/hooks/useIsOnline';

export function useConnectionStatus(client: SocketClient): ConnectionStatus {
  const status = useSyncExternalStore(client.subscribe, client.getStatus);
  return useIsOnline() ? status : 'offline';
}
