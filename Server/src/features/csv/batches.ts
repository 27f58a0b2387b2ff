import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 1_000;

/** Yields slices of `values`, and lets the event loop serve other requests between them. */
async function* iterateBatches<Value>(values: readonly Value[]): AsyncGenerator<Value[]> {
  for (let offset = 0; offset < values.length; offset += BATCH_SIZE) {
    yield values.slice(offset, offset + BATCH_SIZE);
    await setImmediate();
  }
}

/** `Array.prototype.forEach` that does not block the event loop on a long array. */
export async function visitInBatches<Value>(
  values: readonly Value[],
  visitValue: (value: Value) => void,
): Promise<void> {
  for await (const batch of iterateBatches(values)) {
    batch.forEach(visitValue);
  }
}

/** Yields mapped slices of `values`. The stream maps the next one while the caller awaits a query. */
export function mapInBatches<Value, Result>(
  values: readonly Value[],
  mapValue: (value: Value) => Result,
): AsyncIterable<Result[]> {
  return Readable.from(iterateBatches(values)).map((batch: Value[]) => batch.map(mapValue));
}
