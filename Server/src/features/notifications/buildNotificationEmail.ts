import { NOTIFICATION_CATEGORY_NAMES } from '@tapsake/data/notifications/categoryNames';
import type { Pin } from '@tapsake/data/scans/pin';

import type { EmailMessage } from './email/EmailMessage.ts';
import type { Recipient } from './queries.ts';
import type { UserNotification } from './UserNotification.ts';

type EmailContent = Pick<EmailMessage, 'quote' | 'paragraphs'>;

function describePin({ lat, lng }: Pin): string {
  return `The finder shared a location: ${lat.toFixed(5)}, ${lng.toFixed(5)}.`;
}

/** An unverified address may belong to someone else, so it gets no message text and no pin. */
function buildContent(
  { body, target, pin }: UserNotification,
  { isEmailVerified }: Recipient,
): EmailContent {
  const pinParagraphs = pin && isEmailVerified ? [describePin(pin)] : [];
  if (target.type !== 'thread') {
    return { paragraphs: [body, ...pinParagraphs, 'Open Tapsake for the details.'] };
  }
  if (isEmailVerified) {
    return { quote: body, paragraphs: [...pinParagraphs, 'Open Tapsake to reply.'] };
  }
  return {
    paragraphs: [
      'You have a new message. Open Tapsake to read it.',
      'To see messages in these emails, verify your address in the More tab.',
    ],
  };
}

export function buildNotificationEmail(
  notification: UserNotification,
  recipient: Recipient,
): EmailMessage {
  const categoryName = NOTIFICATION_CATEGORY_NAMES[notification.category];
  return {
    to: recipient.email,
    subject: notification.title,
    ...buildContent(notification, recipient),
    footer: `You can turn off email for “${categoryName}” in Tapsake, under More › Notifications.`,
  };
}
