import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

/** Resolves to the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition still falsy after timeoutMs ${timeoutMs}: ${getValue.toString()}`);
}
