import { type ChatCaller, getCallerKey } from '../features/chat/caller.ts';
import type { Connection } from './Connection.ts';

export const MAX_CONNECTION_COUNT_PER_CALLER = 50;

/** The open connections of this instance, indexed by `getCallerKey`. */
export class ConnectionRegistry {
  readonly #connectionsByCallerKey = new Map<string, Set<Connection>>();

  hasCapacityFor(caller: ChatCaller): boolean {
    return this.listConnectionsOf(getCallerKey(caller)).length < MAX_CONNECTION_COUNT_PER_CALLER;
  }

  /** Returns the function that removes the connection. */
  addConnection(connection: Connection): () => void {
    const callerKey = getCallerKey(connection.credentials.caller);
    const connections = this.#connectionsByCallerKey.get(callerKey) ?? new Set();
    this.#connectionsByCallerKey.set(callerKey, connections.add(connection));
    return () => {
      connections.delete(connection);
      if (connections.size === 0) this.#connectionsByCallerKey.delete(callerKey);
    };
  }

  listConnectionsOf(callerKey: string): Connection[] {
    return [...(this.#connectionsByCallerKey.get(callerKey) ?? [])];
  }

  listAllConnections(): Connection[] {
    return [...this.#connectionsByCallerKey.values()].flatMap((connections) => [...connections]);
  }
}
