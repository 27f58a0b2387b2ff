import type { JobDefinition } from '../../jobs/JobDefinition.ts';

export const LOAN_JOBS: JobDefinition[] = [];
