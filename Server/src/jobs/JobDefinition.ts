import type { ServerContext } from '../context.ts';

export interface JobDefinition {
  /** The `taskName` of `enqueueJob`. */
  name: string;
  /** A cron expression in UTC. One instance runs each occurrence. */
  schedule?: string;
  run: (context: ServerContext, payload: unknown) => Promise<unknown>;
}
