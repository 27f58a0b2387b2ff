import { addAbortListener, EventEmitter } from 'node:events';

import {
  type CronItem,
  parseCronItems,
  run,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';

import type { ServerContext } from '../context.ts';
import { startSupervisedTask } from '../startSupervisedTask.ts';
import { createJobLogger } from './createJobLogger.ts';
import { startHeartbeat } from './heartbeat.ts';
import { JOB_DEFINITIONS } from './registry.ts';

function buildTaskList(context: ServerContext): TaskList {
  const taskList: TaskList = {};
  for (const job of JOB_DEFINITIONS) {
    taskList[job.name] = async (payload) => {
      await job.run(context, payload);
    };
  }
  return taskList;
}

export function startJobRunner(context: ServerContext, cronItems: CronItem[]) {
  return startSupervisedTask(context.logger, 'jobRunner', async (signal, onReady) => {
    const events: WorkerEvents = new EventEmitter();
    events.once('pool:create', ({ workerPool }) => {
      events.once('pool:release', startHeartbeat(context, workerPool.id));
    });

    const runner = await run({
      pgPool: context.pool,
      logger: createJobLogger(context.logger),
      events,
      concurrency: 4,
      noHandleSignals: true,
      taskList: buildTaskList(context),
      parsedCronItems: parseCronItems(cronItems),
      // Unbatched, a failure to record a job's result is an unhandled rejection that ends the
      // process, and `stop` does not await the result. Batched, that failure stops only the runner.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    onReady();

    const abortListener = addAbortListener(signal, () => void runner.stop());
    events.once('stop', () => abortListener[Symbol.dispose]());
    await runner.promise;
  });
}
