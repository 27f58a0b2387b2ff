import { describeMessage, getOppositeSide } from '@tapsake/data/chat/messageRules';
import type { Message, ThreadSide } from '@tapsake/data/chat/schemas';

import type { ServerContext } from '../../context.ts';
import { type Database, queryOptionalRow } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { enqueueFinderReplyEmail } from '../finder/emails.ts';
import { enqueueNotificationEmail } from '../notifications/enqueueNotification.ts';
import { buildNotifications, getMessageEnvelope } from './messageNotifications.ts';
import { MESSAGE_COLUMNS, READ_SEQUENCE_COLUMNS } from './messageQueries.ts';

/** A burst ends when the recipient reads its emailed message, or this long after that message. */
const BURST_DURATION = '1 hour';

interface Sender {
  threadId: string;
  senderSide: ThreadSide;
}

/** Marks and returns the first unread message that belongs to no emailed burst. */
async function claimMessageToEmail(
  transaction: Database,
  { threadId, senderSide }: Sender,
): Promise<Message | null> {
  const thread = await queryOptionalRow<{ readSequence: number }>(
    transaction,
    `SELECT ${READ_SEQUENCE_COLUMNS[getOppositeSide(senderSide)]} AS "readSequence"
     FROM threads WHERE id = $1 AND blocked_by = '{}' FOR NO KEY UPDATE`,
    [threadId],
  );
  if (!thread) return null;

  return queryOptionalRow(
    transaction,
    `WITH unread AS (SELECT * FROM messages WHERE thread_id = $1 AND side = $2 AND sequence > $3)
     UPDATE messages SET is_emailed = true
     WHERE id = (
       SELECT id FROM unread
       WHERE created_at > ALL (SELECT created_at + $4::interval FROM unread WHERE is_emailed)
       ORDER BY sequence LIMIT 1)
     RETURNING ${MESSAGE_COLUMNS}`,
    [threadId, senderSide, thread.readSequence, BURST_DURATION],
  );
}

/** Sends the recipients one email for each burst of messages that they have not read. */
export function emailUnreadMessages(
  { config, pool }: ServerContext,
  sender: Sender,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const message = await claimMessageToEmail(transaction, sender);
    if (!message) return;

    const envelope = await getMessageEnvelope(transaction, message);
    const isFoundThread = envelope.kind === 'found';
    const title = `${isFoundThread ? 'A finder' : envelope.senderName} wrote about ${envelope.subject}`;
    for (const notification of buildNotifications(envelope, message)) {
      await enqueueNotificationEmail(transaction, { ...notification, title });
    }
    if (isFoundThread && message.side === 'owner') {
      await enqueueFinderReplyEmail(transaction, config, {
        threadId: message.threadId,
        subject: envelope.subject,
        text: describeMessage(message),
      });
    }
  });
}
