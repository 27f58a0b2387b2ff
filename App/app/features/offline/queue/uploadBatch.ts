import type { ApiError } from '@app/api/ApiError';

import { isPermanentError } from '../isPermanentError';
import type { Batch, UploadContext } from './OperationKind';
import { iterateBatches, listPayloads, type QueueEntry } from './QueueEntry';

/** A single entry can cause these statuses; any other rejection concerns the whole batch. */
const INVALID_BODY_STATUSES: ApiError['status'][] = [400, 413];

export type UploadOutcome<Result = unknown> =
  { status: 'accepted'; result: Result } | { status: 'rejected'; error: ApiError };

/** Each of `entries` that was rejected has its `errorMessage`. */
type OutcomeHandler = (entries: QueueEntry[], outcome: UploadOutcome) => Promise<void>;

async function sendBatch(batch: Batch<QueueEntry>, context: UploadContext): Promise<UploadOutcome> {
  try {
    return { status: 'accepted', result: await batch[0].kind.upload(listPayloads(batch), context) };
  } catch (error) {
    if (isPermanentError(error)) return { status: 'rejected', error };
    throw error;
  }
}

function addErrorMessage(entry: QueueEntry, outcome: UploadOutcome): QueueEntry {
  const errorMessage =
    outcome.status === 'rejected'
      ? outcome.error.message
      : entry.kind.findErrorMessage?.(entry.payload, outcome.result);
  return { ...entry, errorMessage };
}

/**
 * Calls `onOutcome` for each part of `batch` that the server decides. An invalid batch is bisected,
 * so that only its invalid entries are rejected. Throws when a retry can succeed.
 */
export async function uploadBatch(
  batch: Batch<QueueEntry>,
  context: UploadContext,
  onOutcome: OutcomeHandler,
): Promise<void> {
  const outcome = await sendBatch(batch, context);
  const isInvalid =
    outcome.status === 'rejected' && INVALID_BODY_STATUSES.includes(outcome.error.status);

  if (isInvalid && batch.length > 1) {
    for (const half of iterateBatches(batch, Math.ceil(batch.length / 2))) {
      await uploadBatch(half, context, onOutcome);
    }
  } else {
    const entries = batch.map((entry) => addErrorMessage(entry, outcome));
    await onOutcome(entries, outcome);
  }
}
