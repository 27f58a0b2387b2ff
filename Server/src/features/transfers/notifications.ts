import { buildTargetUrl } from '@tapsake/data/notifications/targetUrl';
import { type Transfer, TRANSFER_LIFETIME_DAYS } from '@tapsake/data/transfers/schemas';

import type { Database } from '../../database/query.ts';
import { findUserByEmail } from '../account/queries.ts';
import { listItemManagerIds } from '../items/access.ts';
import { enqueueEmail } from '../notifications/enqueueEmail.ts';
import { enqueueNotification } from '../notifications/enqueueNotification.ts';

/** The target is the item list, because either side may have no access to the item by then. */
function notifyUser(database: Database, userId: string, title: string, body: string) {
  return enqueueNotification(database, {
    userId,
    category: 'transfer',
    title,
    body,
    target: { type: 'itemList' },
  });
}

/** Notifies the current managers of the transfer's item. */
export async function notifyManagers(
  database: Database,
  { itemId }: Transfer,
  { title, body }: { title: string; body: string },
): Promise<void> {
  for (const managerId of await listItemManagerIds(database, itemId)) {
    await notifyUser(database, managerId, title, body);
  }
}

/** An unverified account is told no name, and an address without an account gets an invitation. */
export async function notifyRecipientOfRequest(
  database: Database,
  { toEmail, fromUserName, itemName }: Transfer,
  publicUrl: string,
): Promise<void> {
  const title = `Transfer request from ${fromUserName}`;
  const offer = `${fromUserName} wants to make you the owner of ${itemName}.`;
  const recipient = await findUserByEmail(database, toEmail);
  if (recipient?.isEmailVerified === false) {
    const body = 'Verify your email address in Tapsake to see it.';
    await notifyUser(database, recipient.id, 'You have a transfer request', body);
    return;
  }
  if (recipient) {
    const body = `${offer} Accept or decline within ${TRANSFER_LIFETIME_DAYS} days.`;
    await notifyUser(database, recipient.id, title, body);
    return;
  }
  await enqueueEmail(database, {
    to: toEmail,
    subject: title,
    paragraphs: [
      `${offer} Tapsake is an app that lets a finder reach you if you ever lose it.`,
      `To accept, install the Tapsake app and create a free account with ${toEmail}. The request is in the Items tab for ${TRANSFER_LIFETIME_DAYS} days.`,
    ],
    button: { label: 'Get Tapsake', url: buildTargetUrl(publicUrl, { type: 'itemList' }) },
    footer: 'If you weren’t expecting this request, you can ignore it.',
  });
}

export async function notifyRecipientOfCancellation(
  database: Database,
  { toEmail, itemName }: Transfer,
): Promise<void> {
  const recipient = await findUserByEmail(database, toEmail);
  if (!recipient?.isEmailVerified) return;
  await notifyUser(
    database,
    recipient.id,
    'Transfer cancelled',
    `${itemName} is no longer offered to you.`,
  );
}
