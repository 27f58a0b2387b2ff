import { ChangeNotifier } from '../ChangeNotifier';
import { limitResponseTime } from '../limitResponseTime';
import { memoizeLoad } from '../memoizeLoad';
import type { EntryStore } from './EntryStore';
import type { Batch, OperationKind, UploadContext } from './OperationKind';
import { isRejected, iterateBatches, type QueueEntry } from './QueueEntry';
import { uploadBatch, type UploadOutcome } from './uploadBatch';

const MAX_BATCH_SIZE = 500;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** Stores changes on the phone and uploads them in order. It starts paused. */
export class OperationQueue extends ChangeNotifier {
  /** The callers of `submitOperation` that still wait, by entry id. Null ends the wait early. */
  private readonly resolversByEntryId = new Map<string, (outcome: UploadOutcome | null) => void>();
  private firstRejection: Batch<QueueEntry> | undefined;
  private isPaused = true;
  private isUploading = false;
  private isDelayed = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: EntryStore,
    private readonly context: UploadContext,
  ) {
    super();
  }

  getPendingCount = () => this.store.pendingEntries.size;

  getRejectedCount = () => this.store.rejectedEntries.size;

  /**
   * The first rejection of the latest run of uploads, which is often the cause of those after it.
   * One that `submitOperation` returned does not count.
   */
  getFirstRejection = () => this.firstRejection;

  /** True from when an entry cannot be uploaded at once until no entry is pending. */
  hasBacklog = () => this.isDelayed;

  listEntries = () => this.store.listEntries();

  listPendingPayloads<Payload>(kind: OperationKind<Payload>): Payload[] {
    return this.store.listPendingPayloads(kind) as Payload[];
  }

  /** Resolves once the entries of earlier launches are in memory. */
  loadEntries = memoizeLoad(async () => {
    await this.store.loadEntries();
    this.isDelayed = this.getPendingCount() > 0;
    this.notifyListeners();
  });

  /** Uploads now, without waiting for a scheduled retry. */
  resumeUploads(): void {
    this.cancelRetry();
    this.isPaused = false;
    void this.uploadEntries();
  }

  pauseUploads(): void {
    this.cancelRetry();
    this.isPaused = true;
    this.reportDelay();
  }

  /** Resolves once the entry is in storage. Only then may a screen confirm the change. */
  async enqueueOperation<Payload>(kind: OperationKind<Payload>, payload: Payload): Promise<void> {
    await this.store.appendEntry(kind, payload);
    this.handleNewEntry();
  }

  /**
   * Like `enqueueOperation`, and then waits briefly for the server. Resolves to null if the entry
   * is still pending. The caller shows a rejection that it receives; the queue does not keep it.
   */
  async submitOperation<Payload, Result>(
    kind: OperationKind<Payload, Result>,
    payload: Payload,
  ): Promise<UploadOutcome<Result> | null> {
    const entry = await this.store.appendEntry(kind, payload);
    const response = new Promise<UploadOutcome | null>((resolve) => {
      this.resolversByEntryId.set(entry.id, resolve);
    });
    this.handleNewEntry();
    const outcome = await limitResponseTime(response);
    this.resolversByEntryId.delete(entry.id);
    if (!outcome) this.reportDelay();
    if (outcome?.status === 'rejected') await this.dismissRejectedEntries([entry]);
    return outcome as UploadOutcome<Result> | null;
  }

  async dismissRejectedEntries(entries: QueueEntry[]): Promise<void> {
    await this.store.removeEntries(entries.filter(({ id }) => this.store.rejectedEntries.has(id)));
    this.notifyListeners();
  }

  private handleNewEntry(): void {
    if (this.isPaused || this.retryTimer !== undefined) {
      this.reportDelay();
    } else {
      this.notifyListeners();
      void this.uploadEntries();
    }
  }

  private async uploadEntries(): Promise<void> {
    if (this.isUploading) return;
    this.isUploading = true;
    this.firstRejection = undefined;
    try {
      await this.loadEntries();
      while (!this.isPaused) {
        const [batch] = iterateBatches(this.store.pendingEntries.values(), MAX_BATCH_SIZE);
        if (!batch) break;
        await uploadBatch(batch, this.context, (entries, outcome) =>
          this.recordOutcome(entries, outcome),
        );
        this.failureCount = 0;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isUploading = false;
    }
  }

  private async recordOutcome(entries: QueueEntry[], outcome: UploadOutcome): Promise<void> {
    const rejectedEntries = entries.filter(isRejected);
    await this.store.saveEntries(rejectedEntries);
    await this.store.removeEntries(entries.filter((entry) => !isRejected(entry)));
    if (this.getPendingCount() === 0) this.isDelayed = false;

    const isAwaited = entries.every(({ id }) => this.resolversByEntryId.has(id));
    for (const { id } of entries) this.resolversByEntryId.get(id)?.(outcome);
    // `submitOperation` dismisses an awaited rejection before it notifies.
    if (isAwaited && outcome.status === 'rejected') return;

    const [rejectedBatch] = iterateBatches(rejectedEntries);
    this.firstRejection ??= rejectedBatch;
    this.notifyListeners();
  }

  private reportDelay(): void {
    this.isDelayed = this.getPendingCount() > 0;
    for (const resolve of this.resolversByEntryId.values()) resolve(null);
    this.notifyListeners();
  }

  private scheduleRetry(): void {
    this.reportDelay();
    if (this.isPaused) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.cancelRetry();
    this.retryTimer = setTimeout(() => this.resumeUploads(), delayMs);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
