import { useContext, useEffect, useEffectEvent } from 'react';

import type { SocketEvent } from '@tapsake/chat-client';

import { SocketContext } from './SocketProvider';

/** Calls `listener` for each event of `type` on the session's socket. */
export function useSocketEvent<Type extends SocketEvent['type']>(
  type: Type,
  listener: (event: Extract<SocketEvent, { type: Type }>) => void,
): void {
  const client = useContext(SocketContext);
  const handleEvent = useEffectEvent((event: SocketEvent) => {
    if (event.type === type) listener(event as Extract<SocketEvent, { type: Type }>);
  });

  useEffect(() => client?.subscribe((event) => handleEvent(event)), [client]);
}
