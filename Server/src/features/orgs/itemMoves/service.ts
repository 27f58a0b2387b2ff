import type { Item } from '@tapsake/data/items/schemas';
import type { MoveItemIntoOrgRequest, MoveItemsRequest } from '@tapsake/data/orgs/itemMoves';

import type { ServerContext } from '../../../context.ts';
import { runTransaction } from '../../../database/runTransaction.ts';
import { RequestError } from '../../../http/RequestError.ts';
import { recordActivity } from '../../activity/recordActivity.ts';
import { requireOrgPlan } from '../../billing/entitlements.ts';
import { lockItem, requireItemReturned } from '../../items/access.ts';
import { getItem } from '../../items/getItem.ts';
import { findPendingTransfer } from '../../transfers/queries.ts';
import { lockOrg, requireSite } from '../access.ts';
import type { OrgCaller } from '../authenticateOrgRequest.ts';
import { lockOrgItems, updateItemOrg, updateItemSites } from './queries.ts';

/** Moves all of the items or none. Those that are already at the site are not counted. */
export function moveItemsToSite(
  { pool }: ServerContext,
  { userId, orgId }: OrgCaller,
  { itemIds, siteId }: MoveItemsRequest,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, userId, orgId, 'manageItems');
    const site = siteId ? await requireSite(transaction, orgId, siteId) : null;
    const items = await lockOrgItems(transaction, orgId, itemIds);
    if (items.length < new Set(itemIds).size) {
      throw new RequestError('NOT_FOUND', 'Some of these items are no longer in the organization.');
    }

    const movedItems = items.filter((item) => item.siteId !== siteId);
    if (movedItems.length === 0) return;
    const movedItemIds = movedItems.map(({ id }) => id);
    await updateItemSites(transaction, movedItemIds, siteId);
    await recordActivity(transaction, {
      orgId,
      userId,
      action: 'items.moved',
      ...(movedItems.length === 1 ? { item: movedItems[0] } : { batchItemIds: movedItemIds }),
      details: { itemCount: movedItems.length, siteName: site?.name },
    });
  });
}

/** Gives a personal item, with its tag and history, to an organization that its owner manages. */
export function moveItemIntoOrg(
  { pool, clock }: ServerContext,
  userId: string,
  itemId: string,
  destination: MoveItemIntoOrgRequest,
): Promise<Item> {
  const { orgId, siteId } = destination;
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, userId, orgId, 'manageItems');
    const item = await lockItem(transaction, userId, itemId, 'manageItems');
    if (item.orgId === orgId) return getItem(transaction, userId, itemId, now);

    if (item.orgId !== null) throw new RequestError('ITEM_NOT_PERSONAL');
    await requireOrgPlan(transaction, orgId, now);
    requireItemReturned(item);
    // The move closes the item's threads, which would cut off a finder.
    if (item.status === 'lost') throw new RequestError('ITEM_LOST');
    if (await findPendingTransfer(transaction, itemId, now)) {
      throw new RequestError('ITEM_HAS_PENDING_TRANSFER');
    }
    if (siteId) await requireSite(transaction, orgId, siteId);

    await updateItemOrg(transaction, itemId, destination);
    await recordActivity(transaction, { orgId, userId, action: 'item.moved_in', item });
    return getItem(transaction, userId, itemId, now);
  });
}
