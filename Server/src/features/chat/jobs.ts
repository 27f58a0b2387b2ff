import type { JobDefinition } from '../../jobs/JobDefinition.ts';

export const CHAT_JOBS: JobDefinition[] = [];
