import type { PoolClient } from 'pg';

import type { ReserveTagRequest, Tag, TagReservation } from '@tapsake/data/tags/schemas';
import { buildTagUrl } from '@tapsake/data/tags/tagUrl';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { requireOrgPlan, requirePersonalTagCapacity } from '../billing/entitlements.ts';
import { requireItemPermission } from '../items/access.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import { generateTagCode } from './generateTagCode.ts';
import { findTagByCode, findTagByItemId, findTagByUid } from './queries.ts';
import { deleteReservation, upsertReservation } from './reservationQueries.ts';

/** Throws unless the plan of `orgId`, or else of `userId`, allows one more tag. */
export function requireTagCapacity(
  transaction: PoolClient,
  userId: string,
  orgId: string | null,
  now: Date,
): Promise<void> {
  return orgId
    ? requireOrgPlan(transaction, orgId, now)
    : requirePersonalTagCapacity(transaction, userId, now);
}

/** Returns the organization that will own the tag, or null for a personal tag. */
async function authorizeReservation(
  transaction: PoolClient,
  userId: string,
  { itemId, orgId }: ReserveTagRequest,
): Promise<string | null> {
  if (itemId) {
    const item = await requireItemPermission(transaction, userId, itemId, 'manageItems');
    return item.orgId;
  }
  if (orgId) await requireOrgPermission(transaction, userId, orgId, 'manageItems');
  return orgId ?? null;
}

/** Runs every check of a link before the sticker is written, and returns the URL to write. */
export async function reserveTag(
  { pool, clock, config }: ServerContext,
  userId: string,
  request: ReserveTagRequest,
): Promise<TagReservation> {
  const code = await runTransaction(pool, async (transaction) => {
    const orgId = await authorizeReservation(transaction, userId, request);
    const linkedTag = await findTagByUid(transaction, request.uid);
    if (linkedTag && linkedTag.itemId !== request.itemId) {
      throw new RequestError('TAG_ALREADY_IN_USE');
    }

    // A replacement keeps the item's code and adds no tag, so the plan does not apply.
    const replacedTag = request.itemId && (await findTagByItemId(transaction, request.itemId));
    if (replacedTag && request.isFirstTag) throw new RequestError('ITEM_ALREADY_TAGGED');
    if (replacedTag) return replacedTag.code;

    const tag = { ...request, code: generateTagCode() };
    // Linking locks the reservation before the user row; the same order here avoids a deadlock.
    await upsertReservation(transaction, userId, tag);
    await requireTagCapacity(transaction, userId, orgId, clock.getCurrentTime());
    return tag.code;
  });
  return { code, url: buildTagUrl(config.publicUrl, code) };
}

/** Only the latest code of a UID links, because that is the code that its sticker may hold. */
export async function consumeReservation(
  transaction: PoolClient,
  userId: string,
  code: string,
): Promise<Tag> {
  const reservation = await deleteReservation(transaction, code);
  if (reservation?.userId === userId && reservation.isLatest) return reservation;

  const isInUse = reservation !== null || (await findTagByCode(transaction, code)) !== null;
  throw new RequestError(isInUse ? 'TAG_ALREADY_IN_USE' : 'TAG_CODE_SUPERSEDED');
}
