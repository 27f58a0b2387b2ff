import type { ScanRequest, ScanResult } from '@tapsake/data/scans/schemas';

import { useApi } from '@app/api/useApi';

/** Returns `resolveScan`, which finds what a tag is to the signed-in user and logs the scan. */
export function useResolveScan() {
  const api = useApi();
  return (request: ScanRequest) => api.post<ScanResult>('/api/scans', request);
}
