import type { JobDefinition } from '../../jobs/JobDefinition.ts';

export const BILLING_JOBS: JobDefinition[] = [];
