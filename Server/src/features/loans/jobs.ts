import type { JobDefinition } from '../../jobs/JobDefinition.ts';
import { sendLoanReminders } from './reminders.ts';

export const LOAN_JOBS: JobDefinition[] = [
  {
    name: 'sendLoanReminders',
    schedule: '*/15 * * * *',
    run: (context) => sendLoanReminders(context, { isDaytimeOnly: true }),
  },
];
