import { DELETED_USER_NAME } from '@tapsake/data/fields';

import { CALLER_SIDE_JOIN_SQL } from './access.ts';
import { MESSAGE_PREVIEW_COLUMNS } from './messageQueries.ts';

/** The name under which the other side of a row of `threads` knows the owner side. */
export const OWNER_NAME_SQL = `
  CASE WHEN threads.kind = 'found' THEN 'Owner'
       ELSE coalesce((SELECT display_name FROM users WHERE id = threads.owner_id),
                     (SELECT name FROM orgs WHERE id = threads.org_id), '${DELETED_USER_NAME}') END`;

/** The name under which the owner side knows the other side. */
export const OTHER_NAME_SQL = `
  CASE threads.kind WHEN 'found' THEN 'Finder' WHEN 'support' THEN 'Tapsake Support'
       ELSE coalesce((SELECT display_name FROM users WHERE id = threads.other_user_id),
                     threads.other_name, '${DELETED_USER_NAME}') END`;

const READ_SEQUENCE_SQL = `
  CASE caller.side WHEN 'owner' THEN owner_read_sequence WHEN 'other' THEN other_read_sequence END`;

export const UNREAD_COUNT_SQL = `
  CASE WHEN ${READ_SEQUENCE_SQL} < last_sequence THEN (
    SELECT count(*) FROM messages
    WHERE thread_id = threads.id AND sequence > ${READ_SEQUENCE_SQL} AND side <> caller.side
  ) ELSE 0 END`;

/** The other side learns whether the item is lost, as on its public page, and not who has it. */
const ITEM_SQL = `
  json_build_object(
    'category', items.category,
    'status', CASE WHEN caller.side = 'owner' OR items.status = 'lost'
                   THEN items.status ELSE 'active' END,
    'lostSince', CASE WHEN caller.side = 'owner' THEN items.lost_since END,
    'thumbnailUrl', '/api/threads/' || threads.id || '/item-photos/' || items.photo_file_id)`;

const LOAN_SQL = `
  SELECT json_build_object(
    'id', id, 'dueAt', due_at, 'returnedAt', returned_at,
    'daysUntilDue', due_at - ($3::timestamptz AT TIME ZONE time_zone)::date)
  FROM loans WHERE item_id = threads.item_id AND thread_id = threads.id`;

export const LAST_MESSAGE_SQL = `
  SELECT to_json(preview) FROM (
    SELECT ${MESSAGE_PREVIEW_COLUMNS} FROM messages
    WHERE thread_id = threads.id AND sequence = threads.last_sequence
  ) AS preview`;

const THREAD_SUMMARY_COLUMNS = `
  threads.id, threads.kind, caller.side, coalesce(items.name, threads.subject) AS subject,
  CASE WHEN caller.side = 'other' THEN ${OWNER_NAME_SQL}
       ELSE ${OTHER_NAME_SQL} END AS "counterpartName",
  CASE WHEN items.id IS NOT NULL THEN ${ITEM_SQL} END AS item,
  CASE WHEN threads.kind = 'loan' THEN (${LOAN_SQL}) END AS loan,
  blocked_by <> '{}' AS blocked, closed_at IS NOT NULL AS "isClosed",
  json_build_object('owner', owner_read_sequence, 'other', other_read_sequence) AS "readSequences",
  ${UNREAD_COUNT_SQL} AS "unreadCount",
  (${LAST_MESSAGE_SQL}) AS "lastMessage", last_message_at AS "lastMessageAt"`;

const FROM_THREADS_SQL = `
  FROM threads ${CALLER_SIDE_JOIN_SQL} LEFT JOIN items ON items.id = threads.item_id`;

// In these statements, $1 and $2 are the caller's values and $3 is the current time.

export const SELECT_THREAD_SUMMARIES_SQL = `SELECT ${THREAD_SUMMARY_COLUMNS} ${FROM_THREADS_SQL}`;

export const SELECT_THREADS_SQL = `
  SELECT ${THREAD_SUMMARY_COLUMNS}, threads.id AS "chatSid",
         CASE WHEN caller.side = 'owner' THEN threads.item_id END AS "itemId",
         CASE WHEN caller.side = 'owner' THEN threads.owner_id END AS "ownerId",
         CASE WHEN caller.side = 'owner' THEN threads.other_user_id END AS "otherUserId",
         blocked_by AS "blockedBy", last_sequence AS "lastSequence"
  ${FROM_THREADS_SQL}`;
