import { on } from 'node:events';

import type { WebSocket } from 'ws';

import type { ServerEvent } from '@tapsake/data/chat/events';

import type { ChatCaller } from '../features/chat/caller.ts';

/** A client with more unsent output than this is dropped; it resumes when it reconnects. */
const MAX_BUFFERED_BYTES = 1_000_000;
/** The socket is paused while this many frames wait to be handled. */
const MAX_QUEUED_FRAME_COUNT = 8;
const MAX_FRAME_COUNT_PER_HEARTBEAT = 2_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

export interface Credentials {
  token: string;
  caller: ChatCaller;
}

/** An authenticated socket, with bounds on the memory and the work that its client can cause. */
export class Connection {
  readonly credentials: Credentials;
  readonly #socket: WebSocket;
  #isAwaitingPong = false;
  #isClosedByServer = false;
  #frameCount = 0;

  constructor(socket: WebSocket, credentials: Credentials) {
    this.credentials = credentials;
    this.#socket = socket;
    socket.on('pong', () => (this.#isAwaitingPong = false));
    // ws answers each ping, which also fills the output buffer.
    socket.on('ping', () => this.#enforceBufferLimit());
  }

  /** Yields the client's frames in order, until the socket closes. */
  async *readFrames(): AsyncGenerator<string> {
    const frames = on(this.#socket, 'message', {
      close: ['close'],
      highWaterMark: MAX_QUEUED_FRAME_COUNT,
    });
    for await (const [frame] of frames) {
      this.#frameCount += 1;
      if (this.#frameCount > MAX_FRAME_COUNT_PER_HEARTBEAT) this.close(POLICY_VIOLATION_CLOSE_CODE);
      // A client can ignore the closing handshake and keep sending.
      if (!this.#isClosedByServer) yield String(frame);
    }
  }

  sendEvent(event: ServerEvent): void {
    this.#socket.send(JSON.stringify(event));
    this.#enforceBufferLimit();
  }

  close(code: number): void {
    this.#isClosedByServer = true;
    this.#socket.close(code);
  }

  /** Drops the connection if it did not answer the previous heartbeat. */
  sendHeartbeat(): void {
    if (this.#isAwaitingPong) {
      this.#socket.terminate();
      return;
    }
    this.#isAwaitingPong = true;
    this.#frameCount = 0;
    this.#socket.ping();
  }

  #enforceBufferLimit(): void {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) this.#socket.terminate();
  }
}
