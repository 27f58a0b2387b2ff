import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const PROBLEM_LEVELS: string[] = ['error', 'warning'];

/** Logs the job runner's problems without their text, which quotes the failed job's error message. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, _message, meta) => {
    if (!PROBLEM_LEVELS.includes(level)) return;
    const job = meta.job as { task_identifier: string } | undefined;
    logger.error({ err: meta.error, taskName: job?.task_identifier }, 'Job runner error');
  });
}
