import type { JobDefinition } from '../../jobs/JobDefinition.ts';

export const FINDER_JOBS: JobDefinition[] = [];
