import type http from 'node:http';
import type { Duplex } from 'node:stream';

import { type WebSocket, WebSocketServer } from 'ws';

import { SOCKET_PATH, UNAUTHORIZED_CLOSE_CODE } from '@tapsake/data/chat/socketProtocol';
import { MAX_SOCKET_FRAME_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../context.ts';
import { authenticateHandshake } from './authenticateHandshake.ts';
import { Connection, type SocketCredentials } from './Connection.ts';
import { ConnectionRegistry } from './ConnectionRegistry.ts';
import { closeRevokedConnections, dispatchEvent } from './dispatchEvent.ts';
import { handleFrame } from './handleFrame.ts';
import { startEventListener } from './startEventListener.ts';
import { UnregisteredStreams } from './UnregisteredStreams.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;
const SERVICE_RESTART_CLOSE_CODE = 1012;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

/** Serves the socket on `httpServer`. */
export async function startSocketServer(context: ServerContext, httpServer: http.Server) {
  const { logger, pool } = context;
  const registry = new ConnectionRegistry();
  const unregisteredStreams = new UnregisteredStreams();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_SOCKET_FRAME_BYTES,
  });
  const logSocketError = (err: unknown) => logger.debug({ err }, 'Socket failed');

  function serveConnection(socket: WebSocket, credentials: SocketCredentials): void {
    const connection = new Connection(socket, credentials, (frame) =>
      handleFrame(context, credentials.caller, frame),
    );
    socket.once('close', registry.addConnection(connection));
    // A revocation that was published during the handshake did not find this connection.
    closeRevokedConnections(pool, [connection]).catch(() => socket.terminate());
  }

  async function upgradeRequest(request: http.IncomingMessage, stream: Duplex, head: Buffer) {
    const credentials = await authenticateHandshake(context, request);
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', logSocketError);
      // A client cannot read the status of a rejected handshake, but it can read a close code.
      if (!credentials) {
        socket.close(UNAUTHORIZED_CLOSE_CODE);
      } else if (!registry.hasCapacityFor(credentials.caller)) {
        socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
      } else {
        unregisteredStreams.removeStream(stream);
        serveConnection(socket, credentials);
      }
    });
  }

  const eventListener = await startEventListener(context, {
    onEvent: (database, event) => dispatchEvent(database, registry, event),
    onListening() {
      // Clients that missed events catch up when they reconnect.
      for (const connection of registry.listAllConnections()) {
        connection.close(SERVICE_RESTART_CLOSE_CODE);
      }
    },
  });

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', logSocketError);
    unregisteredStreams.addStream(stream);
    upgradeRequest(request, stream, head).catch((err: unknown) => {
      logger.error({ err }, 'Socket handshake failed');
      stream.destroy();
    });
  });

  const heartbeatTimer = setInterval(() => {
    for (const connection of registry.listAllConnections()) connection.sendHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    /** Clients reconnect to another instance and resend what was not acknowledged. */
    async stop(): Promise<void> {
      clearInterval(heartbeatTimer);
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await eventListener.stop();
    },
  };
}
