import type { Duplex } from 'node:stream';

export const MAX_UNREGISTERED_STREAM_COUNT = 500;

/** The sockets that await authentication, or were rejected and have not finished closing. */
export class UnregisteredStreams {
  readonly #streams = new Set<Duplex>();

  /** Destroys the oldest stream at the limit, so that idle ones cannot block a new client. */
  addStream(stream: Duplex): void {
    const [oldestStream] = this.#streams;
    if (oldestStream && this.#streams.size >= MAX_UNREGISTERED_STREAM_COUNT) {
      this.removeStream(oldestStream);
      oldestStream.destroy();
    }
    this.#streams.add(stream);
    stream.once('close', () => this.removeStream(stream));
  }

  removeStream(stream: Duplex): void {
    this.#streams.delete(stream);
  }
}
