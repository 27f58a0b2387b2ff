import { onlineManager } from '@tanstack/react-query';

import type { ScanRequest, ScanResult } from '@tapsake/data/scans/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { useOfflineStore } from '@app/features/offline/hooks/useOfflineStore';
import { isPermanentError } from '@app/features/offline/isPermanentError';
import { limitResponseTime } from '@app/features/offline/limitResponseTime';
import { scanKind } from '@app/features/offline/scanKind';

import { SCAN_AGAIN_ACTION } from '../sheet/describeScanError';
import { ScanError } from '../sheet/ScanError';
import type { ScanDialog } from '../sheet/ScanSheetState';

const SCAN_QUEUED_DIALOG: ScanDialog = {
  status: 'warning',
  title: 'No connection',
  message: 'Your scan is saved and will be sent. To see this item, connect and scan again.',
  action: SCAN_AGAIN_ACTION,
};

export interface ResolvedItemScan extends Extract<ScanResult, { outcome: 'item' }> {
  /** Left to the Checkout sheet, which sends it inside its own request. */
  unsentScan?: ScanRequest;
}

/** Returns `resolveScan`, which finds what a tag is to the signed-in user and logs the scan. */
export function useResolveScan() {
  const { api, itemCache, queue } = useOfflineStore();

  async function resolveOnServer(request: ScanRequest): Promise<ScanResult> {
    try {
      return await api.post<ScanResult>('/api/scans', request);
    } catch (error) {
      if (!request.tagCode || isPermanentError(error)) throw error;
      // The tag may be on another user's lost item, whose owner must still get the alert.
      await queue.enqueueOperation(scanKind, { request, itemName: null });
      throw hasErrorCode(error, 'NETWORK_ERROR') ? new ScanError(SCAN_QUEUED_DIALOG) : error;
    }
  }

  return async function resolveScan(scan: ScanRequest): Promise<ScanResult | ResolvedItemScan> {
    const request = { ...scan, scannedAt: new Date().toISOString() };
    // A large cache takes seconds to load after a launch, and the server can respond without it.
    const cacheLoad = itemCache.loadItems();
    await (onlineManager.isOnline() ? limitResponseTime(cacheLoad) : cacheLoad);
    const item = itemCache.findItemByTag(request);
    if (!item) return resolveOnServer(request);

    // A tag with another code may have been linked to another item since the download.
    const needsServer = item.tagCode !== request.tagCode && onlineManager.isOnline();
    if (item.orgId && !needsServer) return { outcome: 'item', item, unsentScan: request };

    const outcome = await queue.submitOperation(scanKind, { request, itemName: item.name });
    if (outcome?.status === 'rejected') throw outcome.error;
    return outcome?.result ?? { outcome: 'item', item };
  };
}
