import type { CommandDefinition } from '../../CommandDefinition.ts';
import { sendLoanReminders } from './reminders.ts';

export const LOAN_COMMANDS: CommandDefinition[] = [
  {
    name: 'send-loan-reminders',
    parameterNames: [],
    async run(context) {
      const reminderCount = await sendLoanReminders(context, { isDaytimeOnly: false });
      return `Reminders queued: ${reminderCount}`;
    },
  },
];
