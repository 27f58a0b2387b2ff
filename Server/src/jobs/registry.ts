import type { CronItem } from 'graphile-worker';

import { BILLING_JOBS } from '../features/billing/jobs.ts';
import { CHAT_JOBS } from '../features/chat/jobs.ts';
import { FILE_JOBS } from '../features/files/jobs.ts';
import { LOAN_JOBS } from '../features/loans/jobs.ts';
import { NOTIFICATION_JOBS } from '../features/notifications/jobs.ts';
import { SCAN_JOBS } from '../features/scans/jobs.ts';
import { TAG_JOBS } from '../features/tags/jobs.ts';
import { TRANSFER_JOBS } from '../features/transfers/jobs.ts';
import { HTTP_JOBS } from '../http/jobs.ts';
import type { JobDefinition } from './JobDefinition.ts';
import { QUEUE_JOBS } from './queueJobs.ts';

export const JOB_DEFINITIONS: JobDefinition[] = [
  ...BILLING_JOBS,
  ...CHAT_JOBS,
  ...FILE_JOBS,
  ...LOAN_JOBS,
  ...NOTIFICATION_JOBS,
  ...SCAN_JOBS,
  ...TAG_JOBS,
  ...TRANSFER_JOBS,
  ...HTTP_JOBS,
  ...QUEUE_JOBS,
];

export const CRON_ITEMS: CronItem[] = JOB_DEFINITIONS.flatMap(({ name, schedule }) =>
  schedule ? [{ task: name, match: schedule }] : [],
);
