import type { WebSocket } from 'ws';

import type { ServerEvent } from '@tapsake/data/chat/events';

import type { ChatCaller } from '../features/chat/caller.ts';

/** A client with more unsent output than this is dropped; it resumes when it reconnects. */
const MAX_BUFFERED_BYTES = 1_000_000;
/** With this many frames waiting, the socket is paused until they are handled. */
const MAX_QUEUED_FRAME_COUNT = 8;
const MAX_FRAME_COUNT_PER_HEARTBEAT = 2_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

export interface SocketCredentials {
  token: string;
  caller: ChatCaller;
}

/** Resolves to the reply, if any, and never rejects. */
type FrameHandler = (frame: string) => Promise<ServerEvent | null>;

/** An authenticated socket, with bounds on the memory and the work that its client can cause. */
export class Connection {
  readonly credentials: SocketCredentials;
  readonly #socket: WebSocket;
  readonly #handleFrame: FrameHandler;
  #frameQueue = Promise.resolve();
  #queuedFrameCount = 0;
  #isAwaitingPong = false;
  #isClosedByServer = false;
  #frameCount = 0;

  constructor(socket: WebSocket, credentials: SocketCredentials, handleFrame: FrameHandler) {
    this.credentials = credentials;
    this.#socket = socket;
    this.#handleFrame = handleFrame;
    socket.on('message', (frame: Buffer) => this.#enqueueFrame(frame));
    socket.on('pong', () => (this.#isAwaitingPong = false));
    // ws answers each ping, which also fills the output buffer.
    socket.on('ping', () => this.#enforceBufferLimit());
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

  /** Frames are handled one at a time, in order. `events.on` would cost 32 kB for each socket. */
  #enqueueFrame(frame: Buffer): void {
    this.#frameCount += 1;
    if (this.#frameCount > MAX_FRAME_COUNT_PER_HEARTBEAT) this.close(POLICY_VIOLATION_CLOSE_CODE);
    this.#queuedFrameCount += 1;
    if (this.#queuedFrameCount >= MAX_QUEUED_FRAME_COUNT) this.#socket.pause();

    this.#frameQueue = this.#frameQueue.then(async () => {
      // A client can ignore the closing handshake and keep sending.
      const reply = this.#isClosedByServer ? null : await this.#handleFrame(frame.toString());
      if (reply) this.sendEvent(reply);
      this.#queuedFrameCount -= 1;
      if (this.#queuedFrameCount === 0) this.#socket.resume();
    });
  }

  #enforceBufferLimit(): void {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) this.#socket.terminate();
  }
}
