import type { Server } from 'node:http';

import { WebSocketServer } from 'ws';

/** A `ws` server at `/socket` that returns each JSON event to its sender. */
export class EchoSocketServer {
  /** Every event that a client sent, oldest first. */
  readonly receivedEvents: unknown[] = [];
  /** When false, each handshake is rejected with status 503. */
  isAcceptingConnections = true;

  private readonly socketServer: WebSocketServer;

  constructor(httpServer: Server) {
    this.socketServer = new WebSocketServer({
      server: httpServer,
      path: '/socket',
      verifyClient: (_info, finish) => finish(this.isAcceptingConnections, 503),
    });
    this.socketServer.on('connection', (socket) => {
      socket.on('message', (frame: Buffer) => {
        this.receivedEvents.push(JSON.parse(frame.toString()));
        socket.send(frame.toString());
      });
    });
  }

  get connectionCount(): number {
    return this.socketServer.clients.size;
  }

  /** Sends `event` to every connected client. */
  emitEvent(event: unknown): void {
    this.socketServer.clients.forEach((socket) => socket.send(JSON.stringify(event)));
  }

  /** Ends every connection without a closing handshake, as a network failure does. */
  dropConnections(): void {
    this.socketServer.clients.forEach((socket) => socket.terminate());
  }
}
