import { DELETED_USER_NAME } from '@tapsake/data/fields';

import { ITEM_ROLE_SQL } from './access.ts';

// In these fragments, $1 is the caller's user id and $2 is the current time.

const PHOTO_URL_SQL = `'/api/items/' || items.id || '/photos/' || items.photo_file_id`;

const OPEN_LOAN_SQL = `
  SELECT json_build_object(
    'id', loans.id,
    'borrowerName', coalesce(users.display_name, loans.borrower_name, '${DELETED_USER_NAME}'),
    'dueAt', loans.due_at,
    'daysUntilDue', loans.due_at - ($2::timestamptz AT TIME ZONE loans.time_zone)::date)
  FROM loans LEFT JOIN users ON users.id = loans.borrower_user_id
  WHERE loans.id = items.open_loan_id`;

const OPEN_CHECKOUT_SQL = `
  SELECT json_build_object(
    'id', checkouts.id,
    'holderUserId', users.id,
    'holderName', users.display_name,
    'checkedOutAt', checkouts.checked_out_at)
  FROM checkouts JOIN users ON users.id = checkouts.holder_user_id
  WHERE checkouts.item_id = items.id AND checkouts.returned_at IS NULL`;

/** Selects an `ItemSummary` from `items`. */
export const ITEM_SUMMARY_COLUMNS = `
  items.id, items.org_id AS "orgId", items.name, items.category, items.status,
  items.asset_number AS "assetNumber", items.lost_since AS "lostSince",
  items.last_scanned_at AS "lastScannedAt", items.created_at AS "createdAt",
  ${PHOTO_URL_SQL} || '/thumbnail' AS "thumbnailUrl",
  (SELECT name FROM sites WHERE id = items.site_id) AS "siteName",
  items.tag_code AS "tagCode",
  CASE WHEN items.open_loan_id IS NOT NULL THEN (${OPEN_LOAN_SQL}) END AS loan,
  CASE WHEN items.holder_user_id IS NOT NULL THEN (${OPEN_CHECKOUT_SQL}) END AS checkout`;

/** Selects an `Item` from `items`. */
export const ITEM_COLUMNS = `
  ${ITEM_SUMMARY_COLUMNS},
  items.owner_user_id AS "ownerUserId", items.site_id AS "siteId",
  items.public_note AS "publicNote", items.serial_number AS "serialNumber",
  ${PHOTO_URL_SQL} || '/original' AS "photoUrl",
  ${ITEM_ROLE_SQL} AS role,
  (SELECT name FROM orgs WHERE id = items.org_id) AS "orgName",
  (SELECT uid FROM tags WHERE item_id = items.id) AS "tagUid",
  (SELECT chip FROM tags WHERE item_id = items.id) AS "tagChip"`;
