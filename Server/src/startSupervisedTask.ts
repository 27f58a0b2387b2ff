import { setTimeout } from 'node:timers/promises';

import type { Logger } from 'pino';

const RESTART_DELAY_MS = 500;

/** Calls `onReady` once it has started, and resolves after `signal` aborts. */
type SupervisedTask = (signal: AbortSignal, onReady: () => void) => Promise<void>;

/** Restarts `runTask` whenever it ends before `stop` is called. Resolves when it is first ready. */
export async function startSupervisedTask(
  logger: Logger,
  taskName: string,
  runTask: SupervisedTask,
) {
  const stopController = new AbortController();
  const { signal } = stopController;
  const firstStart = Promise.withResolvers<undefined>();

  async function delayRestart(err: unknown): Promise<void> {
    if (signal.aborted) return;
    logger.warn({ err, taskName }, 'Background task failed; restarting');
    await setTimeout(RESTART_DELAY_MS);
  }

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await runTask(signal, () => firstStart.resolve(undefined)).catch(delayRestart);
    }
  }

  const completion = runUntilStopped();
  await firstStart.promise;
  return {
    stop(): Promise<void> {
      stopController.abort();
      return completion;
    },
  };
}
