import { v4 as generateUuid } from 'uuid';

import type { KeyValueStorage } from '@app/services/KeyValueStorage';

import { memoizeLoad } from '../memoizeLoad';
import { readStoredValues, removeStorageKeys, writeStoredValues } from '../storageBatches';
import type { OperationKind } from './OperationKind';
import { isRejected, type QueueEntry } from './QueueEntry';

type StoredEntry = Omit<QueueEntry, 'kind'> & { kindName: string };

function buildStoredEntry({ kind, ...fields }: QueueEntry): StoredEntry {
  return { ...fields, kindName: kind.name };
}

/** One user's entries, each under its own key. Memory changes only after storage has. */
export class EntryStore {
  /** Both maps are keyed by entry id and iterate in the order of upload. */
  readonly pendingEntries = new Map<string, QueueEntry>();
  readonly rejectedEntries = new Map<string, QueueEntry>();
  private readonly pendingPayloadsByKind = new Map<OperationKind, unknown[]>();
  private entryList: QueueEntry[] | undefined;
  private readonly keyPrefix: string;
  private nextSequence = 0;
  private lastAppend: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly kinds: OperationKind[],
  ) {
    this.keyPrefix = `queue.v1.${userId}.`;
  }

  loadEntries = memoizeLoad(() => this.readEntries());

  /** Concurrent calls are stored one after the other, in the order of the calls. */
  appendEntry(kind: OperationKind, payload: unknown): Promise<QueueEntry> {
    if (!this.kinds.includes(kind))
      throw new Error(`Operation kind ${kind.name} is not registered`);
    const append = this.lastAppend.then(async () => {
      await this.loadEntries();
      const createdAt = new Date().toISOString();
      const entry = { id: generateUuid(), sequence: this.nextSequence++, kind, payload, createdAt };
      await this.saveEntries([entry]);
      return entry;
    });
    // The caller receives a failure; it must not fail the next append too.
    this.lastAppend = append.catch(() => undefined);
    return append;
  }

  async saveEntries(entries: QueueEntry[]): Promise<void> {
    await writeStoredValues(this.storage, this.keyPrefix, entries.map(buildStoredEntry));
    for (const entry of entries) this.addToMemory(entry);
  }

  async removeEntries(entries: QueueEntry[]): Promise<void> {
    const keys = entries.map(({ id }) => this.keyPrefix + id);
    await removeStorageKeys(this.storage, keys);
    for (const entry of entries) this.removeFromMemory(entry);
  }

  /** The rejected entries, then the pending ones. Returns the same array until one changes. */
  listEntries(): QueueEntry[] {
    this.entryList ??= [...this.rejectedEntries.values(), ...this.pendingEntries.values()];
    return this.entryList;
  }

  /** Returns the same array until an entry of `kind` changes. */
  listPendingPayloads(kind: OperationKind): unknown[] {
    const payloads =
      this.pendingPayloadsByKind.get(kind) ??
      [...this.pendingEntries.values()]
        .filter((entry) => entry.kind === kind)
        .map(({ payload }) => payload);
    this.pendingPayloadsByKind.set(kind, payloads);
    return payloads;
  }

  private async readEntries(): Promise<void> {
    const storedEntries = await readStoredValues<StoredEntry>(this.storage, this.keyPrefix);
    storedEntries.sort((first, second) => first.sequence - second.sequence);
    for (const { kindName, ...fields } of storedEntries) {
      this.nextSequence = fields.sequence + 1;
      const kind = this.kinds.find(({ name }) => name === kindName);
      // An entry that a later release wrote stays in storage for that release.
      if (kind) this.addToMemory({ ...fields, kind });
    }
  }

  private addToMemory(entry: QueueEntry): void {
    this.removeFromMemory(entry);
    const entries = isRejected(entry) ? this.rejectedEntries : this.pendingEntries;
    entries.set(entry.id, entry);
  }

  private removeFromMemory({ id, kind }: QueueEntry): void {
    this.pendingEntries.delete(id);
    this.rejectedEntries.delete(id);
    this.pendingPayloadsByKind.delete(kind);
    this.entryList = undefined;
  }
}
