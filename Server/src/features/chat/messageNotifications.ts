import { describeMessage } from '@tapsake/data/chat/messageRules';
import type { Message, Thread } from '@tapsake/data/chat/schemas';

import { type Database, queryOneRow } from '../../database/query.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { enqueuePush } from '../notifications/enqueueNotification.ts';
import type { UserNotification } from '../notifications/UserNotification.ts';
import { OTHER_NAME_SQL, OWNER_NAME_SQL } from './threadColumns.ts';

/** A recipient who has the thread on screen reads a message within this time and gets no email. */
const EMAIL_DELAY_MS = 5_000;

interface MessageEnvelope {
  kind: Thread['kind'];
  subject: string;
  senderName: string;
  /** Excludes the staff, who work from the support queue. */
  recipientUserIds: string[];
}

export function getMessageEnvelope(database: Database, message: Message): Promise<MessageEnvelope> {
  return queryOneRow(
    database,
    `SELECT kind, coalesce((SELECT name FROM items WHERE id = threads.item_id), subject) AS subject,
            CASE WHEN $2 = 'owner' THEN ${OWNER_NAME_SQL} ELSE ${OTHER_NAME_SQL} END AS "senderName",
            array_remove(CASE WHEN $2 = 'owner' THEN ARRAY[other_user_id] ELSE owner_id || ARRAY(
              SELECT user_id FROM memberships
              WHERE org_id = threads.org_id AND role IN ('owner', 'admin')
                AND user_id IS DISTINCT FROM threads.other_user_id
            ) END, NULL) AS "recipientUserIds"
     FROM threads WHERE id = $1`,
    [message.threadId, message.side],
  );
}

export function buildNotifications(
  envelope: MessageEnvelope,
  message: Message,
): UserNotification[] {
  return envelope.recipientUserIds.map((userId) => ({
    userId,
    category: 'chat',
    title: `${envelope.senderName} · ${envelope.subject}`,
    body: describeMessage(message),
    pin: message.pin ?? undefined,
    target: { type: 'thread', threadId: message.threadId },
  }));
}

/** Pushes the message at once, and schedules the job that emails it if it stays unread. */
export async function notifyRecipients(database: Database, message: Message): Promise<void> {
  const envelope = await getMessageEnvelope(database, message);
  for (const notification of buildNotifications(envelope, message)) {
    await enqueuePush(database, notification);
  }

  const { threadId, side: senderSide } = message;
  const isNewFinder = envelope.kind === 'found' && message.sequence === 1;
  await enqueueJob(
    database,
    'emailUnreadMessages',
    { threadId, senderSide },
    {
      jobKey: `emailUnreadMessages:${threadId}:${senderSide}`,
      // The job queue follows the system clock.
      runAt: isNewFinder ? undefined : new Date(Date.now() + EMAIL_DELAY_MS),
    },
  );
}
