import type { JobDefinition } from '../../jobs/JobDefinition.ts';

export const AUTH_JOBS: JobDefinition[] = [];
