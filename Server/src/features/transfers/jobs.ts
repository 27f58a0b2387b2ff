import type { JobDefinition } from '../../jobs/JobDefinition.ts';

export const TRANSFER_JOBS: JobDefinition[] = [];
