import type { Item } from '@tapsake/data/items/schemas';
import type { CreateItemRequest, Tag } from '@tapsake/data/tags/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import { lockItem, requireItemPermission } from '../items/access.ts';
import { getItem } from '../items/getItem.ts';
import { requireOrgPermission, requireSite } from '../orgs/access.ts';
import { findTagByItemId, insertItem, insertTag, updateTagIdentity } from './queries.ts';
import { consumeReservation, requireTagCapacity } from './reservations.ts';

/** Creates an item with its tag. A repeated request returns the item of the first. */
export function createTaggedItem(
  { pool, clock }: ServerContext,
  userId: string,
  request: CreateItemRequest,
): Promise<Item> {
  const { id, orgId = null, siteId, tagCode } = request;
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    if (orgId) await requireOrgPermission(transaction, userId, orgId, 'manageItems');
    if (siteId) await requireSite(transaction, orgId, siteId);

    if (await insertItem(transaction, userId, request)) {
      const tag = await consumeReservation(transaction, userId, tagCode);
      await requireTagCapacity(transaction, userId, orgId, now);
      await insertTag(transaction, id, tag);
      await recordActivity(transaction, { orgId, userId, action: 'item.created', item: request });
    } else if ((await findTagByItemId(transaction, id))?.code !== tagCode) {
      throw new RequestError('ID_ALREADY_USED');
    }
    return getItem(transaction, userId, id, now);
  });
}

/** Links an item's first tag, or moves its code to a new sticker. A repeat changes nothing. */
export function setItemTag(
  { pool, clock }: ServerContext,
  userId: string,
  itemId: string,
  tag: Tag,
): Promise<Item> {
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    const item = await lockItem(transaction, userId, itemId, 'manageItems');
    const { orgId } = item;
    const currentTag = await findTagByItemId(transaction, itemId);

    if (!currentTag) {
      const reservedTag = await consumeReservation(transaction, userId, tag.code);
      if (reservedTag.uid !== tag.uid) throw new RequestError('TAG_CODE_SUPERSEDED');
      await requireTagCapacity(transaction, userId, orgId, now);
      await insertTag(transaction, itemId, reservedTag);
      await recordActivity(transaction, { orgId, userId, action: 'tag.linked', item });
    } else if (currentTag.code !== tag.code) {
      throw new RequestError('ITEM_ALREADY_TAGGED');
    } else if (currentTag.uid !== tag.uid) {
      await updateTagIdentity(transaction, itemId, tag);
      await recordActivity(transaction, { orgId, userId, action: 'tag.replaced', item });
    }
    return getItem(transaction, userId, itemId, now);
  });
}

/** A repair changes only the sticker, so the server has only its Activity entry to write. */
export async function recordTagRepair(
  { pool }: ServerContext,
  userId: string,
  itemId: string,
): Promise<void> {
  const item = await requireItemPermission(pool, userId, itemId, 'view');
  if (!(await findTagByItemId(pool, itemId))) throw new RequestError('NOT_FOUND');
  await recordActivity(pool, { orgId: item.orgId, userId, action: 'tag.repaired', item });
}
