import { DELETED_USER_NAME } from '@tapsake/data/fields';

import { ITEM_ROLE_SQL } from '../items/access.ts';

// These fragments read a row of `loans` and the row of its item.

export const BORROWER_NAME_SQL = `
  coalesce((SELECT display_name FROM users WHERE id = loans.borrower_user_id),
           loans.borrower_name, '${DELETED_USER_NAME}')`;

export const LENDER_NAME_SQL = `
  CASE WHEN loans.is_archived THEN 'Previous owner'
       ELSE coalesce((SELECT display_name FROM users WHERE id = items.owner_user_id),
                     (SELECT name FROM orgs WHERE id = items.org_id)) END`;

/** NULL when the borrower has no account, is suspended or has blocked the loan's thread. */
export const NOTIFIABLE_BORROWER_ID_SQL = `
  (SELECT id FROM users
   WHERE id = loans.borrower_user_id AND suspended_at IS NULL
     AND NOT EXISTS (SELECT FROM threads WHERE id = loans.thread_id AND 'other' = ANY (blocked_by)))`;

/**
 * Selects each `Loan` that user $1 may see; $2 is the current time. Append conditions with AND.
 * An archived loan connects nobody: it hides the borrower's account, and its borrower loses access.
 */
export const SELECT_VISIBLE_LOANS_SQL = `
  SELECT loans.id, loans.item_id AS "itemId", caller.side,
         json_build_object(
           'name', items.name,
           'category', items.category,
           'thumbnailUrl', CASE WHEN access.role IS NULL
             THEN '/api/threads/' || loans.thread_id || '/item-photos/' || items.photo_file_id
             ELSE '/api/items/' || items.id || '/photos/' || items.photo_file_id || '/thumbnail' END
         ) AS item,
         ${LENDER_NAME_SQL} AS "lenderName", ${BORROWER_NAME_SQL} AS "borrowerName",
         CASE WHEN NOT loans.is_archived THEN loans.borrower_user_id END AS "borrowerUserId",
         CASE WHEN caller.side IS NOT NULL THEN loans.thread_id END AS "threadId",
         loans.start_at AS "startAt", loans.due_at AS "dueAt",
         loans.due_at - ($2::timestamptz AT TIME ZONE loans.time_zone)::date AS "daysUntilDue",
         loans.returned_at AS "returnedAt", loans.last_reminder_at AS "lastReminderAt",
         (caller.side = 'lender' AND loans.returned_at IS NOT NULL AND NOT loans.is_archived
          AND NOT EXISTS (
            SELECT FROM loans AS later WHERE later.item_id = items.id AND later.start_at > loans.start_at
          )) IS TRUE AS "canReopen",
         (caller.side = 'lender' AND loans.returned_at IS NULL AND loans.borrower_name IS NOT NULL)
           IS TRUE AS "canShareLink"
  FROM loans JOIN items ON items.id = loans.item_id,
       LATERAL (SELECT ${ITEM_ROLE_SQL} AS role) AS access,
       LATERAL (
         SELECT CASE WHEN access.role IN ('owner', 'admin') THEN 'lender'
                     WHEN loans.borrower_user_id = $1 AND NOT loans.is_archived THEN 'borrower'
                END AS side
       ) AS caller
  WHERE (access.role IS NOT NULL OR caller.side IS NOT NULL)`;
