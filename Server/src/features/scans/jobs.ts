import type { JobDefinition } from '../../jobs/JobDefinition.ts';

export const SCAN_JOBS: JobDefinition[] = [];
