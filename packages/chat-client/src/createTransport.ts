import type { ClientEvent, ServerEvent } from '@tapsake/data/chat/events';
import {
  BEARER_SUBPROTOCOL_PREFIX,
  SOCKET_PATH,
  SOCKET_SUBPROTOCOL,
  UNAUTHORIZED_CLOSE_CODE,
} from '@tapsake/data/chat/socketProtocol';

const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/** `connecting` covers only the first attempt; the status stays `offline` during later ones. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline' | 'unauthorized';

export interface SocketOptions {
  /** The server's HTTP origin. */
  serverUrl: string;
  /** A session token or a finder token. Without one, the browser sends its finder cookie. */
  token?: string;
}

interface TransportHandlers {
  onEvent: (event: ServerEvent) => void;
  onStatusChange: (status: ConnectionStatus) => void;
}

/** Exponential backoff. The jitter spreads the clients of a restarted server. */
function getRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function discardSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onclose = null;
  // On Android, React Native ignores `close` during the handshake, and the socket then opens.
  socket.onopen = () => socket.close();
  socket.close();
}

/** A WebSocket that detects a dead connection by heartbeats and reconnects with backoff. */
export function createTransport(
  { serverUrl, token }: SocketOptions,
  { onEvent, onStatusChange }: TransportHandlers,
) {
  const url = serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  const subprotocols = [SOCKET_SUBPROTOCOL, ...(token ? [BEARER_SUBPROTOCOL_PREFIX + token] : [])];
  let socket: WebSocket | null = null;
  let status: ConnectionStatus = 'connecting';
  let retryCount = 0;
  /** At any time, one of these is due: the next attempt, the next heartbeat or a response. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function setStatus(nextStatus: ConnectionStatus): void {
    if (status === nextStatus) return;
    status = nextStatus;
    onStatusChange(status);
  }

  function closeSocket(nextStatus: ConnectionStatus): void {
    clearTimeout(timer);
    if (socket) discardSocket(socket);
    socket = null;
    setStatus(nextStatus);
  }

  function scheduleReconnect(): void {
    closeSocket('offline');
    replaceTimer(ensureConnection, getRetryDelayMs(retryCount));
    retryCount += 1;
  }

  /** Drops the event unless the status is `online`. */
  function sendEvent(event: ClientEvent): void {
    if (status === 'online') socket?.send(JSON.stringify(event));
  }

  function sendHeartbeat(): void {
    sendEvent({ type: 'ping' });
    replaceTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  /** Connects without waiting for the backoff delay, or checks that an open connection is alive. */
  function ensureConnection(): void {
    if (status === 'online') sendHeartbeat();
    if (socket) return;

    replaceTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    socket = new WebSocket(url, subprotocols);
    socket.onopen = () => {
      replaceTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      setStatus('online');
    };
    socket.onmessage = ({ data }) => {
      retryCount = 0;
      replaceTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      onEvent(JSON.parse(String(data)) as ServerEvent);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) closeSocket('unauthorized');
      else scheduleReconnect();
    };
  }

  return {
    connect: ensureConnection,
    disconnect: () => closeSocket('offline'),
    getStatus: () => status,
    sendEvent,
  };
}
