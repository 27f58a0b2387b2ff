import type { Pin } from '@tapsake/data/scans/pin';

export type LocationResult = { status: 'granted'; pin: Pin } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Requests the permission if necessary, then reads one position. */
  requestPin: () => Promise<LocationResult>;
}
