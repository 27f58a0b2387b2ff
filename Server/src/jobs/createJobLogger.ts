import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const LOGGED_LEVELS: string[] = ['error', 'warning'];

/** Logs the runner's errors and warnings without their text, which quotes a job's error message. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, _message, meta) => {
    if (!LOGGED_LEVELS.includes(level)) return;
    const job = meta.job as { task_identifier: string } | undefined;
    logger.error({ err: meta.error, taskName: job?.task_identifier }, 'Job runner error');
  });
}
