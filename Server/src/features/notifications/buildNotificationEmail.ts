import { NOTIFICATION_CATEGORY_NAMES } from '@tapsake/data/notifications/categoryNames';
import { buildTargetUrl } from '@tapsake/data/notifications/targetUrl';
import type { Pin } from '@tapsake/data/scans/pin';

import type { EmailMessage } from './email/EmailMessage.ts';
import type { Recipient } from './queries.ts';
import type { UserNotification } from './UserNotification.ts';

type EmailContent = Pick<EmailMessage, 'quote' | 'paragraphs'>;

const BUTTON_LABELS_BY_TARGET_TYPE = {
  item: 'View item',
  thread: 'Open conversation',
  loan: 'View loan',
  itemList: 'Open Tapsake',
};

const UNVERIFIED_MESSAGE_PARAGRAPHS = [
  'You have a new message in Tapsake.',
  'To read messages in these emails, verify your address in the More tab.',
];

function describePin({ lat, lng }: Pin): string {
  return `They shared a location: ${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** An unverified address may belong to someone else, so it gets no message text and no pin. */
function buildContent(
  { body, target, pin }: UserNotification,
  { isEmailVerified }: Recipient,
): EmailContent {
  const isMessage = target.type === 'thread';
  if (!isEmailVerified) return { paragraphs: isMessage ? UNVERIFIED_MESSAGE_PARAGRAPHS : [body] };

  const pinParagraphs = pin ? [describePin(pin)] : [];
  return isMessage
    ? { quote: body, paragraphs: pinParagraphs }
    : { paragraphs: [body, ...pinParagraphs] };
}

export function buildNotificationEmail(
  notification: UserNotification,
  recipient: Recipient,
  publicUrl: string,
): EmailMessage {
  const { category, title, target } = notification;
  const categoryName = NOTIFICATION_CATEGORY_NAMES[category];
  return {
    to: recipient.email,
    subject: title,
    ...buildContent(notification, recipient),
    button: {
      label: BUTTON_LABELS_BY_TARGET_TYPE[target.type],
      url: buildTargetUrl(publicUrl, target),
    },
    footer: `You can turn off email for “${categoryName}” in Tapsake, under More › Notifications.`,
  };
}
