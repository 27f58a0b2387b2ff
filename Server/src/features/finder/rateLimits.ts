import type { RateLimit } from '../../http/rateLimit.ts';

/** A known code resolves past this limit, so that no one on a shared address can lock out a finder. */
export const UNKNOWN_CODES_BY_CLIENT: RateLimit = {
  name: 'unknownCodesByClient',
  maxCount: 20,
  windowSeconds: 600,
};

export const SCANS_BY_CLIENT: RateLimit = {
  name: 'finderScansByClient',
  maxCount: 120,
  windowSeconds: 600,
};

export const THREADS_BY_CLIENT: RateLimit = {
  name: 'finderThreadsByClient',
  maxCount: 10,
  windowSeconds: 3_600,
};

/** Higher than THREADS_BY_CLIENT, so that one client cannot lock out other finders. */
export const THREADS_BY_ITEM: RateLimit = {
  name: 'finderThreadsByItem',
  maxCount: 25,
  windowSeconds: 3_600,
};
