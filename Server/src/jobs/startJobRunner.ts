import { type CronItem, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';

import type { ServerContext } from '../context.ts';
import { createJobLogger } from './createJobLogger.ts';
import { JOB_DEFINITIONS } from './registry.ts';

export function startJobRunner(context: ServerContext, cronItems: CronItem[]): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of JOB_DEFINITIONS) {
    taskList[job.name] = async (payload) => {
      await job.run(context, payload);
    };
  }
  return run({
    pgPool: context.pool,
    logger: createJobLogger(context.logger),
    concurrency: 4,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
  });
}
