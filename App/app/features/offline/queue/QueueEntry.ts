import type { Batch, OperationKind } from './OperationKind';

export interface QueueEntry {
  id: string;
  /** The position in the order of upload. */
  sequence: number;
  kind: OperationKind;
  payload: unknown;
  createdAt: string;
  /** The server's reason for rejecting the entry. Absent while the entry is pending. */
  errorMessage?: string;
}

export function isRejected(entry: QueueEntry): boolean {
  return entry.errorMessage !== undefined;
}

function canShareBatch(first: QueueEntry, second: QueueEntry): boolean {
  const batchKey = first.kind.getBatchKey?.(first.payload);
  return (
    batchKey !== undefined &&
    first.kind === second.kind &&
    first.errorMessage === second.errorMessage &&
    batchKey === second.kind.getBatchKey?.(second.payload)
  );
}

/** Groups consecutive entries. Taking the first batch reads no further than its end. */
export function* iterateBatches(
  entries: Iterable<QueueEntry>,
  maxBatchSize = Infinity,
): Generator<Batch<QueueEntry>, void> {
  let batch: Batch<QueueEntry> | undefined;
  for (const entry of entries) {
    if (batch && batch.length < maxBatchSize && canShareBatch(batch[0], entry)) {
      batch.push(entry);
    } else {
      if (batch) yield batch;
      batch = [entry];
    }
  }
  if (batch) yield batch;
}

export function listPayloads([firstEntry, ...otherEntries]: Batch<QueueEntry>): Batch<unknown> {
  return [firstEntry.payload, ...otherEntries.map(({ payload }) => payload)];
}

export function describeBatch(batch: Batch<QueueEntry>) {
  return batch[0].kind.describe(listPayloads(batch));
}
