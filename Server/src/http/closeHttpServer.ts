import { once } from 'node:events';
import type http from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 50;
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Stops accepting connections, and gives requests in progress SHUTDOWN_TIMEOUT_MS to finish. */
export async function closeHttpServer(httpServer: http.Server): Promise<void> {
  // close() drops only the connections that are idle at the time of the call.
  const idleCheckTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheckTimer);
  clearTimeout(shutdownTimer);
}
