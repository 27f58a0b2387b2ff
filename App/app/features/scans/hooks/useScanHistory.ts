import type { Scan, ScanPage } from '@tapsake/data/scans/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';

import { listScanPins } from '../listScanPins';

const getScanRows = (page: ScanPage): Scan[] => page.scans;

/** An item's scans, and the latest pins that finders shared, both newest first. */
export function useScanHistory(itemId: string) {
  const path = `/api/items/${itemId}/scans`;
  const scanQuery = usePagedQuery({ path, getRows: getScanRows });
  const pinQuery = usePagedQuery({
    path,
    params: { hasPin: true },
    getRows: getScanRows,
    // Only a history of several pages can have pins that scanQuery has not loaded.
    isEnabled: scanQuery.hasNextPage,
  });
  const pinnedScans = scanQuery.hasNextPage ? pinQuery.data : scanQuery.data;
  return { scanQuery, pins: listScanPins(pinnedScans ?? []) };
}
