import { isDeepStrictEqual } from 'node:util';

import type { PoolClient } from 'pg';

import type { Item, ItemFields } from '@tapsake/data/items/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import type { Upload } from '../files/receiveUpload.ts';
import { storeUpload } from '../files/storeUpload.ts';
import { requireSite } from '../orgs/access.ts';
import { lockItem } from './access.ts';
import { getItem } from './getItem.ts';
import { deleteItemRow, updateItemFields, updateLostSince, updatePhotoFileId } from './queries.ts';

export function updateItem(
  { pool, clock }: ServerContext,
  userId: string,
  itemId: string,
  changes: Partial<ItemFields>,
): Promise<Item> {
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    const { orgId } = await lockItem(transaction, userId, itemId, 'manageItems');
    if (changes.siteId) await requireSite(transaction, orgId, changes.siteId);

    const previousItem = await getItem(transaction, userId, itemId, now);
    const item = { ...previousItem, ...changes };
    if (isDeepStrictEqual(item, previousItem)) return item;

    await updateItemFields(transaction, itemId, item);
    await recordActivity(transaction, { orgId, userId, action: 'item.updated', item });
    return getItem(transaction, userId, itemId, now);
  });
}

/** Repeating a request changes nothing, so `lostSince` keeps the time of the first. */
export function setItemLost(
  { pool, clock }: ServerContext,
  userId: string,
  itemId: string,
  isLost: boolean,
): Promise<Item> {
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    const item = await lockItem(transaction, userId, itemId, 'markLost');
    const wasLost = item.status === 'lost';
    if (wasLost !== isLost) {
      await updateLostSince(transaction, itemId, isLost ? now : null);
      const action = isLost ? 'item.marked_lost' : 'item.marked_found';
      await recordActivity(transaction, { orgId: item.orgId, userId, action, item });
    }
    return getItem(transaction, userId, itemId, now);
  });
}

async function changePhoto(
  transaction: PoolClient,
  userId: string,
  itemId: string,
  fileId: string | null,
): Promise<void> {
  const item = await lockItem(transaction, userId, itemId, 'manageItems');
  if (item.photoFileId === fileId) return;
  await updatePhotoFileId(transaction, itemId, fileId);
  await recordActivity(transaction, {
    orgId: item.orgId,
    userId,
    action: 'item.photo_changed',
    item,
  });
}

export async function setItemPhoto(
  context: ServerContext,
  userId: string,
  itemId: string,
  upload: Upload,
): Promise<Item> {
  // Finders download the photo, and its uploaded name could identify the owner.
  await storeUpload(context, { ...upload, name: 'Photo' }, ['image'], (transaction, file) =>
    changePhoto(transaction, userId, itemId, file.id),
  );
  return getItem(context.pool, userId, itemId, context.clock.getCurrentTime());
}

export async function deleteItemPhoto(
  { pool, clock }: ServerContext,
  userId: string,
  itemId: string,
): Promise<Item> {
  await runTransaction(pool, (transaction) => changePhoto(transaction, userId, itemId, null));
  return getItem(pool, userId, itemId, clock.getCurrentTime());
}

export function deleteItem({ pool }: ServerContext, userId: string, itemId: string): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const item = await lockItem(transaction, userId, itemId, 'manageItems');
    await recordActivity(transaction, { orgId: item.orgId, userId, action: 'item.deleted', item });
    await deleteItemRow(transaction, itemId);
  });
}
