import type { ServerConfig } from '../../config.ts';
import type { Database } from '../../database/query.ts';
import { generateToken } from '../auth/tokens.ts';
import { enqueueEmail } from '../notifications/enqueueEmail.ts';
import { findConfirmedFinderEmail, insertEmailLink, insertFinderEmail } from './emailQueries.ts';

/** `subject` is the item's name. */
interface ThreadReference {
  threadId: string;
  subject: string;
}

/** Tokens are stored hashed, so each email gets a new one. */
async function issueEmailLink(database: Database, { publicUrl }: ServerConfig, threadId: string) {
  const linkToken = generateToken();
  await insertEmailLink(database, threadId, linkToken);
  const threadUrl = `${publicUrl}/replies/${linkToken}`;
  return { threadUrl, unsubscribeUrl: `${threadUrl}/unsubscribe` };
}

/** Sends the one email that an unconfirmed address gets. It holds none of the finder's text. */
export async function subscribeFinderEmail(
  database: Database,
  config: ServerConfig,
  { threadId, subject, email }: ThreadReference & { email: string },
): Promise<void> {
  if (!(await insertFinderEmail(database, threadId, email))) return;
  const { threadUrl, unsubscribeUrl } = await issueEmailLink(database, config, threadId);
  await enqueueEmail(database, {
    to: email,
    subject: `Your message about ${subject}`,
    heading: 'Thank you for helping',
    paragraphs: [
      `Your message about ${subject} was sent to its owner.`,
      'Open the conversation once with the button below, and we’ll email you when they reply. The owner never sees your address.',
    ],
    button: { label: 'Open the conversation', url: threadUrl },
    footer: 'If you didn’t ask for this, ignore it and you won’t hear from us again.',
    unsubscribeUrl,
  });
}

/** Emails the owner's reply, if the finder has confirmed an address. */
export async function enqueueFinderReplyEmail(
  database: Database,
  config: ServerConfig,
  { threadId, subject, text }: ThreadReference & { text: string },
): Promise<void> {
  const recipient = await findConfirmedFinderEmail(database, threadId);
  if (!recipient) return;
  const { threadUrl, unsubscribeUrl } = await issueEmailLink(database, config, threadId);
  await enqueueEmail(database, {
    to: recipient.email,
    subject: `The owner of ${subject} replied`,
    paragraphs: [],
    quote: text,
    button: { label: 'Reply', url: threadUrl },
    footer: 'You asked to be emailed when the owner replies. They never see your address.',
    unsubscribeUrl,
  });
}
