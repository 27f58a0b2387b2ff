import type { Pin } from '@tapsake/data/scans/pin';
import type { Scan } from '@tapsake/data/scans/schemas';

export function listScanPins(scans: Scan[]): Pin[] {
  return scans.flatMap(({ lat, lng, accuracyM }) =>
    lat === null || lng === null ? [] : [{ lat, lng, accuracyM }],
  );
}
