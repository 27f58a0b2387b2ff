import type { JobDefinition } from '../../jobs/JobDefinition.ts';
import { sendNotificationEmail, sendPush } from './delivery.ts';
import { emailMessageSchema } from './email/EmailMessage.ts';
import { renderEmail } from './email/renderEmail.ts';
import { userNotificationSchema } from './UserNotification.ts';

export const NOTIFICATION_JOBS: JobDefinition[] = [
  {
    name: 'sendEmail',
    run: ({ emailSender }, payload) =>
      emailSender.send(renderEmail(emailMessageSchema.parse(payload))),
  },
  {
    name: 'sendPush',
    run: (context, payload) => sendPush(context, userNotificationSchema.parse(payload)),
  },
  {
    name: 'sendNotificationEmail',
    run: (context, payload) =>
      sendNotificationEmail(context, userNotificationSchema.parse(payload)),
  },
];
