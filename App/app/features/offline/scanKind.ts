import type { ScanRequest, ScanResult } from '@tapsake/data/scans/schemas';

import type { OperationKind } from './queue/OperationKind';

interface QueuedScan {
  request: ScanRequest;
  /** Null for a tag that the phone does not know. */
  itemName: string | null;
}

export const scanKind: OperationKind<QueuedScan, ScanResult> = {
  name: 'scan',
  upload: ([{ request }], { api }) => api.post('/api/scans', request),
  describe: ([{ itemName }]) => ({ icon: 'nfc', title: `Scan of ${itemName ?? 'an unknown tag'}` }),
};
