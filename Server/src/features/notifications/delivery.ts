import type { ServerContext } from '../../context.ts';
import { buildNotificationEmail } from './buildNotificationEmail.ts';
import { renderEmail } from './email/renderEmail.ts';
import { findRecipient } from './queries.ts';
import type { UserNotification } from './UserNotification.ts';

// JSON needs at most 6 bytes a character, so a title and a body fit in NOTIFY's 8,000 bytes.
const MAX_PUSH_TEXT_LENGTH = 300;

function truncatePushText(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_PUSH_TEXT_LENGTH) return text;
  return `${characters.slice(0, MAX_PUSH_TEXT_LENGTH - 1).join('')}…`;
}

export async function sendPush(
  { pool, pushSender }: ServerContext,
  { userId, category, title, body, target }: UserNotification,
): Promise<void> {
  const recipient = await findRecipient(pool, userId, category);
  if (!recipient?.isPushEnabled) return;
  await pushSender.send(userId, category, {
    title: truncatePushText(title),
    body: truncatePushText(body),
    target,
  });
}

export async function sendNotificationEmail(
  { config, pool, emailSender }: ServerContext,
  notification: UserNotification,
): Promise<void> {
  const recipient = await findRecipient(pool, notification.userId, notification.category);
  if (!recipient?.isEmailEnabled) return;
  const message = buildNotificationEmail(notification, recipient, config.publicUrl);
  await emailSender.send(renderEmail(message));
}
