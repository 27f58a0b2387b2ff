import type { Plugin } from 'vite';

import type { ServerContext } from '@tapsake/server/context';
import { sendLoanReminders } from '@tapsake/server/features/loans/reminders';

/** Serves `POST /send-loan-reminders`, with which the preview's panel runs the reminder job. */
export function createReminderPlugin(context: ServerContext): Plugin {
  return {
    name: 'send-loan-reminders',
    configureServer({ middlewares }) {
      middlewares.use('/send-loan-reminders', (_request, response, next) => {
        sendLoanReminders(context, { isDaytimeOnly: false })
          .then((reminderCount) => {
            response.setHeader('Content-Type', 'application/json');
            response.end(JSON.stringify({ reminderCount }));
          })
          .catch(next);
      });
    },
  };
}
