import { onlineManager } from '@tanstack/react-query';

import type { User } from '@tapsake/data/account/schemas';
import type { Item } from '@tapsake/data/items/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';
import type { ScanRequest } from '@tapsake/data/scans/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { limitResponseTime } from '@app/features/offline/limitResponseTime';
import type { OfflineStore } from '@app/features/offline/OfflineContext';
import { scanKind } from '@app/features/offline/scanKind';

import {
  applyHolderChanges,
  buildHolderChange,
  type HolderAction,
  holderChangeKind,
} from '../holderChanges';

export interface SheetContext extends OfflineStore {
  user: User;
  /** The item as the tag resolved. The cache takes precedence once it has the item. */
  item: Item;
}

/** Empty when nothing was attempted. */
export interface SheetResult {
  /** The change that was accepted or queued. */
  action?: HolderAction;
  error?: unknown;
  isUndo?: boolean;
  isRepeat?: boolean;
}

function getCurrentItem({ item, itemCache, queue }: SheetContext): Item {
  return applyHolderChanges(
    itemCache.findItem(item.id) ?? item,
    queue.listPendingPayloads(holderChangeKind),
  );
}

function canChangeHolder(context: SheetContext): boolean {
  const { status, checkout } = getCurrentItem(context);
  return (
    status === 'active' || (status === 'checked_out' && checkout?.holderUserId === context.user.id)
  );
}

/** Resolves to whether the server responded in time. Throws if the item is no longer accessible. */
export async function refreshItem({
  api,
  item,
  itemCache,
  saveItem,
}: SheetContext): Promise<boolean> {
  if (!onlineManager.isOnline()) return false;
  try {
    const download = api.get<ItemSnapshot>(`/api/items/${item.id}/snapshot`).then(saveItem);
    const hasTimedOut = (await limitResponseTime(download)) === null;
    return !hasTimedOut;
  } catch (error) {
    if (!hasErrorCode(error, 'NOT_FOUND')) return false;
    await itemCache.removeItems([item.id]);
    throw error;
  }
}

export async function logScan(
  { item, queue }: SheetContext,
  scan: ScanRequest | undefined,
): Promise<void> {
  if (scan) await queue.enqueueOperation(scanKind, { request: scan, itemName: item.name });
}

async function submitChange(context: SheetContext, scan?: ScanRequest): Promise<SheetResult> {
  const change = buildHolderChange(getCurrentItem(context), context.user, { method: 'tag', scan });
  const outcome = await context.queue.submitOperation(holderChangeKind, change);
  return outcome?.status === 'rejected' ? { error: outcome.error } : { action: change.action };
}

/** Acts on the cached item. If that leads to no change, it decides again on the server's item. */
export async function processTagRead(
  context: SheetContext,
  scan: ScanRequest | undefined,
): Promise<SheetResult> {
  await context.queue.loadEntries();
  let result: SheetResult = {};
  if (canChangeHolder(context)) result = await submitChange(context, scan);
  else await logScan(context, scan);
  if (result.action) return result;

  const isRefreshed = await refreshItem(context);
  return isRefreshed && canChangeHolder(context) ? submitChange(context) : result;
}

/** A URL can be opened without its tag, so it changes nothing by itself. */
export async function processTagUrl(
  context: SheetContext,
  scan?: ScanRequest,
): Promise<SheetResult> {
  await logScan(context, scan);
  await refreshItem(context);
  return {};
}

/** Checks the item out, or returns it if the user holds it. */
export async function processButtonPress(
  context: SheetContext,
  isUndo: boolean,
): Promise<SheetResult> {
  const result = await submitChange(context);
  if (!result.action) await refreshItem(context);
  return { ...result, isUndo };
}
